from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mantel.database import Base


class AssistantUsage(Base):
    __tablename__ = "assistant_usage"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    # In UTC.
    day: Mapped[date] = mapped_column(primary_key=True)
    request_count: Mapped[int]
