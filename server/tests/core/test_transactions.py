import asyncio

from sqlalchemy import event, text

from dev.databases import add_database_suffix
from tests.support.accounts import create_client, create_user, join_company
from winchline.main import create_app


def fail_next_commit(app):
    def terminate_connection(connection):
        connection.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    event.listen(app.state.engine.sync_engine, "commit", terminate_connection, once=True)


async def terminate_pooled_connections(session_factory):
    statement = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = current_user"
        " AND application_name = '' AND pid <> pg_backend_pid()"
    )
    async with session_factory() as session:
        await session.execute(statement)


async def get_statuses(client, path, request_count):
    responses = await asyncio.gather(*(client.get(path) for _ in range(request_count)))
    return {response.status_code for response in responses}


async def test_failed_commit_is_not_reported_as_a_success(app, driver_client):
    fail_next_commit(app)

    response = await driver_client.patch("/me", json={"name": "Dale B."})

    assert response.status_code == 503


async def test_failed_commit_pushes_nothing(app, company, push_sender):
    user = await create_user(app)
    fail_next_commit(app)

    await join_company(user, company.code)

    assert push_sender.messages == []


async def test_requests_beyond_the_pool_size_wait_for_a_connection(driver_client, settings):
    assert await get_statuses(driver_client, "/me", settings.database_pool_size * 5) == {200}


async def test_connections_that_the_database_closed_are_replaced(client, session_factory):
    await get_statuses(client, "/health", 5)

    await terminate_pooled_connections(session_factory)

    assert await get_statuses(client, "/health", 5) == {200}


async def test_health_check_fails_without_the_database(settings):
    missing_database_url = add_database_suffix(settings.database_url, "missing")
    app = create_app(settings.model_copy(update={"database_url": missing_database_url}))

    response = await create_client(app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
