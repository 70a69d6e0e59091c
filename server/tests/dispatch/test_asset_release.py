import asyncio
from datetime import timedelta

import pytest

from tests.support.assets import get_asset, list_assignments
from tests.support.job_statuses import create_job_in_status
from tests.support.jobs import (
    accept_job,
    assign_job,
    create_accepted_job,
    create_assigned_job,
    get_job,
    post_job_action,
)
from tests.support.responses import get_error
from tests.support.waybills import create_signed_job


@pytest.mark.parametrize(
    ("job_status", "expected"),
    [
        ("awaiting_approval", "in_use"),
        ("rejected", "in_use"),
        ("approved", "available"),
        ("cancelled", "available"),
        ("closed", "available"),
    ],
)
async def test_truck_is_in_use_until_its_job_is_finished(company, truck, job_status, expected):
    await create_job_in_status(company, job_status, truck=truck)

    assert (await get_asset(company.office, truck))["status"] == expected


async def test_reassigning_a_job_in_progress_releases_its_truck(company, truck, other_driver):
    job = await create_accepted_job(company, truck=truck)

    await assign_job(company.office, job, other_driver)

    assert (await get_asset(company.office, truck))["status"] == "available"


async def test_office_releases_a_truck_once_the_waybill_is_signed(company, truck, clock):
    await create_signed_job(company, truck=truck)
    clock.advance(timedelta(hours=1))

    truck = (await company.office.post(f"/assets/{truck['id']}/release")).json()

    assert (truck["status"], truck["lastUsedAt"]) == ("available", "2027-01-12T16:00:00Z")


async def test_early_release_is_on_the_jobs_timeline(company, truck):
    job = await create_signed_job(company, truck=truck)

    await company.office.post(f"/assets/{truck['id']}/release")

    entry = (await get_job(company.office, job))["timeline"][-1]
    assert (entry["action"], entry["unitNumber"]) == ("asset_released", "W-410")


async def test_truck_cannot_be_released_before_the_signature(company, truck):
    await create_accepted_job(company, truck=truck)

    response = await company.office.post(f"/assets/{truck['id']}/release")

    assert get_error(response) == (409, "asset_in_use")


async def test_driver_is_offered_their_own_truck_after_the_signature(company, truck):
    await create_signed_job(company, truck=truck)

    truck = await get_asset(company.driver, truck)

    assert truck["currentAssignment"]["canRelease"] is True


async def test_next_accept_transfers_the_drivers_own_truck(company, truck, assigned_job):
    signed_job = await create_signed_job(company, truck=truck)

    await accept_job(company.driver, assigned_job, truck)

    assignments = await list_assignments(company.office, truck)
    assert [(entry["jobId"], entry["endAt"] is None) for entry in assignments] == [
        (assigned_job["id"], True),
        (signed_job["id"], False),
    ]


async def test_another_driver_cannot_take_a_truck_that_awaits_approval(
    company, truck, other_driver
):
    await create_signed_job(company, truck=truck)
    job = await create_assigned_job(company, driver=other_driver)

    response = await accept_job(other_driver, job, truck)

    assert get_error(response) == (409, "asset_unavailable")


async def test_approving_the_earlier_job_keeps_a_transferred_truck(company, truck, assigned_job):
    signed_job = await create_signed_job(company, truck=truck)
    await accept_job(company.driver, assigned_job, truck)

    await post_job_action(company.office, signed_job, "approve")

    assert (await get_asset(company.office, truck))["status"] == "in_use"


async def test_transfer_in_parallel_with_approval_keeps_the_truck(company, truck, assigned_job):
    signed_job = await create_signed_job(company, truck=truck)

    await asyncio.gather(
        accept_job(company.driver, assigned_job, truck),
        post_job_action(company.office, signed_job, "approve"),
    )

    truck = await get_asset(company.office, truck)
    assert truck["currentAssignment"]["jobId"] == assigned_job["id"]
