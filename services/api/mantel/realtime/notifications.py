"""Messages to the sockets of every worker. PostgreSQL delivers them when the transaction commits."""

from uuid import UUID

from sqlalchemy import func, select

from mantel.database import db

RECORDS_CHANGED_CHANNEL = "records_changed"
ACCESS_REVOKED_CHANNEL = "access_revoked"


def disconnect_sockets(revoked_id: UUID) -> None:
    """Disconnect the sockets of the session or user whose id is `revoked_id`."""
    db.session.execute(select(func.pg_notify(ACCESS_REVOKED_CHANNEL, str(revoked_id))))
