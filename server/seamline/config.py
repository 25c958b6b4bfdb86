from datetime import date
from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from seamline.clock import get_workshop_date

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_FRAGMENTS = ("changeme", "changethis", "replaceme", "placeholder", "yoursecret")


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only the database."""

    # Validation errors are logged at start-up and must not repeat secrets.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, url: str) -> str:
        if not url.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return url


class Settings(DatabaseSettings):
    celery_broker_url: str
    # Installations that share a broker need a queue each.
    celery_queue: str = "seamline"
    jwt_secret: SecretStr
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_sender: str
    photo_directory: Path
    workshop_time_zone: ZoneInfo
    push_relay_url: HttpUrl | None = None

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        letters = "".join(filter(str.isalpha, value.lower()))
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(fragment in letters for fragment in PLACEHOLDER_FRAGMENTS)
        ):
            raise ValueError(
                f"JWT_SECRET must be a random value of at least {MIN_SECRET_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]


async def get_today(settings: AppSettings) -> date:
    return get_workshop_date(settings.workshop_time_zone)


WorkshopDate = Annotated[date, Depends(get_today)]
