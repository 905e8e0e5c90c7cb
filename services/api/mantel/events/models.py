import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mantel.events.schedule import Schedule
from mantel.sync.record_type import RecordModel, declare_reference


class Event(RecordModel):
    __tablename__ = "events"
    __table_args__ = (
        declare_reference("created_by", "members"),
        declare_reference("series_id", "events"),
        Index(None, "household_id", "series_id"),
    )

    title: Mapped[str]
    schedule: Mapped[Schedule] = mapped_column(JSONB)
    location: Mapped[str | None]
    notes: Mapped[str | None]
    participant_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    reminders: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    created_by: Mapped[UUID]
    series_id: Mapped[UUID | None]
    original_date: Mapped[dt.date | None]


class EventExclusion(RecordModel):
    __tablename__ = "event_exclusions"
    __table_args__ = (declare_reference("event_id", "events"), Index(None, "household_id", "event_id"))

    event_id: Mapped[UUID]
    date: Mapped[dt.date]
