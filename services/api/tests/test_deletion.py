import pytest

from mantel.database import Base
from tests.device import Device, get_error
from tests.factories import REMINDER_REPORT

# Its keys are hashes, and its rows expire within minutes.
ANONYMOUS_TABLES = {"rate_limit_counters"}


@pytest.fixture
def get_filled_tables(run_sql):
    return lambda: {name for name in Base.metadata.tables if run_sql(f"SELECT FROM {name} LIMIT 1")}


@pytest.fixture
def active_owner(owner):
    """An owner who has used every feature."""
    samples = owner.write_samples()
    owner.upload_photo(samples["recipe"]["fields"]["photo_id"])
    owner.post(f"events/{samples['event']['id']}/invites")
    owner.put("reminder-report", REMINDER_REPORT)
    owner.put("/api/account/assistant-consent", {"assistant_consent": True})
    owner.post("/api/assistant/requests", {"prompt": "Plan dinners", "context": ""})
    owner.post("exports")
    return owner


def test_active_owner_has_rows_in_every_table(active_owner, get_filled_tables):
    assert get_filled_tables() == set(Base.metadata.tables)


def test_deleting_the_only_account_leaves_no_row(active_owner, get_filled_tables):
    active_owner.delete("/api/account")

    assert get_filled_tables() == ANONYMOUS_TABLES


def test_deleting_the_household_leaves_only_the_account(active_owner, get_filled_tables):
    active_owner.delete("")

    assert get_filled_tables() - ANONYMOUS_TABLES == {
        "users",
        "device_sessions",
        "mailed_links",
        "assistant_usage",
    }


@pytest.mark.parametrize("path", ["/api/account", ""])
def test_deletion_removes_the_files(active_owner, list_files, path):
    file_count = len(list_files(active_owner))

    active_owner.delete(path)

    assert (file_count, list_files(active_owner)) == (2, [])


def test_deletion_leaves_other_households_alone(active_owner, outsider):
    outsider.write_samples()
    before = outsider.pull()

    active_owner.delete("/api/account")

    assert outsider.pull() == before


def test_deleted_account_is_signed_out(owner):
    owner.delete("/api/account")

    assert get_error(owner.get("/api/account")) == (401, "session_revoked")


def test_signing_in_again_by_link_has_no_household(app, owner, anonymous, mailbox):
    owner.delete("/api/account")
    anonymous.post("/api/auth/links", {"email": owner.email})
    token = mailbox.read_messages(owner.email)[0]["links"][0].partition("token=")[2]

    device = Device(app).start_session("/api/auth/links/consume", {"token": token})

    assert device.get_account()["membership"] is None


def test_deleted_member_becomes_a_former_member(owner, member):
    cursor = owner.pull()["cursor"]

    member.delete("/api/account")

    (fields,) = [item["fields"] for item in owner.pull(cursor)["records"] if item["id"] == member.member_id]
    assert (fields["display_name"], fields["user_id"]) == ("Former member", None)


def test_deleted_members_export_file_is_removed(owner, member, list_files):
    member.post("exports")

    member.delete("/api/account")

    assert list_files(owner) == []
