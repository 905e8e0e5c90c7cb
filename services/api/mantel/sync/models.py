from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mantel.database import Base


class RecordVersion(Base):
    """The sync state of one record. The row outlives the record's content, as its tombstone."""

    __tablename__ = "record_versions"
    __table_args__ = (Index(None, "household_id", "changed_at"),)

    household_id: Mapped[UUID] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), primary_key=True
    )
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    record_type: Mapped[str] = mapped_column(primary_key=True)
    changed_at: Mapped[datetime]
    changed_by: Mapped[UUID | None]
    deleted_at: Mapped[datetime | None]
    # True once the record's row has been removed from its own table.
    is_erased: Mapped[bool]
    # Field name to the updated_at of its current value, in milliseconds since the Unix epoch.
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB)


class ProcessedMutation(Base):
    """The outcome of a mutation, from which a repeated push is answered."""

    __tablename__ = "processed_mutations"

    household_id: Mapped[UUID] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    rejection_code: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
