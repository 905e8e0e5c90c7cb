"""Device sessions and their tokens."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import ColumnElement, delete

from mantel.auth.guard import create_session_error
from mantel.auth.models import DeviceSession
from mantel.auth.schemas import TokenPair
from mantel.database import db
from mantel.realtime.notifications import disconnect_sockets

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)


def start_session(user_id: UUID, *, can_reset_password: bool = False) -> TokenPair:
    session = DeviceSession(user_id=user_id, can_reset_password=can_reset_password)
    db.session.add(session)
    db.session.flush()
    return create_token_pair(user_id, session.id)


def refresh_session(user_id: UUID, session_id: UUID) -> TokenPair:
    """Extend the session. Its earlier refresh token stays valid, so a lost response signs nobody out."""
    lock_session(session_id).refreshed_at = datetime.now(UTC)
    return create_token_pair(user_id, session_id)


def lock_session(session_id: UUID) -> DeviceSession:
    """Return the session, which cannot be revoked until the transaction ends."""
    session = db.session.get(DeviceSession, session_id, with_for_update={"key_share": True})
    if session is None:
        raise create_session_error(session_id)
    return session


def create_token_pair(user_id: UUID, session_id: UUID) -> TokenPair:
    claims = {"sid": str(session_id)}
    return TokenPair(
        access_token=create_access_token(
            str(user_id), expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims=claims
        ),
        refresh_token=create_refresh_token(
            str(user_id), expires_delta=REFRESH_TOKEN_LIFETIME, additional_claims=claims
        ),
    )


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    for session_id in db.session.scalars(
        delete(DeviceSession).where(*conditions).returning(DeviceSession.id)
    ):
        disconnect_sockets(session_id)


def revoke_other_sessions(user_id: UUID, session_id: UUID) -> None:
    revoke_sessions(DeviceSession.user_id == user_id, DeviceSession.id != session_id)
