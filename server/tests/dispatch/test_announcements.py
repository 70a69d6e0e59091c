"""The notifications and live events of each change to a job."""

import pytest

from tests.support.job_statuses import create_job_in_status
from tests.support.jobs import (
    accept_job,
    assign_job,
    create_assigned_job,
    patch_job,
    post_job_action,
)
from tests.support.notifications import list_notifications
from tests.support.waybills import create_signed_job


async def get_latest_notification(user):
    notification = (await list_notifications(user))[0]
    return notification["type"], notification["title"]


def build_job_event(job):
    return {"type": "job", "id": job["id"]}


async def test_assignment_is_pushed_with_a_link_to_the_job(company, push_sender):
    job = await create_assigned_job(company)

    [message] = push_sender.messages

    assert (str(message.user_id), message.deep_link) == (job["driverId"], f"/jobs/{job['id']}")


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("assigned", ("job_assigned", "New job #1001")),
        ("cancelled", ("job_updated", "#1001 was cancelled")),
        ("approved", ("waybill_reviewed", "#1001 was approved")),
        ("rejected", ("waybill_reviewed", "#1001 was returned for correction")),
        ("closed", ("waybill_reviewed", "#1001 was rejected and closed")),
    ],
)
async def test_driver_is_notified_of_the_offices_action(company, status, expected):
    await create_job_in_status(company, status)

    assert await get_latest_notification(company.driver) == expected


async def test_reassignment_notifies_both_drivers(company, assigned_job, other_driver):
    await assign_job(company.office, assigned_job, other_driver)

    assert [await get_latest_notification(user) for user in (company.driver, other_driver)] == [
        ("job_updated", "#1001 is no longer your job"),
        ("job_assigned", "New job #1001"),
    ]


async def test_decline_reaches_the_office_with_its_reason(company, assigned_job):
    await post_job_action(company.driver, assigned_job, "decline", reason="Out of hours")

    [entry] = await list_notifications(company.office)

    assert (entry["title"], entry["body"]) == ("Dale Boone declined #1001", "Out of hours")


async def test_signature_notifies_office_and_admin(company):
    await create_signed_job(company)

    entries = [await get_latest_notification(user) for user in (company.office, company.admin)]

    assert entries == [("waybill_submitted", "#1001 is ready for approval")] * 2


async def test_new_job_event_reaches_only_the_office_and_its_driver(
    company, other_driver, open_socket
):
    sockets = [await open_socket(user) for user in (company.office, company.driver, other_driver)]

    event = build_job_event(await create_assigned_job(company))

    assert [await socket.collect_events("job") for socket in sockets] == [[event], [event], []]


async def test_event_reaches_the_driver_who_lost_the_job(
    company, assigned_job, other_driver, open_socket
):
    socket = await open_socket(company.driver)

    await assign_job(company.office, assigned_job, other_driver)

    assert await socket.collect_events("job") == [build_job_event(assigned_job)]


@pytest.mark.parametrize(
    ("status", "role", "action"),
    [
        ("assigned", "driver", "view"),
        ("assigned", "driver", "decline"),
        ("assigned", "office", "cancel"),
        ("awaiting_approval", "office", "approve"),
        ("awaiting_approval", "office", "reject"),
    ],
)
async def test_action_publishes_a_job_event(company, open_socket, status, role, action):
    job = await create_job_in_status(company, status)
    socket = await open_socket(company.admin)

    await post_job_action(getattr(company, role), job, action, reason="See the notes")

    assert await socket.collect_events("job") == [build_job_event(job)]


async def test_edit_publishes_a_job_event(company, assigned_job, open_socket):
    socket = await open_socket(company.driver)

    await patch_job(company.office, assigned_job, notes="Gate 2")

    assert await socket.collect_events("job") == [build_job_event(assigned_job)]


async def test_accept_tells_other_drivers_only_of_the_truck(
    company, assigned_job, truck, other_driver, open_socket
):
    socket = await open_socket(other_driver)

    await accept_job(company.driver, assigned_job, truck)

    assert await socket.collect_events() == [{"type": "asset", "id": truck["id"]}]
