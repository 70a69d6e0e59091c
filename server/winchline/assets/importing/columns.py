"""Recognizes the header row of a fleet list."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from winchline.assets.importing.errors import InvalidSpreadsheetError

# A title or a row of another table can contain a known word or two.
MIN_HEADER_COLUMN_COUNT = 3


class ColumnName(StrEnum):
    UNIT_NUMBER = "Unit #"
    TYPE = "Type"
    LENGTH = "Length"
    WIDTH = "Width"
    HEIGHT = "Height"
    DECK_HEIGHT = "Deck height"
    AXLES = "Axles"
    EMPTY_WEIGHT = "Empty weight"


# Matched against a header's letters. Where two headers name one column, the earlier pattern wins.
_HEADER_PATTERNS = {
    ColumnName.UNIT_NUMBER: (
        "unit(number|num|nbr|no)?",
        "(unit|asset|equipment|equip|vehicle|fleet)(number|num|nbr|no|id)?",
        "(truck|trailer|float)(number|num|nbr|no|id)",
    ),
    ColumnName.TYPE: ("(unit|asset|equipment|equip|vehicle)?type", "kind|category"),
    ColumnName.LENGTH: ("(overall)?(length|len)", "l"),
    ColumnName.WIDTH: ("(overall)?width", "w"),
    ColumnName.HEIGHT: ("(overall)?(height|ht)", "h"),
    ColumnName.DECK_HEIGHT: ("deck(height|ht)",),
    ColumnName.AXLES: ("((number|num|no)(of)?)?(axle|axel)s?(count)?",),
    ColumnName.EMPTY_WEIGHT: ("(empty|tare|unladen|curb)(weight|wt)|weightempty|tare", "weight|wt"),
}
_RANKED_PATTERNS = [
    (name, rank, re.compile(pattern))
    for name, patterns in _HEADER_PATTERNS.items()
    for rank, pattern in enumerate(patterns)
]

_DIGIT = re.compile(r"\d")
_TRAILING_UNIT = re.compile(
    r" (?:in )?(ft in|ft|feet|in|inches|lbs?|pounds|tons|m|cm|mm|meters|kgs?)$"
)


@dataclass(frozen=True)
class Column:
    name: ColumnName
    index: int
    rank: int
    unit: str
    """The unit that the header states, as in "Width (in)", or an empty string."""


def _match_header(index: int, header: str) -> Column | None:
    # Every row is tested for headers. No header has a digit, and most other cells do.
    if _DIGIT.search(header):
        return None
    spaced_header = re.sub("(?<=[a-z])(?=[A-Z])", " ", header).replace("#", " number ")
    words = " ".join(re.findall(r"[^\W_]+", spaced_header.lower()))
    unit_match = _TRAILING_UNIT.search(words)
    unit = unit_match[1].split()[0] if unit_match else ""
    letters = _TRAILING_UNIT.sub("", words).replace(" ", "")
    for name, rank, pattern in _RANKED_PATTERNS:
        if pattern.fullmatch(letters):
            return Column(name, index, rank, unit)
    return None


def _match_headers(cells: Sequence[str]) -> list[Column]:
    matches = (_match_header(index, cell) for index, cell in enumerate(cells) if cell)
    return [column for column in matches if column is not None]


def is_header_row(cells: Sequence[str]) -> bool:
    return len({column.name for column in _match_headers(cells)}) >= MIN_HEADER_COLUMN_COUNT


def parse_header_row(cells: Sequence[str]) -> dict[ColumnName, Column]:
    columns: dict[ColumnName, Column] = {}
    for column in sorted(_match_headers(cells), key=lambda column: column.rank):
        chosen_column = columns.setdefault(column.name, column)
        if chosen_column is not column and chosen_column.rank == column.rank:
            raise InvalidSpreadsheetError(
                f"headers at indexes {chosen_column.index} and {column.index} name one column",
                user_message=f"“{cells[chosen_column.index]}” and “{cells[column.index]}” could "
                f"both be the {column.name} column. Rename or remove one of them.",
            )
    return columns
