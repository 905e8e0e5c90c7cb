from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from mantel.sync.record_type import RecordModel, declare_reference


class List(RecordModel):
    __tablename__ = "lists"
    __table_args__ = (CheckConstraint("kind IN ('shopping', 'note')", name="kind"),)

    name: Mapped[str]
    kind: Mapped[str] = mapped_column(default="shopping")
    body: Mapped[str | None]
    pinned: Mapped[bool] = mapped_column(default=False)


class ListItem(RecordModel):
    __tablename__ = "list_items"
    __table_args__ = (
        declare_reference("list_id", "lists"),
        declare_reference("added_by", "members"),
        Index(None, "household_id", "list_id"),
    )

    list_id: Mapped[UUID]
    name: Mapped[str]
    quantity: Mapped[str | None]
    barcode: Mapped[str | None]
    checked: Mapped[bool] = mapped_column(default=False)
    added_by: Mapped[UUID]
    position: Mapped[int] = mapped_column(BigInteger, default=0)


class ProductCode(RecordModel):
    __tablename__ = "product_codes"

    barcode: Mapped[str]
    name: Mapped[str]
