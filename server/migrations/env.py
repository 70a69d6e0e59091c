"""Runs migrations against DATABASE_URL, or against the settings in `config.attributes`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from winchline.core.settings import DatabaseSettings
from winchline.metadata import metadata


def is_managed_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's default broker creates for itself."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


settings = context.config.attributes.get("settings") or DatabaseSettings()

with create_engine(settings.sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, include_name=is_managed_name)
    with context.begin_transaction():
        context.run_migrations()
