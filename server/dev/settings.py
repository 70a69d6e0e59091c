"""The defaults that only development and tests have. The project's .env overrides them."""

import os

from dotenv import load_dotenv

from dev.databases import get_database_name
from dev.paths import DATA_DIRECTORY, PROJECT_DIRECTORY
from winchline.core.settings import Settings

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://postgres@localhost:5432/winchline_dev",
    "JWT_SECRET": "winchline-development-only-jwt-secret",
    "API_HOST": "127.0.0.1",
    "API_PORT": "8000",
    "BCRYPT_ROUNDS": "4",
    "SMTP_SECURITY": "none",
    "SMTP_FROM": "winchline@example.com",
}


def get_variable(name: str) -> str:
    load_dotenv(PROJECT_DIRECTORY / ".env")
    return os.environ.get(name) or DEFAULT_ENVIRONMENT[name]


def load_dev_settings() -> Settings:
    database_url = get_variable("DATABASE_URL")
    return Settings(
        database_url=database_url,
        jwt_secret=get_variable("JWT_SECRET"),
        # MEDIA_DIRECTORY is ignored, so that --reset deletes nothing outside the project.
        media_directory=DATA_DIRECTORY / get_database_name(database_url) / "media",
        bcrypt_rounds=get_variable("BCRYPT_ROUNDS"),
        smtp_security=get_variable("SMTP_SECURITY"),
        smtp_from=get_variable("SMTP_FROM"),
    )
