from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed

from tests.support.accounts import change_password, update_user
from tests.support.live_server import wait_until
from winchline.accounts.access_tokens import AccessClaims
from winchline.realtime.listener import APPLICATION_NAME
from winchline.realtime.rules import MAX_QUEUED_MESSAGES, CloseCode
from winchline.realtime.subscriber import Subscriber


async def terminate_listener_connection(session_factory):
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    async with session_factory() as session:
        await session.execute(statement, {"name": APPLICATION_NAME})


async def test_invalid_token_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send_message({"accessToken": "not a token"})

    assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


async def test_expired_token_closes_the_socket(open_socket, driver_session, clock):
    clock.advance(timedelta(hours=1))
    socket = await open_socket()

    await socket.send_message({"accessToken": driver_session["accessToken"]})

    assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


@pytest.mark.parametrize("message", ["not JSON", "[]", b"\x00"])
async def test_malformed_first_message_closes_the_socket(open_socket, message):
    socket = await open_socket()

    await socket.connection.send(message)

    assert await socket.receive_close_code() == CloseCode.INVALID_MESSAGE


async def test_unknown_message_leaves_an_authenticated_socket_open(open_socket, driver_client):
    socket = await open_socket(driver_client)
    await socket.send_message({"type": "heartbeat"})

    await socket.send_message({"type": "ping"})

    assert await socket.receive_message() == {"type": "pong"}


async def test_ping_is_answered(open_socket, driver_client):
    socket = await open_socket(driver_client)

    await socket.send_message({"type": "ping"})

    assert await socket.receive_message() == {"type": "pong"}


async def test_silent_client_is_pinged_and_then_closed(
    open_socket, socket_worker, settings, driver_client
):
    socket_worker.state.settings = settings.model_copy(update={"heartbeat_interval_seconds": 0.02})

    socket = await open_socket(driver_client)

    assert await socket.receive_message() == {"type": "ping"}
    assert await socket.receive_close_code() == CloseCode.TIMEOUT


async def test_deactivation_closes_the_socket(open_socket, company):
    socket = await open_socket(company.driver)

    await update_user(company.admin, company.driver, status="inactive")

    assert await socket.receive_close_code() == CloseCode.DEACTIVATED


async def test_password_change_closes_the_socket(open_socket, driver_client):
    socket = await open_socket(driver_client)

    await change_password(driver_client)

    assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


async def test_account_deletion_closes_the_socket(open_socket, driver_client):
    socket = await open_socket(driver_client)

    await driver_client.delete("/me")

    assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


async def test_clients_reconnect_after_the_listener_loses_its_connection(
    open_socket, driver_client, session_factory
):
    socket = await open_socket(driver_client)

    async def reconnect():
        try:
            return await open_socket(driver_client)
        except ConnectionClosed:
            return None

    await terminate_listener_connection(session_factory)

    assert await socket.receive_close_code() == CloseCode.TRY_AGAIN
    await wait_until(reconnect)


def test_full_queue_ends_with_a_close_instead_of_growing():
    subscriber = Subscriber(AccessClaims(user_id=uuid4(), auth_subject=uuid4()))

    for _ in range(MAX_QUEUED_MESSAGES * 2):
        subscriber.enqueue_message("event")

    items = [subscriber.queue.get_nowait() for _ in range(subscriber.queue.qsize())]
    assert items == ["event"] * MAX_QUEUED_MESSAGES + [CloseCode.TRY_AGAIN]
