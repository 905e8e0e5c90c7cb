"""Erases the content of records that were deleted long ago. Their tombstones stay."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, delete, func, select, update

from mantel.database import Base, db, match_any
from mantel.errors import ForbiddenError
from mantel.sync.household_write import HouseholdWrite, Version, convert_to_milliseconds
from mantel.sync.models import RecordVersion
from mantel.sync.registry import RECORD_TYPES

RETENTION = timedelta(days=30)
# Bounds the time for which the household is locked, and the number of records that share a changed_at.
BATCH_SIZE = 500
IS_EXPIRED = and_(RecordVersion.deleted_at < func.now() - RETENTION, ~RecordVersion.is_erased)

IdsByType = defaultdict[str, set[UUID]]


def erase_deleted_records() -> None:
    for household_id in db.session.scalars(
        select(RecordVersion.household_id).where(IS_EXPIRED).distinct()
    ).all():
        while erase_batch(household_id):
            db.session.commit()
        db.session.commit()


def erase_batch(household_id: UUID) -> bool:
    """Erase up to BATCH_SIZE expired records with their children. Return whether there were any."""
    try:
        write = HouseholdWrite(household_id)
    except ForbiddenError:
        # The household has been deleted since the job began.
        return False
    rows = db.session.execute(
        select(RecordVersion.record_type, RecordVersion.record_id)
        .where(RecordVersion.household_id == household_id, IS_EXPIRED)
        .limit(BATCH_SIZE)
    ).all()
    ids_by_type: IdsByType = defaultdict(set)
    for type_name, record_id in rows:
        ids_by_type[type_name].add(record_id)
    add_descendants(household_id, ids_by_type)
    clear_references(write, ids_by_type)
    delete_rows(household_id, ids_by_type)
    store_tombstones(write, ids_by_type)
    write.save(changed_by=None)
    return bool(rows)


def add_descendants(household_id: UUID, ids_by_type: IdsByType) -> None:
    has_grown = True
    while has_grown:
        has_grown = False
        for record_type in RECORD_TYPES.values():
            if (parent := record_type.parent) is None:
                continue
            columns = record_type.table.c
            child_ids = set(
                db.session.scalars(
                    select(columns.id).where(
                        columns.household_id == household_id,
                        match_any(columns[parent.field], ids_by_type[parent.type_name]),
                    )
                )
            )
            has_grown |= not child_ids <= ids_by_type[record_type.name]
            ids_by_type[record_type.name] |= child_ids


def clear_references(write: HouseholdWrite, ids_by_type: IdsByType) -> None:
    for record_type in RECORD_TYPES.values():
        columns = record_type.table.c
        for reference in record_type.optional_references:
            record_ids = db.session.scalars(
                update(record_type.table)
                .where(
                    columns.household_id == write.household_id,
                    match_any(columns[reference.field], ids_by_type[reference.type_name]),
                )
                .values({reference.field: None})
                .returning(columns.id)
            ).all()
            write.mark_changed(record_type.name, *record_ids)


def delete_rows(household_id: UUID, ids_by_type: IdsByType) -> None:
    ids_by_table = {RECORD_TYPES[name].table: ids for name, ids in ids_by_type.items() if ids}
    # Children before their parents.
    for table in reversed(Base.metadata.sorted_tables):
        if ids := ids_by_table.get(table):
            db.session.execute(
                delete(table).where(table.c.household_id == household_id, match_any(table.c.id, ids))
            )


def store_tombstones(write: HouseholdWrite, ids_by_type: IdsByType) -> None:
    write.load_versions(record_id for ids in ids_by_type.values() for record_id in ids)
    for type_name, record_ids in ids_by_type.items():
        for record_id in record_ids:
            version = write.versions[type_name, record_id]
            # A child that was never deleted itself counts as deleted now.
            deleted_timestamp = (
                version.field_timestamps["deleted"]
                if version.deleted_at
                else convert_to_milliseconds(write.changed_at)
            )
            write.set_version(
                (type_name, record_id),
                Version(version.deleted_at or write.changed_at, True, {"deleted": deleted_timestamp}),
            )
