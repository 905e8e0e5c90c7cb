from typing import Any

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mantel.sync.record_type import RecordModel


class InventoryItem(RecordModel):
    __tablename__ = "inventory_items"
    __table_args__ = (
        CheckConstraint("storage_location IN ('freezer', 'medicine')", name="storage_location"),
        CheckConstraint("quantity >= 0", name="quantity"),
    )

    storage_location: Mapped[str]
    name: Mapped[str]
    quantity: Mapped[int] = mapped_column(default=1)
    expiry: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
