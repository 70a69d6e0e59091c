"""Each pytest process has its own database, built by the migrations and emptied for every test."""

import secrets
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from dev.databases import add_database_suffix, drop_database, prepare_database
from dev.settings import load_dev_settings
from dev.stand_ins import FakePushSender
from tests.support.accounts import create_client, create_company, sign_in
from tests.support.clock import FakeClock
from tests.support.live_server import serve_app
from tests.support.realtime import EventSocket
from winchline.core.storage import FileMediaStorage
from winchline.main import create_app
from winchline.metadata import metadata

MIN_BCRYPT_ROUNDS = 4


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    dev_settings = load_dev_settings()
    database_url = add_database_suffix(dev_settings.database_url, f"test_{secrets.token_hex(4)}")
    try:
        prepare_database(database_url)
        yield dev_settings.model_copy(
            update={
                "database_url": database_url,
                "media_directory": tmp_path_factory.mktemp("media"),
                "bcrypt_rounds": MIN_BCRYPT_ROUNDS,
                "smtp_host": None,
                "celery_broker_url": None,
            }
        )
    finally:
        drop_database(database_url)


@pytest.fixture(scope="session")
async def shared_app(settings):
    """One app for all tests, because building its routes takes longer than most tests run."""
    app = create_app(settings)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def media_storage(media_directory):
    return FileMediaStorage(media_directory)


@pytest.fixture
async def app(shared_app, clock, push_sender, media_storage):
    """The app on an empty database. Override a fixture above to hand in another dependency."""
    shared_app.state.clock = clock
    shared_app.state.push_sender = push_sender
    shared_app.state.media_storage = media_storage
    async with shared_app.state.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())
    return shared_app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def client(app):
    """A client with no access token."""
    return create_client(app)


@pytest.fixture
async def company(app):
    return await create_company(app)


@pytest.fixture
async def other_company(app):
    return await create_company(app, name="Pecos Rig Movers")


@pytest.fixture
def admin_client(company):
    return company.admin


@pytest.fixture
def office_client(company):
    return company.office


@pytest.fixture
def driver_client(company):
    return company.driver


@pytest.fixture
async def other_driver(company):
    return await company.add_user("driver")


@pytest.fixture
async def driver_session(client, driver_client):
    """The tokens of a real sign-in, which age with the clock."""
    return (await sign_in(client, driver_client.email)).json()


@pytest.fixture(scope="session")
def socket_worker(settings):
    """A second worker, so that every event in a test crosses from one worker to another."""
    return create_app(settings)


@pytest.fixture(scope="session")
async def socket_worker_address(socket_worker):
    async with serve_app(socket_worker) as address:
        yield address


@pytest.fixture
async def open_socket(socket_worker, socket_worker_address, settings, clock):
    """Connect to /events. With a user, also authenticate and wait for the ready message."""
    socket_worker.state.clock = clock
    socket_worker.state.settings = settings
    async with AsyncExitStack() as connections:

        async def open_socket(user=None):
            url = f"ws://{socket_worker_address}/events"
            connection = await connections.enter_async_context(connect(url, proxy=None))
            socket = EventSocket(connection, user)
            if user is not None:
                await socket.send_message({"accessToken": user.access_token})
                assert await socket.receive_message() == {"type": "ready"}
            return socket

        yield open_socket
