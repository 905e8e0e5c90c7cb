from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from mantel.events.recurrence import validate_task_rule
from mantel.events.schedule import RecurrenceRule
from mantel.field_types import Date, Instant, Name
from mantel.sync.record_type import RecordFields, RecordType
from mantel.tasks.models import Task


class TaskFields(RecordFields, total=False):
    title: Name
    assignee_id: UUID | None
    due_date: Date | None
    recurrence_rule: Annotated[RecurrenceRule, AfterValidator(validate_task_rule)] | None
    done: bool
    done_at: Instant | None


TASK = RecordType("task", Task, TaskFields)
