import asyncio

import pytest

from tests.support.jobs import create_job, get_attention_reasons, patch_job, post_job_action
from tests.support.notifications import list_notifications
from tests.support.permits import (
    STATUS_ORDER,
    advance_permit,
    create_permit,
    get_job_reference,
    get_permit,
    patch_permit,
)
from tests.support.responses import get_error


@pytest.fixture
async def permit(company):
    return await create_permit(company)


async def list_permit_notifications(driver):
    notifications = reversed(await list_notifications(driver))
    return [entry for entry in notifications if entry["type"] == "permit_status"]


async def test_each_step_notifies_the_driver_with_a_link_to_the_permit(company, permit):
    await advance_permit(company.office, permit, "delivered")

    notifications = await list_permit_notifications(company.driver)

    assert [(entry["title"], entry["deepLink"]) for entry in notifications] == [
        (f"#1001: TX permit {status}", f"/permits/{permit['id']}") for status in STATUS_ORDER[1:]
    ]


@pytest.mark.parametrize(
    ("status", "requested_status"),
    [("pending", "approved"), ("submitted", "delivered"), ("issued", "pending")],
)
async def test_skipped_or_reversed_status_is_a_conflict(company, permit, status, requested_status):
    await advance_permit(company.office, permit, status)

    response = await patch_permit(company.office, permit, status=requested_status)

    assert get_error(response) == (409, "invalid_permit_transition")


async def test_parallel_repeats_of_a_step_notify_once(company, permit):
    await asyncio.gather(*(advance_permit(company.office, permit, "submitted") for _ in range(3)))

    assert len(await list_permit_notifications(company.driver)) == 1


async def test_status_change_publishes_permit_and_job_events(company, permit, open_socket):
    socket = await open_socket(company.driver)

    await patch_permit(company.office, permit, status="submitted")

    assert await socket.collect_events() == [
        {"type": "permit", "id": permit["id"]},
        {"type": "job", "id": permit["jobId"]},
    ]


@pytest.mark.parametrize("status", STATUS_ORDER)
async def test_permit_blocked_from_any_status_needs_attention(company, permit, status):
    await advance_permit(company.office, permit, status)

    await patch_permit(company.office, permit, status="blocked")

    reasons = await get_attention_reasons(company.office, get_job_reference(permit))
    assert reasons == ["permit_blocked"]


class TestBlockedPermit:
    @pytest.fixture(autouse=True)
    async def block_permit(self, company, permit):
        await patch_permit(company.office, permit, status="blocked", blockedReason="Route survey")

    async def test_driver_is_told_the_reason(self, company):
        [notification] = await list_permit_notifications(company.driver)

        assert notification["body"] == "Route survey"

    async def test_only_pending_can_follow(self, company, permit):
        response = await patch_permit(company.office, permit, status="submitted")

        assert get_error(response) == (409, "invalid_permit_transition")

    async def test_unblocking_clears_the_reason(self, company, permit):
        response = await patch_permit(company.office, permit, status="pending")

        assert response.json()["blockedReason"] is None

    async def test_unblocking_takes_the_job_out_of_needs_attention(self, company, permit):
        await patch_permit(company.office, permit, status="pending")

        assert await get_attention_reasons(company.office, get_job_reference(permit)) == []


async def test_driver_is_told_when_printed_dimensions_end_the_coverage(company, permit):
    await advance_permit(company.office, permit, "issued")

    await patch_permit(company.office, permit, maxWidthFt=9)

    notification = (await list_permit_notifications(company.driver))[-1]
    assert notification["body"] == "This permit does not cover the load."


async def test_driver_has_no_actions_on_a_permit(company, permit):
    assert (await get_permit(company.driver, permit))["allowedActions"] == []


async def test_permit_of_a_finished_job_keeps_its_status(company, permit):
    await post_job_action(company.office, get_job_reference(permit), "cancel")

    response = await patch_permit(company.office, permit, status="submitted")

    assert get_error(response) == (409, "invalid_job_transition")


async def test_parallel_additions_for_one_state_create_one_permit(office_client):
    body = {"jobId": (await create_job(office_client))["id"], "state": "NM"}

    responses = await asyncio.gather(*(office_client.post("/permits", json=body) for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_required_permit_cannot_be_deleted(office_client, permit):
    response = await office_client.delete(f"/permits/{permit['id']}")

    assert get_error(response) == (409, "permit_required")


async def test_permit_can_be_deleted_once_the_route_leaves_its_state(office_client, permit):
    await patch_job(office_client, get_job_reference(permit), routeStates=["NM"])

    await office_client.delete(f"/permits/{permit['id']}")

    assert get_error(await office_client.get(f"/permits/{permit['id']}")) == (404, "not_found")
