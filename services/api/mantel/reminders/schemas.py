from datetime import datetime
from uuid import UUID

from mantel.field_types import Instant
from mantel.openapi import ApiModel


class ReminderReportRequest(ApiModel):
    synced_changed_at: Instant
    # A device schedules a limited number of reminders, so it has only those that trigger before this.
    scheduled_until: Instant
    can_notify: bool
    can_trigger_alarms: bool


class ReminderReport(ReminderReportRequest):
    member_id: UUID
    reported_at: datetime


class ReminderReportList(ApiModel):
    reports: list[ReminderReport]
