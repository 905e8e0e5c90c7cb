"""The layout of the upload directory: one subdirectory per household."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from mantel.config import get_settings


def get_household_directory(household_id: UUID) -> Path:
    return get_settings().upload_directory.absolute() / str(household_id)


def get_photo_path(household_id: UUID, photo_id: UUID) -> Path:
    return get_household_directory(household_id) / "photos" / f"{photo_id}.jpg"


def get_export_path(household_id: UUID, export_id: UUID) -> Path:
    return get_household_directory(household_id) / "exports" / f"{export_id}.zip"


def list_household_ids() -> list[UUID]:
    """Return the ids of the households that have a directory."""
    return [
        UUID(path.name)
        for path in get_settings().upload_directory.glob("????????-????-????-????-????????????")
    ]


def remove_household_directory(household_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_household_directory(household_id))


@contextmanager
def write_atomically(path: Path) -> Iterator[BinaryIO]:
    """Yield a file that replaces `path` once it is complete and on disk."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            yield file
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
