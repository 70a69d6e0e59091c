"""A real uvicorn server on a loopback port, in the test's event loop."""

import asyncio
import socket
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(check_condition: Callable[[], Awaitable[object]]) -> None:
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await check_condition():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def serve_app(app: FastAPI) -> AsyncIterator[str]:
    """Yield "host:port". A connection made before startup has finished waits in the backlog."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, access_log=False))
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
