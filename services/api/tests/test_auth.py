from datetime import timedelta

import pytest
from flask_jwt_extended import create_access_token

from tests.device import PASSWORD, get_error, get_json


def sign_in(device, email="ana@example.com", password=PASSWORD, **options):
    return device.post("/api/auth/sign-in", {"email": email, "password": password}, **options)


def refresh(device, token):
    return device.post("/api/auth/refresh", headers={"Authorization": f"Bearer {token}"})


def test_new_account_is_unconfirmed_without_consent_or_household(create_user):
    account = create_user("ana@example.com").get_account()

    assert account == {
        "id": account["id"],
        "email": "ana@example.com",
        "is_email_confirmed": False,
        "has_password": True,
        "requires_current_password": True,
        "assistant_consent": False,
        "membership": None,
    }


def test_sign_in_ignores_case_and_spaces_in_the_address(owner, anonymous):
    assert sign_in(anonymous, " Ana@Example.COM ").status_code == 200


def test_sign_up_refuses_a_taken_address_in_another_case(owner, anonymous):
    response = anonymous.post("/api/auth/sign-up", {"email": "ANA@example.com", "password": PASSWORD})

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("email", "ana@", "invalid_email"),
        ("email", "ana@example.com\nBcc: eve@example.com", "invalid_email"),
        ("password", "seven77", "string_too_short"),
        ("password", "a" * 73, "string_too_long"),
        ("password", "é" * 37, "string_too_long"),
    ],
)
def test_sign_up_names_the_invalid_field(anonymous, field, value, code):
    response = anonymous.post(
        "/api/auth/sign-up", {"email": "a@example.com", "password": PASSWORD, field: value}
    )

    assert (response.status_code, response.json["details"]) == (422, [{"field": field, "code": code}])


def test_password_is_stored_as_a_bcrypt_hash(owner, run_sql):
    assert run_sql("SELECT left(password_hash, 4) FROM users") == [("$2b$",)]


@pytest.mark.parametrize(
    ("email", "password"),
    [("ana@example.com", "wrong"), ("ana@example.com", "a" * 200), ("nobody@example.com", PASSWORD)],
)
def test_sign_in_refuses_wrong_credentials_alike(owner, anonymous, email, password):
    assert get_error(sign_in(anonymous, email, password)) == (401, "invalid_credentials")


def test_refresh_returns_a_working_access_token(owner):
    owner.access_token = get_json(refresh(owner, owner.refresh_token))["access_token"]

    assert owner.get_account()["email"] == "ana@example.com"


def test_refresh_can_be_repeated_after_a_lost_response(owner):
    refresh(owner, owner.refresh_token)

    assert refresh(owner, owner.refresh_token).status_code == 200


def test_refresh_refuses_an_access_token(owner):
    assert get_error(refresh(owner, owner.access_token)) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(owner):
    owner.access_token = owner.refresh_token

    assert get_error(owner.get("/api/account")) == (401, "invalid_token")


def test_expired_token_has_its_own_code(app, anonymous):
    with app.app_context():
        anonymous.access_token = create_access_token("user", expires_delta=timedelta(seconds=-1))

    assert get_error(anonymous.get("/api/account")) == (401, "token_expired")


def test_sign_out_revokes_the_refresh_token(owner):
    owner.post("/api/auth/sign-out")

    assert get_error(refresh(owner, owner.refresh_token)) == (401, "session_revoked")


@pytest.mark.parametrize(
    ("path", "expected_statuses"),
    [("/api/auth/sign-out", [401, 200]), ("/api/auth/sign-out-others", [200, 401])],
)
def test_sign_out_revokes_only_the_named_sessions(owner, path, expected_statuses):
    tablet = owner.sign_in_elsewhere()

    owner.post(path)

    assert [device.get("/api/account").status_code for device in (owner, tablet)] == expected_statuses


def test_ten_wrong_passwords_throttle_the_account_from_any_address(owner, anonymous):
    for index in range(10):
        sign_in(anonymous, password="wrong", environ_base={"REMOTE_ADDR": f"192.0.2.{index}"})

    assert get_error(sign_in(anonymous)) == (429, "rate_limited")


def test_throttle_ends_with_its_window(owner, anonymous, run_sql):
    for _ in range(11):
        sign_in(anonymous, password="wrong")

    run_sql("UPDATE rate_limit_counters SET expires_at = now()")

    assert sign_in(anonymous).status_code == 200


def test_successful_sign_ins_do_not_throttle_the_account(owner, anonymous):
    assert [sign_in(anonymous).status_code for _ in range(12)] == [200] * 12


@pytest.mark.parametrize("address", ["192.0.2.1", "2001:db8::{index}"])
def test_one_network_is_throttled_across_accounts_despite_forwarding_headers(anonymous, address):
    statuses = [
        anonymous.post(
            "/api/auth/links",
            {"email": f"user{index}@example.com"},
            environ_base={"REMOTE_ADDR": address.format(index=index)},
            headers={"X-Forwarded-For": f"198.51.100.{index}"},
        ).status_code
        for index in range(31)
    ]

    assert statuses == [204] * 30 + [429]


@pytest.mark.parametrize("current_password", [None, "wrong"])
def test_password_change_needs_the_current_password(owner, current_password):
    response = owner.put(
        "/api/account/password", {"password": "new password", "current_password": current_password}
    )

    assert get_error(response) == (403, "wrong_password")


def test_password_change_replaces_the_password(owner, anonymous):
    owner.put("/api/account/password", {"password": "new password", "current_password": PASSWORD})

    assert [sign_in(anonymous, password=value).status_code for value in (PASSWORD, "new password")] == [
        401,
        200,
    ]


def test_password_change_signs_out_other_devices(owner):
    tablet = owner.sign_in_elsewhere()

    owner.put("/api/account/password", {"password": "new password", "current_password": PASSWORD})

    assert [device.get("/api/account").status_code for device in (owner, tablet)] == [200, 401]
