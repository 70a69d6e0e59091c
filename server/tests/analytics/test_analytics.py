from datetime import timedelta

import pytest

from tests.support.jobs import create_assigned_job, create_job, post_job_action
from tests.support.reports import JANUARY, create_approved_job, create_returned_job
from tests.support.waybills import submit_signed_waybill


async def get_analytics(company, params=JANUARY):
    return (await company.admin.get("/analytics", params=params)).raise_for_status().json()


async def test_revenue_sums_only_approved_jobs(company):
    await create_approved_job(company, rate="1000.10")
    await create_approved_job(company, rate="2000.20")
    await create_returned_job(company, rate="900.00")
    await create_job(company.office, rate="700.00")

    assert (await get_analytics(company))["totalRevenue"] == "3000.30"


async def test_revenue_per_ticket_rounds_half_a_cent_up(company):
    await create_approved_job(company, rate="1000.00")
    await create_approved_job(company, rate="1000.01")

    assert (await get_analytics(company))["revenuePerTicket"] == "1000.01"


async def test_approval_rate_ignores_undecided_jobs(company):
    for _ in range(3):
        await create_approved_job(company)
    await create_returned_job(company)
    await create_job(company.office)

    assert (await get_analytics(company))["approvalRate"] == 0.75


async def test_corrected_ticket_lowers_never_returned_rate(company):
    await create_approved_job(company)
    corrected_job = await create_returned_job(company)
    await submit_signed_waybill(company.driver, corrected_job["id"])
    await post_job_action(company.office, corrected_job, "approve")

    assert (await get_analytics(company))["neverReturnedRate"] == 0.5


@pytest.mark.parametrize("field", ["revenuePerTicket", "approvalRate", "neverReturnedRate"])
async def test_ratio_is_null_with_nothing_to_divide_by(company, field):
    await create_job(company.office)

    assert (await get_analytics(company))[field] is None


async def test_jobs_by_status_includes_empty_statuses(company):
    await create_job(company.office)
    await create_job(company.office)
    await create_approved_job(company)

    assert (await get_analytics(company))["jobsByStatus"] == {
        "open": 2,
        "assigned": 0,
        "in_progress": 0,
        "awaiting_approval": 0,
        "approved": 1,
        "rejected": 0,
        "cancelled": 0,
    }


async def test_busiest_driver_is_listed_first(company):
    busy_driver = await company.add_user("driver", name="Zed Ortiz")
    for driver in (company.driver, busy_driver, busy_driver):
        await create_assigned_job(company, driver=driver)

    drivers = (await get_analytics(company))["jobsPerDriver"]

    assert [(driver["driverName"], driver["count"]) for driver in drivers] == [
        ("Zed Ortiz", 2),
        (company.driver.name, 1),
    ]


async def test_weeks_start_on_the_company_monday_and_include_empty_weeks(company):
    # Daylight saving time begins on Sunday, March 14.
    await create_job(company.office, scheduledAt="2027-03-14T23:59:00-05:00")
    await create_job(company.office, scheduledAt="2027-03-15T00:00:00-05:00")

    analytics = await get_analytics(company, {"from": "2027-03-03", "to": "2027-03-22"})

    assert analytics["jobsPerWeek"] == [
        {"weekStart": "2027-03-01", "count": 0, "isPartial": True},
        {"weekStart": "2027-03-08", "count": 1, "isPartial": False},
        {"weekStart": "2027-03-15", "count": 1, "isPartial": False},
        {"weekStart": "2027-03-22", "count": 0, "isPartial": True},
    ]


@pytest.mark.parametrize(
    ("scheduled_at", "expected_count"),
    [
        ("2026-12-31T23:59:59-07:00", 0),
        ("2027-01-01T00:00:00-07:00", 1),
        ("2027-01-31T23:59:59-07:00", 1),
        ("2027-02-01T00:00:00-07:00", 0),
    ],
)
async def test_range_includes_both_dates_in_the_company_time_zone(
    company, scheduled_at, expected_count
):
    await company.admin.patch("/company", json={"timeZone": "America/Denver"})
    await create_job(company.office, scheduledAt=scheduled_at)

    assert (await get_analytics(company))["jobCount"] == expected_count


async def test_preset_range_ends_on_the_company_today(company, clock):
    clock.advance(timedelta(hours=12))  # January 13 in UTC, and still January 12 in Texas.

    analytics = await get_analytics(company, {"days": 7})

    assert (analytics["firstDate"], analytics["lastDate"]) == ("2027-01-06", "2027-01-12")


@pytest.mark.parametrize(
    ("first_date", "expected_code"),
    [
        ("2027-02-01", "date_range_reversed"),
        ("2001-01-01", "date_range_too_long"),
        ("01/02/2027", "validation_error"),
    ],
)
async def test_invalid_range_is_refused(admin_client, first_date, expected_code):
    response = await admin_client.get("/analytics", params=JANUARY | {"from": first_date})

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
