"""Typed settings, read from the environment."""

from pathlib import Path
from typing import cast

from flask import current_app
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    # Without hide_input_in_errors, a missing setting prints the others, secrets included.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = "postgresql://localhost/mantel"


class Settings(DatabaseSettings):
    jwt_secret_key: SecretStr = Field(min_length=32)
    # The origin of mailed links and guest links.
    public_url: HttpUrl
    upload_directory: Path
    backup_directory: Path
    backup_retention_days: int = Field(default=14, ge=1)
    celery_broker_url: str
    database_pool_size: int = Field(default=10, ge=1)
    # The number of reverse proxies whose X-Forwarded-For entries are trusted.
    proxy_count: int = Field(default=0, ge=0)
    bcrypt_rounds: int = Field(default=12, ge=4)
    # Multiplies the rate limits per IP address, for clients that share one address.
    address_limit_factor: int = Field(default=1, ge=1)

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str

    assistant_url: HttpUrl | None = None
    assistant_model: str | None = None
    assistant_api_key: SecretStr | None = None


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])


def build_public_url(path: str) -> str:
    return str(get_settings().public_url).rstrip("/") + path
