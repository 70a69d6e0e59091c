"""A load can lose its coverage while its permit does not change."""

from datetime import timedelta

import pytest

from tests.support.assets import create_truck
from tests.support.jobs import (
    accept_job,
    create_accepted_job,
    create_assigned_job,
    get_job,
    patch_job,
)
from tests.support.notifications import list_notifications
from tests.support.permits import enable_blankets
from tests.support.responses import get_error
from tests.support.waybills import create_signed_job

# The day after the jobs' scheduled date, and the time from the clock's start to the day after that.
EXPIRES_ON = "2027-01-16"
DELAY_PAST_EXPIRY = timedelta(days=5)


@pytest.fixture(autouse=True)
async def blanket(company):
    await enable_blankets(company.admin, expiresOn=EXPIRES_ON)


async def list_permit_notifications(driver_client):
    return [
        (notification["title"], notification["deepLink"])
        for notification in await list_notifications(driver_client)
        if notification["type"] == "permit_status"
    ]


def build_expected_notification(job):
    return "#1001: TX permit does not cover this load", f"/permits/{job['permits'][0]['id']}"


async def test_driver_is_told_when_the_toggle_is_turned_off(company):
    job = await create_accepted_job(company, loadWidthFt=10)

    await company.admin.patch("/company", json={"blanketTX": False})

    assert await list_permit_notifications(company.driver) == [build_expected_notification(job)]


@pytest.mark.parametrize("limits", [{"maxWidthFt": 9}, {"expiresOn": "2027-01-14"}])
async def test_driver_is_told_when_the_blanket_limits_are_reduced(company, limits):
    job = await create_assigned_job(company, loadWidthFt=10)

    await enable_blankets(company.admin, **limits)

    assert await list_permit_notifications(company.driver) == [build_expected_notification(job)]


@pytest.mark.parametrize("changes", [{"loadWidthFt": 13}, {"scheduledAt": "2027-01-20T15:00:00Z"}])
async def test_driver_is_told_when_an_edit_passes_the_blanket_limits(company, changes):
    job = await create_accepted_job(company, loadWidthFt=10)

    await patch_job(company.office, job, **changes)

    assert await list_permit_notifications(company.driver) == [build_expected_notification(job)]


async def test_driver_is_told_when_an_edit_makes_a_legal_load_oversize(company):
    job = await create_accepted_job(company)

    job = (await patch_job(company.office, job, loadWidthFt=13)).json()

    assert await list_permit_notifications(company.driver) == [build_expected_notification(job)]


@pytest.mark.parametrize("load_width_ft", [9, 13], ids=["still covered", "already uncovered"])
async def test_driver_is_not_told_of_unchanged_coverage(company, load_width_ft):
    await create_accepted_job(company, loadWidthFt=load_width_ft)

    await enable_blankets(company.admin, maxWidthFt=10)

    assert await list_permit_notifications(company.driver) == []


async def test_driver_is_not_told_about_a_delivered_load(company):
    await create_signed_job(company, loadWidthFt=10)

    await company.admin.patch("/company", json={"blanketTX": False})

    assert await list_permit_notifications(company.driver) == []


@pytest.mark.parametrize(
    ("create_job", "expected"),
    [
        (create_assigned_job, "expired"),
        (create_accepted_job, "expired"),
        (create_signed_job, "covered"),
    ],
)
async def test_blanket_expires_for_a_load_that_is_still_undelivered(
    company, clock, create_job, expected
):
    job = await create_job(company, loadWidthFt=10)

    clock.advance(DELAY_PAST_EXPIRY)

    assert (await get_job(company.driver, job))["permits"][0]["coverage"] == expected


async def test_accept_after_the_expiry_needs_acknowledgement(company, clock):
    job = await create_assigned_job(company, loadWidthFt=10)
    clock.advance(DELAY_PAST_EXPIRY)

    response = await accept_job(company.driver, job, await create_truck(company.office))

    assert get_error(response) == (409, "oversize_not_acknowledged")


async def test_trip_date_of_an_overdue_job_is_today(company, clock):
    job = await create_assigned_job(company)

    clock.advance(DELAY_PAST_EXPIRY)

    assert (await get_job(company.driver, job))["tripDate"] == "2027-01-17"
