"""Removes rows and files that have expired."""

import time
from datetime import timedelta
from functools import partial
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_, update

from mantel.assistant.models import AssistantUsage
from mantel.auth.models import DeviceSession, MailedLink, RateLimitCounter
from mantel.auth.sessions import REFRESH_TOKEN_LIFETIME, revoke_sessions
from mantel.database import commit_transaction, db, run_after_commit
from mantel.exports.models import Export
from mantel.exports.service import delete_exports
from mantel.files import (
    get_export_path,
    get_household_directory,
    get_photo_path,
    list_household_ids,
    remove_household_directory,
)
from mantel.households.models import Household
from mantel.photos.models import Photo
from mantel.photos.service import select_photo_references
from mantel.sync.erasure import RETENTION

# A file is written before its row is committed, so a recent file without a row may be in use.
ORPHAN_FILE_AGE = timedelta(days=1)


def delete_expired_rows() -> None:
    db.session.execute(delete(MailedLink).where(MailedLink.expires_at < func.now()))
    db.session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < func.now()))
    db.session.execute(delete(AssistantUsage).where(AssistantUsage.day < func.current_date()))
    revoke_sessions(DeviceSession.refreshed_at < func.now() - REFRESH_TOKEN_LIFETIME)
    delete_exports(Export.expires_at < func.now())
    commit_transaction()


def delete_unreferenced_photos() -> None:
    is_referenced = tuple_(Photo.household_id, Photo.id).in_(select_photo_references())
    db.session.execute(update(Photo).where(is_referenced).values(referenced_at=func.now()))
    for household_id, photo_id in db.session.execute(
        delete(Photo)
        .where(Photo.referenced_at < func.now() - RETENTION)
        .returning(Photo.household_id, Photo.id)
    ):
        run_after_commit(partial(get_photo_path(household_id, photo_id).unlink, missing_ok=True))
    commit_transaction()


def remove_orphan_files() -> None:
    """Remove what a killed process left behind: files without a row, and temporary files."""
    for household_id in list_household_ids():
        if db.session.get(Household, household_id) is None:
            remove_household_directory(household_id)
            continue
        known_paths = load_known_paths(household_id)
        for path in get_household_directory(household_id).glob("*/*"):
            if (
                path not in known_paths
                and time.time() - path.stat().st_mtime > ORPHAN_FILE_AGE.total_seconds()
            ):
                path.unlink()


def load_known_paths(household_id: UUID) -> set[Path]:
    photo_ids = db.session.scalars(select(Photo.id).where(Photo.household_id == household_id)).all()
    export_ids = db.session.scalars(select(Export.id).where(Export.household_id == household_id)).all()
    return {
        *(get_photo_path(household_id, photo_id) for photo_id in photo_ids),
        *(get_export_path(household_id, export_id) for export_id in export_ids),
    }
