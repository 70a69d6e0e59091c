from uuid import UUID, uuid4

from tests.support.accounts import create_user, join_company, update_user
from tests.support.notifications import list_notifications
from winchline.core.events import Audience, EventType, publish_event
from winchline.core.push import send_queued_push_messages
from winchline.core.roles import ALL_ROLES, OFFICE_ROLES
from winchline.notifications.models import NotificationType
from winchline.notifications.service import create_notifications
from winchline.realtime.push_sender import WebSocketPushSender


async def publish_job_event(company, roles, *users):
    job_id = uuid4()
    audience = Audience(UUID(company.id), roles, [user.user.id for user in users])
    async with company.app.state.session_factory.begin() as session:
        await publish_event(session, EventType.JOB, job_id, audience)
    return {"type": "job", "id": str(job_id)}


async def test_event_reaches_only_its_roles_and_named_users(open_socket, company):
    users = (company.admin, company.office, company.driver, await company.add_user("driver"))
    sockets = [await open_socket(user) for user in users]

    event = await publish_job_event(company, OFFICE_ROLES, company.driver)

    assert [await socket.collect_events() for socket in sockets] == [[event], [event], [event], []]


async def test_event_does_not_reach_another_company(open_socket, company, other_company):
    socket = await open_socket(other_company.admin)

    await publish_job_event(company, ALL_ROLES)

    assert await socket.collect_events() == []


async def test_event_reaches_each_phone_of_a_user_once(open_socket, company):
    sockets = [await open_socket(company.driver), await open_socket(company.driver)]

    event = await publish_job_event(company, ALL_ROLES, company.driver)

    assert [await socket.collect_events("job") for socket in sockets] == [[event], [event]]


async def test_event_of_a_rolled_back_transaction_is_not_sent(
    open_socket, company, session_factory
):
    socket = await open_socket(company.admin)

    async with session_factory() as session:
        await publish_event(session, EventType.JOB, uuid4(), Audience(UUID(company.id), ALL_ROLES))
        await session.rollback()

    assert await socket.collect_events() == []


async def test_demoted_user_stops_receiving_office_events(open_socket, company):
    socket = await open_socket(company.office)

    await update_user(company.admin, company.office, role="driver")
    await publish_job_event(company, OFFICE_ROLES)

    assert await socket.collect_events("job") == []


async def test_promoted_user_starts_receiving_office_events(open_socket, company):
    socket = await open_socket(company.driver)

    await update_user(company.admin, company.driver, role="office")
    event = await publish_job_event(company, OFFICE_ROLES)

    assert await socket.collect_events("job") == [event]


async def test_pending_user_receives_only_their_approval(open_socket, company):
    user = await company.add_pending_user()
    socket = await open_socket(user)

    await publish_job_event(company, ALL_ROLES)
    await update_user(company.admin, user, role="driver", status="active")

    assert await socket.collect_events() == [{"type": "user", "id": user.user_id}]


async def test_inactive_user_receives_only_their_reactivation(open_socket, company):
    user = await company.add_user("driver", status="inactive")
    socket = await open_socket(user)

    await publish_job_event(company, ALL_ROLES, user)
    await update_user(company.admin, user, status="active")

    assert await socket.collect_events() == [{"type": "user", "id": user.user_id}]


async def test_withdrawn_join_request_reaches_the_admin(open_socket, company):
    user = await company.add_pending_user()
    socket = await open_socket(company.admin)

    await user.delete("/me/join-request")

    assert await socket.collect_events() == [{"type": "user", "id": user.user_id}]


async def test_blanket_toggle_reaches_drivers(open_socket, company):
    socket = await open_socket(company.driver)

    await company.admin.patch("/company", json={"blanketTX": True})

    assert await socket.collect_events() == [{"type": "company", "id": company.id}]


async def test_production_push_sender_delivers_the_inbox_entry(app, open_socket, company):
    app.state.push_sender = WebSocketPushSender(app.state.session_factory)
    socket = await open_socket(company.admin)

    await join_company(await create_user(app), company.code)
    await app.state.push_sender.flush()

    [entry] = await list_notifications(company.admin)
    expected = {field: entry[field] for field in ("id", "title", "body", "deepLink")}
    assert await socket.collect_events("notification") == [{"type": "notification", **expected}]


async def test_longest_notification_fits_a_notify_payload(open_socket, company, session_factory):
    push_sender = WebSocketPushSender(session_factory)
    socket = await open_socket(company.driver)
    text_with_longest_escapes = "\x01" * 4_000

    async with session_factory.begin() as session:
        await create_notifications(
            session,
            user_ids=[company.driver.user.id],
            notification_type=NotificationType.SAFETY,
            title=text_with_longest_escapes,
            body=text_with_longest_escapes,
            deep_link=f"/safety-reports/{uuid4()}",
            now=company.app.state.clock.now(),
        )
    await send_queued_push_messages(session, push_sender)
    await push_sender.flush()

    assert len(await socket.collect_events("notification")) == 1
