"""The layout of the upload directory: one subdirectory per household."""

import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from mantel.config import get_settings


def get_household_directory(household_id: UUID) -> Path:
    return get_settings().upload_directory / str(household_id)


def remove_household_directory(household_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_household_directory(household_id))
