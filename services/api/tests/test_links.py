from functools import partial

import pytest

from tests.device import PASSWORD, Device, get_error, run_in_parallel

EMAIL = "ana@example.com"


@pytest.fixture
def read_token(mailbox):
    return lambda: mailbox.read_messages(EMAIL)[0]["links"][0].partition("token=")[2]


@pytest.fixture
def request_token(anonymous, read_token):
    def request():
        anonymous.post("/api/auth/links", {"email": EMAIL})
        return read_token()

    return request


@pytest.fixture
def sign_in_by_link(app, request_token):
    return lambda: Device(app).start_session("/api/auth/links/consume", {"token": request_token()})


def consume(device, token):
    return device.post("/api/auth/links/consume", {"token": token})


def test_mailed_link_is_under_the_public_url(request_token, mailbox):
    token = request_token()

    assert mailbox.read_messages(EMAIL)[0]["links"] == [f"https://mantel.example.com/sign-in?token={token}"]


def test_link_page_opens_the_app(request_token, anonymous):
    token = request_token()

    assert (
        f'href="mantel://sign-in?token={token}">Open Mantel<' in anonymous.get(f"/sign-in?token={token}").text
    )


def test_opening_the_page_does_not_consume_the_link(request_token, anonymous):
    token = request_token()

    anonymous.get(f"/sign-in?token={token}")

    assert consume(anonymous, token).status_code == 200


def test_link_creates_a_confirmed_account_for_an_unknown_address(sign_in_by_link):
    account = sign_in_by_link().get_account()

    assert (account["email"], account["is_email_confirmed"], account["has_password"]) == (EMAIL, True, False)


def test_link_works_once_even_for_parallel_requests(request_token, anonymous):
    responses = run_in_parallel([partial(consume, anonymous, request_token())] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_link_expires_after_15_minutes(request_token, anonymous, run_sql):
    token = request_token()

    run_sql("UPDATE mailed_links SET expires_at = expires_at - interval '15 minutes'")

    assert get_error(consume(anonymous, token)) == (400, "link_expired")


@pytest.mark.parametrize(("method", "path"), [("GET", "/sign-in"), ("GET", "/confirm"), ("POST", "/confirm")])
def test_pages_show_link_expired_for_an_unknown_token(anonymous, method, path):
    response = anonymous.request(method, f"{path}?token=%00%ff")

    assert (response.status_code, "<h1>Link expired</h1>" in response.text) == (410, True)


def test_token_is_not_stored(request_token, run_sql):
    token = request_token()

    assert token not in str(run_sql("SELECT * FROM mailed_links"))


def test_sixth_link_request_for_one_address_is_throttled(anonymous):
    statuses = [anonymous.post("/api/auth/links", {"email": EMAIL}).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_link_clears_the_password_of_an_unconfirmed_account(owner, sign_in_by_link):
    assert sign_in_by_link().get_account()["has_password"] is False


def test_link_ends_the_other_sessions_of_an_unconfirmed_account(owner, sign_in_by_link):
    sign_in_by_link()

    assert get_error(owner.get("/api/account")) == (401, "session_revoked")


def test_link_leaves_a_confirmed_account_as_it_is(owner, read_token, sign_in_by_link):
    owner.post(f"/confirm?token={read_token()}", data={"password": PASSWORD})

    sign_in_by_link()

    assert owner.get_account()["has_password"] is True


def test_link_session_sets_a_password_without_the_current_one_only_once(owner, read_token, sign_in_by_link):
    owner.post(f"/confirm?token={read_token()}", data={"password": PASSWORD})
    device = sign_in_by_link()

    statuses = [
        device.put("/api/account/password", {"password": "new password"}).status_code for _ in range(2)
    ]

    assert statuses == [204, 403]


@pytest.mark.parametrize(
    ("method", "password", "is_confirmed"),
    [("GET", PASSWORD, False), ("POST", "", False), ("POST", "a\x00" * 100, False), ("POST", PASSWORD, True)],
)
def test_only_the_form_with_the_password_confirms_the_address(
    owner, anonymous, read_token, method, password, is_confirmed
):
    response = anonymous.request(method, f"/confirm?token={read_token()}", data={"password": password})

    assert response.status_code < 500
    assert owner.get_account()["is_email_confirmed"] is is_confirmed


def test_confirmation_link_does_not_sign_in(owner, anonymous, read_token):
    assert get_error(consume(anonymous, read_token())) == (400, "link_expired")


def test_confirmation_can_be_mailed_again(owner, mailbox):
    owner.post("/api/account/confirmation")

    assert len(mailbox.read_messages(EMAIL)) == 2
