from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mantel.jobs.models import Job


class Export(Job):
    __tablename__ = "exports"
    # The user is waiting, so a failure is reported sooner than for mail.
    MAX_ATTEMPT_COUNT = 3

    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    progress: Mapped[float] = mapped_column(default=0.0)
