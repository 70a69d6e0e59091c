import asyncio

from tests.support.assets import create_truck
from tests.support.reports import FLEET_HEADER, FLOAT_ROW, TRUCK_ROW, import_fleet, make_csv
from winchline.assets.rules import MAX_IMPORT_BYTES

FLEET_LIST = make_csv([FLEET_HEADER, TRUCK_ROW, FLOAT_ROW])


async def list_unit_numbers(office_client):
    assets = (await office_client.get("/assets")).json()["items"]
    return sorted(asset["unitNumber"] for asset in assets)


async def test_import_adds_ready_rows_and_skips_invalid_ones(office_client):
    await import_fleet(office_client, FLEET_LIST + b"T-9,Bicycle\n")

    assert await list_unit_numbers(office_client) == ["F-22", "T-410"]


async def test_dry_run_adds_nothing(office_client):
    (await import_fleet(office_client, FLEET_LIST, dryRun=True)).raise_for_status()

    assert await list_unit_numbers(office_client) == []


async def test_preview_names_the_problem_of_each_row(office_client):
    await create_truck(office_client, unitNumber="t-410")
    unreadable_row = ["L-8", "Trailer", "long", "8.5", "", "3", "9000"]
    content = make_csv([FLEET_HEADER, TRUCK_ROW, FLOAT_ROW, [], FLOAT_ROW, unreadable_row])

    rows = (await import_fleet(office_client, content, dryRun=True)).json()["rows"]

    assert [(row["rowNumber"], row["status"], row["problems"]) for row in rows] == [
        (2, "duplicate", ["Already in your fleet"]),
        (3, "ready", []),
        (5, "duplicate", ["Same unit number as row 3"]),
        (6, "invalid", ["Length “long”: Enter feet and inches, like 13′ 6″", "Height is missing"]),
    ]


async def test_second_import_adds_nothing(office_client):
    await import_fleet(office_client, FLEET_LIST)

    response = await import_fleet(office_client, FLEET_LIST)

    assert response.json()["createdCount"] == 0


async def test_parallel_imports_add_each_unit_once(office_client):
    responses = await asyncio.gather(*(import_fleet(office_client, FLEET_LIST) for _ in range(4)))

    assert sum(response.json()["createdCount"] for response in responses) == 2


async def test_unit_of_another_company_is_not_a_duplicate(office_client, other_company):
    await import_fleet(other_company.office, FLEET_LIST)

    response = await import_fleet(office_client, FLEET_LIST)

    assert response.json()["createdCount"] == 2


async def test_file_error_is_a_field_error(office_client):
    response = await import_fleet(office_client, make_csv([FLEET_HEADER[:-2], TRUCK_ROW[:-2]]))

    assert (response.status_code, response.json()["fields"]) == (
        422,
        {"file": "This file has no column for: Axles, Empty weight."},
    )


async def test_file_past_the_size_limit_is_refused(office_client):
    response = await import_fleet(office_client, FLEET_LIST + b"\n" * MAX_IMPORT_BYTES)

    assert response.status_code == 413
