"""Invalid input gets a 4xx in the error shape, never a 500."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.database import PROJECT_DIRECTORY
from tests.device import PASSWORD, get_error
from tests.factories import build_change, build_mutation, create_id

DOCUMENT = json.loads((PROJECT_DIRECTORY / "openapi.json").read_text())
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
JSON_OPERATIONS = [
    (method.upper(), path, body["schema"]["$ref"].rpartition("/")[2])
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if (body := operation.get("requestBody", {}).get("content", {}).get("application/json"))
]
VALID_VALUES = {
    "email": "new@example.com",
    "password": PASSWORD,
    "current_password": PASSWORD,
    "token": "token",
    "name": "Home",
    "display_name": "Ana",
    "country": "DEU",
    "color": None,
    "invite_code": "AAAAAAAA",
    "claimed_member_id": None,
    "member_id": create_id(),
    "assistant_consent": True,
    "prompt": "Plan dinners",
    "context": "",
    "mutations": [],
    "synced_changed_at": "2027-03-23T08:00:00Z",
    "scheduled_until": "2027-05-22T08:00:00Z",
    "can_notify": True,
    "can_trigger_alarms": True,
}
HOSTILE_VALUES = [
    "password \ud83d",
    "password \x00",
    "a" * 100_000,
    10**400,
    float("inf"),
    float("nan"),
    "0001-01-01T00:00:00+23:59",
    None,
    ["\ud83d"],
    {"\ud83d": "\x00"},
]


@pytest.mark.parametrize(("method", "path", "_model_name"), JSON_OPERATIONS)
@pytest.mark.parametrize(
    ("content_type", "data", "expected"),
    [
        ("application/json", b"{", (422, "invalid_request")),
        ("application/json", b"[1]", (422, "invalid_request")),
        ("application/json", b"\xff\xfe\x00", (422, "invalid_request")),
        ("application/json", b"[" * 100_000 + b"]" * 100_000, (422, "invalid_request")),
        ("application/json", b"9" * 10_000, (422, "invalid_request")),
        ("application/json", b" " * 2_100_000, (413, "request_entity_too_large")),
        ("application/x-www-form-urlencoded", b"email=a", (415, "unsupported_media_type")),
    ],
    ids=["truncated", "array", "binary", "deep", "long number", "oversized", "form"],
)
def test_malformed_body_is_refused(owner, method, path, _model_name, content_type, data, expected):
    url = path.format(household_id=owner.household_id)

    assert get_error(owner.request(method, url, data=data, content_type=content_type)) == expected


@pytest.mark.parametrize(("method", "path", "model_name"), JSON_OPERATIONS)
def test_hostile_value_in_any_field_is_not_a_server_error(owner, method, path, model_name):
    owner.put("/api/account/assistant-consent", {"assistant_consent": True})
    body = {name: VALID_VALUES[name] for name in DOCUMENT["components"]["schemas"][model_name]["properties"]}
    url = path.format(household_id=owner.household_id)

    responses = [
        owner.request(method, url, body | {name: value}) for name in body for value in HOSTILE_VALUES
    ]

    assert max(response.status_code for response in responses) < 500


def test_hostile_value_in_any_record_field_leaves_push_and_pull_working(owner):
    for sample in owner.write_samples().values():
        owner.push(
            *(
                build_mutation(build_change(sample["type"], sample["id"], **{name: value}))
                for name in owner.get_fields(sample["id"])
                for value in [*HOSTILE_VALUES[:2], *HOSTILE_VALUES[3:]]
            )
        )

    assert len(owner.get_records()) == 17


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [
        ("GET", "/api/unknown", (404, "not_found")),
        ("GET", "/api/households/not-a-uuid/records", (404, "not_found")),
        ("PATCH", "/api/account", (405, "method_not_allowed")),
    ],
)
def test_routing_errors_have_the_error_shape(owner, method, path, expected):
    assert get_error(owner.request(method, path)) == expected


@SCHEMA.parametrize()
@settings(max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_requests_get_documented_responses(case, app, owner):
    if "household_id" in (case.path_parameters or {}):
        case.path_parameters["household_id"] = owner.household_id

    case.call_and_validate(
        app=app,
        headers={"Authorization": f"Bearer {owner.access_token}"},
        checks=[
            not_a_server_error,
            status_code_conformance,
            content_type_conformance,
            response_schema_conformance,
        ],
    )
