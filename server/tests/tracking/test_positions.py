import asyncio

import pytest

from tests.support.accounts import update_user
from tests.support.assets import create_truck
from tests.support.jobs import assign_job, create_accepted_job, create_assigned_job, post_job_action
from tests.support.responses import get_error, get_invalid_fields
from tests.support.waybills import submit_signed_waybill


async def put_position(driver_client, lat=31.78, lng=-103.35):
    return await driver_client.put("/me/position", json={"lat": lat, "lng": lng})


async def list_drivers(office_client):
    return (await office_client.get("/drivers")).raise_for_status().json()["items"]


async def get_position(company):
    positions = {driver["id"]: driver["position"] for driver in await list_drivers(company.office)}
    return positions[company.driver.user_id]


@pytest.fixture
async def tracked_job(company):
    job = await create_accepted_job(company)
    (await put_position(company.driver)).raise_for_status()
    return job


@pytest.mark.usefixtures("tracked_job")
async def test_office_sees_the_latest_position(company):
    await put_position(company.driver, lat=31.9, lng=-103.1)

    assert await get_position(company) == {
        "lat": 31.9,
        "lng": -103.1,
        "recordedAt": "2027-01-12T15:00:00Z",
    }


async def test_position_is_refused_without_a_job_in_progress(company):
    await create_assigned_job(company)

    response = await put_position(company.driver)

    assert get_error(response) == (409, "no_job_in_progress")


async def test_coordinates_out_of_range_are_refused(driver_client):
    response = await put_position(driver_client, lat=-91, lng=181)

    assert get_invalid_fields(response) == ["lat", "lng"]


async def test_signing_deletes_the_position(company, tracked_job):
    await submit_signed_waybill(company.driver, tracked_job["id"])

    assert await get_position(company) is None


async def test_reassigning_deletes_the_position(company, tracked_job):
    await assign_job(company.office, tracked_job, await company.add_user("driver"))

    assert await get_position(company) is None


@pytest.mark.usefixtures("tracked_job")
async def test_deactivating_deletes_the_position(company):
    await update_user(company.admin, company.driver, status="inactive")
    await update_user(company.admin, company.driver, status="active")

    assert await get_position(company) is None


async def test_position_stays_while_another_job_is_in_progress(company, tracked_job):
    await create_accepted_job(company)

    await submit_signed_waybill(company.driver, tracked_job["id"])

    assert await get_position(company) is not None


async def test_no_position_survives_parallel_updates_and_cancellations(company, tracked_job):
    jobs = [tracked_job, await create_accepted_job(company)]

    await asyncio.gather(
        *(post_job_action(company.office, job, "cancel") for job in jobs),
        *(put_position(company.driver) for _ in range(5)),
    )

    assert await get_position(company) is None


@pytest.mark.usefixtures("tracked_job")
async def test_position_event_reaches_the_office_and_no_other_driver(company, open_socket):
    sockets = [
        await open_socket(user) for user in (company.office, await company.add_user("driver"))
    ]

    await put_position(company.driver)

    events = [await socket.collect_events("driver") for socket in sockets]
    assert events == [[{"type": "driver", "id": company.driver.user_id}], []]


async def test_driver_is_listed_with_their_job_and_units(company):
    truck = await create_truck(company.office, unitNumber="T-410")
    job = await create_accepted_job(company, truck=truck)

    [driver] = await list_drivers(company.office)

    assert driver["job"] == {
        "id": job["id"],
        "ticketNumber": "1001",
        "loadDesc": "Mud pump skid",
        "dropoff": "Rig 214, Loving County",
        "truckUnitNumber": "T-410",
        "trailerUnitNumber": None,
    }


async def test_only_active_drivers_are_listed_by_name(company):
    await company.add_user("driver", name="Ada Cole")
    await company.add_user("driver", name="Bo Cole", status="inactive")

    drivers = await list_drivers(company.office)

    assert [driver["name"] for driver in drivers] == ["Ada Cole", "Dale Boone"]


@pytest.mark.usefixtures("tracked_job", "other_driver")
async def test_driver_is_listed_with_the_count_of_jobs_they_have_not_accepted(company):
    await create_assigned_job(company, count=2)

    drivers = await list_drivers(company.office)

    assert [driver["assignedJobCount"] for driver in drivers] == [2, 0]
