"""The lock, timestamp and version bookkeeping that every write to a household shares."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select, update
from sqlalchemy.dialects.postgresql import insert

from mantel.auth.guard import create_membership_error
from mantel.database import db, execute_statement, match_ids_parameter
from mantel.households.models import Household, Member
from mantel.realtime.notifications import RECORDS_CHANGED_CHANNEL
from mantel.sync.models import RecordVersion
from mantel.sync.record_type import Author

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)

LOCK_HOUSEHOLD = (
    select(Household.changed_at, Household.live_record_count, Household.owner_id)
    .where(Household.id == bindparam("household_id"))
    .with_for_update(key_share=True)
)
SELECT_MEMBERS = select(Member.id, Member.user_id).where(Member.household_id == bindparam("household_id"))
SELECT_VERSIONS = select(
    RecordVersion.record_type,
    RecordVersion.record_id,
    RecordVersion.deleted_at,
    RecordVersion.is_erased,
    RecordVersion.field_timestamps,
).where(RecordVersion.household_id == bindparam("household_id"), match_ids_parameter(RecordVersion.record_id))
INSERT_VERSION = insert(RecordVersion)
UPSERT_VERSION = INSERT_VERSION.on_conflict_do_update(
    constraint="pk_record_versions",
    set_={column.name: column for column in INSERT_VERSION.excluded if not column.primary_key},
)
UPDATE_HOUSEHOLD_AND_NOTIFY = (
    update(Household)
    .where(Household.id == bindparam("household_id"))
    .returning(func.pg_notify(RECORDS_CHANGED_CHANNEL, cast(Household.id, Text)))
)

RecordKey = tuple[str, UUID]


def convert_to_milliseconds(instant: datetime) -> int:
    return (instant - UNIX_EPOCH) // MILLISECOND


def convert_to_datetime(milliseconds: int) -> datetime:
    return UNIX_EPOCH + milliseconds * MILLISECOND


@dataclass(frozen=True)
class Version:
    deleted_at: datetime | None = None
    is_erased: bool = False
    field_timestamps: dict[str, int] = field(default_factory=dict)


def count_live(version: Version | None) -> int:
    return int(version is not None and version.deleted_at is None)


class HouseholdWrite:
    """One transaction's changes to a household's records.

    The household's row is locked first and `changed_at` exceeds every earlier one, so commit order
    equals timestamp order and a pull cannot skip a record.
    """

    def __init__(self, household_id: UUID) -> None:
        row = execute_statement(LOCK_HOUSEHOLD, household_id=household_id).one_or_none()
        if row is None:
            raise create_membership_error(household_id)
        # Whole milliseconds, because JavaScript clients compare these timestamps.
        now = convert_to_datetime(convert_to_milliseconds(datetime.now(UTC)))
        self.household_id = household_id
        self.changed_at: datetime = max(now, row.changed_at + MILLISECOND)
        self.live_record_count: int = row.live_record_count
        self.owner_id: UUID = row.owner_id
        self.versions: dict[RecordKey, Version] = {}
        self.changed_keys: set[RecordKey] = set()

    def get_author(self, user_id: UUID) -> Author:
        """Check membership. A statement after the lock sees a removal that committed while waiting."""
        rows = execute_statement(SELECT_MEMBERS, household_id=self.household_id).all()
        member_id = next((row.id for row in rows if row.user_id == user_id), None)
        if member_id is None:
            raise create_membership_error(self.household_id)
        return Author(
            self.household_id,
            member_id,
            is_owner=member_id == self.owner_id,
            known_member_ids=frozenset(row.id for row in rows),
        )

    def load_versions(self, record_ids: Iterable[UUID]) -> None:
        rows = execute_statement(SELECT_VERSIONS, household_id=self.household_id, ids=list(record_ids)).all()
        for record_type, record_id, deleted_at, is_erased, field_timestamps in rows:
            self.versions.setdefault(
                (record_type, record_id), Version(deleted_at, is_erased, field_timestamps)
            )

    def set_version(self, key: RecordKey, version: Version) -> None:
        self.live_record_count += count_live(version) - count_live(self.versions.get(key))
        self.versions[key] = version
        self.changed_keys.add(key)

    def mark_changed(self, record_type: str, *record_ids: UUID) -> None:
        """Make pulls return records whose rows the server itself inserted or updated."""
        self.load_versions(record_ids)
        for record_id in record_ids:
            key = (record_type, record_id)
            self.set_version(key, self.versions.get(key, Version()))

    def save(self, changed_by: UUID | None) -> None:
        """Store the changed versions, and notify every worker when the transaction commits."""
        if not self.changed_keys:
            return
        rows = [
            {
                "household_id": self.household_id,
                "record_type": record_type,
                "record_id": record_id,
                "changed_at": self.changed_at,
                "changed_by": changed_by,
                **vars(self.versions[record_type, record_id]),
            }
            for record_type, record_id in self.changed_keys
        ]
        db.session.connection().execute(UPSERT_VERSION, rows)
        execute_statement(
            UPDATE_HOUSEHOLD_AND_NOTIFY,
            household_id=self.household_id,
            changed_at=self.changed_at,
            live_record_count=self.live_record_count,
        )


def begin_member_write(household_id: UUID, user_id: UUID) -> tuple[HouseholdWrite, Author]:
    """Lock the household, then check that the user is still its member."""
    write = HouseholdWrite(household_id)
    return write, write.get_author(user_id)
