"""Creates the databases of development, tests and benchmarks."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from mantel.config import DatabaseSettings

PROJECT_DIRECTORY = Path(__file__).parent.parent


def derive_database_url(suffix: str) -> str:
    """Return DATABASE_URL with `suffix` appended to the database's name."""
    url = make_url(DatabaseSettings().database_url)
    return url.set(database=f"{url.database}{suffix}").render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def create_database(database_url: str, *, reset: bool) -> None:
    """Create the database if it is missing. With `reset`, drop it first."""
    name = get_database_name(database_url)
    with psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5) as connection:
        if reset:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(PROJECT_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str, *, reset: bool) -> None:
    create_database(database_url, reset=reset)
    command.upgrade(create_alembic_config(database_url), "head")
