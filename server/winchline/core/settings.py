"""Configuration from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

from winchline.core.rules import HEARTBEAT_INTERVAL_SECONDS

MIN_JWT_SECRET_BYTES = 32


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    media_directory: Path
    celery_broker_url: str | None = Field(default=None, repr=False)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    heartbeat_interval_seconds: float = Field(
        default=HEARTBEAT_INTERVAL_SECONDS, gt=0, le=HEARTBEAT_INTERVAL_SECONDS
    )

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailStr | None = None

    @field_validator("jwt_secret")
    @classmethod
    def check_jwt_secret_length(cls, secret: SecretStr) -> SecretStr:
        byte_count = len(secret.get_secret_value().encode())
        if byte_count < MIN_JWT_SECRET_BYTES:
            raise ValueError(
                f"JWT_SECRET has {byte_count} bytes; expected at least {MIN_JWT_SECRET_BYTES}"
            )
        return secret

    @model_validator(mode="after")
    def check_smtp_sender(self) -> "Settings":
        if self.smtp_host is not None and self.smtp_from is None:
            raise ValueError("SMTP_FROM is required when SMTP_HOST is set")
        return self
