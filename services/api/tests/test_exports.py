import json

import pytest

from mantel.sync.registry import RECORD_TYPES
from tests.device import download_export, get_error


def read_document(device):
    return json.loads(download_export(device)["household.json"])


def test_export_holds_every_field_of_every_record(owner, member):
    owner.write_samples()
    expected = {name: {} for name in RECORD_TYPES}
    for record in owner.pull()["records"]:
        fields = {
            name: value for name, value in record["fields"].items() if name not in ("deleted", "invite_code")
        }
        expected[record["type"]][record["id"]] = fields

    records = read_document(member)["records"]

    assert {name: {item.pop("id"): item for item in items} for name, items in records.items()} == expected


def test_export_holds_the_photos_of_recipes_and_cards(owner):
    samples = owner.write_samples()
    photo_ids = [owner.upload_photo(samples["recipe"]["fields"]["photo_id"]), owner.upload_photo()]
    owner.write("loyalty_card", samples["loyalty_card"]["id"], photo_id=photo_ids[1])

    files = download_export(owner)

    del files["household.json"]
    assert files == {f"photos/{photo_id}.jpg": owner.get(f"photos/{photo_id}").data for photo_id in photo_ids}


def test_export_holds_no_secret_and_no_other_members_address(owner, member):
    invite = owner.post(f"events/{owner.write_samples()['event']['id']}/invites").json

    text = download_export(owner)["household.json"].decode()

    secrets = [owner.get_invite_code(), invite["url"][-32:], "$2b$", member.email]
    assert [secret for secret in secrets if secret in text] == []


def test_export_omits_deleted_records_and_their_children(owner):
    owner.write("list", owner.write_samples()["list"]["id"], deleted=True)

    records = read_document(owner)["records"]

    assert ([item["name"] for item in records["list"]], records["list_item"]) == (["Groceries"], [])


def test_export_omits_other_households(owner, outsider):
    outsider.write_samples()

    assert sum(map(len, read_document(owner)["records"].values())) == 3


def test_finished_export_reports_full_progress(owner):
    export = owner.post("exports").json

    assert [export, owner.get(f"exports/{export['id']}").json] == [
        {"id": export["id"], "status": "pending", "progress": 0},
        {"id": export["id"], "status": "ready", "progress": 1},
    ]


def test_unfinished_export_has_no_file(owner, lose_messages):
    with lose_messages():
        export_id = owner.post("exports").json["id"]

    assert get_error(owner.get(f"exports/{export_id}/file")) == (409, "export_not_ready")


@pytest.mark.parametrize(("attempt_count", "status"), [(2, "running"), (3, "failed")])
def test_export_fails_after_three_attempts(owner, lose_messages, run_sql, attempt_count, status):
    with lose_messages():
        export_id = owner.post("exports").json["id"]

    run_sql("UPDATE exports SET attempt_count = :count", count=attempt_count)

    assert owner.get(f"exports/{export_id}").json["status"] == status


def test_export_is_private_to_its_requester(owner, member):
    assert get_error(member.get(f"exports/{owner.post('exports').json['id']}/file")) == (
        404,
        "export_not_found",
    )


def test_export_expires_after_an_hour(owner, run_sql):
    export_id = owner.post("exports").json["id"]

    run_sql("UPDATE exports SET expires_at = expires_at - interval '1 hour'")

    assert get_error(owner.get(f"exports/{export_id}/file")) == (404, "export_not_found")


def test_new_export_removes_the_earlier_file(owner, list_files):
    owner.post("exports")

    export_id = owner.post("exports").json["id"]

    assert list_files(owner) == [f"{export_id}.zip"]
