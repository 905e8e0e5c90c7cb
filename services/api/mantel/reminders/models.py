from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mantel.database import Base
from mantel.sync.record_type import declare_reference


class DeviceReminderReport(Base):
    """How far one device's reminders are scheduled. Not a record, so reports cannot trigger each other."""

    __tablename__ = "reminder_reports"
    __table_args__ = (declare_reference("member_id", "members", ondelete="CASCADE"),)

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    household_id: Mapped[UUID] = mapped_column(index=True)
    member_id: Mapped[UUID]
    synced_changed_at: Mapped[datetime]
    scheduled_until: Mapped[datetime]
    can_notify: Mapped[bool]
    can_trigger_alarms: Mapped[bool]
    reported_at: Mapped[datetime]
