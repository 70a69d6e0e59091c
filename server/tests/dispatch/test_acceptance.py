import asyncio
from uuid import uuid4

import pytest

from tests.support.assets import (
    create_trailer,
    create_truck,
    get_asset,
    list_assignments,
    mark_out_of_service,
    retire_asset,
)
from tests.support.jobs import accept_job, create_accepted_job, create_assigned_job, get_job
from tests.support.responses import get_error, get_invalid_fields


async def test_accept_records_units_and_measurements(company, assigned_job, truck):
    trailer = await create_trailer(company.office, type="float", unitNumber="F-22")
    measurements = {"measuredHeightFt": 13.25, "measuredAxles": 7, "measuredWeightLb": 79_200}

    response = await accept_job(
        company.driver, assigned_job, truck, trailerId=trailer["id"], **measurements
    )

    units = {"truckUnitNumber": "W-410", "trailerUnitNumber": "F-22"}
    assert response.json().items() >= (measurements | units).items()


async def test_accept_puts_truck_and_trailer_in_use(company, assigned_job, truck):
    trailer = await create_trailer(company.office)

    await accept_job(company.driver, assigned_job, truck, trailerId=trailer["id"])

    assets = [await get_asset(company.office, asset) for asset in (truck, trailer)]
    assert [asset["status"] for asset in assets] == ["in_use", "in_use"]


async def test_accept_appears_in_the_assignment_history(company, assigned_job, truck):
    await accept_job(company.driver, assigned_job, truck)

    [assignment] = await list_assignments(company.office, truck)

    assert (assignment["jobId"], assignment["endAt"]) == (assigned_job["id"], None)


async def test_one_of_several_drivers_taking_one_truck_wins(company, truck):
    drivers = [await company.add_user("driver") for _ in range(4)]
    jobs = {driver: await create_assigned_job(company, driver=driver) for driver in drivers}

    responses = await asyncio.gather(*(accept_job(*pair, truck) for pair in jobs.items()))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_parallel_repeats_of_client_id_accept_once(company, assigned_job, truck):
    client_id = str(uuid4())

    responses = await asyncio.gather(
        *(accept_job(company.driver, assigned_job, truck, clientId=client_id) for _ in range(5))
    )

    assert [response.json()["version"] for response in responses] == [2] * 5


@pytest.mark.parametrize(
    ("make_unavailable", "expected_message"),
    [(retire_asset, "W-410 is retired"), (mark_out_of_service, "W-410 is out of service")],
)
async def test_unavailable_truck_is_refused_by_name(
    company, assigned_job, truck, make_unavailable, expected_message
):
    await make_unavailable(company.office, truck)

    response = await accept_job(company.driver, assigned_job, truck)

    assert get_error(response) == (409, "asset_unavailable")
    assert response.json()["fields"] == {"truckId": expected_message}


async def test_refused_trailer_leaves_job_and_truck_unchanged(company, assigned_job, truck):
    trailer = await create_trailer(company.office)
    await retire_asset(company.office, trailer)

    await accept_job(company.driver, assigned_job, truck, trailerId=trailer["id"])

    assert await get_job(company.office, assigned_job) == assigned_job
    assert await get_asset(company.office, truck) == truck


async def test_own_truck_is_refused_until_its_waybill_is_signed(company, assigned_job, truck):
    await create_accepted_job(company, truck=truck)

    response = await accept_job(company.driver, assigned_job, truck)

    assert get_error(response) == (409, "asset_unavailable")


async def test_trailer_cannot_be_the_truck(company, assigned_job):
    response = await accept_job(company.driver, assigned_job, await create_trailer(company.office))

    assert get_invalid_fields(response) == ["truckId"]


async def test_truck_cannot_be_the_trailer(company, assigned_job, truck):
    response = await accept_job(company.driver, assigned_job, truck, trailerId=truck["id"])

    assert get_invalid_fields(response) == ["trailerId"]


async def test_another_companys_truck_is_refused(company, other_company, assigned_job):
    truck = await create_truck(other_company.office)

    response = await accept_job(company.driver, assigned_job, truck)

    assert get_invalid_fields(response) == ["truckId"]
