import pytest

from tests.support.jobs import (
    create_accepted_job,
    create_assigned_job,
    create_job,
    list_jobs,
    list_ticket_numbers,
    post_job_action,
)
from tests.support.responses import fetch_all_pages
from tests.support.waybills import create_signed_job, upload_waybill


async def create_jobs_on_days(company, *days):
    return [
        await create_assigned_job(company, scheduledAt=f"2027-01-{day}T12:00:00Z") for day in days
    ]


async def test_driver_sees_only_their_own_jobs(company):
    await create_job(company.office)
    await create_assigned_job(company, driver=await company.add_user("driver"))
    await create_assigned_job(company)

    assert list_ticket_numbers(await list_jobs(company.driver)) == ["1003"]


async def test_unfinished_jobs_are_listed_soonest_first(company):
    jobs = await create_jobs_on_days(company, 20, 18, 19)
    await post_job_action(company.office, jobs[2], "cancel")

    jobs = await list_jobs(company.driver, isFinished=False)

    assert list_ticket_numbers(jobs) == ["1002", "1001"]


async def test_finished_jobs_are_listed_latest_first(company):
    jobs = await create_jobs_on_days(company, 20, 18, 19)
    for job in jobs[:2]:
        await post_job_action(company.office, job, "cancel")

    jobs = await list_jobs(company.office, isFinished=True)

    assert list_ticket_numbers(jobs) == ["1001", "1002"]


async def test_jobs_are_filtered_by_several_statuses(company):
    await create_job(company.office)
    await create_assigned_job(company)
    await create_accepted_job(company)

    jobs = await list_jobs(company.office, status=["open", "in_progress"])

    assert list_ticket_numbers(jobs) == ["1003", "1001"]


async def test_pages_hold_each_job_once_when_times_are_equal(office_client):
    await create_job(office_client, count=5)

    jobs = await fetch_all_pages(office_client, "/jobs", limit=2)

    assert list_ticket_numbers(jobs) == ["1005", "1004", "1003", "1002", "1001"]


@pytest.mark.parametrize(
    "search", ["#1002", "LLANO", "peña", "afe-77", "frac llano", "boone", "100%", "_"]
)
async def test_search_matches_every_word_as_text(company, search):
    await create_job(company.office)
    await create_assigned_job(
        company,
        customer="Llano Energy",
        dropoff="Peña 7_H",
        loadDesc="Frac tank, 100% empty",
        poNumber="AFE-77",
    )

    jobs = await list_jobs(company.office, search=search)

    assert list_ticket_numbers(jobs) == ["1002"]


async def test_only_a_job_with_photos_and_no_signature_has_an_unsigned_waybill(company):
    await create_accepted_job(company)
    await upload_waybill(company.driver, await create_accepted_job(company))
    await create_signed_job(company)

    jobs = await list_jobs(company.driver, isFinished=False)

    assert [job["hasUnsignedWaybill"] for job in jobs] == [False, True, False]
