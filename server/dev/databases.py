"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from typing import Any

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.paths import SERVER_DIRECTORY
from winchline.core.database import CONNECTION_PARAMETERS
from winchline.core.settings import DatabaseSettings


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def add_database_suffix(database_url: str, suffix: str) -> str:
    """Return the URL of another database on the same server."""
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[Any]:
    """Connect to the maintenance database of the server that database_url names."""
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, **CONNECTION_PARAMETERS
    )


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def build_alembic_config(database_url: str) -> Config:
    settings = DatabaseSettings(database_url=database_url)
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})


def prepare_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    command.upgrade(build_alembic_config(database_url), "head")
