from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from winchline.core.error_handlers import build_error_response
from winchline.core.errors import PayloadTooLargeError


def _starts_plain_text_refusal(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(raw=message["headers"])["content-type"].startswith("text/plain")
    )


class BodyLimitMiddleware:
    """Starlette's body limit, with the API's error body in place of its plain-text 413."""

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self._app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            is_refused = is_refused or _starts_plain_text_refusal(message)
            if not is_refused:
                await send(message)

        await self._app(scope, receive, send_unless_refused)
        if is_refused:
            error = PayloadTooLargeError("Content-Length exceeds the limit of this operation")
            await build_error_response(error)(scope, receive, send)
