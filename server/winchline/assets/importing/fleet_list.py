"""Finds the fleet list in a file: on each sheet, the rows below a header row."""

import re
from collections.abc import Iterable, Iterator
from itertools import groupby

from winchline.assets.importing.columns import Column, ColumnName, is_header_row, parse_header_row
from winchline.assets.importing.errors import InvalidSpreadsheetError
from winchline.assets.importing.rows import ParsedRow, find_asset_type, parse_row
from winchline.assets.importing.sheets import SheetRow, TooManyRowsError, read_rows
from winchline.assets.rules import MAX_IMPORT_ROW_COUNT

_REQUIRED_COLUMN_NAMES = [name for name in ColumnName if name is not ColumnName.DECK_HEIGHT]


def _read_columns(header_row: SheetRow) -> dict[ColumnName, Column]:
    columns = parse_header_row(header_row.cells)
    provided_names = set(columns)
    if ColumnName.DECK_HEIGHT in columns:
        provided_names.add(ColumnName.HEIGHT)
    if find_asset_type(header_row.sheet_name or ""):
        provided_names.add(ColumnName.TYPE)

    missing_names = ", ".join(name for name in _REQUIRED_COLUMN_NAMES if name not in provided_names)
    if missing_names:
        location = f"Sheet “{header_row.sheet_name}”" if header_row.sheet_name else "This file"
        raise InvalidSpreadsheetError(
            f"header row {header_row.number} lacks the columns {missing_names}",
            user_message=f"{location} has no column for: {missing_names}.",
        )
    return columns


def _is_total_row(row: SheetRow) -> bool:
    first_text = next(cell for cell in row.cells if cell)
    return re.fullmatch(r"(grand |sub)?totals?:?", first_text.lower()) is not None


def _parse_sheet(rows: Iterable[SheetRow]) -> Iterator[ParsedRow]:
    columns = None
    for row in rows:
        if is_header_row(row.cells):
            columns = _read_columns(row)
        elif columns is not None and not _is_total_row(row):
            yield parse_row(row, columns)


def parse_fleet_list(content: bytes) -> list[ParsedRow]:
    sheets = groupby(read_rows(content), key=lambda row: row.sheet_name)
    parsed_rows = [parsed_row for _, rows in sheets for parsed_row in _parse_sheet(rows)]
    if len(parsed_rows) > MAX_IMPORT_ROW_COUNT:
        raise TooManyRowsError
    if not parsed_rows:
        raise InvalidSpreadsheetError(
            "file has no header row with rows below it",
            user_message="No units were found. The list needs a header row with the columns "
            f"{', '.join(_REQUIRED_COLUMN_NAMES)}, and one unit in each row below it.",
        )
    return parsed_rows
