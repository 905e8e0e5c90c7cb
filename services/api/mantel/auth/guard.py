"""Authentication and household membership, checked for every route that does not opt out."""

from uuid import UUID

from flask import Flask, Response, current_app, request
from flask_jwt_extended import JWTManager, get_jwt, verify_jwt_in_request
from sqlalchemy import bindparam, select

from mantel.auth.models import DeviceSession
from mantel.database import begin_snapshot, execute_statement
from mantel.errors import ForbiddenError, UnauthorizedError, create_error_response
from mantel.households.models import Member
from mantel.openapi import View

ANONYMOUS_VIEWS: set[object] = set()
REFRESH_VIEWS: set[object] = set()
SELECT_SESSION_MEMBERSHIP = (
    select(Member.household_id)
    .select_from(DeviceSession)
    .outerjoin(Member, Member.user_id == DeviceSession.user_id)
    .where(DeviceSession.id == bindparam("session_id"))
)


def allow_anonymous(view: View) -> View:
    ANONYMOUS_VIEWS.add(view)
    return view


def require_refresh_token(view: View) -> View:
    REFRESH_VIEWS.add(view)
    return view


def register_guard(app: Flask) -> None:
    jwt = JWTManager(app)
    jwt.expired_token_loader(lambda *_: create_error_response(401, "token_expired", "The token has expired"))
    jwt.invalid_token_loader(create_invalid_token_response)
    jwt.unauthorized_loader(create_invalid_token_response)
    app.before_request(authorize_request)


def create_invalid_token_response(_reason: str) -> Response:
    return create_error_response(401, "invalid_token", "The bearer token is missing or invalid")


def authorize_request() -> None:
    """Require a live session and, on a route with a household_id, membership of that household."""
    if request.endpoint is None or request.method == "OPTIONS" or request.endpoint.endswith(".static"):
        return
    view = current_app.view_functions[request.endpoint]
    if view in ANONYMOUS_VIEWS:
        return
    verify_jwt_in_request(refresh=view in REFRESH_VIEWS)
    # The body is read first, so that a slow upload holds no database connection.
    request.get_data()
    if request.method in ("GET", "HEAD"):
        begin_snapshot()

    session_id = get_current_session_id()
    membership = execute_statement(SELECT_SESSION_MEMBERSHIP, session_id=session_id).first()
    if membership is None:
        raise create_session_error(session_id)
    household_id = (request.view_args or {}).get("household_id")
    if household_id is not None and household_id != membership.household_id:
        raise create_membership_error(household_id)


def create_session_error(session_id: UUID) -> UnauthorizedError:
    return UnauthorizedError("session_revoked", f"session_id={session_id} has been revoked")


def create_membership_error(household_id: UUID) -> ForbiddenError:
    return ForbiddenError("not_a_member", f"The user is not a member of household_id={household_id}")


def get_current_user_id() -> UUID:
    return UUID(get_jwt()["sub"])


def get_current_session_id() -> UUID:
    return UUID(get_jwt()["sid"])
