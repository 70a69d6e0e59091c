import asyncio
from uuid import uuid4

import pytest

from tests.support.jobs import (
    build_job_body,
    create_assigned_job,
    create_job,
    create_jobs,
    list_jobs,
    list_ticket_numbers,
)
from tests.support.notifications import list_notifications
from tests.support.responses import get_invalid_fields


async def test_job_without_a_driver_is_open_with_what_was_typed(office_client):
    body = build_job_body(
        customer="Peña & Sons'); --", poNumber="27-0114", notes="Gate 2\nAsk for Ray"
    )

    job = (await office_client.post("/jobs", json=body)).json()

    assert job.items() >= (body | {"status": "open", "routeStates": ["TX"]}).items()


async def test_job_with_a_driver_is_assigned(company):
    driver = await company.add_user("driver", name="Mateo Vega", phone="432-555-0101")

    job = await create_assigned_job(company, driver=driver)

    expected = {"status": "assigned", "driverName": "Mateo Vega", "driverPhone": "432-555-0101"}
    assert job.items() >= expected.items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("customer", " "),
        ("pickup", "x" * 201),
        ("dropoff", "Rig\x00214"),
        ("scheduledAt", "2027-01-15T09:00:00"),
        ("loadWidthFt", -1),
        ("loadWeightLb", 10**12),
        ("rate", "-1.00"),
        ("rate", "10.005"),
        ("routeStates", []),
        ("pickupLat", 91),
        ("count", 0),
        ("count", 101),
    ],
)
async def test_invalid_value_is_a_field_error(office_client, field, value):
    response = await office_client.post("/jobs", json=build_job_body(**{field: value}))

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize(
    ("name", "value"),
    [("loadWeightLb", 46_000.5), ("loadDesc", "x" * 4_000)],
    ids=["fractional weight", "longest description"],
)
async def test_unusual_value_is_stored_as_sent(office_client, name, value):
    job = await create_job(office_client, **{name: value})

    assert job[name] == value


async def test_latitude_needs_a_longitude(office_client):
    response = await office_client.post("/jobs", json=build_job_body(pickupLat=31.9))

    assert get_invalid_fields(response) == ["pickupLng"]


async def test_each_company_counts_tickets_from_1001(company, other_company):
    clients = [company.office, other_company.office, company.office]

    jobs = [await create_job(client) for client in clients]

    assert list_ticket_numbers(jobs) == ["1001", "1001", "1002"]


async def test_parallel_repeated_and_refused_requests_leave_no_gap_in_tickets(office_client):
    repeated_body = build_job_body(clientId=str(uuid4()))
    refused_body = build_job_body(driverId=str(uuid4()))
    bodies = [repeated_body, refused_body, build_job_body()] * 4

    await asyncio.gather(*(office_client.post("/jobs", json=body) for body in bodies))

    jobs = await list_jobs(office_client, isFinished=False)
    assert list_ticket_numbers(jobs) == ["1001", "1002", "1003", "1004", "1005"]


async def test_parallel_repeats_of_client_id_return_one_job(office_client):
    client_id = str(uuid4())

    jobs = await asyncio.gather(*(create_job(office_client, clientId=client_id) for _ in range(5)))

    assert list_ticket_numbers(jobs) == ["1001"] * 5


async def test_another_companys_client_id_creates_a_new_job(company, other_company):
    client_id = str(uuid4())
    first_job = await create_job(company.office, clientId=client_id)

    second_job = await create_job(other_company.office, clientId=client_id)

    assert second_job["id"] != first_job["id"]


async def test_rig_move_creates_consecutive_tickets(office_client):
    await create_job(office_client, count=30)

    jobs = await list_jobs(office_client, isFinished=False)

    assert list_ticket_numbers(jobs) == [str(number) for number in range(1001, 1031)]


async def test_rig_move_returns_the_ids_of_its_jobs_in_ticket_order(office_client):
    rig_move = await create_jobs(office_client, count=3)

    jobs = await list_jobs(office_client, isFinished=False)
    assert rig_move["jobIds"] == [job["id"] for job in jobs]


async def test_repeated_rig_move_returns_the_ids_of_the_first_request(office_client):
    client_id = str(uuid4())
    rig_move = await create_jobs(office_client, clientId=client_id, count=2)
    await create_job(office_client)

    repeat = await create_jobs(office_client, clientId=client_id, count=3)

    assert repeat["jobIds"] == rig_move["jobIds"]


async def test_repeated_rig_move_adds_nothing(office_client):
    client_id = str(uuid4())

    await asyncio.gather(
        *(create_job(office_client, count=4, clientId=client_id) for _ in range(3))
    )

    assert len(await list_jobs(office_client)) == 4


async def test_each_job_of_an_oversize_rig_move_gets_its_permits(office_client):
    await create_job(office_client, count=3, loadWidthFt=12, routeStates=["TX", "NM"])

    jobs = await list_jobs(office_client)

    assert [len(job["permits"]) for job in jobs] == [2, 2, 2]


async def test_rig_move_notifies_its_driver_once(company):
    await create_assigned_job(company, count=30)

    notifications = await list_notifications(company.driver)

    assert [entry["title"] for entry in notifications] == ["30 new jobs, #1001 to #1030"]


async def test_suggestions_are_distinct_and_most_recent_first(office_client):
    await create_job(office_client, customer="llano energy", pickup="Yard", dropoff="Rig 7")
    await create_job(office_client, customer="Pecos Basin", pickup="Rig 7", dropoff="Rig 9")
    await create_job(office_client, customer="Llano Energy", pickup="Rig 9", dropoff="Yard")

    suggestions = (await office_client.get("/job-suggestions")).json()

    assert suggestions == {
        "customers": ["Llano Energy", "Pecos Basin"],
        "locations": ["Rig 9", "Yard", "Rig 7"],
    }
