from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from mantel.sync.record_type import RecordModel, declare_reference


class Task(RecordModel):
    __tablename__ = "tasks"
    __table_args__ = (declare_reference("assignee_id", "members"),)

    title: Mapped[str]
    assignee_id: Mapped[UUID | None]
    due_date: Mapped[date | None]
    recurrence_rule: Mapped[str | None]
    done: Mapped[bool] = mapped_column(default=False)
    done_at: Mapped[datetime | None]
