"""The development API: creates and migrates its database, loads the sample company and serves."""

import argparse
import asyncio
import logging
import shutil
import sys
from contextlib import suppress

import psycopg
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url, select

from dev.clock_router import CLOCK_PATH, create_clock_router
from dev.databases import drop_database, prepare_database
from dev.sample_company import load_sample_company
from dev.settings import get_variable, load_dev_settings
from dev.stand_ins import AdjustableClock
from winchline.accounts.models import Company
from winchline.core import request_log
from winchline.core.settings import Settings
from winchline.main import create_app


def prepare_storage(settings: Settings, *, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(settings.database_url)
            shutil.rmtree(settings.media_directory, ignore_errors=True)
        prepare_database(settings.database_url)
    except psycopg.Error as error:
        reason = str(error).partition("\n")[0]
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)}. "
            f"Start it, or set DATABASE_URL in .env ({reason})"
        )


def should_log_request(record: logging.LogRecord) -> bool:
    """The worker reads the clock every few seconds, which would bury the printed emails."""
    return f"GET {CLOCK_PATH} " not in record.getMessage()


def create_dev_app(settings: Settings) -> FastAPI:
    clock = AdjustableClock()
    app = create_app(settings, clock=clock)
    app.include_router(create_clock_router(clock))
    request_log.logger.addFilter(should_log_request)
    # The app's dev entry runs in a browser on another port. Phones send no Origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


async def load_sample_company_once(app: FastAPI) -> None:
    async with app.state.session_factory.begin() as session:
        if await session.scalar(select(Company.id).limit(1)) is None:
            await load_sample_company(
                session,
                storage=app.state.media_storage,
                password_hasher=app.state.password_hasher,
                now=app.state.clock.now(),
            )


async def run_server(app: FastAPI) -> None:
    await load_sample_company_once(app)
    config = uvicorn.Config(
        app, host=get_variable("API_HOST"), port=int(get_variable("API_PORT")), access_log=False
    )
    await uvicorn.Server(config).serve()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete the database and media first")
    arguments = parser.parse_args()

    settings = load_dev_settings()
    prepare_storage(settings, should_reset=arguments.reset)
    with suppress(KeyboardInterrupt):
        asyncio.run(run_server(create_dev_app(settings)))


if __name__ == "__main__":
    main()
