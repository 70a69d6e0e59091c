from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select, table, update

from tests.support.mail import request_reset_code
from winchline.accounts.models import BlanketPermit
from winchline.background.celery_app import create_celery_app
from winchline.background.purges import (
    MEDIA_KEY_COLUMNS,
    MIN_ORPHAN_AGE,
    purge_expired_rows,
    purge_orphaned_media,
)
from winchline.core.storage import generate_media_key, get_key_stem
from winchline.metadata import metadata

EXPIRING_TABLE_NAMES = (
    "hazard_alerts",
    "mail_outbox",
    "password_reset_codes",
    "rate_limit_counters",
    "refresh_tokens",
)


async def purge_rows(app):
    async with app.state.session_factory.begin() as session:
        await purge_expired_rows(session, now=app.state.clock.now())


async def count_rows(app, table_name):
    async with app.state.session_factory() as session:
        return await session.scalar(select(func.count()).select_from(table(table_name)))


@pytest.fixture
async def expiring_rows(driver_client, driver_session):
    await request_reset_code(driver_client)
    await driver_client.post("/hazards", json={"kind": "closure", "lat": 32, "lng": -102})


@pytest.fixture
def store_file(media_storage):
    async def store_file(key):
        await media_storage.write_file(key, b"content")
        return key

    return store_file


@pytest.fixture
async def referenced_key(company, store_file, session_factory):
    key = await store_file(generate_media_key("pdf"))
    async with session_factory.begin() as session:
        await session.execute(update(BlanketPermit).values(pdf_key=key))
    return key


@pytest.fixture
def purge_media(session_factory, media_directory, media_storage):
    async def purge_media(file_age=MIN_ORPHAN_AGE * 2):
        """Return the keys that remain."""
        async with session_factory() as session:
            await purge_orphaned_media(session, media_directory, now=datetime.now(UTC) + file_age)
        return {path.name for path in media_storage.iterate_paths()}

    return purge_media


@pytest.mark.usefixtures("expiring_rows")
@pytest.mark.parametrize(
    ("age", "expected_names"), [(timedelta(), EXPIRING_TABLE_NAMES), (timedelta(days=30), ())]
)
async def test_rows_remain_until_they_expire(app, clock, age, expected_names):
    clock.advance(age)

    await purge_rows(app)

    names = [name for name in EXPIRING_TABLE_NAMES if await count_rows(app, name)]
    assert names == list(expected_names)


async def test_only_consumed_broker_messages_are_purged(app, settings):
    with create_celery_app(settings).connection_for_write() as connection:
        queue = connection.SimpleQueue("purge-test")
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait().ack()
        queue.close()

    await purge_rows(app)

    assert await count_rows(app, "kombu_message") == 1


async def test_old_file_without_a_row_is_purged(referenced_key, store_file, purge_media):
    await store_file(generate_media_key("jpg"))

    assert await purge_media() == {referenced_key}


async def test_new_file_without_a_row_is_kept(referenced_key, store_file, purge_media):
    new_key = await store_file(generate_media_key("jpg"))

    assert await purge_media(file_age=timedelta(hours=1)) == {referenced_key, new_key}


async def test_thumbnail_is_kept_with_its_source(referenced_key, store_file, purge_media):
    thumbnail_key = await store_file(f"{get_key_stem(referenced_key)}.thumbnail.jpg")

    assert await purge_media() == {referenced_key, thumbnail_key}


async def test_empty_database_purges_no_media(store_file, purge_media):
    key = await store_file(generate_media_key("jpg"))

    assert await purge_media() == {key}


def test_purge_knows_every_media_key_column():
    expected = {
        str(column)
        for model_table in metadata.tables.values()
        for column in model_table.columns
        if column.name.endswith(("key", "keys"))
    }

    assert {str(attribute.expression) for attribute in MEDIA_KEY_COLUMNS} == expected
