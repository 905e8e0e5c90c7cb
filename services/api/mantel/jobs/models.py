from datetime import datetime
from typing import ClassVar
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from mantel.database import Base


class Job(Base):
    """A table whose rows are background work. The broker carries only ids, and may lose them."""

    __abstract__ = True
    MAX_ATTEMPT_COUNT: ClassVar[int] = 10

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Until this time the job belongs to the worker that claimed it.
    lease_expires_at: Mapped[datetime] = mapped_column(server_default=func.now())
    finished_at: Mapped[datetime | None]
