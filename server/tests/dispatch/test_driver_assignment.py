import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import update_user
from tests.support.jobs import (
    assign_job,
    create_accepted_job,
    create_assigned_job,
    create_job,
    get_attention_reasons,
    get_job,
    post_job_action,
)
from tests.support.responses import get_error
from tests.support.waybills import submit_signed_waybill


@pytest.mark.parametrize(("role", "status"), [("office", "active"), ("driver", "inactive")])
async def test_only_an_active_driver_can_be_assigned(company, role, status):
    user = await company.add_user(role, status=status)

    response = await assign_job(company.office, await create_job(company.office), user)

    assert get_error(response) == (422, "driver_unavailable")


async def test_another_companys_driver_cannot_be_assigned(company, other_company):
    job = await create_job(company.office)

    response = await assign_job(company.office, job, other_company.driver)

    assert get_error(response) == (422, "driver_unavailable")


async def test_repeated_assignment_changes_nothing(company):
    job = await create_assigned_job(company)

    response = await assign_job(company.office, job, company.driver)

    assert response.json() == job


async def test_driver_can_no_longer_read_a_job_they_lost(company):
    job = await create_assigned_job(company)
    await assign_job(company.office, job, await company.add_user("driver"))

    response = await company.driver.get(f"/jobs/{job['id']}")

    assert get_error(response) == (404, "not_found")


async def test_reassigning_a_job_in_progress_clears_units_and_measurements(company):
    job = await create_accepted_job(company)

    job = (await assign_job(company.office, job, await company.add_user("driver"))).json()

    assert (job["truckId"], job["measuredWidthFt"], job["acceptedAt"]) == (None, None, None)


async def test_job_assigned_back_takes_the_waybill_with_the_earlier_units(company):
    accepted_job = await create_accepted_job(company)
    await assign_job(company.office, accepted_job, await company.add_user("driver"))
    await assign_job(company.office, accepted_job, company.driver)

    await submit_signed_waybill(company.driver, accepted_job["id"])

    job = await get_job(company.office, accepted_job)
    assert (job["status"], job["truckId"]) == ("awaiting_approval", accepted_job["truckId"])


async def test_prefetch_does_not_mark_a_job_as_seen(company):
    job = await create_assigned_job(company)

    await get_job(company.driver, job)

    assert (await get_job(company.office, job))["firstViewedAt"] is None


async def test_first_view_is_kept(company, clock):
    job = await create_assigned_job(company)
    await post_job_action(company.driver, job, "view")
    clock.advance(timedelta(hours=1))

    response = await post_job_action(company.driver, job, "view")

    assert response.json()["firstViewedAt"] == "2027-01-12T15:00:00Z"


async def test_reassigned_job_is_unseen_again(company):
    job = await create_assigned_job(company)
    await post_job_action(company.driver, job, "view")

    response = await assign_job(company.office, job, await company.add_user("driver"))

    assert response.json()["firstViewedAt"] is None


@pytest.mark.parametrize("changes", [{"status": "inactive"}, {"role": "office"}])
async def test_losing_a_driver_returns_their_assigned_job_to_open(company, changes):
    job = await create_assigned_job(company)

    await update_user(company.admin, company.driver, **changes)

    assert (await get_job(company.office, job))["status"] == "open"


@pytest.mark.parametrize("changes", [{"status": "inactive"}, {"role": "office"}])
async def test_losing_a_driver_flags_their_job_in_progress(company, changes):
    job = await create_accepted_job(company)

    await update_user(company.admin, company.driver, **changes)

    assert await get_attention_reasons(company.office, job) == ["driver_inactive"]


async def test_assignment_in_parallel_with_deactivation_leaves_the_job_open(company):
    job = await create_job(company.office)

    await asyncio.gather(
        assign_job(company.office, job, company.driver),
        update_user(company.admin, company.driver, status="inactive"),
    )

    assert (await get_job(company.office, job))["status"] == "open"
