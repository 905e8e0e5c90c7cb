"""The per-field last-write-wins rule, as a pure function."""

from dataclasses import dataclass
from datetime import datetime

from mantel.sync.household_write import Version, convert_to_milliseconds
from mantel.sync.record_type import FieldValues
from mantel.sync.schemas import Change


@dataclass(frozen=True)
class MergeResult:
    column_values: FieldValues
    version: Version
    is_insert: bool


def merge_change(
    change: Change, version: Version | None, updated_at: datetime, changed_at: datetime
) -> MergeResult | None:
    """Return what `change` writes over `version`, or None if it writes nothing.

    `updated_at` is capped at `changed_at`, so a fast device clock cannot outrank later edits.
    """
    timestamp = convert_to_milliseconds(min(updated_at, changed_at))
    timestamps = version.field_timestamps if version else {}
    winners = {
        name: value for name, value in change.fields.items() if timestamp >= timestamps.get(name, timestamp)
    }
    was_live = version is not None and version.deleted_at is None
    has_row = version is not None and not version.is_erased

    is_live = not winners.get("deleted", version is not None and not was_live)
    if not winners or not (has_row or is_live):
        return None

    # Defaults get no timestamp, so any edit of the same field outranks them.
    values = {**change.defaults, **winners} if is_live and not was_live else winners
    if not has_row:
        values = {**change.defaults, **change.fields}
    previous_deleted_at = version.deleted_at if version else None
    return MergeResult(
        column_values={name: value for name, value in values.items() if name != "deleted"},
        version=Version(
            deleted_at=None if is_live else previous_deleted_at or changed_at,
            field_timestamps=timestamps | dict.fromkeys(winners, timestamp),
        ),
        is_insert=not has_row,
    )
