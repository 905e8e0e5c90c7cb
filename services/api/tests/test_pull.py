from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from dev.processes import wait_until
from mantel.database import db
from mantel.households.membership import get_member, remove_member
from mantel.sync import pull
from mantel.sync.household_write import HouseholdWrite
from mantel.sync.schemas import PullResponse
from tests.device import get_error
from tests.factories import build_change, build_mutation


def push_tasks(device, count):
    assert device.push(build_mutation(*(build_change("task", title="Bins") for _ in range(count)))) == [None]


def pull_page_sizes(device, cursor=None):
    page = device.pull(cursor)
    return [len(page["records"]), *(pull_page_sizes(device, page["cursor"]) if page["has_more"] else [])]


def test_pull_returns_only_later_changes_with_their_author(owner, member):
    cursor = owner.pull()["cursor"]
    task_id = member.write("task", title="Bins")

    page = owner.pull(cursor)

    assert [(item["id"], item["changed_by"]) for item in page["records"]] == [(task_id, member.member_id)]


def test_pull_without_changes_keeps_the_cursor(owner):
    cursor = owner.pull()["cursor"]

    assert owner.pull(cursor) == {"records": [], "cursor": cursor, "has_more": False, "is_full_sync": False}


def test_page_matches_the_declared_schema(owner):
    owner.write_samples()

    assert len(PullResponse.model_validate_json(owner.get("records").data).records) == 17


@pytest.mark.parametrize(
    "template", ["", "nonsense", "{epoch}.", "{epoch}.999999999999999", "{epoch}." + "9" * 5000]
)
def test_unusable_cursor_starts_a_full_sync(owner, template):
    first_page = owner.pull()

    page = owner.pull(template.format(epoch=first_page["cursor"].partition(".")[0]))

    assert (page["is_full_sync"], len(page["records"])) == (True, 3)


def test_cursor_of_another_epoch_starts_a_full_sync(owner, run_sql):
    cursor = owner.pull()["cursor"]

    run_sql("UPDATE households SET epoch = gen_random_uuid()")

    assert owner.pull(cursor)["is_full_sync"] is True


def test_page_ends_after_the_changed_at_of_its_2000th_record(owner):
    for _ in range(5):
        push_tasks(owner, 500)

    assert pull_page_sizes(owner) == [2003, 500]


def test_page_ends_early_past_2_mb(owner):
    for _ in range(3):
        owner.push(build_mutation(*(build_change("list", name="Note", body="a" * 20_000) for _ in range(60))))

    assert pull_page_sizes(owner) == [123, 60]


def test_changed_at_increases_although_the_server_clock_went_back(owner, run_sql):
    run_sql("UPDATE households SET changed_at = '2150-01-01T00:00:00Z'")

    task_id = owner.write("task", title="Bins")

    assert owner.get_records()[task_id]["changed_at"] == "2150-01-01T00:00:00.001000Z"


def test_incremental_pulls_during_parallel_writes_skip_nothing(owner, member):
    def write_tasks(device):
        return [device.write("task", title="Bins") for _ in range(25)]

    cursor, pulled_ids, is_writing = owner.pull()["cursor"], [], True
    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(write_tasks, device) for device in (owner, member, owner, member)]
        while is_writing:
            is_writing = not all(writer.done() for writer in writers)
            page = owner.pull(cursor)
            cursor = page["cursor"]
            pulled_ids += [record["id"] for record in page["records"]]

    assert sorted(pulled_ids) == sorted(task_id for writer in writers for task_id in writer.result())


def test_pull_reads_one_snapshot(owner, run_sql, monkeypatch):
    task_id = owner.write("task", title="Before")
    load_versions = pull.load_versions

    def load_versions_then_write(*arguments):
        versions = load_versions(*arguments)
        run_sql("UPDATE tasks SET title = 'After'")
        return versions

    monkeypatch.setattr(pull, "load_versions", load_versions_then_write)

    assert owner.get_fields(task_id)["title"] == "Before"


def test_push_that_waited_for_its_authors_removal_is_refused(app, member, run_sql):
    body = {"mutations": [build_mutation(build_change("task", title="Bins"))]}
    household_id = UUID(member.household_id)

    with ThreadPoolExecutor() as executor, app.app_context():
        remove_member(HouseholdWrite(household_id), get_member(household_id, UUID(member.member_id)))
        push = executor.submit(member.post, "mutations", body)
        wait_until(
            lambda: run_sql(
                "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
            ),
            "the push to wait for the household's lock",
        )
        db.session.commit()

    assert get_error(push.result()) == (403, "not_a_member")


def test_pull_takes_three_statements_and_one_per_changed_type(owner, statements):
    cursor = owner.pull()["cursor"]
    push_tasks(owner, 300)
    owner.write("list", name="Shop")
    statements.clear()

    owner.pull(cursor)

    assert len(statements[:-1]) == 5
