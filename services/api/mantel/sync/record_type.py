"""The declarations from which push, pull and erasure handle every record type alike."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Any, cast
from uuid import UUID

from pydantic import ConfigDict, with_config
from sqlalchemy import Column, ForeignKey, ForeignKeyConstraint, Table
from sqlalchemy.orm import Mapped, mapped_column
from typing_extensions import TypedDict

from mantel.database import Base
from mantel.errors import ForbiddenError

FieldValues = dict[str, Any]


class RecordModel(Base):
    """A table of one household's rows. Its key includes household_id, and so do its references."""

    __abstract__ = True

    household_id: Mapped[UUID] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


def declare_reference(column_name: str, table_name: str, ondelete: str | None = None) -> ForeignKeyConstraint:
    """Return a foreign key from `column_name` to a row of `table_name` in the same household."""
    return ForeignKeyConstraint(
        ["household_id", column_name], [f"{table_name}.household_id", f"{table_name}.id"], ondelete=ondelete
    )


@with_config(ConfigDict(extra="forbid"))
class RecordFields(TypedDict, total=False):
    deleted: bool


@dataclass(frozen=True)
class Author:
    """The member who sends a mutation."""

    household_id: UUID
    member_id: UUID
    is_owner: bool
    # The household's members when the write began, removed ones included.
    known_member_ids: frozenset[UUID]

    def require_ownership(self) -> None:
        if not self.is_owner:
            raise ForbiddenError("owner_only", f"member_id={self.member_id} is not the owner")


def allow_any_member(_author: Author, _record_id: UUID, _values: FieldValues) -> None:
    """The permission check of a record type that every member may write."""


@dataclass(frozen=True)
class Reference:
    field: str
    type_name: str


@dataclass(frozen=True)
class RecordType:
    name: str
    model: type[Base]
    fields_schema: type
    # Raises ApiError to reject the mutation.
    check_permission: Callable[[Author, UUID, FieldValues], None] = allow_any_member
    # Fields that only the server writes.
    read_only_fields: frozenset[str] = frozenset()
    # Set to the author's member id when a creating change omits it.
    author_field: str | None = None
    # The record is hidden while its parent is deleted, and is erased with it.
    parent: Reference | None = None
    # References that become null when their target is erased.
    optional_references: tuple[Reference, ...] = ()

    @cached_property
    def table(self) -> Table:
        return cast(Table, self.model.__table__)

    @cached_property
    def household_column(self) -> Column[UUID]:
        # A household is its own record, so its table has no separate household_id.
        return cast(Column[UUID], self.table.c.get("household_id", self.table.c.id))

    @cached_property
    def field_names(self) -> list[str]:
        return [name for name in self.fields_schema.__annotations__ if name != "deleted"]
