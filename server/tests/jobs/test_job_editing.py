import asyncio

import pytest

from tests.support.job_statuses import create_job_in_status
from tests.support.jobs import (
    assign_job,
    create_accepted_job,
    create_assigned_job,
    create_job,
    get_job,
    list_jobs,
    patch_job,
    post_job_action,
)
from tests.support.notifications import list_notifications
from tests.support.responses import get_error


async def test_edit_changes_the_given_fields_and_keeps_the_rest(office_client):
    job = await create_job(office_client, notes="Gate 2")

    job = (await patch_job(office_client, job, version=job["version"], rate="3850.5")).json()

    assert (job["rate"], job["notes"]) == ("3850.50", "Gate 2")


@pytest.mark.parametrize("empty_value", [None, "  "])
async def test_optional_field_can_be_cleared(office_client, empty_value):
    job = await create_job(office_client, poNumber="27-0114")

    response = await patch_job(office_client, job, poNumber=empty_value)

    assert response.json()["poNumber"] is None


async def test_edit_without_a_change_leaves_the_job_as_it_is(office_client):
    job = await create_job(office_client)

    response = await patch_job(office_client, job, rate="2400", customer=None, routeStates=["TX"])

    assert response.json() == job


async def test_one_of_two_parallel_edits_of_a_version_wins(office_client):
    job = await create_job(office_client)

    responses = await asyncio.gather(
        *(patch_job(office_client, job, version=job["version"], notes=notes) for notes in "AB")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_assignment_makes_an_open_edit_stale(company):
    job = await create_job(company.office)
    await assign_job(company.admin, job, company.driver)

    response = await patch_job(company.office, job, version=job["version"], driverId=None)

    assert get_error(response) == (409, "stale_version")


async def test_driver_opening_the_job_does_not_make_an_edit_stale(company):
    job = await create_assigned_job(company)
    await post_job_action(company.driver, job, "view")

    response = await patch_job(company.office, job, version=job["version"], notes="Gate 2")

    assert response.status_code == 200


async def test_edit_can_assign_a_driver(company):
    job = await create_job(company.office)

    response = await patch_job(company.office, job, driverId=company.driver.user_id)

    assert response.json()["status"] == "assigned"


async def test_edit_that_repeats_the_driver_keeps_the_job_in_progress(company):
    job = await create_accepted_job(company)

    response = await patch_job(company.office, job, notes="Gate 2", driverId=job["driverId"])

    assert response.json()["status"] == "in_progress"


async def test_driver_is_told_what_changed(company):
    job = await create_assigned_job(company)

    await patch_job(company.office, job, dropoff="Rig 9", scheduledAt="2027-01-16T06:00:00-06:00")

    assert (await list_notifications(company.driver))[0]["body"] == "Changed: time, drop-off."


async def test_driver_is_not_told_of_a_new_rate(company):
    job = await create_assigned_job(company)

    await patch_job(company.office, job, rate="9999.00")

    assert [entry["type"] for entry in await list_notifications(company.driver)] == ["job_assigned"]


async def test_driver_never_receives_the_rate(company):
    accepted_job = await create_accepted_job(company)

    jobs = [accepted_job, await get_job(company.driver, accepted_job)]
    jobs += await list_jobs(company.driver)

    assert [job["rate"] for job in jobs] == [None, None, None]


@pytest.mark.parametrize(
    ("status", "action", "body"),
    [
        ("assigned", "assign", {"driverId": None}),
        ("assigned", "cancel", None),
        ("awaiting_approval", "approve", None),
        ("awaiting_approval", "reject", {"reason": "Blurry photo"}),
    ],
)
@pytest.mark.parametrize(
    ("version_offset", "expected"), [(0, (200, None)), (-1, (409, "stale_version"))]
)
async def test_action_with_a_version_needs_the_current_one(
    company, status, action, body, version_offset, expected
):
    job = await create_job_in_status(company, status)
    params = {"version": job["version"] + version_offset}

    response = await company.office.post(f"/jobs/{job['id']}/{action}", json=body, params=params)

    assert get_error(response) == expected
