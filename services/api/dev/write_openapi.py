"""Writes openapi.json from the routes' schemas."""

import json

from flask import Flask

from dev.database import PROJECT_DIRECTORY, derive_database_url
from dev.environment import build_environment, build_settings
from mantel.app import create_app
from mantel.openapi import build_openapi_document


def create_offline_app() -> Flask:
    """Return an application whose routes can be inspected. It connects to nothing."""
    environment = build_environment(derive_database_url(""), "http://localhost", PROJECT_DIRECTORY, 0)
    return create_app(build_settings(environment))


def render_openapi_json() -> str:
    with create_offline_app().app_context():
        return json.dumps(build_openapi_document(), indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    (PROJECT_DIRECTORY / "openapi.json").write_text(render_openapi_json())
