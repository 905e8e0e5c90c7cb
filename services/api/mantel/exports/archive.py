"""The job that writes an export's ZIP file: household.json and the photos."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from celery import shared_task
from pydantic_core import to_json
from sqlalchemy import select

from mantel.auth.models import User
from mantel.database import begin_snapshot, db
from mantel.exports.models import Export
from mantel.files import get_export_path, get_photo_path, write_atomically
from mantel.jobs.queue import claim_job, finish_job, renew_lease
from mantel.sync.record_type import FieldValues, RecordType
from mantel.sync.registry import RECORD_TYPES
from mantel.sync.visibility import match_visible

FORMAT_VERSION = 1
# The invite code grants access to the household, and an export is made to be passed on.
SECRET_FIELDS = frozenset({"invite_code"})
PHOTOS_PER_PROGRESS_UPDATE = 20


@shared_task
def build_export(export_id: UUID) -> None:
    export = claim_job(Export, export_id)
    if export is None:
        return
    begin_snapshot()
    document = load_document(export)
    db.session.commit()

    path = get_export_path(export.household_id, export.id)
    with write_atomically(path) as file, ZipFile(file, "w") as archive:
        archive.writestr("household.json", to_json(document, indent=2), ZIP_DEFLATED)
        add_photos(archive, export, find_photo_ids(document["records"]))
    if not finish_job(export, progress=1.0):
        # The account or the household was deleted while the file was being written.
        path.unlink(missing_ok=True)


def load_document(export: Export) -> dict[str, Any]:
    account = db.session.execute(
        select(User.id, User.email, User.assistant_consent, User.created_at).where(User.id == export.user_id)
    ).one()
    return {
        "format_version": FORMAT_VERSION,
        "account": account._asdict(),
        "records": {name: load_records(export.household_id, item) for name, item in RECORD_TYPES.items()},
    }


def load_records(household_id: UUID, record_type: RecordType) -> list[FieldValues]:
    columns = record_type.table.c
    rows = db.session.execute(
        select(columns.id, *(columns[name] for name in record_type.field_names if name not in SECRET_FIELDS))
        .where(record_type.household_column == household_id, match_visible(record_type))
        .order_by(columns.id)
    )
    return [row._asdict() for row in rows]


def find_photo_ids(records_by_type: dict[str, list[FieldValues]]) -> list[UUID]:
    return sorted(
        {
            record["photo_id"]
            for records in records_by_type.values()
            for record in records
            if record.get("photo_id")
        }
    )


def add_photos(archive: ZipFile, export: Export, photo_ids: Sequence[UUID]) -> None:
    for index, photo_id in enumerate(photo_ids):
        if index % PHOTOS_PER_PROGRESS_UPDATE == 0:
            renew_lease(export, progress=(index + 1) / (len(photo_ids) + 1))
        path = get_photo_path(export.household_id, photo_id)
        # A record syncs before its photo is uploaded.
        if path.exists():
            archive.write(path, f"photos/{path.name}")
