from datetime import timedelta

import pytest

from tests.support.assets import get_asset, list_assignments, mark_out_of_service, retire_asset
from tests.support.jobs import (
    accept_job,
    assign_job,
    create_accepted_job,
    get_attention_reasons,
    post_job_action,
)
from tests.support.notifications import list_notifications
from tests.support.permits import create_permit, get_job_reference, patch_permit
from tests.support.responses import get_error
from tests.support.waybills import submit_signed_waybill


async def send_queued_accept(company, job, truck, queued_at="2027-01-12T15:00:00Z"):
    return await accept_job(company.driver, job, truck, queuedAt=queued_at)


@pytest.mark.parametrize("make_unavailable", [retire_asset, mark_out_of_service])
async def test_unavailable_truck_starts_the_job_with_a_conflict(
    company, assigned_job, truck, make_unavailable
):
    await make_unavailable(company.office, truck)

    job = (await send_queued_accept(company, assigned_job, truck)).json()

    assert (job["status"], job["attentionReasons"]) == ("in_progress", ["asset_conflict"])


async def test_retired_truck_is_still_retired_after_the_job(company, assigned_job, truck):
    await retire_asset(company.office, truck)
    await send_queued_accept(company, assigned_job, truck)

    await post_job_action(company.office, assigned_job, "cancel")

    assert (await get_asset(company.office, truck))["status"] == "retired"


async def test_own_truck_is_transferred_even_before_its_waybill_arrives(
    company, assigned_job, truck
):
    await create_accepted_job(company, truck=truck)

    job = (await send_queued_accept(company, assigned_job, truck)).json()

    assert (await get_asset(company.office, truck))["currentAssignment"]["jobId"] == job["id"]
    assert job["attentionReasons"] == []


async def test_accepts_that_arrive_out_of_order_leave_the_truck_on_the_current_job(
    company, assigned_job, truck
):
    current_job = await create_accepted_job(company, truck=truck)
    await send_queued_accept(company, assigned_job, truck)
    await submit_signed_waybill(company.driver, assigned_job["id"])

    await post_job_action(company.office, assigned_job, "approve")

    truck = await get_asset(company.office, truck)
    assert truck["currentAssignment"]["jobId"] == current_job["id"]


class TestTruckTakenByAnotherDriver:
    @pytest.fixture(autouse=True)
    async def other_job(self, company, assigned_job, truck, other_driver):
        other_job = await create_accepted_job(company, driver=other_driver, truck=truck)
        await send_queued_accept(company, assigned_job, truck)
        return other_job

    async def test_job_needs_attention(self, company, assigned_job):
        assert await get_attention_reasons(company.office, assigned_job) == ["asset_conflict"]

    async def test_office_is_told_which_unit(self, company):
        [notification] = await list_notifications(company.office)

        expected = "Dale Boone took W-410 with no signal, but it is on another job."
        assert notification["body"] == expected

    async def test_truck_gets_no_second_assignment(self, company, truck, other_job):
        assignments = await list_assignments(company.office, truck)

        assert [assignment["jobId"] for assignment in assignments] == [other_job["id"]]

    async def test_conflict_ends_with_the_signature(self, company, assigned_job):
        await submit_signed_waybill(company.driver, assigned_job["id"])

        assert await get_attention_reasons(company.office, assigned_job) == []

    async def test_cancelling_does_not_release_the_truck(self, company, assigned_job, truck):
        await post_job_action(company.office, assigned_job, "cancel")

        assert (await get_asset(company.office, truck))["status"] == "in_use"


async def test_blocked_permit_starts_the_job_with_the_permit_reasons(company, truck):
    permit = await create_permit(company)
    await patch_permit(company.office, permit, status="blocked")

    response = await send_queued_accept(company, get_job_reference(permit), truck)

    assert response.json()["attentionReasons"] == ["permit_blocked", "oversize_without_permit"]


@pytest.mark.parametrize(
    ("queued_at", "expected"),
    [
        ("2027-01-12T10:30:00-06:00", "2027-01-12T16:30:00Z"),
        ("2027-01-12T12:00:00Z", "2027-01-12T15:00:00Z"),
        ("2027-01-12T23:00:00Z", "2027-01-12T19:00:00Z"),
    ],
    ids=["right clock", "slow clock", "fast clock"],
)
async def test_start_time_is_the_tap_within_assignment_and_upload(
    company, assigned_job, truck, clock, queued_at, expected
):
    clock.advance(timedelta(hours=4))

    response = await send_queued_accept(company, assigned_job, truck, queued_at)

    assert response.json()["acceptedAt"] == expected


async def test_cancelled_job_is_refused_with_that_reason(company, assigned_job, truck):
    await post_job_action(company.office, assigned_job, "cancel")

    response = await send_queued_accept(company, assigned_job, truck)

    assert get_error(response) == (409, "job_cancelled")


async def test_reassigned_job_is_refused_with_that_reason(
    company, assigned_job, truck, other_driver
):
    await assign_job(company.office, assigned_job, other_driver)

    response = await send_queued_accept(company, assigned_job, truck)

    assert get_error(response) == (409, "job_reassigned")


async def test_retry_succeeds_once_the_job_is_assigned_back(
    company, assigned_job, truck, other_driver
):
    await assign_job(company.office, assigned_job, other_driver)
    await send_queued_accept(company, assigned_job, truck)
    await assign_job(company.office, assigned_job, company.driver)

    response = await send_queued_accept(company, assigned_job, truck)

    assert response.json()["status"] == "in_progress"


async def test_job_that_is_assigned_back_starts_at_the_original_tap(
    company, assigned_job, truck, other_driver, clock
):
    clock.advance(timedelta(hours=4))
    await assign_job(company.office, assigned_job, other_driver)
    await assign_job(company.office, assigned_job, company.driver)

    response = await send_queued_accept(company, assigned_job, truck, "2027-01-12T16:00:00Z")

    assert response.json()["acceptedAt"] == "2027-01-12T16:00:00Z"


async def test_job_that_its_driver_has_accepted_meanwhile_is_returned_unchanged(company, truck):
    job = await create_accepted_job(company)

    response = await send_queued_accept(company, job, truck)

    assert response.json() == job
