import asyncio

import pytest

from tests.support.assets import create_truck
from tests.support.job_statuses import create_job_in_status
from tests.support.jobs import (
    accept_job,
    assign_job,
    get_job,
    patch_job,
    post_job_action,
    reject_job,
)
from tests.support.responses import get_error
from tests.support.waybills import create_signed_job, submit_signed_waybill

# For each starting point, the allowed actions and the status that each leads to.
TRANSITIONS = {
    "open": {"edit": "open", "assign": "assigned", "cancel": "cancelled"},
    "assigned": {
        "edit": "assigned",
        "assign": "assigned",
        "unassign": "open",
        "cancel": "cancelled",
        "accept": "in_progress",
        "decline": "open",
    },
    "in_progress": {"edit": "in_progress", "assign": "assigned", "cancel": "cancelled"},
    "awaiting_approval": {
        "edit": "awaiting_approval",
        "approve": "approved",
        "return_for_correction": "rejected",
        "reject_and_close": "rejected",
        "cancel": "cancelled",
    },
    "rejected": {"edit": "rejected", "reject_and_close": "rejected", "cancel": "cancelled"},
    "approved": {},
    "cancelled": {},
    "closed": {},
}
ALL_ACTIONS = {action for actions in TRANSITIONS.values() for action in actions}


async def perform_action(company, job, action):
    office, driver = company.office, company.driver
    match action:
        case "edit":
            return await patch_job(office, job, rate="1.00")
        case "assign":
            return await assign_job(office, job, await company.add_user("driver"))
        case "unassign":
            return await assign_job(office, job, None)
        case "return_for_correction" | "reject_and_close":
            return await reject_job(office, job, shouldCloseJob=action == "reject_and_close")
        case "accept":
            return await accept_job(driver, job, await create_truck(office))
        case "decline":
            return await post_job_action(driver, job, "decline", reason="Out of hours")
        case _:
            return await post_job_action(office, job, action)


@pytest.mark.parametrize(
    ("status", "action"),
    [(status, action) for status, actions in TRANSITIONS.items() for action in actions],
)
async def test_allowed_action_leads_to_its_status(company, status, action):
    job = await create_job_in_status(company, status)

    response = await perform_action(company, job, action)

    assert response.json()["status"] == TRANSITIONS[status][action]


@pytest.mark.parametrize("status", TRANSITIONS)
async def test_every_other_action_leaves_the_job_unchanged(company, status):
    job = await create_job_in_status(company, status)

    for action in ALL_ACTIONS - TRANSITIONS[status].keys():
        await perform_action(company, job, action)

    assert await get_job(company.office, job) == job


@pytest.mark.parametrize("status", TRANSITIONS)
async def test_office_is_sent_its_allowed_actions(company, status):
    job = await create_job_in_status(company, status)

    assert set(job["allowedActions"]) == TRANSITIONS[status].keys() - {"accept", "decline"}


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("assigned", ["accept", "decline"]),
        ("in_progress", ["sign"]),
        ("awaiting_approval", []),
        ("rejected", ["sign"]),
        ("closed", []),
    ],
)
async def test_driver_is_sent_their_allowed_actions(company, status, expected):
    job = await create_job_in_status(company, status)

    assert (await get_job(company.driver, job))["allowedActions"] == expected


async def test_approving_an_unsigned_job_is_a_conflict(company):
    job = await create_job_in_status(company, "in_progress")

    response = await post_job_action(company.office, job, "approve")

    assert get_error(response) == (409, "invalid_job_transition")


async def test_one_of_several_parallel_decisions_wins(company):
    job = await create_signed_job(company)

    actions = ["approve", "cancel", "reject_and_close"]
    responses = await asyncio.gather(*(perform_action(company, job, name) for name in actions))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_corrected_waybill_puts_the_job_back_up_for_approval(company):
    job = await create_job_in_status(company, "rejected")

    await submit_signed_waybill(company.driver, job["id"])

    job = await get_job(company.office, job)
    assert (job["status"], job["rejectReason"]) == ("awaiting_approval", None)


async def test_timeline_holds_each_change_with_its_author(company):
    job = await create_signed_job(company)
    await reject_job(company.admin, job, "Blurry")
    await submit_signed_waybill(company.driver, job["id"])

    job = (await post_job_action(company.office, job, "approve")).json()

    entries = [(entry["action"], entry["authorName"], entry["reason"]) for entry in job["timeline"]]
    assert entries == [
        ("created", "Owen Price", None),
        ("assigned", "Owen Price", None),
        ("accepted", "Dale Boone", None),
        ("signed", "Dale Boone", None),
        ("returned", "Alma Reyes", "Blurry"),
        ("signed", "Dale Boone", None),
        ("approved", "Owen Price", None),
    ]
