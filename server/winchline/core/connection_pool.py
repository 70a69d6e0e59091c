import asyncio
from functools import cached_property
from selectors import EVENT_READ, DefaultSelector

from sqlalchemy import AdaptedConnection, AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.util import await_


class FairConnectionPool(AsyncAdaptedQueuePool):
    """Serves requests in order of arrival.

    In the base class a new request can take a returned connection from one that was waiting, which
    then goes to the end of the queue. Under load some requests lose repeatedly and time out.
    """

    @cached_property
    def _checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def _acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self._checkout_lock.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"no connection within timeout={self.timeout()} s") from error

    def connect(self) -> PoolProxiedConnection:
        await_(self._acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()


def check_connection_is_open(connection: AdaptedConnection, *_pool_records: object) -> None:
    """Make the pool replace a closed connection, without the round trip of pool_pre_ping.

    The socket of an idle connection is readable only when PostgreSQL or a keepalive has closed it.
    """
    with DefaultSelector() as selector:
        selector.register(connection.driver_connection.fileno(), EVENT_READ)
        if selector.select(timeout=0):
            raise DisconnectionError("the pooled connection was closed")
