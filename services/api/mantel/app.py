"""The application factory."""

from flask import Flask, Response
from flask_jwt_extended import JWTManager
from pydantic_core import from_json, to_json

from mantel.config import Settings
from mantel.database import db
from mantel.errors import register_error_handlers
from mantel.sync import routes as sync_routes


def create_app(settings: Settings) -> Flask:
    app = Flask(__name__)
    app.config.update(
        JWT_SECRET_KEY=settings.jwt_secret_key.get_secret_value(),
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            # Without this, a database error quotes users' values in the log.
            "hide_parameters": True,
            # pydantic's encoder handles the UUID and date values inside jsonb fields.
            "json_serializer": to_json,
            "json_deserializer": from_json,
        },
    )
    db.init_app(app)
    JWTManager(app)
    register_error_handlers(app)
    app.after_request(commit_transaction)
    app.register_blueprint(sync_routes.blueprint)
    return app


def commit_transaction(response: Response) -> Response:
    """Commit the request's single transaction if it succeeded. Otherwise teardown rolls it back."""
    if response.status_code < 400:
        db.session.commit()
    return response
