"""Server-rendered pages. They load nothing from other origins, run no script, and are never cached."""

from flask import Blueprint, Response, render_template

blueprint = Blueprint(
    "pages", __name__, template_folder="templates", static_folder="static", static_url_path="/static"
)

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}


def render_page(template_name: str, status_code: int = 200, **context: object) -> Response:
    return Response(render_template(template_name, **context), status_code, PAGE_HEADERS)


def render_expired_page(hint: str) -> Response:
    return render_page("expired.html", 410, hint=hint)
