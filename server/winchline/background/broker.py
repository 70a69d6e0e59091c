"""The broker is the server's own PostgreSQL database, unless CELERY_BROKER_URL names another."""

from celery import Celery, signals
from celery.beat import ScheduleEntry, Scheduler
from kombu import Connection, Producer
from sqlalchemy import URL, NullPool

from winchline.core.settings import Settings


class ReconnectingScheduler(Scheduler):
    """Publishes each task with a new producer, and keeps no schedule file.

    With PostgreSQL as the broker, the producer that Celery's scheduler caches never works again
    after a database restart.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, producer=Producer(connection, auto_declare=False))


def _build_broker_url(database_url: URL, application_name: str) -> str:
    url = database_url.update_query_dict({"application_name": application_name})
    return f"sqla+{url.render_as_string(hide_password=False)}"


def _create_broker_tables(database_url: URL, queue_name: str) -> None:
    """Kombu creates its tables on first use, which fails when two processes do so at once."""
    # Kombu caches an engine per URL. This one has no pool, so no connection crosses the fork.
    url = _build_broker_url(database_url, "winchline-broker-setup")
    with Connection(url, transport_options={"poolclass": NullPool}) as connection:
        connection.SimpleQueue(queue_name).clear()


def configure_broker(app: Celery, settings: Settings) -> None:
    database_url = settings.sqlalchemy_url
    app.conf.update(
        broker_url=settings.celery_broker_url
        or _build_broker_url(database_url, "winchline-broker"),
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        beat_scheduler=ReconnectingScheduler,
        worker_cancel_long_running_tasks_on_connection_loss=True,
    )
    if settings.celery_broker_url is None:
        signals.worker_init.connect(
            lambda **_: _create_broker_tables(database_url, app.conf.task_default_queue), weak=False
        )
