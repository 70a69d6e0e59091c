"""Reads a CSV or XLSX file into rows of text."""

import csv
import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from io import BytesIO, StringIO
from itertools import islice
from operator import attrgetter
from zipfile import ZipFile

from charset_normalizer import from_bytes
from openpyxl import load_workbook

from winchline.assets.importing.columns import is_header_row
from winchline.assets.importing.errors import InvalidSpreadsheetError
from winchline.assets.rules import MAX_IMPORT_ROW_COUNT
from winchline.core.rules import MEGABYTE

MAX_COLUMN_COUNT = 100
MAX_TITLE_ROW_COUNT = 50
MAX_EXPANDED_WORKBOOK_BYTES = 20 * MEGABYTE
EXCEL_ROW_LIMIT = 1_048_576
# Counts empty rows too. One stray format at the bottom of a sheet gives it a million of them.
MAX_SCANNED_ROW_COUNT = 2 * EXCEL_ROW_LIMIT

_DELIMITERS = ",;\t|"
_ZIP_SIGNATURE = b"PK\x03\x04"


@dataclass(frozen=True)
class SheetRow:
    sheet_name: str | None
    """None in a CSV file."""
    number: int
    cells: list[str]


class UnreadableFileError(InvalidSpreadsheetError):
    def __init__(self, detail: str) -> None:
        super().__init__(
            detail,
            user_message="This file can’t be read. Save it as CSV or as an Excel workbook (.xlsx) "
            "without a password.",
        )


class TooManyRowsError(InvalidSpreadsheetError):
    def __init__(self) -> None:
        super().__init__(
            f"file has more than {MAX_IMPORT_ROW_COUNT} rows",
            user_message=f"This file has more than {MAX_IMPORT_ROW_COUNT:,} rows. Split it, or "
            "remove the sheets that aren’t your fleet list.",
        )


def _collect_rows(rows: Iterable[SheetRow]) -> list[SheetRow]:
    """Drop empty rows, and stop reading as soon as the file is known to be too long."""
    max_row_count = MAX_IMPORT_ROW_COUNT + MAX_TITLE_ROW_COUNT
    filled_rows = list(islice((row for row in rows if any(row.cells)), max_row_count + 1))
    if len(filled_rows) > max_row_count:
        raise TooManyRowsError
    return filled_rows


def _clean_text(text: str) -> str:
    return " ".join(re.sub("[\u200b\ufeff\x1a]", "", text).split())


def _format_cell_value(value: object, number_format: str | None) -> str:
    """Return the text that Excel shows, where that differs from the stored value."""
    if value is None:
        return ""
    if isinstance(value, date):
        return f"{value.day}-{value:%b}"
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    if isinstance(value, int) and number_format and set(number_format) == {"0"}:
        return str(value).zfill(len(number_format))
    return _clean_text(str(value))


def _check_expanded_size(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        expanded_bytes = sum(member.file_size for member in archive.infolist())
    if expanded_bytes > MAX_EXPANDED_WORKBOOK_BYTES:
        raise InvalidSpreadsheetError(
            f"workbook expands to {expanded_bytes} bytes; "
            f"expected at most {MAX_EXPANDED_WORKBOOK_BYTES}",
            user_message="This workbook is too large. Copy the fleet list into a file of its own.",
        )


def _read_workbook_rows(content: bytes) -> Iterator[SheetRow]:
    _check_expanded_size(content)
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)
    # Explicit bounds, because some programs store wrong dimensions for a sheet.
    rows = (
        (sheet.title, number, row)
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
        for number, row in enumerate(
            sheet.iter_rows(max_row=EXCEL_ROW_LIMIT, max_col=MAX_COLUMN_COUNT), start=1
        )
    )
    previous_row = None
    for sheet_name, number, row in islice(rows, MAX_SCANNED_ROW_COUNT):
        # openpyxl yields one tuple for all the rows of a gap, so it is scanned only once.
        if row is not previous_row and any(map(attrgetter("value"), row)):
            cells = [_format_cell_value(cell.value, cell.number_format) for cell in row]
            yield SheetRow(sheet_name, number, cells)
        previous_row = row
    if next(rows, None) is not None:
        raise TooManyRowsError


def _find_delimiter(text: str) -> str:
    """Return the delimiter of the header row. csv.Sniffer is misled by titles and inch marks."""
    lines = (line for line in StringIO(text, newline=None) if line.strip())
    for line in islice(lines, MAX_TITLE_ROW_COUNT):
        for delimiter in _DELIMITERS:
            if is_header_row(line.split(delimiter)[:MAX_COLUMN_COUNT]):
                return delimiter
    return ","


def _read_csv_rows(content: bytes) -> Iterator[SheetRow]:
    decoded = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if decoded is None:
        raise UnreadableFileError("file is neither text nor an XLSX workbook")
    text = str(decoded)
    reader = csv.reader(
        StringIO(text, newline=""),
        delimiter=_find_delimiter(text),
        skipinitialspace=True,
        # Otherwise an unclosed quote silently swallows the rows after it.
        strict=True,
    )
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            if any(cells):
                yield SheetRow(None, number, list(map(_clean_text, cells[:MAX_COLUMN_COUNT])))
    except csv.Error as error:
        raise InvalidSpreadsheetError(
            f"row {number + 1} is not valid CSV: {error}",
            user_message=f"Row {number + 1} can’t be read. Check its quotation marks.",
        ) from error


def read_rows(content: bytes) -> list[SheetRow]:
    """Return the rows that are not empty, of every visible sheet."""
    if not content.startswith(_ZIP_SIGNATURE):
        return _collect_rows(_read_csv_rows(content))
    try:
        return _collect_rows(_read_workbook_rows(content))
    except InvalidSpreadsheetError:
        raise
    # For a damaged file, openpyxl passes on whatever its zip, XML and number parsers raise.
    except Exception as error:
        raise UnreadableFileError(f"file is not a valid XLSX workbook: {error!r}") from error
