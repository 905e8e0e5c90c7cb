from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CHAR, ForeignKey, ForeignKeyConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from mantel.database import Base
from mantel.sync.record_type import RecordModel


class Household(Base):
    __tablename__ = "households"
    __table_args__ = (
        # Deferred, because a household and its owner are inserted in one transaction.
        ForeignKeyConstraint(
            ["id", "owner_id"],
            ["members.household_id", "members.id"],
            use_alter=True,
            deferrable=True,
            initially="DEFERRED",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    country: Mapped[str] = mapped_column(CHAR(3))
    owner_id: Mapped[UUID]
    invite_code: Mapped[str] = mapped_column(CHAR(8), unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The newest changed_at of any record in the household.
    changed_at: Mapped[datetime]
    live_record_count: Mapped[int] = mapped_column(default=0)
    # Part of every pull cursor. A restore from backup replaces it, which forces a full sync.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)


class Member(RecordModel):
    __tablename__ = "members"

    # Null for a member without an account, and after removal.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), unique=True)
    display_name: Mapped[str]
    color: Mapped[str] = mapped_column(CHAR(7))
    receives_household_reminders: Mapped[bool] = mapped_column(default=True)
    joined_at: Mapped[datetime] = mapped_column(server_default=func.now())
    removed_at: Mapped[datetime | None]
