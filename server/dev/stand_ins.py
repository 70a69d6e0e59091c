"""Stand-ins that the development entry points and the tests hand to the server."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from winchline.core.mail import MailMessage
from winchline.core.push import PushMessage


class AdjustableClock:
    """The system time plus an offset."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def advance(self, duration: timedelta) -> None:
        self._offset += duration

    def reset(self) -> None:
        self._offset = timedelta()


class FakePushSender:
    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    async def send(
        self, user_id: UUID, title: str, body: str, deep_link: str, *, notification_id: UUID
    ) -> None:
        self.messages.append(PushMessage(user_id, title, body, deep_link, notification_id))


class ConsoleMailSender:
    async def send(self, message: MailMessage) -> None:
        print(f"Mail to {message.recipient}: {message.subject}\n{message.body}", flush=True)
