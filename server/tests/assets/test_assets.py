import asyncio
from uuid import uuid4

import pytest

from tests.support.assets import (
    build_asset_body,
    create_truck,
    get_asset,
    mark_out_of_service,
    retire_asset,
)
from tests.support.jobs import create_accepted_job
from tests.support.responses import get_error, get_invalid_fields


async def test_new_asset_is_available_with_its_dimensions(office_client):
    body = build_asset_body()

    asset = (await office_client.post("/assets", json=body)).json()

    assert asset.items() >= (body | {"status": "available", "isOutOfService": False}).items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("type", "crane"),
        ("unitNumber", "  "),
        ("lengthFt", 0),
        ("widthFt", -8),
        ("heightFt", 162),
        ("axles", 2.5),
        ("emptyWeightLb", 10**12),
    ],
)
async def test_invalid_value_is_a_field_error(office_client, field, value):
    response = await office_client.post("/assets", json=build_asset_body(**{field: value}))

    assert get_invalid_fields(response) == [field]


async def test_unit_number_is_unique_ignoring_case(office_client):
    await create_truck(office_client, unitNumber="T-410")

    response = await office_client.post("/assets", json=build_asset_body(unitNumber=" t-410 "))

    assert get_error(response) == (409, "unit_number_taken")


async def test_two_companies_can_have_the_same_unit_number(company, other_company):
    await create_truck(company.office, unitNumber="T-410")

    truck = await create_truck(other_company.office, unitNumber="T-410")

    assert truck["unitNumber"] == "T-410"


async def test_parallel_repeats_of_client_id_create_one_asset(office_client):
    body = build_asset_body(clientId=str(uuid4()))

    assets = await asyncio.gather(*(create_truck(office_client, **body) for _ in range(5)))

    assert len({asset["id"] for asset in assets}) == 1


async def test_edit_changes_only_the_given_fields(office_client):
    truck = await create_truck(office_client)

    response = await office_client.patch(f"/assets/{truck['id']}", json={"axles": 4})

    assert response.json() == truck | {"axles": 4}


async def test_edit_cannot_take_another_unit_number(office_client):
    await create_truck(office_client, unitNumber="W-1")
    truck = await create_truck(office_client)

    response = await office_client.patch(f"/assets/{truck['id']}", json={"unitNumber": "w-1"})

    assert get_error(response) == (409, "unit_number_taken")


async def test_available_asset_can_be_retired(office_client):
    response = await retire_asset(office_client, await create_truck(office_client))

    assert response.json()["status"] == "retired"


async def test_retired_asset_can_be_restored(office_client):
    truck = await create_truck(office_client)
    await retire_asset(office_client, truck)

    response = await office_client.patch(f"/assets/{truck['id']}", json={"status": "available"})

    assert response.json()["status"] == "available"


@pytest.mark.parametrize("body", [{"status": "retired"}, {"type": "float"}])
async def test_asset_in_use_keeps_its_status_and_type(company, body):
    job = await create_accepted_job(company)

    response = await company.office.patch(f"/assets/{job['truckId']}", json=body)

    assert get_error(response) == (409, "asset_in_use")


async def test_out_of_service_asset_carries_its_reason(company):
    truck = await create_truck(company.office)
    await mark_out_of_service(company.office, truck)

    truck = await get_asset(company.driver, truck)

    assert (truck["isOutOfService"], truck["outOfServiceReason"]) == (True, "Service brakes")


async def test_repair_puts_an_asset_back_in_service(office_client):
    truck = await create_truck(office_client)
    await mark_out_of_service(office_client, truck)

    response = await office_client.post(f"/assets/{truck['id']}/repair")

    assert response.json() == truck
