from datetime import datetime
from uuid import UUID

from sqlalchemy import CHAR, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from mantel.sync.record_type import RecordModel, declare_reference


class EventInvite(RecordModel):
    """A guest link. It does not sync, its expiry follows the event's end, and revoking it deletes it."""

    __tablename__ = "event_invites"
    __table_args__ = (
        declare_reference("event_id", "events", ondelete="CASCADE"),
        declare_reference("created_by", "members"),
        Index(None, "household_id", "event_id"),
    )

    event_id: Mapped[UUID]
    token: Mapped[str] = mapped_column(CHAR(32), unique=True)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
