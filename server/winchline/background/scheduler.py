from celery.beat import ScheduleEntry, Scheduler
from kombu import Producer


class ReconnectingScheduler(Scheduler):
    """Publishes each task with a new producer, and keeps no schedule file.

    With PostgreSQL as the broker, the producer that Celery's scheduler caches never works again
    after a database restart.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, producer=Producer(connection, auto_declare=False))
