import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.hazards import build_hazard_body, create_hazard, list_hazards
from tests.support.notifications import list_notifications
from tests.support.responses import get_invalid_fields
from winchline.hazards.service import purge_expired_hazards

HOUR_MS = 3_600_000


@pytest.mark.parametrize(("kind", "hours"), [("hazard", 4), ("closure", 12), ("accident", 2)])
async def test_alert_is_listed_until_its_lifetime_ends(company, other_driver, clock, kind, hours):
    await create_hazard(company.driver, kind=kind)

    clock.advance(timedelta(hours=hours, seconds=-1))
    assert [hazard["remainingMs"] for hazard in await list_hazards(other_driver)] == [1000]
    clock.advance(timedelta(seconds=1))
    assert await list_hazards(other_driver) == []


async def test_lifetime_counts_from_the_tap(driver_client):
    hazard = await create_hazard(driver_client, kind="hazard", ageMs=3 * HOUR_MS)

    assert hazard["remainingMs"] == HOUR_MS


@pytest.mark.usefixtures("other_company")
async def test_only_other_active_drivers_are_notified(company, other_driver, push_sender):
    await company.add_user("driver", status="inactive")

    await create_hazard(company.driver)

    recipients = [(str(message.user_id), message.deep_link) for message in push_sender.messages]
    assert recipients == [(other_driver.user_id, "/hazards")]


async def test_office_gets_a_live_event_for_its_map(company, open_socket):
    socket = await open_socket(company.office)

    hazard = await create_hazard(company.driver)

    assert await socket.collect_events() == [{"type": "hazard", "id": hazard["id"]}]


async def test_alert_that_expired_in_the_queue_is_not_broadcast(company, other_driver):
    await create_hazard(company.driver, kind="accident", ageMs=2 * HOUR_MS)

    assert await list_notifications(other_driver) == []
    assert await list_hazards(other_driver) == []


async def test_parallel_repeats_post_and_notify_once(company, other_driver):
    client_id = str(uuid4())

    hazards = await asyncio.gather(
        *(create_hazard(company.driver, clientId=client_id) for _ in range(5))
    )

    assert hazards == await list_hazards(other_driver) * 5
    assert len(await list_notifications(other_driver)) == 1


async def test_author_edits_the_note(company, other_driver):
    hazard = await create_hazard(company.driver)

    await company.driver.patch(f"/hazards/{hazard['id']}", json={"note": " Right lane "})

    assert [hazard["note"] for hazard in await list_hazards(other_driver)] == ["Right lane"]


@pytest.mark.parametrize("role", ["driver", "office"])
async def test_author_or_office_clears_an_alert(company, other_driver, role):
    hazard = await create_hazard(company.driver)

    await getattr(company, role).delete(f"/hazards/{hazard['id']}")

    assert await list_hazards(other_driver) == []


async def test_late_retry_does_not_restore_a_cleared_alert(driver_client):
    hazard = await create_hazard(driver_client)
    await driver_client.delete(f"/hazards/{hazard['id']}")

    await create_hazard(driver_client, clientId=hazard["clientId"])

    assert await list_hazards(driver_client) == []


@pytest.mark.parametrize(
    ("name", "value"),
    [("lat", 90.1), ("lng", -180.1), ("kind", "storm"), ("ageMs", -1), ("ageMs", 10**18)],
)
async def test_invalid_field_is_named(driver_client, name, value):
    response = await driver_client.post("/hazards", json=build_hazard_body(**{name: value}))

    assert get_invalid_fields(response) == [name]


async def test_purge_deletes_only_expired_alerts(driver_client, clock, session_factory):
    await create_hazard(driver_client, kind="accident")
    await create_hazard(driver_client, kind="closure")
    clock.advance(timedelta(hours=2))

    async with session_factory.begin() as session:
        await purge_expired_hazards(session, now=clock.now())

    assert [hazard["kind"] for hazard in await list_hazards(driver_client, active=0)] == ["closure"]
