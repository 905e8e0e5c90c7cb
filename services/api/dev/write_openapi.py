"""Writes openapi.json from the routes' schemas."""

import json
from pathlib import Path

from pydantic import SecretStr

from mantel.app import create_app
from mantel.config import Settings
from mantel.openapi import api

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def write_openapi() -> None:
    app = create_app(Settings(jwt_secret_key=SecretStr("0" * 32)))
    with app.app_context():
        OUTPUT_PATH.write_text(json.dumps(api.spec, indent=2, sort_keys=True) + "\n")


if __name__ == "__main__":
    write_openapi()
