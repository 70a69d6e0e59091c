from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.media import make_jpeg
from tests.support.reports import (
    FLEET_HEADER,
    FLOAT_ROW,
    TRUCK_ROW,
    build_workbook,
    make_csv,
    save_workbook,
)
from winchline.assets.importing.errors import InvalidSpreadsheetError
from winchline.assets.importing.fleet_list import parse_fleet_list
from winchline.assets.importing.sheets import MAX_EXPANDED_WORKBOOK_BYTES
from winchline.assets.rules import MAX_IMPORT_ROW_COUNT
from winchline.assets.schemas import AssetCreate

ROWS = [FLEET_HEADER, TRUCK_ROW]
TRUCK = AssetCreate(
    type="truck",
    unit_number="T-410",
    length_ft=24,
    width_ft=8.5,
    height_ft=13.5,
    axles=3,
    empty_weight_lb=19_400,
)


def parse_assets(content):
    return [row.asset for row in parse_fleet_list(content)]


def make_xlsx(**rows_by_sheet_name):
    return save_workbook(build_workbook(rows_by_sheet_name))


def make_zip(content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", content)
    return output.getvalue()


def replace_cell(header, value):
    row = list(TRUCK_ROW)
    row[FLEET_HEADER.index(header)] = value
    return [FLEET_HEADER, row]


EQUIVALENT_FILES = {
    "semicolons": make_csv([["sep=;"], *ROWS], delimiter=";"),
    "excel_utf_8": make_csv(ROWS, newline="\r\n", encoding="utf-8-sig"),
    "excel_unicode_text": make_csv(ROWS, delimiter="\t", newline="\r\n", encoding="utf-16"),
    "macintosh_line_ends": make_csv(ROWS, newline="\r"),
    "title_and_empty_rows": make_csv([["Fleet list, 2027"], [], ROWS[0], [""] * 7, ROWS[1], []]),
    "spaces_after_commas": make_csv(ROWS, delimiter=", "),
    "reordered_and_extra_columns": make_csv([["GVWR", *ROWS[0][::-1]], ["80000", *ROWS[1][::-1]]]),
    "total_row": make_csv([*ROWS, ["Total", "", "", "", "", "3", "19400"]]),
    "repeated_header": make_csv([*ROWS, FLEET_HEADER]),
    "other_headers": b"UNIT NUMBER,equipment_type,lengthFt,Width (in),HT.,# of Axles,Tare (lbs)\n"
    b"T-410,TRACTOR,24,102,13.5,3,19400",
    "typed_values": make_csv(
        [FLEET_HEADER, ["T-410", "winch truck", "24 ft", '102"', "13'6\"", "3.0", '"19,400 lb"']]
    ),
    "workbook_with_numbers": make_xlsx(
        Fleet=[["Fleet list"], [], FLEET_HEADER, ["T-410", "Truck", 24, 8.5, 13.5, 3.0, 19400]]
    ),
    "workbook_with_other_sheets": make_xlsx(Log=[["Unit #", "Date"], ["T-1", "May"]], Fleet=ROWS),
    "type_as_sheet_name": make_xlsx(Trucks=[[row[0], *row[2:]] for row in ROWS]),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_file_as_people_save_it_gives_the_same_unit(name):
    assert parse_assets(EQUIVALENT_FILES[name]) == [TRUCK]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
def test_accented_unit_number_is_kept(encoding):
    content = make_csv(replace_cell("Unit #", "Peña 1"), encoding=encoding)

    assert parse_assets(content)[0].unit_number == "Peña 1"


def test_numeric_unit_number_keeps_the_zeros_that_excel_shows():
    workbook = build_workbook({"Fleet": replace_cell("Unit #", 8)})
    workbook["Fleet"]["A2"].number_format = "000"

    assert parse_assets(save_workbook(workbook))[0].unit_number == "008"


def test_every_visible_sheet_is_read():
    workbook = build_workbook({"Odessa": ROWS, "Sold": ROWS, "Hobbs": [FLEET_HEADER, FLOAT_ROW]})
    workbook["Sold"].sheet_state = "hidden"

    rows = parse_fleet_list(save_workbook(workbook))

    assert [row.source.sheet_name for row in rows] == ["Odessa", "Hobbs"]


def test_deck_height_applies_to_floats_and_not_to_trucks():
    content = make_csv([[*FLEET_HEADER, "Deck height"], [*TRUCK_ROW, "4"], [*FLOAT_ROW, "4"]])

    assert [asset.height_ft for asset in parse_assets(content)] == [13.5, 4]


@pytest.mark.parametrize(
    ("text", "expected_type"),
    [("Float trailer", "float"), ("Flatbed truck", "truck"), ("Lowboy", "trailer")],
)
def test_type_is_recognized_in_trade_words(text, expected_type):
    assert parse_assets(make_csv(replace_cell("Type", text)))[0].type == expected_type


@pytest.mark.parametrize(
    ("header", "value", "expected_problem"),
    [
        ("Width", 102, "Width “102”: Must be 50 ft or less"),
        ("Width", date(2027, 8, 6), "Width “6-Aug”: Excel turned this into a date"),
        ("Height", "4.1 m", "Height “4.1 m”: Use feet and inches, not metric"),
        ("Axles", 0, "Axles “0”: Must be more than 0"),
        ("Axles", 2.5, "Axles “2.5”: Enter a whole number"),
        ("Type", "Crane", "Type “Crane”: Use truck, trailer or float"),
        ("Unit #", None, "Unit # is missing"),
        ("Empty weight", "9" * 400, "Empty weight is longer than 200 characters"),
    ],
)
def test_invalid_cell_is_named_with_its_cause(header, value, expected_problem):
    [problem] = parse_fleet_list(make_xlsx(Fleet=replace_cell(header, value)))[0].problems

    assert problem.startswith(expected_problem)


REFUSED_FILES = {
    "empty": (b"", "No units were found"),
    "no_header": (make_csv([TRUCK_ROW]), "needs a header row"),
    "two_length_columns": (make_csv([[*FLEET_HEADER, "Length"]]), "could both be the Length"),
    "unclosed_quote": (make_csv([*ROWS, ['"F-22'], FLOAT_ROW]), "Row 3 can’t be read"),
    "photo": (make_jpeg(), "Save it as CSV"),
    "truncated_workbook": (make_xlsx(Fleet=ROWS)[:2000], "Save it as CSV"),
    "other_archive": (make_zip(b""), "Save it as CSV"),
    "enormous_workbook": (make_zip(b" " * (MAX_EXPANDED_WORKBOOK_BYTES + 1)), "too large"),
    "too_many_rows": (make_csv(ROWS + [TRUCK_ROW] * MAX_IMPORT_ROW_COUNT), "more than 5,000 rows"),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(name):
    content, expected_message = REFUSED_FILES[name]

    with pytest.raises(InvalidSpreadsheetError) as error:
        parse_fleet_list(content)

    assert expected_message in error.value.fields["file"]
