import datetime as dt
from uuid import UUID

from sqlalchemy import CHAR, BigInteger, CheckConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mantel.sync.record_type import RecordModel, declare_reference


class SharingPlan(RecordModel):
    __tablename__ = "sharing_plans"

    name: Mapped[str]
    weights: Mapped[dict[str, int]] = mapped_column(JSONB)


class Expense(RecordModel):
    __tablename__ = "expenses"
    __table_args__ = (
        declare_reference("payer_id", "members"),
        declare_reference("plan_id", "sharing_plans"),
        CheckConstraint("amount_cents > 0", name="amount_cents"),
        Index(None, "household_id", "plan_id"),
    )

    amount_cents: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str] = mapped_column(CHAR(3))
    payer_id: Mapped[UUID]
    date: Mapped[dt.date]
    category: Mapped[str]
    plan_id: Mapped[UUID | None]
    # A copy of the plan's weights, so that editing the plan never changes an old debt.
    weights: Mapped[dict[str, int]] = mapped_column(JSONB)
    note: Mapped[str | None]


class Settlement(RecordModel):
    __tablename__ = "settlements"
    __table_args__ = (
        declare_reference("payer_id", "members"),
        declare_reference("recipient_id", "members"),
        CheckConstraint("amount_cents > 0", name="amount_cents"),
        CheckConstraint("payer_id <> recipient_id", name="distinct_members"),
    )

    amount_cents: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str] = mapped_column(CHAR(3))
    payer_id: Mapped[UUID]
    recipient_id: Mapped[UUID]
    date: Mapped[dt.date]
