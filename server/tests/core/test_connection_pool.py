import asyncio

from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import create_async_engine
from sqlalchemy.util import greenlet_spawn

from winchline.core.connection_pool import FairConnectionPool


def create_single_connection_engine(settings, **options):
    return create_async_engine(
        settings.sqlalchemy_url,
        poolclass=FairConnectionPool,
        pool_size=1,
        max_overflow=0,
        **options,
    )


async def test_returned_connection_goes_to_the_request_that_was_waiting(settings):
    engine = create_single_connection_engine(settings)
    served_names = []

    def use_connections(*names):
        for name in names:
            connection = engine.pool.connect()
            served_names.append(name)
            connection.close()

    await asyncio.gather(
        greenlet_spawn(use_connections, "first", "newcomer"),
        greenlet_spawn(use_connections, "waiting"),
    )
    await engine.dispose()

    assert served_names == ["first", "waiting", "newcomer"]


async def test_wait_for_a_connection_times_out(settings):
    engine = create_single_connection_engine(settings, pool_timeout=0.01)

    async with engine.connect():
        attempts = [engine.connect().start() for _ in range(3)]
        errors = await asyncio.gather(*attempts, return_exceptions=True)
    await engine.dispose()

    assert [type(error) for error in errors] == [PoolTimeoutError] * 3
