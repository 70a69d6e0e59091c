from io import StringIO

import psycopg
import pytest
from alembic import command

from dev.databases import add_database_suffix, build_alembic_config, drop_database, prepare_database


@pytest.fixture
def separate_database_url(settings):
    database_url = add_database_suffix(settings.database_url, "migrations")
    prepare_database(database_url)
    yield database_url
    drop_database(database_url)


def test_migrations_match_the_models(settings):
    config = build_alembic_config(settings.database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_downgrade_removes_every_table(separate_database_url):
    command.downgrade(build_alembic_config(separate_database_url), "base")

    with psycopg.connect(separate_database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        assert tables.fetchall() == [("alembic_version",)]
