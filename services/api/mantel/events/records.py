from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, with_config
from typing_extensions import TypedDict

from mantel.events.models import Event, EventExclusion
from mantel.events.schedule import ValidSchedule
from mantel.field_types import Date, Line, LongText, Name
from mantel.households.records import MAX_MEMBER_COUNT, check_member_references
from mantel.sync.record_type import Author, FieldValues, RecordFields, RecordType, Reference


@with_config(ConfigDict(extra="forbid"))
class Reminder(TypedDict):
    offset_minutes: Annotated[int, Field(ge=0, le=10_080)]
    kind: Literal["normal", "enhanced"]


class EventFields(RecordFields, total=False):
    title: Name
    schedule: ValidSchedule
    location: Line | None
    notes: LongText | None
    participant_ids: Annotated[list[UUID], Field(max_length=MAX_MEMBER_COUNT)]
    reminders: Annotated[list[Reminder], Field(max_length=5)]
    created_by: UUID
    series_id: UUID | None
    original_date: Date | None


class EventExclusionFields(RecordFields, total=False):
    event_id: UUID
    date: Date


def check_participants(author: Author, _record_id: UUID, values: FieldValues) -> None:
    check_member_references(author, values.get("participant_ids", ()))


EVENT = RecordType(
    "event",
    Event,
    EventFields,
    check_permission=check_participants,
    read_only_fields=frozenset({"created_by"}),
    author_field="created_by",
    parent=Reference("series_id", "event"),
)
EVENT_EXCLUSION = RecordType(
    "event_exclusion", EventExclusion, EventExclusionFields, parent=Reference("event_id", "event")
)
