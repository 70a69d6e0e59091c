import asyncio

from winchline.accounts.access_tokens import AccessClaims
from winchline.core.events import UserAccess
from winchline.core.roles import UserRole
from winchline.realtime.rules import MAX_QUEUED_MESSAGES, CloseCode


class Subscriber:
    """The outgoing queue of one socket. A CloseCode is its last item."""

    def __init__(self, claims: AccessClaims) -> None:
        self.claims = claims
        self.access: UserAccess | None = None
        self.queue: asyncio.Queue[str | CloseCode] = asyncio.Queue()
        self._is_closed = False

    @property
    def role(self) -> UserRole | None:
        return self.access.role if self.access else None

    def enqueue_message(self, message: str) -> None:
        if self.queue.qsize() >= MAX_QUEUED_MESSAGES:
            # The client reads too slowly. It refetches when it reconnects, so it loses nothing.
            self.close(CloseCode.TRY_AGAIN)
        if not self._is_closed:
            self.queue.put_nowait(message)

    def close(self, code: CloseCode) -> None:
        if not self._is_closed:
            self._is_closed = True
            self.queue.put_nowait(code)
