"""Sockets on gunicorn's workers. The writes come from this process, so each message crosses processes."""

from datetime import timedelta

import httpx
import pytest
import websocket
from flask_jwt_extended import create_access_token

from dev.processes import wait_until
from tests.device import PASSWORD
from tests.factories import REMINDER_REPORT

LISTENERS = "pg_stat_activity WHERE datname = current_database() AND application_name = 'mantel_listener'"


@pytest.fixture(autouse=True)
def wait_for_listeners(server_url, run_sql):
    wait_until(
        lambda: len(run_sql(f"SELECT FROM {LISTENERS} AND query LIKE 'LISTEN%'")) == 2, "both listeners"
    )


def test_change_reaches_every_socket_of_the_household_without_data(owner, member, connect_socket):
    sockets = [connect_socket(member) for _ in range(6)]

    owner.write("task", title="Bins")

    assert [socket.receive() for socket in sockets] == [["records_changed"]] * 6


def test_change_does_not_reach_another_household(owner, outsider, connect_socket):
    socket = connect_socket(outsider)

    owner.write("task", title="Bins")
    outsider.post("/api/auth/sign-out")

    assert socket.receive() == "disconnect"


def test_rejected_mutation_and_reminder_report_notify_nobody(owner, connect_socket):
    socket = connect_socket(owner)

    owner.try_write("task", done=True)
    owner.put("reminder-report", REMINDER_REPORT)
    owner.post("/api/auth/sign-out")

    assert socket.receive() == "disconnect"


def test_another_household_is_refused(owner, outsider, connect_socket):
    assert connect_socket(outsider, household_id=owner.household_id).refusal == "not_a_member"


def test_removed_member_is_refused(owner, member, connect_socket):
    owner.delete(f"members/{member.member_id}")

    assert connect_socket(member).refusal == "not_a_member"


def test_signed_out_device_is_refused(owner, connect_socket):
    owner.post("/api/auth/sign-out")

    assert connect_socket(owner).refusal == "session_revoked"


def test_refresh_token_is_refused(owner, connect_socket):
    assert connect_socket(owner, token=owner.refresh_token).refusal == "invalid_token"


def test_expired_token_is_refused(app, owner, connect_socket):
    with app.app_context():
        token = create_access_token("user", expires_delta=timedelta(seconds=-1))

    assert connect_socket(owner, token=token).refusal == "token_expired"


@pytest.mark.parametrize(
    ("auth", "code"),
    [
        ({"token": "x"}, "invalid_token"),
        ({"token": None}, "invalid_request"),
        ({"household_id": 1}, "invalid_request"),
    ],
)
def test_malformed_handshake_is_refused(owner, connect_socket, auth, code):
    assert connect_socket(owner, **auth).refusal == code


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/api/auth/sign-out"), ("POST", "leave"), ("DELETE", "/api/account")]
)
def test_going_disconnects_the_socket(member, connect_socket, method, path):
    socket = connect_socket(member)

    member.request(method, path)

    assert socket.receive() == "disconnect"


def test_removal_disconnects_every_device_of_the_member(owner, member, connect_socket):
    sockets = [connect_socket(member), connect_socket(member.sign_in_elsewhere())]

    owner.delete(f"members/{member.member_id}")

    assert [socket.receive() for socket in sockets] == ["disconnect", "disconnect"]


def test_household_deletion_disconnects_its_owner(owner, connect_socket):
    socket = connect_socket(owner)

    owner.delete("")

    assert socket.receive() == "disconnect"


def test_password_change_disconnects_only_other_devices(owner, connect_socket):
    sockets = [connect_socket(owner), connect_socket(owner.sign_in_elsewhere())]

    owner.put("/api/account/password", {"password": "new password", "current_password": PASSWORD})
    owner.write("task", title="Bins")

    assert [socket.receive() for socket in sockets] == [["records_changed"], "disconnect"]


def test_reconnected_listener_disconnects_a_session_revoked_meanwhile(owner, connect_socket, run_sql):
    socket = connect_socket(owner)

    run_sql("DELETE FROM device_sessions")
    run_sql(f"SELECT pg_terminate_backend(pid, 5000) FROM {LISTENERS}")

    assert socket.receive() == "disconnect"


def test_reconnected_listener_tells_sockets_to_pull(owner, connect_socket, run_sql):
    socket = connect_socket(owner)

    run_sql(f"SELECT pg_terminate_backend(pid, 5000) FROM {LISTENERS}")

    assert socket.receive() == ["records_changed"]


def test_polling_transport_is_refused(server_url):
    assert httpx.get(f"{server_url}/socket.io/?EIO=4&transport=polling", trust_env=False).status_code == 400


def test_foreign_origin_is_refused(server_url):
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"

    with pytest.raises(websocket.WebSocketBadStatusException, match="400"):
        websocket.create_connection(url, origin="https://other.example.com")
