"""The development worker: Celery with its scheduler, on the development API's clock."""

import time
from datetime import datetime

import httpx

from dev.clock_router import CLOCK_PATH, ClockResponse
from dev.settings import get_variable, load_dev_settings
from dev.stand_ins import ConsoleMailSender
from winchline.background.celery_app import create_celery_app

POLL_INTERVAL_SECONDS = 0.5


class ApiClock:
    def __init__(self) -> None:
        api_url = f"http://127.0.0.1:{get_variable('API_PORT')}"
        self._client = httpx.Client(base_url=api_url, trust_env=False)

    def now(self) -> datetime:
        response = self._client.get(CLOCK_PATH)
        return ClockResponse.model_validate_json(response.raise_for_status().content).now


def wait_for_api(clock: ApiClock) -> None:
    """The API creates the database, which is also the broker."""
    while True:
        try:
            clock.now()
            return
        except httpx.TransportError:
            time.sleep(POLL_INTERVAL_SECONDS)


def main() -> None:
    settings = load_dev_settings()
    clock = ApiClock()
    wait_for_api(clock)
    mail_sender = None if settings.smtp_host else ConsoleMailSender()
    app = create_celery_app(settings, clock=clock, mail_sender=mail_sender)
    app.start(["--quiet", "worker", "--beat", "--pool=solo", "--loglevel=WARNING"])


if __name__ == "__main__":
    main()
