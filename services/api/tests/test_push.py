from datetime import timedelta
from functools import partial

import pytest

from mantel.sync.registry import RECORD_TYPES
from tests.device import get_error, run_in_parallel
from tests.factories import build_change, build_mutation, build_sample_changes, build_schedule, create_id

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@pytest.fixture
def task_id(owner):
    return owner.write("task", title="Bins", deleted=False, age=DAY)


def create_with_defaults(device, task_id, title):
    change = build_change("task", task_id, deleted=False) | {"defaults": {"title": title}}
    assert device.push(build_mutation(change)) == [None]


def test_samples_cover_every_record_type():
    assert {"household", *build_sample_changes(create_id())} == set(RECORD_TYPES)


def test_every_record_type_is_pulled_as_it_was_pushed(owner, member):
    changes = owner.write_samples().values()

    records = member.get_records()
    pulled = [{name: records[item["id"]]["fields"][name] for name in item["fields"]} for item in changes]
    assert pulled == [change["fields"] for change in changes]


def test_edits_of_different_fields_both_stand(owner, member, task_id):
    owner.write("task", task_id, title="Recycling")
    member.write("task", task_id, done=True, age=HOUR)

    fields = owner.get_fields(task_id)
    assert (fields["title"], fields["done"]) == ("Recycling", True)


def test_later_edit_wins_although_it_arrives_first(owner, member, task_id):
    owner.write("task", task_id, title="Later")
    member.write("task", task_id, title="Earlier", age=HOUR)

    assert owner.get_fields(task_id)["title"] == "Later"


def test_edits_with_equal_timestamps_apply_in_order(owner, task_id):
    first = build_mutation(build_change("task", task_id, title="First"))
    second = build_mutation(build_change("task", task_id, title="Second")) | {
        "updated_at": first["updated_at"]
    }

    owner.push(first, second)

    assert owner.get_fields(task_id)["title"] == "Second"


def test_fast_clock_does_not_outrank_a_later_edit(owner, member, task_id):
    owner.write("task", task_id, title="Fast clock", age=-DAY)
    member.write("task", task_id, title="Later")

    assert owner.get_fields(task_id)["title"] == "Later"


def test_schedule_merges_as_one_value(owner, member):
    event_id = owner.write("event", title="Swim", schedule=build_schedule(end="2127-03-23T20:00"), age=DAY)
    later_schedule = build_schedule("2127-03-23T19:00", "2127-03-23T20:00")

    owner.write("event", event_id, schedule=later_schedule)
    member.write("event", event_id, schedule=build_schedule(end="2127-03-23T18:00"), age=HOUR)

    assert owner.get_fields(event_id)["schedule"] == later_schedule


def test_edit_does_not_undelete(owner, member, task_id):
    owner.write("task", task_id, deleted=True, age=HOUR)
    member.write("task", task_id, title="Edited")

    assert owner.get_fields(task_id)["deleted"] is True


def test_undo_restores_the_record_with_its_content(owner, task_id):
    owner.write("task", task_id, deleted=True)
    owner.write("task", task_id, deleted=False)

    fields = owner.get_fields(task_id)
    assert (fields["deleted"], fields["title"]) == (False, "Bins")


def test_two_devices_creating_one_id_make_one_record_with_the_later_content(owner, member):
    slot = {"date": "2027-03-23", "slot": "dinner", "deleted": False}
    slot_id = owner.write("meal_slot", content={"recipe_id": None, "free_text": "Later"}, **slot)
    member.write("meal_slot", slot_id, content={"recipe_id": None, "free_text": "Earlier"}, age=HOUR, **slot)

    assert [item["fields"]["content"]["free_text"] for item in owner.get_records("meal_slot").values()] == [
        "Later"
    ]


def test_defaults_fill_a_new_record(owner):
    create_with_defaults(owner, task_id := create_id(), "Copied")

    assert owner.get_fields(task_id)["title"] == "Copied"


def test_defaults_leave_a_live_record_alone(owner, task_id):
    create_with_defaults(owner, task_id, "Copied")

    assert owner.get_fields(task_id)["title"] == "Bins"


def test_defaults_apply_on_undelete(owner, task_id):
    owner.write("task", task_id, deleted=True)

    create_with_defaults(owner, task_id, "Copied")

    assert owner.get_fields(task_id)["title"] == "Copied"


def test_older_edit_outranks_a_default(owner, member):
    create_with_defaults(owner, task_id := create_id(), "Copied")

    member.write("task", task_id, title="Typed", deleted=False, age=HOUR)

    assert owner.get_fields(task_id)["title"] == "Typed"


def test_repeated_mutation_is_applied_once(owner, member, task_id):
    mutation = build_mutation(build_change("task", task_id, title="Repeated"), age=-DAY)
    owner.push(mutation)
    member.write("task", task_id, title="Later")

    owner.push(mutation)

    assert owner.get_fields(task_id)["title"] == "Later"


def test_repeated_mutation_gets_its_first_rejection(owner):
    list_id = create_id()
    mutation = build_mutation(build_change("list_item", list_id=list_id, name="Milk"))
    owner.push(mutation)
    owner.write("list", list_id, name="Shop")

    assert owner.push(mutation) == ["invalid_reference"]


def test_parallel_repeats_are_all_acknowledged(owner):
    mutation = build_mutation(build_change("task", title="Bins"))

    assert run_in_parallel([partial(owner.push, mutation)] * 4) == [[None]] * 4


def test_rejected_mutation_applies_none_of_its_changes(owner, task_id):
    before = owner.pull()

    owner.push(
        build_mutation(build_change("task", task_id, title="Changed"), build_change("task", done=True))
    )

    assert owner.pull() == before


@pytest.mark.parametrize(
    ("changes", "code"),
    [
        ([build_change("task", title="")], "string_too_short"),
        ([build_change("task", title="a\x00b")], "invalid_fields"),
        ([build_change("task", title="cut \ud83d")], "invalid_fields"),
        ([build_change("task", **{"title": "a", "\ud83d": 1})], "invalid_fields"),
        ([build_change("task", title="a" * 121)], "string_too_long"),
        ([build_change("task", title="a", due_date="1899-12-31")], "year_out_of_range"),
        ([build_change("task", title="a", assignee_id=create_id())], "invalid_reference"),
        ([build_change("task", done=True)], "missing_fields"),
        ([build_change("unknown_type")], "invalid_fields"),
        ([], "invalid_fields"),
        ("text", "invalid_fields"),
    ],
)
def test_invalid_mutation_is_rejected_alone(owner, changes, code):
    before, after = (build_mutation(build_change("task", title=title)) for title in ("Before", "After"))

    codes = owner.push(before, build_mutation() | {"changes": changes}, after)

    assert (codes, len(owner.get_records("task"))) == ([None, code, None], 2)


def test_deleting_an_unknown_record_writes_nothing(owner):
    owner.write("task", deleted=True)

    assert owner.get_records("task") == {}


def test_push_of_501_changes_is_refused(owner):
    mutation = build_mutation(*(build_change("task", title="Bins") for _ in range(501)))

    assert get_error(owner.post("mutations", {"mutations": [mutation]})) == (413, "too_many_changes")


def test_push_over_2_mb_is_refused(owner):
    mutation = build_mutation(*(build_change("list", name="Note", body="a" * 20_000) for _ in range(110)))

    assert get_error(owner.post("mutations", {"mutations": [mutation]})) == (413, "request_entity_too_large")


def test_record_limit_refuses_creation_until_a_record_is_deleted(owner, task_id, run_sql):
    run_sql("UPDATE households SET live_record_count = 200000")

    codes = owner.push(
        build_mutation(build_change("task", title="Refused")),
        build_mutation(build_change("task", task_id, deleted=True)),
        build_mutation(build_change("task", title="Accepted")),
    )

    assert codes == ["too_many_records", None, None]


def test_household_row_counts_live_records(owner, task_id, run_sql):
    owner.write("task", title="Second")
    for deleted in (True, True, False, True):
        owner.write("task", task_id, deleted=deleted)

    assert run_sql("SELECT live_record_count FROM households") == [(4,)]


def test_one_change_takes_nine_statements_and_one_commit(owner, statements):
    statements.clear()

    owner.write("event", title="Swim", schedule=build_schedule(), participant_ids=[owner.member_id])

    assert (len(statements[:-1]), statements.count("COMMIT")) == (9, 1)


def test_each_further_mutation_adds_one_statement(owner, statements):
    statements.clear()

    owner.push(*(build_mutation(build_change("task", title="Bins")) for _ in range(101)))

    assert len(statements[:-1]) == 109
