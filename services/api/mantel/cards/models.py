from typing import Any
from uuid import UUID

from sqlalchemy import CHAR
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mantel.sync.record_type import RecordModel, declare_reference


class LoyaltyCard(RecordModel):
    __tablename__ = "loyalty_cards"
    __table_args__ = (declare_reference("owner_member_id", "members"),)

    store_name: Mapped[str]
    code: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    color: Mapped[str] = mapped_column(CHAR(7))
    owner_member_id: Mapped[UUID | None]
    # No foreign key: a record syncs before its photo is uploaded.
    photo_id: Mapped[UUID | None]
