"""Validation of an event's schedule."""

from datetime import UTC, datetime, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, ConfigDict, StringConstraints, with_config
from pydantic_core import PydanticCustomError
from typing_extensions import TypedDict

from mantel.events.recurrence import validate_event_rule
from mantel.field_types import WITHOUT_NUL, validate_year

TIME_ZONES = frozenset(available_timezones() - {"Factory", "localtime"})
# Bounds how many occurrences of one series overlap a date.
MAX_REPEATING_DAY_COUNT = 366

LocalTime = Annotated[str, StringConstraints(pattern=r"^\d{4}-\d{2}-\d{2}(T\d{2}:\d{2})?$")]
RecurrenceRule = Annotated[str, StringConstraints(min_length=1, max_length=300, pattern=WITHOUT_NUL)]


@with_config(ConfigDict(extra="forbid"))
class Schedule(TypedDict):
    """A timed event has local date-times and a zone. An all-day event has inclusive dates and none."""

    all_day: bool
    start: LocalTime
    end: LocalTime
    time_zone: str | None
    recurrence_rule: RecurrenceRule | None


def validate_schedule(schedule: Schedule) -> Schedule:
    for value in (schedule["start"], schedule["end"]):
        validate_year(datetime.fromisoformat(value))
        if ("T" in value) == schedule["all_day"]:
            raise PydanticCustomError("invalid_schedule", "start and end have a time unless all_day is true")
    if schedule["end"] < schedule["start"]:
        raise PydanticCustomError("end_before_start", "end must not be earlier than start")
    if schedule["time_zone"] not in ({None} if schedule["all_day"] else TIME_ZONES):
        raise PydanticCustomError("invalid_time_zone", "time_zone must be an IANA zone, or null if all_day")
    if schedule["recurrence_rule"] is not None:
        start, end = datetime.fromisoformat(schedule["start"]), datetime.fromisoformat(schedule["end"])
        validate_event_rule(schedule["recurrence_rule"], start)
        if (end.date() - start.date()).days > MAX_REPEATING_DAY_COUNT:
            raise PydanticCustomError(
                "invalid_recurrence", "end must be within 366 days of start if recurrence_rule is set"
            )
    return schedule


def get_end_instant(schedule: Schedule) -> datetime:
    """Return the end of the first occurrence. An all-day event ends with its last day in UTC."""
    end = datetime.fromisoformat(schedule["end"])
    if schedule["time_zone"] is None:
        return end.replace(tzinfo=UTC) + timedelta(days=1)
    return end.replace(tzinfo=ZoneInfo(schedule["time_zone"])).astimezone(UTC)


ValidSchedule = Annotated[Schedule, AfterValidator(validate_schedule)]
