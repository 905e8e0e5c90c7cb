"""Which rows of a record type users can see."""

from typing import Any

from sqlalchemy import ColumnElement, and_, exists

from mantel.sync.models import RecordVersion
from mantel.sync.record_type import RecordType


def match_visible(record_type: RecordType) -> ColumnElement[bool]:
    """Match the rows that are not deleted, and whose parent is not deleted either."""
    columns = record_type.table.c
    conditions = [~match_tombstone(record_type.household_column, record_type.name, columns.id)]
    if parent := record_type.parent:
        conditions.append(
            ~match_tombstone(record_type.household_column, parent.type_name, columns[parent.field])
        )
    return and_(*conditions)


def match_tombstone(
    household_id: ColumnElement[Any], type_name: str, record_id: ColumnElement[Any]
) -> ColumnElement[bool]:
    return exists().where(
        RecordVersion.household_id == household_id,
        RecordVersion.record_id == record_id,
        RecordVersion.record_type == type_name,
        RecordVersion.deleted_at.is_not(None),
    )
