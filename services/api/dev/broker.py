"""Celery's broker on PostgreSQL, so that development needs no second server."""

import psycopg
from kombu import Connection
from sqlalchemy import make_url


def derive_broker_url(database_url: str) -> str:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return f"sqla+{url.render_as_string(hide_password=False)}"


def prepare_broker(database_url: str) -> None:
    """Create the broker's tables before two processes race to, and prune its consumed messages."""
    with Connection(derive_broker_url(database_url)) as broker:
        broker.default_channel.queue_declare("celery")  # type: ignore[attr-defined]
    with psycopg.connect(database_url) as connection:
        connection.execute("DELETE FROM kombu_message WHERE NOT visible")
