"""The defaults that only development and tests have. The project's .env overrides them."""

import os

from dotenv import load_dotenv
from sqlalchemy import make_url

from dev.paths import DATA_DIRECTORY, PROJECT_DIRECTORY
from winchline.core.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/winchline_dev"
DEFAULT_JWT_SECRET = "winchline-development-only-jwt-secret"


def load_dev_settings() -> Settings:
    load_dotenv(PROJECT_DIRECTORY / ".env")
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    default_media_directory = DATA_DIRECTORY / str(make_url(database_url).database) / "media"
    return Settings(
        database_url=database_url,
        jwt_secret=os.environ.get("JWT_SECRET") or DEFAULT_JWT_SECRET,
        media_directory=default_media_directory,
    )
