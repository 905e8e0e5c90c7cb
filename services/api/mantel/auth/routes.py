from flask import Blueprint

from mantel.auth import service
from mantel.auth.guard import (
    allow_anonymous,
    get_current_session_id,
    get_current_user_id,
    require_refresh_token,
)
from mantel.auth.links import request_link
from mantel.auth.models import DeviceSession
from mantel.auth.rate_limits import MAIL_LIMIT, enforce_rate_limit
from mantel.auth.schemas import ConsumeLinkRequest, LinkRequest, SignInRequest, SignUpRequest, TokenPair
from mantel.auth.sessions import refresh_session, revoke_other_sessions, revoke_sessions
from mantel.openapi import NO_CONTENT, NoContent, declare_operation

blueprint = Blueprint("auth", __name__, url_prefix="/api/auth")


@blueprint.post("/sign-up")
@allow_anonymous
@declare_operation("signUp", TokenPair, security={})
def sign_up(json: SignUpRequest) -> TokenPair:
    """Create an account, and mail a link that confirms its address."""
    return service.sign_up(json.email, json.password)


@blueprint.post("/sign-in")
@allow_anonymous
@declare_operation("signIn", TokenPair, security={})
def sign_in(json: SignInRequest) -> TokenPair:
    """Start a session with a password."""
    return service.sign_in_with_password(json.email, json.password)


@blueprint.post("/refresh")
@require_refresh_token
@declare_operation("refreshSession", TokenPair)
def refresh_tokens() -> TokenPair:
    """Exchange the refresh token, sent as the bearer token, for a new pair."""
    return refresh_session(get_current_user_id(), get_current_session_id())


@blueprint.post("/links")
@allow_anonymous
@declare_operation("requestSignInLink", security={})
def request_sign_in_link(json: LinkRequest) -> NoContent:
    """Mail a one-time sign-in link, whether or not the address has an account."""
    enforce_rate_limit(MAIL_LIMIT, json.email)
    request_link(json.email, "sign_in")
    return NO_CONTENT


@blueprint.post("/links/consume")
@allow_anonymous
@declare_operation("consumeSignInLink", TokenPair, security={})
def consume_sign_in_link(json: ConsumeLinkRequest) -> TokenPair:
    """Start a session with a mailed link, creating the account if there is none."""
    return service.sign_in_with_link(json.token)


@blueprint.post("/sign-out")
@declare_operation("signOut")
def sign_out() -> NoContent:
    """Revoke this device's session."""
    revoke_sessions(DeviceSession.id == get_current_session_id())
    return NO_CONTENT


@blueprint.post("/sign-out-others")
@declare_operation("signOutOthers")
def sign_out_others() -> NoContent:
    """Revoke the sessions of the user's other devices."""
    revoke_other_sessions(get_current_user_id(), get_current_session_id())
    return NO_CONTENT
