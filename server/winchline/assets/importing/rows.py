"""Turns one row of a fleet list into an asset, or into the problems that the user must fix."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from winchline.assets.importing.columns import Column, ColumnName
from winchline.assets.importing.sheets import SheetRow
from winchline.assets.measurements import UnreadableValueError, parse_dimension, parse_weight
from winchline.assets.rules import AssetType
from winchline.assets.schemas import AssetCreate
from winchline.core.rules import MAX_NAME_LENGTH

# In order of precedence: a "float trailer" is a float, and a "flatbed truck" is a truck.
_TYPE_PATTERNS = (
    (AssetType.TRUCK, re.compile(r"\b(truck|tractor)s?$")),
    (AssetType.FLOAT, re.compile(r"\bfloats?\b")),
    (AssetType.TRAILER, re.compile(r"\b(trailer|low.?boy|flat.?bed|(step|drop).?deck|rgn)s?\b")),
    (AssetType.TRUCK, re.compile(r"\b(truck|tractor|hot.?shot)s?\b")),
)
_PLAIN_NUMBER = re.compile(r"[\d.,]+")
_EXCEL_DATE = re.compile(r"\d\d?-[A-Z][a-z]{2}|[A-Z][a-z]{2}-\d\d")


@dataclass(frozen=True)
class ParsedRow:
    source: SheetRow
    unit_number: str
    asset: AssetCreate | None
    problems: list[str]


def find_asset_type(text: str) -> AssetType | None:
    matches = (type_ for type_, pattern in _TYPE_PATTERNS if pattern.search(text.lower()))
    return next(matches, None)


def _parse_type(text: str) -> AssetType:
    asset_type = find_asset_type(text)
    if asset_type is None:
        raise UnreadableValueError("Use truck, trailer or float")
    return asset_type


def _parse_axles(text: str) -> int:
    match = re.fullmatch(r"([0-9]+)(\.0+)?([ -]?axles?)?", text.lower())
    if match is None:
        raise UnreadableValueError("Enter a whole number")
    return int(match[1])


def _parse_dimension_cell(text: str) -> float:
    if _EXCEL_DATE.fullmatch(text):
        raise UnreadableValueError("Excel turned this into a date. Type it like 13'6\"")
    return parse_dimension(text)


def _get_cell_text(row: SheetRow, column: Column) -> str:
    text = row.cells[column.index] if column.index < len(row.cells) else ""
    return f"{text} {column.unit}" if column.unit and _PLAIN_NUMBER.fullmatch(text) else text


def _get_texts(row: SheetRow, columns: Mapping[ColumnName, Column]) -> dict[ColumnName, str]:
    texts = dict.fromkeys(ColumnName, "") | {ColumnName.TYPE: row.sheet_name or ""}
    texts |= {name: _get_cell_text(row, column) for name, column in columns.items()}
    is_truck = find_asset_type(texts[ColumnName.TYPE]) is AssetType.TRUCK
    if texts[ColumnName.DECK_HEIGHT] and not is_truck:
        texts[ColumnName.HEIGHT] = texts[ColumnName.DECK_HEIGHT]
    return texts


_FIELDS: dict[str, tuple[ColumnName, Callable[[str], object]]] = {
    "unitNumber": (ColumnName.UNIT_NUMBER, str),
    "type": (ColumnName.TYPE, _parse_type),
    "lengthFt": (ColumnName.LENGTH, _parse_dimension_cell),
    "widthFt": (ColumnName.WIDTH, _parse_dimension_cell),
    "heightFt": (ColumnName.HEIGHT, _parse_dimension_cell),
    "axles": (ColumnName.AXLES, _parse_axles),
    "emptyWeightLb": (ColumnName.EMPTY_WEIGHT, parse_weight),
}


def _format_validation_advice(error: ErrorDetails) -> str:
    match error["type"]:
        case "greater_than" | "greater_than_equal":
            return "Must be more than 0"
        case "less_than_equal" if str(error["loc"][0]).endswith("Ft"):
            return f"Must be {error['ctx']['le']:g} ft or less. Write inches like 102 in"
        case "less_than_equal":
            return f"Must be {error['ctx']['le']:,} or less"
        case _:
            return "Remove the special characters"


def parse_row(row: SheetRow, columns: Mapping[ColumnName, Column]) -> ParsedRow:
    texts = _get_texts(row, columns)
    values: dict[str, object] = {}
    problems: dict[ColumnName, str] = {}

    for field, (name, parse_text) in _FIELDS.items():
        if not texts[name]:
            problems[name] = f"{name} is missing"
        elif len(texts[name]) > MAX_NAME_LENGTH:
            problems[name] = f"{name} is longer than {MAX_NAME_LENGTH} characters"
        else:
            try:
                values[field] = parse_text(texts[name])
            except UnreadableValueError as error:
                problems[name] = f"{name} “{texts[name]}”: {error}"

    asset = None
    try:
        asset = AssetCreate.model_validate(values)
    except ValidationError as validation_error:
        for details in validation_error.errors():
            name, _ = _FIELDS[str(details["loc"][0])]
            advice = _format_validation_advice(details)
            problems.setdefault(name, f"{name} “{texts[name]}”: {advice}")

    unit_number = texts[ColumnName.UNIT_NUMBER][:MAX_NAME_LENGTH]
    return ParsedRow(row, unit_number, asset, list(problems.values()))
