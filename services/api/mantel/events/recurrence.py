"""Validation of recurrence rules, so that no record can make a device's expansion run without end."""

import calendar
import re
from datetime import datetime, time
from typing import cast

from dateutil.rrule import rrule, rrulestr
from pydantic_core import PydanticCustomError

from mantel.field_types import validate_year

WEEKDAY = "(MO|TU|WE|TH|FR|SA|SU)"


def match_list(item_pattern: str) -> str:
    return f"({item_pattern})(,({item_pattern})){{0,30}}"


VALUE_PATTERNS = {
    "FREQ": "DAILY|WEEKLY|MONTHLY|YEARLY",
    "INTERVAL": "[1-9][0-9]{0,2}",
    "COUNT": "[1-9][0-9]{0,3}",
    "UNTIL": "[0-9]{8}(T[0-9]{6}Z?)?",
    "BYDAY": match_list(f"([+-]?([1-9]|[1-4][0-9]|5[0-3]))?{WEEKDAY}"),
    "BYMONTHDAY": match_list("[+-]?([1-9]|[12][0-9]|3[01])"),
    "BYMONTH": match_list("[1-9]|1[0-2]"),
    "BYSETPOS": match_list("[+-]?[1-9][0-9]{0,2}"),
    "WKST": WEEKDAY,
}
# dateutil searches for an occurrence up to the year 9999. Evaluating a rule just before it bounds the work.
LAST_YEAR = 9998
LAST_LEAP_YEAR_START = datetime.fromisoformat("9996-01-01")
# Long enough that only a rule's first period is searched.
SINGLE_PERIOD_INTERVAL = 100_000


def validate_event_rule(rule: str, start: datetime) -> None:
    parts = parse_rule(rule)
    if "UNTIL" in parts and parse_until(parts["UNTIL"]) < start:
        raise create_rule_error("UNTIL is earlier than start")
    equivalent_start = start.replace(year=find_equivalent_year(start.year))
    if find_first_occurrence(parts, equivalent_start, SINGLE_PERIOD_INTERVAL) != equivalent_start:
        raise create_rule_error("the first occurrence is not start")


def validate_task_rule(rule: str) -> str:
    """A task's due_date merges separately from its rule, so the rule is checked without it."""
    if find_first_occurrence(parse_rule(rule), LAST_LEAP_YEAR_START, interval=1) is None:
        raise create_rule_error("the rule has no occurrence within four years")
    return rule


def parse_rule(rule: str) -> dict[str, str]:
    parts: dict[str, str] = {}
    for part in rule.split(";"):
        name, _, value = part.partition("=")
        if name in parts or name not in VALUE_PATTERNS or not re.fullmatch(VALUE_PATTERNS[name], value):
            raise create_rule_error("a part is repeated, unsupported or out of range")
        parts[name] = value
    check_combination(parts)
    if "UNTIL" in parts:
        parse_until(parts["UNTIL"])
    return parts


def check_combination(parts: dict[str, str]) -> None:
    """Apply the constraints between parts of RFC 5545, section 3.3.10."""
    frequency = parts.get("FREQ")
    if frequency is None:
        raise create_rule_error("FREQ is required")
    if "COUNT" in parts and "UNTIL" in parts:
        raise create_rule_error("COUNT and UNTIL exclude each other")
    if frequency in ("DAILY", "WEEKLY") and re.search("[0-9]", parts.get("BYDAY", "")):
        raise create_rule_error("a numbered BYDAY needs FREQ=MONTHLY or FREQ=YEARLY")
    if frequency == "WEEKLY" and "BYMONTHDAY" in parts:
        raise create_rule_error("BYMONTHDAY is not allowed with FREQ=WEEKLY")
    if "BYSETPOS" in parts and parts.keys().isdisjoint({"BYDAY", "BYMONTHDAY", "BYMONTH"}):
        raise create_rule_error("BYSETPOS needs another BY part")


def parse_until(value: str) -> datetime:
    """Return UNTIL as a wall-clock time. A date includes its whole day."""
    try:
        until = datetime.fromisoformat(value.removesuffix("Z"))
        validate_year(until)
    except ValueError as error:
        raise create_rule_error("UNTIL is not a date between 1900 and 2200") from error
    return until if "T" in value else datetime.combine(until, time.max)


def find_first_occurrence(parts: dict[str, str], start: datetime, interval: int) -> datetime | None:
    text = ";".join(f"{name}={value}" for name, value in parts.items() if name not in ("COUNT", "UNTIL"))
    try:
        return next(iter(cast(rrule, rrulestr(text, dtstart=start)).replace(interval=interval)), None)
    # dateutil raises these for a BYSETPOS or a numbered BYDAY that no period can satisfy.
    except (ValueError, IndexError):
        return None


def find_equivalent_year(year: int) -> int:
    """Return the latest year up to LAST_YEAR whose dates fall on the same weekdays as those of `year`."""
    february = calendar.monthrange(year, 2)
    return next(other for other in range(LAST_YEAR, 0, -1) if calendar.monthrange(other, 2) == february)


def create_rule_error(reason: str) -> PydanticCustomError:
    return PydanticCustomError(
        "invalid_recurrence", "recurrence_rule is invalid: {reason}", {"reason": reason}
    )
