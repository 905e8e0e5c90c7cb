from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select

from mantel.auth.rate_limits import EXPORT_LIMIT, enforce_rate_limit
from mantel.database import db, run_after_commit
from mantel.errors import NotFoundError
from mantel.exports.archive import build_export
from mantel.exports.models import Export
from mantel.exports.schemas import ExportState, ExportStatus
from mantel.files import get_export_path
from mantel.jobs.queue import enqueue_job
from mantel.sync.household_write import begin_member_write

EXPORT_LIFETIME = timedelta(hours=1)


def start_export(household_id: UUID, user_id: UUID) -> Export:
    """Queue an export, which replaces the user's earlier one."""
    enforce_rate_limit(EXPORT_LIMIT, user_id)
    begin_member_write(household_id, user_id)
    delete_exports(Export.user_id == user_id)
    export = Export(
        household_id=household_id, user_id=user_id, expires_at=datetime.now(UTC) + EXPORT_LIFETIME
    )
    enqueue_job(export, build_export)
    return export


def get_export(household_id: UUID, user_id: UUID, export_id: UUID) -> Export:
    export = db.session.scalar(
        select(Export).where(
            Export.id == export_id,
            Export.household_id == household_id,
            Export.user_id == user_id,
            Export.expires_at > func.now(),
        )
    )
    if export is None:
        raise NotFoundError("export_not_found", f"export_id={export_id} is unknown or has expired")
    return export


def delete_exports(condition: ColumnElement[bool]) -> None:
    for row in db.session.execute(delete(Export).where(condition).returning(Export.household_id, Export.id)):
        run_after_commit(partial(get_export_path(row.household_id, row.id).unlink, missing_ok=True))


def serialize_export(export: Export) -> ExportState:
    return ExportState(id=export.id, status=get_status(export), progress=export.progress)


def get_status(export: Export) -> ExportStatus:
    if export.finished_at is not None:
        return "ready"
    if export.attempt_count == 0:
        return "pending"
    is_abandoned = export.lease_expires_at <= datetime.now(UTC)
    return "failed" if is_abandoned and export.attempt_count >= Export.MAX_ATTEMPT_COUNT else "running"
