"""The schema, the API document, logs, health and proxy addresses."""

import json
import logging

import pytest
from alembic import command

from dev.database import PROJECT_DIRECTORY, create_alembic_config, derive_database_url, prepare_database
from dev.environment import build_settings
from dev.mailbox import find_free_port
from dev.write_openapi import render_openapi_json
from mantel.app import create_app
from mantel.auth.rate_limits import get_client_network
from mantel.logs import PrivateJsonFormatter
from mantel.sync import routes as sync_routes
from tests.device import PASSWORD, Device, get_error


@pytest.fixture
def log_lines(caplog):
    caplog.set_level(logging.INFO, "mantel")
    caplog.handler.setFormatter(PrivateJsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


@pytest.fixture
def failing_pull(monkeypatch):
    def fail(*_arguments):
        raise ValueError("household " + "text")

    monkeypatch.setattr(sync_routes, "pull_records", fail)


def test_migrations_match_the_models(environment):
    assert command.check(create_alembic_config(environment["DATABASE_URL"])) is None


def test_migrations_can_be_reverted_and_applied_again():
    database_url = derive_database_url("_test_restore")
    prepare_database(database_url, reset=True)
    config = create_alembic_config(database_url)

    command.downgrade(config, "base")
    command.upgrade(config, "head")

    assert command.check(config) is None


def test_openapi_json_is_current():
    assert render_openapi_json() == (PROJECT_DIRECTORY / "openapi.json").read_text()


def test_health_is_ok_with_a_database(anonymous):
    assert anonymous.get("/health").json == {"status": "ok"}


def test_health_is_unavailable_without_a_database(environment):
    overrides = {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/mantel"}

    response = Device(create_app(build_settings(environment | overrides))).get("/health")

    assert get_error(response) == (503, "service_unavailable")


def test_client_address_is_the_one_that_the_proxy_appended(environment):
    app = create_app(build_settings(environment | {"PROXY_COUNT": "1"}))

    with app.test_client() as client:
        client.get("/unknown", headers={"X-Forwarded-For": "198.51.100.7, 192.0.2.1"})
        assert get_client_network() == "192.0.2.1"


def test_request_log_has_the_responses_request_id(anonymous, log_lines):
    response = anonymous.get("/health")

    (line,) = log_lines()
    assert (line["request_id"], line["route"], line["status"]) == (
        response.headers["X-Request-Id"],
        "/health",
        200,
    )


def test_log_holds_no_token_address_or_password(anonymous, log_lines):
    anonymous.get("/invite?token=secret-token")
    anonymous.post("/api/auth/sign-up", {"email": "not-an-address", "password": PASSWORD})

    assert [text for text in ("secret-token", "not-an-address", PASSWORD) if text in str(log_lines())] == []


@pytest.mark.usefixtures("failing_pull")
def test_unexpected_error_has_the_error_shape(owner):
    assert get_error(owner.get("records")) == (500, "internal_server_error")


@pytest.mark.usefixtures("failing_pull")
def test_unexpected_error_is_logged_without_its_message(owner, log_lines):
    owner.get("records")

    assert [text in str(log_lines()) for text in ("ValueError", "household text")] == [True, False]
