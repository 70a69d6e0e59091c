import pytest

from tests.support.assets import create_trailer, create_truck, mark_out_of_service, retire_asset
from tests.support.jobs import create_accepted_job
from tests.support.responses import fetch_all_pages

ALL_UNIT_NUMBERS = ["t-409", "T-410", "T-417", "L-08", "F-22"]


@pytest.fixture(autouse=True)
async def fleet(company):
    office = company.office
    await create_trailer(office, type="float", unitNumber="F-22")
    await mark_out_of_service(office, await create_trailer(office, unitNumber="L-08"))
    await retire_asset(office, await create_truck(office, unitNumber="T-417"))
    await create_accepted_job(company, truck=await create_truck(office, unitNumber="T-410"))
    await create_truck(office, unitNumber="t-409")


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, ALL_UNIT_NUMBERS),
        ({"limit": 2}, ALL_UNIT_NUMBERS),
        ({"type": ["trailer", "float"]}, ["L-08", "F-22"]),
        ({"status": "in_use"}, ["T-410"]),
        ({"status": "available", "isOutOfService": False}, ["t-409", "F-22"]),
        ({"search": "t-41"}, ["T-410", "T-417"]),
        ({"search": "t410"}, ["T-410"]),
        ({"search": "%"}, []),
    ],
)
async def test_list_is_filtered_and_ordered_by_type_then_number(office_client, params, expected):
    assets = await fetch_all_pages(office_client, "/assets", **params)

    assert [asset["unitNumber"] for asset in assets] == expected


async def test_counts_cover_the_whole_fleet(office_client):
    page = (await office_client.get("/assets", params={"type": "float"})).json()

    assert page["counts"] == {"available": 2, "inUse": 1, "outOfService": 1, "retired": 1}


async def test_asset_in_use_names_its_job_and_driver(office_client):
    [truck] = await fetch_all_pages(office_client, "/assets", status="in_use")

    expected = {"ticketNumber": "1001", "driverName": "Dale Boone", "canRelease": False}
    assert truck["currentAssignment"].items() >= expected.items()


async def test_driver_is_not_shown_the_job_of_another_drivers_unit(company):
    [truck] = await fetch_all_pages(await company.add_user("driver"), "/assets", status="in_use")

    assert truck["currentAssignment"] is None


async def test_pages_order_unit_numbers_by_their_numeric_value(other_company):
    expected = ["9", "10", "T-02", "T-2", "t-10", "T-100"]
    for unit_number in reversed(expected):
        await create_truck(other_company.office, unitNumber=unit_number)

    assets = await fetch_all_pages(other_company.office, "/assets", limit=1)

    assert [asset["unitNumber"] for asset in assets] == expected
