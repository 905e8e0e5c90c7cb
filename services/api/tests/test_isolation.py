"""Another household, a removed member and a signed-out device can neither read nor write."""

import re

import pytest
from sqlalchemy import select

from dev.write_openapi import create_offline_app
from mantel.database import Base, db
from mantel.sync.registry import RECORD_TYPES
from tests.device import get_error, get_json
from tests.factories import build_change, build_mutation, build_sample_changes, create_id

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/static/<path:filename>"),
    ("GET", "/sign-in"),
    ("GET", "/confirm"),
    ("POST", "/confirm"),
    ("GET", "/invite"),
    ("POST", "/api/auth/sign-up"),
    ("POST", "/api/auth/sign-in"),
    ("POST", "/api/auth/links"),
    ("POST", "/api/auth/links/consume"),
}
ROUTES = {
    (method, rule.rule)
    for rule in create_offline_app().url_map.iter_rules()
    for method in rule.methods - {"HEAD", "OPTIONS"}
}
PRIVATE_ROUTES = sorted(ROUTES - PUBLIC_ROUTES)
HOUSEHOLD_ROUTES = [route for route in PRIVATE_ROUTES if "household_id" in route[1]]
NESTED_ROUTES = [route for route in HOUSEHOLD_ROUTES if route[1].count("<") > 1]
REFERENCE_FIELDS = [
    (name, field)
    for name, record_type in RECORD_TYPES.items()
    for field in record_type.field_names
    if record_type.table.c[field].foreign_keys and field not in record_type.read_only_fields
]


@pytest.fixture
def path_values(owner, member):
    event_id = owner.write_samples()["event"]["id"]
    return {
        "household_id": owner.household_id,
        "member_id": member.member_id,
        "event_id": event_id,
        "invite_id": get_json(owner.post(f"events/{event_id}/invites"))["id"],
        "photo_id": owner.upload_photo(),
        "export_id": get_json(owner.post("exports"))["id"],
        "country": "DEU",
        "year": "2027",
    }


@pytest.fixture
def call_route(app, path_values):
    """Call a route, check that no row changed, and return the response."""

    def read_tables():
        with app.app_context():
            return [set(map(str, db.session.execute(select(table)))) for table in Base.metadata.sorted_tables]

    def call(device, route, **overrides):
        method, rule = route
        path = re.sub(r"<(?:[^>]*:)?(\w+)>", lambda match: (path_values | overrides)[match[1]], rule)
        token = device.refresh_token if rule == "/api/auth/refresh" else device.access_token
        rows = read_tables()
        response = device.request(method, path, {}, headers={"Authorization": f"Bearer {token}"})
        assert read_tables() == rows
        return response

    return call


def test_every_public_route_exists():
    assert PUBLIC_ROUTES <= ROUTES


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=" ".join)
def test_route_needs_a_token(call_route, anonymous, route):
    assert get_error(call_route(anonymous, route)) == (401, "invalid_token")


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=" ".join)
def test_route_refuses_a_signed_out_device(call_route, owner, route):
    owner.post("/api/auth/sign-out")

    assert get_error(call_route(owner, route)) == (401, "session_revoked")


@pytest.mark.parametrize("route", HOUSEHOLD_ROUTES, ids=" ".join)
def test_route_refuses_another_household(call_route, outsider, route):
    assert get_error(call_route(outsider, route)) == (403, "not_a_member")


@pytest.mark.parametrize("route", HOUSEHOLD_ROUTES, ids=" ".join)
def test_route_refuses_a_removed_member(call_route, owner, member, route):
    owner.delete(f"members/{member.member_id}")

    assert get_error(call_route(member, route)) == (403, "not_a_member")


@pytest.mark.parametrize("route", [route for route in NESTED_ROUTES if route[0] != "PUT"], ids=" ".join)
def test_foreign_id_is_not_found_under_the_callers_own_household(call_route, outsider, route):
    assert call_route(outsider, route, household_id=outsider.household_id).status_code == 404


def test_pull_returns_no_record_of_another_household(owner, outsider):
    owner.write_samples()

    assert owner.get_records().keys().isdisjoint(outsider.get_records())


@pytest.mark.parametrize("type_name", RECORD_TYPES)
def test_change_with_a_foreign_record_id_leaves_that_record_alone(owner, outsider, type_name):
    owner.write_samples()
    before = owner.pull()
    foreign_id = next(record["id"] for record in before["records"] if record["type"] == type_name)
    samples = outsider.write_samples() | {"household": build_change("household", name="Taken")}

    outsider.push(
        build_mutation(samples[type_name] | {"id": foreign_id}),
        build_mutation(build_change(type_name, foreign_id, deleted=True)),
    )

    assert owner.pull() == before


@pytest.mark.parametrize(("type_name", "field"), REFERENCE_FIELDS)
def test_record_cannot_refer_to_another_households_record(owner, outsider, type_name, field):
    (foreign_key,) = RECORD_TYPES[type_name].table.c[field].foreign_keys
    target_type = next(name for name, item in RECORD_TYPES.items() if item.table is foreign_key.column.table)
    foreign_id = owner.write_samples()[target_type]["id"]
    record_id = outsider.write_samples()[type_name]["id"]

    assert outsider.try_write(type_name, record_id, **{field: foreign_id}) == "invalid_reference"


@pytest.mark.parametrize("type_name", ["sharing_plan", "expense"])
def test_weights_cannot_name_another_households_member(owner, outsider, type_name):
    record_id = outsider.write_samples()[type_name]["id"]

    assert outsider.try_write(type_name, record_id, weights={owner.member_id: 1}) == "invalid_reference"


def test_mutation_id_of_another_household_is_not_treated_as_a_repeat(owner, outsider):
    mutation = build_mutation(build_sample_changes(create_id())["recipe"])
    owner.push(mutation)

    outsider.push(mutation)

    assert len(outsider.get_records("recipe")) == 1
