import pytest

from tests.support.jobs import create_job, post_job_action
from tests.support.permits import advance_permit, create_permit, get_job_reference
from tests.support.responses import fetch_all_pages

CURRENT_PERMITS = ["1002 TX", "1003 TX", "1001 TX", "1001 NM"]


@pytest.fixture(autouse=True)
async def permits(company):
    office = company.office
    await create_job(office, oversize=True, routeStates=["TX", "NM"], loadDesc="Substructure")
    for day, status in [(13, "delivered"), (14, "submitted")]:
        permit = await create_permit(company, scheduledAt=f"2027-01-{day}T12:00:00Z")
        await advance_permit(office, permit, status)
    await post_job_action(office, get_job_reference(await create_permit(company)), "cancel")


async def list_permit_names(client, **params):
    permits = await fetch_all_pages(client, "/permits", **params)
    return [f"{permit['job']['ticketNumber']} {permit['state']}" for permit in permits]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, CURRENT_PERMITS),
        ({"limit": 1}, CURRENT_PERMITS),
        ({"scope": "todo"}, ["1003 TX", "1001 TX", "1001 NM"]),
        ({"scope": "finished"}, ["1004 TX"]),
        ({"status": "submitted"}, ["1003 TX"]),
        ({"search": "substr"}, ["1001 TX", "1001 NM"]),
    ],
)
async def test_queue_is_filtered_and_ordered_soonest_first(office_client, params, expected):
    assert await list_permit_names(office_client, **params) == expected


async def test_counts_leave_out_finished_jobs(office_client):
    page = (await office_client.get("/permits", params={"status": "blocked"})).json()

    counts = {name: count for name, count in page["counts"].items() if count}

    assert counts == {"todo": 3, "pending": 2, "submitted": 1, "delivered": 1}


async def test_driver_sees_only_the_permits_of_their_jobs(driver_client):
    assert await list_permit_names(driver_client) == ["1002 TX", "1003 TX"]
