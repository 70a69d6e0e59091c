from datetime import timedelta

import pytest

from tests.support.job_statuses import create_job_in_status
from tests.support.jobs import (
    create_assigned_job,
    create_job,
    get_attention_reasons,
    get_board_groups,
    list_jobs,
    list_ticket_numbers,
)


async def test_empty_board_has_five_empty_groups(office_client):
    groups = await get_board_groups(office_client)

    assert [(name, group["count"]) for name, group in groups.items()] == [
        ("needs_attention", 0),
        ("open", 0),
        ("assigned", 0),
        ("in_progress", 0),
        ("awaiting_approval", 0),
    ]


@pytest.mark.parametrize(
    ("status", "expected_groups"),
    [
        ("open", ["open"]),
        ("assigned", ["assigned"]),
        ("in_progress", ["in_progress"]),
        ("awaiting_approval", ["awaiting_approval"]),
        ("rejected", ["needs_attention"]),
        ("approved", []),
        ("cancelled", []),
        ("closed", []),
    ],
)
async def test_job_is_in_one_group_until_it_is_finished(company, status, expected_groups):
    await create_job_in_status(company, status)

    groups = await get_board_groups(company.office)

    assert [name for name, group in groups.items() if group["items"]] == expected_groups


@pytest.mark.parametrize(
    ("time_left", "expected"),
    [
        (timedelta(hours=24, seconds=1), []),
        (timedelta(hours=24), ["unassigned_due_soon"]),
        (timedelta(days=-3), ["unassigned_due_soon"]),
    ],
)
async def test_open_job_needs_attention_from_24_hours_ahead(
    office_client, clock, time_left, expected
):
    job = await create_job(office_client, scheduledAt=(clock.now() + time_left).isoformat())

    assert await get_attention_reasons(office_client, job) == expected


async def test_assigned_job_that_is_due_needs_no_attention(company, clock):
    job = await create_assigned_job(company, scheduledAt=clock.now().isoformat())

    assert await get_attention_reasons(company.office, job) == []


@pytest.mark.parametrize(
    ("status", "expected"), [("rejected", ["waybill_rejected"]), ("closed", [])]
)
async def test_rejected_waybill_is_a_reason_until_the_job_is_closed(company, status, expected):
    job = await create_job_in_status(company, status)

    assert job["attentionReasons"] == expected


async def test_count_includes_jobs_past_the_first_page(office_client):
    await create_job(office_client, count=3)

    group = (await get_board_groups(office_client, limit=2))["open"]

    assert (group["count"], len(group["items"])) == (3, 2)


async def test_group_continues_in_the_job_list(company):
    await create_job(company.office, count=3)
    await create_assigned_job(company)
    group = (await get_board_groups(company.office, limit=2))["open"]

    jobs = await list_jobs(company.office, group="open", cursor=group["nextCursor"])

    assert list_ticket_numbers(group["items"] + jobs) == ["1001", "1002", "1003"]
