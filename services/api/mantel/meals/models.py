import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mantel.sync.record_type import RecordModel


class Recipe(RecordModel):
    __tablename__ = "recipes"
    __table_args__ = (CheckConstraint("servings > 0", name="servings"),)

    name: Mapped[str]
    # No foreign key: a record syncs before its photo is uploaded.
    photo_id: Mapped[UUID | None]
    servings: Mapped[int] = mapped_column(default=4)
    ingredients: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    steps: Mapped[str] = mapped_column(default="")


class MealSlot(RecordModel):
    __tablename__ = "meal_slots"
    __table_args__ = (CheckConstraint("slot IN ('lunch', 'dinner')", name="slot"),)

    date: Mapped[dt.date]
    slot: Mapped[str]
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
