from datetime import datetime

import pytest
from dateutil.rrule import rrulestr
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic_core import PydanticCustomError

from mantel.events.recurrence import validate_event_rule, validate_task_rule

TUESDAY = "2027-03-23T17:00"
WEEKDAYS = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"]


def get_rejection(rule, start=None):
    try:
        validate_event_rule(rule, datetime.fromisoformat(start)) if start else validate_task_rule(rule)
    except PydanticCustomError as error:
        return error.type
    return None


@pytest.mark.parametrize(
    ("rule", "start"),
    [
        ("FREQ=DAILY", TUESDAY),
        ("FREQ=DAILY;INTERVAL=3;COUNT=10", TUESDAY),
        ("FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU;WKST=SU", TUESDAY),
        ("FREQ=WEEKLY;UNTIL=20270323", TUESDAY),
        ("FREQ=WEEKLY;UNTIL=20270323T170000", TUESDAY),
        ("FREQ=WEEKLY;UNTIL=20270601T235959Z", "2027-03-23"),
        ("FREQ=MONTHLY;BYDAY=4TU", TUESDAY),
        ("FREQ=MONTHLY;BYDAY=-1TU", "2027-03-30T17:00"),
        ("FREQ=MONTHLY;BYMONTHDAY=-1", "2027-02-28"),
        ("FREQ=MONTHLY;BYMONTHDAY=28,29,30,31;BYSETPOS=-1", "2027-01-31"),
        ("FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1", "2020-02-29"),
        ("FREQ=YEARLY", "1900-01-01"),
    ],
)
def test_supported_rule_is_accepted(rule, start):
    assert get_rejection(rule, start) is None


@pytest.mark.parametrize("start", [TUESDAY, None])
@pytest.mark.parametrize(
    "rule",
    [
        "RRULE:FREQ=DAILY",
        "FREQ=SECONDLY",
        "INTERVAL=2",
        "FREQ=DAILY;",
        "FREQ=DAILY\n",
        "FREQ=DAILY;FREQ=WEEKLY",
        "FREQ=DAILY;INTERVAL=0",
        "FREQ=DAILY;COUNT=0",
        "FREQ=DAILY;COUNT=2;UNTIL=20280101",
        "FREQ=DAILY;UNTIL=20270230",
        "FREQ=DAILY;UNTIL=99991231",
        "FREQ=DAILY;BYHOUR=17",
        "FREQ=YEARLY;BYWEEKNO=12",
        "FREQ=WEEKLY;BYDAY=4TU",
        "FREQ=WEEKLY;BYMONTHDAY=23",
        "FREQ=MONTHLY;BYSETPOS=1",
        "FREQ=MONTHLY;BYDAY=53TU",
        "FREQ=MONTHLY;BYDAY=TU;BYSETPOS=400",
        "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
        "FREQ=WEEKLY;BYDAY=TU;BYSETPOS=2",
    ],
)
def test_unsupported_or_unsatisfiable_rule_is_refused_for_events_and_tasks(rule, start):
    assert get_rejection(rule, start) == "invalid_recurrence"


@pytest.mark.parametrize(
    "rule",
    ["FREQ=WEEKLY;BYDAY=WE", "FREQ=MONTHLY;BYDAY=-1TU", "FREQ=YEARLY;BYMONTH=4", "FREQ=DAILY;UNTIL=20270322"],
)
def test_rule_whose_first_occurrence_is_not_start_is_refused(rule):
    assert get_rejection(rule, TUESDAY) == "invalid_recurrence"


@pytest.mark.parametrize("rule", ["FREQ=WEEKLY;BYDAY=WE", "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29"])
def test_task_rule_needs_no_start(rule):
    assert get_rejection(rule) is None


@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    start=st.dates(datetime.fromisoformat("1900-01-01").date(), datetime.fromisoformat("2200-12-31").date()),
    template=st.sampled_from(
        [
            "FREQ=WEEKLY;INTERVAL=2;BYDAY={weekday}",
            "FREQ=MONTHLY;BYDAY={position}{weekday}",
            "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS={position}",
            "FREQ=YEARLY;BYMONTH=1,2,12;BYMONTHDAY={position}",
        ]
    ),
    weekday=st.sampled_from(WEEKDAYS),
    position=st.sampled_from([-1, 1, 2, 4]),
)
def test_bounded_check_agrees_with_an_unbounded_expansion(start, template, weekday, position):
    rule = template.format(weekday=weekday, position=position)
    first_date = rrulestr(rule, dtstart=start)[0].date()

    assert get_rejection(rule, first_date.isoformat()) is None
    assert (get_rejection(rule, start.isoformat()) is None) == (first_date == start)
