"""The pages that mailed links open. A GET consumes nothing, because mail scanners follow links."""

from flask import Blueprint, Response, request

from mantel.auth.guard import allow_anonymous
from mantel.auth.links import find_link_email
from mantel.auth.service import confirm_email
from mantel.errors import TooManyRequestsError
from mantel.pages.rendering import render_expired_page, render_page

blueprint = Blueprint("auth_pages", __name__)

SIGN_IN_HINT = "A sign-in link works once, for 15 minutes. Open Mantel and ask for a new one."
CONFIRMATION_HINT = "This link has been used or is too old. You can send a new one from Settings in Mantel."
WRONG_PASSWORD_MESSAGE = "That isn't this account's password."
RATE_LIMITED_MESSAGE = "Too many tries. Wait a few minutes and try again."


@blueprint.get("/sign-in")
@allow_anonymous
def show_sign_in_page() -> Response:
    token = request.args.get("token", "")
    email = find_link_email(token, "sign_in")
    if email is None:
        return render_expired_page(SIGN_IN_HINT)
    return render_page("sign_in.html", email=email, token=token)


@blueprint.route("/confirm", methods=["GET", "POST"])
@allow_anonymous
def handle_confirmation() -> Response:
    token = request.args.get("token", "")
    email = find_link_email(token, "confirmation")
    if email is None:
        return render_expired_page(CONFIRMATION_HINT)
    if request.method != "POST":
        return render_page("confirm.html", email=email)
    try:
        is_confirmed = confirm_email(email, token, request.form.get("password", ""))
    except TooManyRequestsError:
        return render_page("confirm.html", 429, email=email, error=RATE_LIMITED_MESSAGE)
    if not is_confirmed:
        return render_page("confirm.html", 403, email=email, error=WRONG_PASSWORD_MESSAGE)
    return render_page("confirmed.html")
