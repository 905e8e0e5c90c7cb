"""Reads the records that changed after a cursor."""

import re
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from functools import cache
from itertools import groupby
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    Cast,
    Row,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    select,
)

from mantel.database import execute_statement
from mantel.households.models import Household
from mantel.sync.household_write import UNIX_EPOCH, convert_to_datetime, convert_to_milliseconds
from mantel.sync.models import RecordVersion
from mantel.sync.record_type import FieldValues
from mantel.sync.registry import RECORD_TYPES

PAGE_RECORD_COUNT = 2_000
PAGE_BYTES = 2 * 1024 * 1024

VersionRow = Row[*tuple[Any, ...]]


def read_as_text(column: SQLColumnExpression[Any]) -> Cast[str]:
    """Read a UUID as the text that the response needs. Building UUID objects dominates a pull otherwise."""
    return cast(column, Text)


SELECT_HOUSEHOLD = select(Household.epoch, Household.changed_at).where(
    Household.id == bindparam("household_id")
)
SELECT_VERSIONS = (
    select(
        RecordVersion.record_type,
        read_as_text(RecordVersion.record_id).label("record_id"),
        RecordVersion.changed_at,
        read_as_text(RecordVersion.changed_by),
        RecordVersion.deleted_at.is_not(None),
    )
    .where(
        RecordVersion.household_id == bindparam("household_id"), RecordVersion.changed_at > bindparam("since")
    )
    .order_by(RecordVersion.changed_at)
    # WITH TIES keeps the records of one changed_at on one page.
    .fetch(PAGE_RECORD_COUNT, with_ties=True)
)


def pull_records(household_id: UUID, cursor: str | None) -> dict[str, Any]:
    """Return one page, shaped as PullResponse. The caller's transaction must be REPEATABLE READ."""
    household = execute_statement(SELECT_HOUSEHOLD, household_id=household_id).one()
    since = decode_cursor(cursor, household.epoch, household.changed_at)
    versions = load_versions(household_id, since or UNIX_EPOCH)
    records = truncate_page(build_records(household_id, versions))
    page_end = records[-1]["changed_at"] if records else household.changed_at
    has_more = len(records) < len(versions) or (
        len(versions) >= PAGE_RECORD_COUNT and page_end < household.changed_at
    )
    return {
        "records": records,
        "cursor": f"{household.epoch.hex}.{convert_to_milliseconds(page_end)}",
        "has_more": has_more,
        "is_full_sync": since is None,
    }


def decode_cursor(cursor: str | None, epoch: UUID, newest_changed_at: datetime) -> datetime | None:
    """Return the cursor's changed_at, or None if this household's current epoch did not issue it."""
    cursor_epoch, _, milliseconds = (cursor or "").partition(".")
    if cursor_epoch != epoch.hex or not re.fullmatch(r"[0-9]{1,15}", milliseconds):
        return None
    if int(milliseconds) > convert_to_milliseconds(newest_changed_at):
        return None
    return convert_to_datetime(int(milliseconds))


def load_versions(household_id: UUID, since: datetime) -> Sequence[VersionRow]:
    versions = execute_statement(SELECT_VERSIONS, household_id=household_id, since=since).all()
    # WITH TIES allows no second sort key, and the order of ties would depend on the query plan.
    return sorted(versions, key=lambda version: (version.changed_at, version.record_id))


def build_records(household_id: UUID, versions: Sequence[VersionRow]) -> list[dict[str, Any]]:
    ids_by_type: dict[str, list[str]] = defaultdict(list)
    for type_name, record_id, *_ in versions:
        ids_by_type[type_name].append(record_id)
    fields_by_type = {name: load_fields(household_id, name, ids) for name, ids in ids_by_type.items()}
    return [
        {
            "type": type_name,
            "id": record_id,
            "changed_at": changed_at,
            "changed_by": changed_by,
            # An erased record has no row, and is sent as `{deleted: true}`.
            "fields": {**fields_by_type[type_name].get(record_id, {}), "deleted": is_deleted},
        }
        for type_name, record_id, changed_at, changed_by, is_deleted in versions
    ]


def load_fields(household_id: UUID, type_name: str, record_ids: list[str]) -> dict[str, FieldValues]:
    rows = execute_statement(
        build_fields_statement(type_name), household_id=household_id, ids=record_ids
    ).all()
    field_names = RECORD_TYPES[type_name].field_names
    return {record_id: dict(zip(field_names, values, strict=True)) for record_id, *values in rows}


@cache
def build_fields_statement(type_name: str) -> Select[*tuple[Any, ...]]:
    record_type = RECORD_TYPES[type_name]
    columns = [record_type.table.c[name] for name in ("id", *record_type.field_names)]
    return select(
        *(read_as_text(column) if isinstance(column.type, Uuid) else column for column in columns)
    ).where(
        record_type.household_column == bindparam("household_id"),
        record_type.table.c.id == any_(bindparam("ids", type_=ARRAY(Uuid(as_uuid=False)))),
    )


def truncate_page(records: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """End the page after the changed_at at which it exceeds PAGE_BYTES."""
    page: list[dict[str, Any]] = []
    byte_count = 0
    for _, group in groupby(records, key=lambda record: record["changed_at"]):
        group_records = list(group)
        page += group_records
        byte_count += len(to_json(group_records))
        if byte_count > PAGE_BYTES:
            break
    return page
