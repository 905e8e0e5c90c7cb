"""Decides which sockets may stay connected."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import ExpiredSignatureError, PyJWTError
from pydantic import BaseModel, ValidationError
from sqlalchemy import select

from mantel.auth.guard import create_membership_error
from mantel.auth.models import DeviceSession
from mantel.auth.schemas import Credential
from mantel.auth.sessions import lock_session
from mantel.database import db, match_any
from mantel.errors import UnauthorizedError, UnprocessableError
from mantel.households.models import Member


class Handshake(BaseModel):
    token: Credential
    household_id: UUID


@dataclass(frozen=True)
class SocketAccess:
    session_id: UUID
    user_id: UUID
    household_id: UUID


def authorize_socket(auth: object) -> SocketAccess:
    """Check the handshake, and lock its member and session until the transaction ends.

    A concurrent revocation therefore commits only after the socket is registered, and disconnects it.
    """
    access = decode_handshake(auth)
    member_id = db.session.scalar(
        select(Member.id)
        .where(Member.household_id == access.household_id, Member.user_id == access.user_id)
        .with_for_update(read=True, key_share=True)
    )
    lock_session(access.session_id)
    if member_id is None:
        raise create_membership_error(access.household_id)
    return access


def decode_handshake(auth: object) -> SocketAccess:
    try:
        handshake = Handshake.model_validate(auth)
        claims = decode_token(handshake.token)
    except ValidationError as error:
        raise UnprocessableError("invalid_request", "auth must hold token and household_id") from error
    except ExpiredSignatureError as error:
        raise UnauthorizedError("token_expired", "token has expired") from error
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError("invalid_token", "token is invalid") from error
    if claims["type"] != "access":
        raise UnauthorizedError("invalid_token", "token is not an access token")
    return SocketAccess(UUID(claims["sid"]), UUID(claims["sub"]), handshake.household_id)


def load_valid_accesses(accesses: Collection[SocketAccess]) -> set[SocketAccess]:
    rows = db.session.execute(
        select(DeviceSession.id, DeviceSession.user_id, Member.household_id)
        .join(Member, Member.user_id == DeviceSession.user_id)
        .where(match_any(DeviceSession.id, [access.session_id for access in accesses]))
    )
    return {SocketAccess(*row) for row in rows}
