"""The rules of individual record types."""

import pytest

from tests.factories import build_change, build_mutation, build_schedule, create_id

REMINDER = {"offset_minutes": 10, "kind": "normal"}


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"title": "  "}, "string_too_short"),
        ({"schedule": build_schedule("2027-03-23T17:00", "2027-03-23T16:59")}, "end_before_start"),
        ({"schedule": build_schedule("2027-02-30T17:00")}, "invalid_fields"),
        ({"schedule": build_schedule("2201-01-01")}, "year_out_of_range"),
        ({"schedule": build_schedule(all_day=True)}, "invalid_fields"),
        ({"schedule": build_schedule(time_zone="Mars/Olympus")}, "invalid_time_zone"),
        ({"schedule": build_schedule(time_zone=None)}, "invalid_time_zone"),
        ({"schedule": build_schedule("2027-07-14", time_zone="UTC")}, "invalid_time_zone"),
        ({"schedule": build_schedule(recurrence_rule="FREQ=HOURLY")}, "invalid_recurrence"),
        ({"reminders": [REMINDER] * 6}, "invalid_fields"),
        ({"reminders": [REMINDER | {"offset_minutes": 10_081}]}, "invalid_fields"),
        ({"notes": "a" * 20_001}, "string_too_long"),
        ({"participant_ids": [create_id()]}, "invalid_reference"),
        ({"created_by": create_id()}, "not_allowed"),
    ],
)
def test_invalid_event_is_rejected_with_its_cause(owner, fields, code):
    assert owner.try_write("event", **{"title": "Swim", "schedule": build_schedule()} | fields) == code


@pytest.mark.parametrize(
    ("end", "rule", "code"),
    [
        ("2028-01-02", "FREQ=DAILY", None),
        ("2028-01-03", "FREQ=DAILY", "invalid_recurrence"),
        ("2028-01-03", None, None),
    ],
)
def test_only_a_repeating_event_is_limited_to_366_days(owner, end, rule, code):
    schedule = build_schedule("2027-01-01", end, recurrence_rule=rule)

    assert owner.try_write("event", title="Trip", schedule=schedule) == code


@pytest.mark.parametrize("zone", ["Asia/Calcutta", "Asia/Kolkata", "Europe/Kiev", "UTC", "GMT", "Etc/GMT+3"])
def test_zone_aliases_are_accepted(owner, zone):
    assert owner.try_write("event", title="Swim", schedule=build_schedule(time_zone=zone)) is None


def test_event_records_its_creator(member):
    event_id = member.write("event", title="Swim", schedule=build_schedule())

    assert member.get_fields(event_id)["created_by"] == member.member_id


def test_task_with_an_unsupported_rule_is_rejected(owner):
    assert owner.try_write("task", title="Bins", recurrence_rule="FREQ=MINUTELY") == "invalid_recurrence"


def test_member_of_a_rejected_mutation_cannot_be_referenced(owner):
    child = build_change("member", display_name="Cleo", color="#83399a")
    event = build_change("event", title="Swim", schedule=build_schedule(), participant_ids=[child["id"]])

    codes = owner.push(build_mutation(child, event, build_change("task", done=True)), build_mutation(event))

    assert codes == ["missing_fields", "invalid_reference"]


def test_only_the_owner_writes_sharing_plans(member):
    assert member.try_write("sharing_plan", name="Mine", weights={member.member_id: 1}) == "owner_only"


def test_plan_needs_a_positive_total_weight(owner):
    assert owner.try_write("sharing_plan", name="None", weights={owner.member_id: 0}) == "zero_total_weight"


@pytest.mark.parametrize(
    ("amount_cents", "code"),
    [(10**11, None), (10**11 + 1, "invalid_fields"), (0, "invalid_fields"), (1.5, "invalid_fields")],
)
def test_amount_is_whole_cents_within_its_limit(owner, amount_cents, code):
    expense_id = owner.write_samples()["expense"]["id"]

    assert owner.try_write("expense", expense_id, amount_cents=amount_cents) == code


def test_settlement_needs_two_members(owner):
    settlement_id = owner.write_samples()["settlement"]["id"]

    assert owner.try_write("settlement", settlement_id, recipient_id=owner.member_id) == "invalid_fields"


def test_member_edits_their_own_profile(member):
    assert member.try_write("member", member.member_id, display_name="Benjamin") is None


def test_member_cannot_edit_another_account(owner, member):
    assert member.try_write("member", owner.member_id, display_name="Changed") == "not_allowed"


@pytest.mark.parametrize("fields", [{"user_id": None}, {"removed_at": None}, {"deleted": True}])
def test_mutation_cannot_change_a_membership(member, fields):
    assert member.try_write("member", member.member_id, **fields) == "not_allowed"


@pytest.mark.parametrize("key", ["fields", "defaults"])
def test_mutation_cannot_take_ownership(member, key):
    change = build_change("household", member.household_id) | {key: {"owner_id": member.member_id}}

    assert member.push(build_mutation(change)) == ["not_allowed"]


def test_mutation_cannot_delete_the_household(owner):
    assert owner.try_write("household", owner.household_id, deleted=True) == "not_allowed"


def test_mutation_renames_the_household(owner):
    owner.write("household", owner.household_id, name="The Parks")

    assert owner.get_fields(owner.household_id)["name"] == "The Parks"
