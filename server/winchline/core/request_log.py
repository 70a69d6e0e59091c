"""One log line per request. Headers, query strings and bodies are never logged."""

import logging
import time
import traceback
from contextvars import ContextVar
from typing import Any
from urllib.parse import quote
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from winchline.core.error_handlers import build_error_response
from winchline.core.errors import InternalError

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"

_request_id = ContextVar("request_id", default="-")


def _format_error(error: BaseException) -> str:
    # After their first line, database and validation errors quote the values of rows and requests.
    summary = str(error).partition("\n")[0]
    text = f"{''.join(traceback.format_tb(error.__traceback__))}{type(error).__name__}: {summary}"
    return text if error.__cause__ is None else f"{_format_error(error.__cause__)}\n\n{text}"


class LogFormatter(logging.Formatter):
    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s request_id=%(request_id)s %(message)s")

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = _request_id.get()
        return super().format(record)

    def formatException(self, ei: tuple[Any, ...]) -> str:  # noqa: N802 - overrides the base class.
        return _format_error(ei[1])


def configure_logging() -> None:
    """Log to stderr, unless the entry point has already configured logging."""
    handler = logging.StreamHandler()
    handler.setFormatter(LogFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        context_token = _request_id.set(request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except ClientDisconnect:
            logger.info("Client disconnected while sending the body")
        except Exception:
            logger.exception("Unhandled error")
            if status_code is None:
                error = InternalError(f"unhandled error; see request_id={request_id} in the log")
                await build_error_response(error)(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "%s %s status=%s duration_ms=%.1f",
                scope["method"],
                quote(scope["path"]),
                status_code,
                (time.perf_counter() - start_time) * 1000,
            )
            _request_id.reset(context_token)
