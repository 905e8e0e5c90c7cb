import pytest

from dev.mailbox import find_free_port
from mantel.auth.links import send_link
from mantel.jobs.periodic import delete_expired_rows, requeue_stale_jobs

EMAIL = "new@example.com"


@pytest.fixture
def request_link(anonymous):
    return lambda: anonymous.post("/api/auth/links", {"email": EMAIL})


@pytest.fixture
def failed_link(app, request_link, monkeypatch):
    """A link whose first attempt found the mail server stopped."""
    with monkeypatch.context() as patch:
        patch.setattr(app.extensions["mail"], "port", find_free_port())
        assert request_link().status_code == 204


def test_mail_whose_message_was_lost_is_queued_again(request_link, lose_messages, mailbox):
    with lose_messages():
        request_link()

    requeue_stale_jobs.apply(throw=True)

    assert len(mailbox.read_messages(EMAIL)) == 1


def test_export_whose_worker_died_is_queued_again(owner, lose_messages, run_sql):
    with lose_messages():
        export_id = owner.post("exports").json["id"]
    run_sql("UPDATE exports SET attempt_count = 1, progress = 0.5")

    requeue_stale_jobs.apply(throw=True)

    assert owner.get(f"exports/{export_id}").json["status"] == "ready"


@pytest.mark.usefixtures("failed_link")
@pytest.mark.parametrize(("seconds", "message_count"), [(0, 0), (30, 1)])
def test_failed_mail_is_retried_once_its_lease_ends(mailbox, run_sql, seconds, message_count):
    run_sql(f"UPDATE mailed_links SET lease_expires_at = lease_expires_at - interval '{seconds} seconds'")

    requeue_stale_jobs.apply(throw=True)

    assert len(mailbox.read_messages(EMAIL)) == message_count


@pytest.mark.usefixtures("failed_link")
def test_expired_link_is_not_mailed(mailbox, run_sql):
    run_sql("UPDATE mailed_links SET lease_expires_at = now(), expires_at = now()")

    requeue_stale_jobs.apply(throw=True)

    assert mailbox.read_messages(EMAIL) == []


def test_message_delivered_twice_sends_one_mail(request_link, mailbox, run_sql):
    request_link()
    ((link_id,),) = run_sql("UPDATE mailed_links SET lease_expires_at = now() RETURNING id")

    send_link.apply([link_id], throw=True)

    assert len(mailbox.read_messages(EMAIL)) == 1


def test_mail_is_not_sent_to_a_server_without_tls_when_tls_is_required(
    app, request_link, mailbox, monkeypatch
):
    monkeypatch.setattr(app.extensions["mail"], "use_tls", True)

    request_link()

    assert mailbox.read_messages(EMAIL) == []


def test_expired_export_file_is_removed(owner, run_sql, list_files):
    owner.post("exports")
    run_sql("UPDATE exports SET expires_at = now()")

    delete_expired_rows.apply(throw=True)

    assert list_files(owner) == []


@pytest.mark.parametrize("table", ["mailed_links", "rate_limit_counters"])
def test_expired_rows_are_deleted(request_link, run_sql, table):
    request_link()
    run_sql(f"UPDATE {table} SET expires_at = now()")

    delete_expired_rows.apply(throw=True)

    assert run_sql(f"SELECT FROM {table}") == []


@pytest.mark.parametrize(("is_refreshed", "status_code"), [(True, 200), (False, 401)])
def test_only_an_unused_session_ends_after_180_days(owner, run_sql, is_refreshed, status_code):
    run_sql("UPDATE device_sessions SET refreshed_at = now() - interval '181 days'")
    if is_refreshed:
        owner.post("/api/auth/refresh", headers={"Authorization": f"Bearer {owner.refresh_token}"})

    delete_expired_rows.apply(throw=True)

    assert owner.get("/api/account").status_code == status_code
