"""The settings of a development server, as environment variables."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from dev.broker import derive_broker_url
from mantel.config import Settings


def build_environment(database_url: str, public_url: str, directory: Path, mail_port: int) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "CELERY_BROKER_URL": derive_broker_url(database_url),
        "PUBLIC_URL": public_url,
        "UPLOAD_DIRECTORY": str(directory / "uploads"),
        "BACKUP_DIRECTORY": str(directory / "backups"),
        "JWT_SECRET_KEY": "development-only-secret-never-use-in-production",
        "DATABASE_POOL_SIZE": "5",
        "BCRYPT_ROUNDS": "4",
        "ADDRESS_LIMIT_FACTOR": "1000",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(mail_port),
        "MAIL_USE_TLS": "false",
        "MAIL_SENDER": "mantel@example.com",
    }


def build_settings(environment: Mapping[str, str]) -> Settings:
    values: dict[str, Any] = {name.lower(): value for name, value in environment.items()}
    return Settings(**values)
