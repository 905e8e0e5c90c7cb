"""The application factory."""

from flask import Flask
from flask_mail import Mail
from jwt import Key
from pydantic_core import from_json, to_json
from werkzeug.middleware.proxy_fix import ProxyFix

from mantel import health
from mantel.account import routes as account_routes
from mantel.assistant import routes as assistant_routes
from mantel.assistant.language_model import LanguageModel
from mantel.auth import pages as auth_pages
from mantel.auth import routes as auth_routes
from mantel.auth.guard import register_guard
from mantel.config import Settings
from mantel.database import db, register_transaction_hooks
from mantel.errors import register_error_handlers
from mantel.exports import routes as export_routes
from mantel.guests import pages as guest_pages
from mantel.guests import routes as guest_routes
from mantel.holidays import routes as holiday_routes
from mantel.households import routes as household_routes
from mantel.jobs.celery_app import register_celery
from mantel.logs import register_request_logging
from mantel.maintenance import backup
from mantel.openapi import DepthSafeJsonProvider
from mantel.pages import rendering
from mantel.photos import routes as photo_routes
from mantel.realtime.hub import SocketHub
from mantel.reminders import routes as reminder_routes
from mantel.sync import routes as sync_routes

MAX_REQUEST_BYTES = 2 * 1024 * 1024
FEATURE_MODULES = (
    account_routes,
    assistant_routes,
    auth_pages,
    auth_routes,
    backup,
    export_routes,
    guest_pages,
    guest_routes,
    health,
    holiday_routes,
    household_routes,
    photo_routes,
    reminder_routes,
    rendering,
    sync_routes,
)


def create_app(
    settings: Settings, language_model: LanguageModel | None = None, socket_origins: str | None = None
) -> Flask:
    """Build the application. With `socket_origins=None`, sockets accept only the server's own origin."""
    app = Flask(__name__, static_folder=None)
    app.json = DepthSafeJsonProvider(app)
    app.config.update(build_flask_config(settings))
    app.extensions["language_model"] = language_model
    db.init_app(app)
    Mail(app)
    register_celery(app, settings)
    register_request_logging(app)
    register_error_handlers(app)
    register_transaction_hooks(app)
    register_guard(app)
    for module in FEATURE_MODULES:
        app.register_blueprint(module.blueprint)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.proxy_count, x_proto=0)  # type: ignore[method-assign]
    app.extensions["socket_hub"] = SocketHub(app, socket_origins)
    return app


def build_flask_config(settings: Settings) -> dict[str, object]:
    return {
        "SETTINGS": settings,
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "JWT_SECRET_KEY": Key.from_secret(settings.jwt_secret_key.get_secret_value(), "HS256"),
        # Tokens travel in a header, so they need no CSRF claim.
        "JWT_COOKIE_CSRF_PROTECT": False,
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password.get_secret_value() if settings.mail_password else None,
        "MAIL_DEFAULT_SENDER": ("Mantel", settings.mail_sender),
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            # The timeout frees a household's lock when the host that holds it has vanished.
            "connect_args": {
                "options": "-c timezone=UTC -c idle_in_transaction_session_timeout=2min",
                "connect_timeout": 10,
            },
            # Without this, a database error quotes users' values in the log.
            "hide_parameters": True,
            # pydantic's encoder handles the UUID and date values inside jsonb fields.
            "json_serializer": to_json,
            "json_deserializer": from_json,
        },
    }
