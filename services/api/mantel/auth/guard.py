"""Authentication of requests."""

from uuid import UUID

from flask_jwt_extended import get_jwt, verify_jwt_in_request
from sqlalchemy import select

from mantel.auth.models import DeviceSession
from mantel.database import db
from mantel.errors import UnauthorizedError


def require_session() -> None:
    """Reject the request unless its access token belongs to a live session."""
    verify_jwt_in_request()
    session_id = get_current_session_id()
    if db.session.scalar(select(DeviceSession.id).where(DeviceSession.id == session_id)) is None:
        raise UnauthorizedError("session_revoked", f"session_id={session_id} has been revoked")


def get_current_user_id() -> UUID:
    return UUID(get_jwt()["sub"])


def get_current_session_id() -> UUID:
    return UUID(get_jwt()["sid"])
