from flask import Blueprint

from mantel.account import service
from mantel.account.schemas import Account, AssistantConsentRequest, SetPasswordRequest
from mantel.auth.guard import get_current_session_id, get_current_user_id
from mantel.auth.links import request_link
from mantel.auth.rate_limits import MAIL_LIMIT, enforce_rate_limit
from mantel.auth.service import lock_existing_user
from mantel.openapi import NO_CONTENT, NoContent, declare_operation

blueprint = Blueprint("account", __name__, url_prefix="/api/account")


@blueprint.get("")
@declare_operation("getAccount", Account)
def get_account() -> Account:
    """Return the caller's account and membership."""
    return service.load_account(get_current_session_id())


@blueprint.put("/password")
@declare_operation("setPassword")
def set_password(json: SetPasswordRequest) -> NoContent:
    """Set the password, and revoke the sessions of other devices."""
    service.set_password(get_current_session_id(), json.password, json.current_password)
    return NO_CONTENT


@blueprint.post("/confirmation")
@declare_operation("resendConfirmation")
def resend_confirmation() -> NoContent:
    """Mail another confirmation link, unless the address is confirmed."""
    account = service.load_account(get_current_session_id())
    if not account.is_email_confirmed:
        enforce_rate_limit(MAIL_LIMIT, account.email)
        request_link(account.email, "confirmation")
    return NO_CONTENT


@blueprint.put("/assistant-consent")
@declare_operation("setAssistantConsent")
def set_assistant_consent(json: AssistantConsentRequest) -> NoContent:
    """Give or withdraw consent to the assistant."""
    lock_existing_user(get_current_user_id()).assistant_consent = json.assistant_consent
    return NO_CONTENT


@blueprint.delete("")
@declare_operation("deleteAccount")
def delete_account() -> NoContent:
    """Delete the account, and its household if no other member has an account."""
    service.delete_account(get_current_user_id())
    return NO_CONTENT
