from datetime import UTC, datetime
from uuid import UUID

from flask import Blueprint
from sqlalchemy import select

from mantel.auth.guard import get_current_session_id, get_current_user_id
from mantel.auth.sessions import lock_session
from mantel.database import db
from mantel.households.models import Member
from mantel.openapi import NO_CONTENT, NoContent, declare_operation
from mantel.reminders.models import DeviceReminderReport
from mantel.reminders.schemas import ReminderReport, ReminderReportList, ReminderReportRequest
from mantel.sync.household_write import begin_member_write

blueprint = Blueprint("reminders", __name__, url_prefix="/api/households/<uuid:household_id>")


@blueprint.put("/reminder-report")
@declare_operation("putReminderReport")
def put_reminder_report(household_id: UUID, json: ReminderReportRequest) -> NoContent:
    """Report the newest changed_at that this device's reminders cover, and whether they can ring."""
    _, author = begin_member_write(household_id, get_current_user_id())
    db.session.merge(
        DeviceReminderReport(
            session_id=lock_session(get_current_session_id()).id,
            household_id=household_id,
            member_id=author.member_id,
            reported_at=datetime.now(UTC),
            **json.model_dump(),
        )
    )
    return NO_CONTENT


@blueprint.get("/reminder-reports")
@declare_operation("listReminderReports", ReminderReportList)
def list_reminder_reports(household_id: UUID) -> ReminderReportList:
    """Return one report per signed-in device of a current member, newest first."""
    reports = db.session.scalars(
        select(DeviceReminderReport)
        .join(Member)
        .where(DeviceReminderReport.household_id == household_id, Member.removed_at.is_(None))
        .order_by(DeviceReminderReport.reported_at.desc())
    )
    return ReminderReportList(reports=[ReminderReport.model_validate(report) for report in reports])
