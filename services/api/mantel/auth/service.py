"""The ways to sign up and sign in."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert

from mantel.auth.links import consume_link, request_link
from mantel.auth.models import DeviceSession, User
from mantel.auth.passwords import hash_password, verify_password
from mantel.auth.rate_limits import PASSWORD_LIMIT, SIGN_UP_LIMIT, enforce_rate_limit, reset_rate_limit
from mantel.auth.schemas import TokenPair
from mantel.auth.sessions import revoke_sessions, start_session
from mantel.database import db
from mantel.errors import ApiError, ConflictError, UnauthorizedError


def sign_up(email: str, password: str) -> TokenPair:
    enforce_rate_limit(SIGN_UP_LIMIT, email)
    user_id = insert_user(email, hash_password(password))
    if user_id is None:
        raise ConflictError("email_taken", "An account with this email exists")
    request_link(email, "confirmation")
    return start_session(user_id)


def sign_in_with_password(email: str, password: str) -> TokenPair:
    user = authenticate_user(email, password)
    if user is None:
        raise UnauthorizedError("invalid_credentials", "email and password do not match an account")
    return start_session(user.id)


def authenticate_user(email: str, password: str) -> User | None:
    """Return the locked user if `password` is theirs. Commits, to hold no connection during bcrypt."""
    password_hash = db.session.scalar(select(User.password_hash).where(User.email == email))
    enforce_rate_limit(PASSWORD_LIMIT, email)
    if not verify_password(password, password_hash):
        return None
    reset_rate_limit(PASSWORD_LIMIT, email)
    # Finds nobody if the password was changed or cleared while it was being verified.
    return lock_user(User.email == email, User.password_hash == password_hash)


def sign_in_with_link(token: str) -> TokenPair:
    email = consume_link(token, "sign_in")
    if email is not None:
        insert_user(email, password_hash=None)
    user = lock_user(User.email == email) if email else None
    if user is None:
        raise ApiError("link_expired", "token is unknown, used or expired")
    if user.email_confirmed_at is None:
        # Whoever registered the address never proved to own it, and the caller just has.
        user.password_hash = None
        user.email_confirmed_at = datetime.now(UTC)
        revoke_sessions(DeviceSession.user_id == user.id)
    return start_session(user.id, can_reset_password=True)


def confirm_email(email: str, token: str, password: str) -> bool:
    """Return whether `password` is the account's, and if so confirm `email` and consume its `token`.

    Without the password, the address's owner could confirm an account that someone else controls.
    """
    user = authenticate_user(email, password)
    if user is not None:
        consume_link(token, "confirmation")
        user.email_confirmed_at = datetime.now(UTC)
    return user is not None


def insert_user(email: str, password_hash: str | None) -> UUID | None:
    """Return the new user's id, or None if `email` is taken."""
    return db.session.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User.id)
    )


def lock_user(*conditions: ColumnElement[bool]) -> User | None:
    return db.session.scalar(
        select(User)
        .where(*conditions)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def lock_existing_user(user_id: UUID) -> User:
    """Serialise changes to one account, such as joining a household and deleting the account."""
    user = lock_user(User.id == user_id)
    if user is None:
        raise UnauthorizedError("session_revoked", f"user_id={user_id} has been deleted")
    return user
