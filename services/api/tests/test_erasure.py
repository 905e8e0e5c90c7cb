import os
from datetime import timedelta
from pathlib import Path

import pytest

from mantel.jobs.periodic import erase_deleted_content
from mantel.sync.registry import RECORD_TYPES
from tests.factories import build_change, build_mutation, build_schedule, create_id

TOMBSTONE = {"deleted": True}


@pytest.fixture
def erase_after(run_sql):
    """Run the daily job as if `days` had passed."""

    def erase(days):
        run_sql("UPDATE record_versions SET deleted_at = deleted_at - :age", age=timedelta(days))
        run_sql("UPDATE photos SET referenced_at = referenced_at - :age", age=timedelta(days))
        erase_deleted_content.apply(throw=True)

    return erase


@pytest.fixture
def samples(owner):
    return {name: change["id"] for name, change in owner.write_samples().items()}


@pytest.mark.parametrize("type_name", sorted(RECORD_TYPES.keys() - {"household", "member"}))
def test_deleted_record_becomes_a_tombstone_that_devices_pull(owner, samples, erase_after, type_name):
    owner.write(type_name, samples[type_name], deleted=True)
    cursor = owner.pull()["cursor"]

    erase_after(31)

    assert {item["id"]: item["fields"] for item in owner.pull(cursor)["records"]}[
        samples[type_name]
    ] == TOMBSTONE


def test_live_and_recently_deleted_records_are_kept(owner, samples, erase_after):
    owner.write("task", samples["task"], deleted=True)
    before = owner.pull()

    erase_after(29)

    assert owner.pull() == before


def test_children_and_their_children_are_erased(owner, samples, erase_after):
    occurrence_id = owner.write("event", title="Moved", schedule=build_schedule(), series_id=samples["event"])
    exclusion_id = owner.write("event_exclusion", event_id=occurrence_id, date="2027-04-06")
    owner.post(f"events/{occurrence_id}/invites")
    owner.write("event", samples["event"], deleted=True)

    erase_after(31)

    erased_ids = {record_id for record_id, item in owner.get_records().items() if item["fields"] == TOMBSTONE}
    assert erased_ids == {samples["event"], samples["event_exclusion"], occurrence_id, exclusion_id}


def test_event_that_is_its_own_series_is_erased(owner, samples, erase_after):
    owner.write("event", samples["event"], series_id=samples["event"], deleted=True)

    erase_after(31)

    assert owner.get_fields(samples["event"]) == TOMBSTONE


def test_erased_children_leave_the_live_record_count(owner, samples, erase_after, run_sql):
    owner.write("list", samples["list"], deleted=True)

    erase_after(31)

    assert run_sql("SELECT live_record_count FROM households") == [(15,)]


def test_expense_loses_its_erased_plan_and_keeps_its_weights(owner, samples, erase_after):
    before = owner.get_fields(samples["expense"])
    owner.write("sharing_plan", samples["sharing_plan"], deleted=True)

    erase_after(31)

    assert owner.get_fields(samples["expense"]) == before | {"plan_id": None}


def test_more_records_than_one_batch_are_erased(owner, erase_after, run_sql):
    for _ in range(2):
        tasks = [build_change("task", title="Bins") for _ in range(300)]
        owner.push(build_mutation(*tasks))
        owner.push(build_mutation(*(task | {"fields": TOMBSTONE} for task in tasks)))

    erase_after(31)

    assert run_sql("SELECT count(*) FROM tasks") == [(0,)]


@pytest.mark.parametrize(
    "fields", [{"title": "Edited"}, {"title": "Old", "deleted": False, "age": timedelta(1)}]
)
def test_stale_change_does_not_revive_an_erased_record(owner, samples, erase_after, fields):
    owner.write("task", samples["task"], deleted=True)
    erase_after(31)

    owner.write("task", samples["task"], **fields)

    assert owner.get_fields(samples["task"]) == TOMBSTONE


def test_erased_id_can_be_created_again(owner, samples, erase_after):
    owner.write("product_code", samples["product_code"], deleted=True)
    erase_after(31)

    owner.write("product_code", samples["product_code"], barcode="12345670", name="Tea", deleted=False)

    assert owner.get_fields(samples["product_code"]) == {
        "barcode": "12345670",
        "name": "Tea",
        "deleted": False,
    }


def test_only_photos_unreferenced_for_30_days_are_removed(owner, erase_after, list_files):
    referenced_id, _ = owner.upload_photo(), owner.upload_photo()
    owner.write("recipe", name="Soup", photo_id=referenced_id)
    erase_after(29)
    file_count = len(list_files(owner))

    erase_after(2)

    assert (file_count, list_files(owner)) == (2, [f"{referenced_id}.jpg"])


def test_old_file_without_a_row_is_removed(owner, environment, erase_after, list_files):
    photo_id = owner.upload_photo()
    directory = Path(environment["UPLOAD_DIRECTORY"], owner.household_id, "photos")
    (directory / "abandoned.tmp").touch()
    for path in directory.iterdir():
        os.utime(path, (0, 0))
    (directory / "in-progress.tmp").touch()

    erase_after(0)

    assert list_files(owner) == [f"{photo_id}.jpg", "in-progress.tmp"]


def test_directory_without_a_household_is_removed(environment, erase_after):
    directory = Path(environment["UPLOAD_DIRECTORY"], create_id())
    directory.mkdir(parents=True)

    erase_after(0)

    assert not directory.exists()
