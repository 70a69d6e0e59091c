from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 1, 12, 15, 0, tzinfo=UTC)


class FakeClock:
    """Stands still until a test moves it."""

    def __init__(self) -> None:
        self._now = START_TIME

    def now(self) -> datetime:
        return self._now

    def advance(self, duration: timedelta) -> None:
        self._now += duration

    def set_time(self, time: datetime) -> None:
        self._now = time
