"""Applies a device's queued mutations."""

from typing import Annotated
from uuid import UUID

from psycopg.errors import ForeignKeyViolation, NotNullViolation
from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.exc import IntegrityError

from mantel.database import db, execute_statement, match_ids_parameter
from mantel.errors import ApiError, ConflictError, ForbiddenError, PayloadTooLargeError
from mantel.sync.household_write import HouseholdWrite, RecordKey, Version, begin_member_write, count_live
from mantel.sync.merge import MergeResult, merge_change
from mantel.sync.models import ProcessedMutation
from mantel.sync.record_type import Author, RecordType
from mantel.sync.registry import RECORD_TYPES
from mantel.sync.schemas import MAX_PUSH_CHANGE_COUNT, Change, Mutation, Rejection

MAX_LIVE_RECORD_COUNT = 200_000
# Validation error types that the app explains to the user. Any other is reported as invalid_fields.
SPECIFIC_REJECTION_CODES = frozenset(
    {
        "end_before_start",
        "invalid_recurrence",
        "invalid_time_zone",
        "year_out_of_range",
        "zero_total_weight",
        "string_too_long",
        "string_too_short",
    }
)
CHANGES_ADAPTER: TypeAdapter[list[Change]] = TypeAdapter(Annotated[list[Change], Field(min_length=1)])
SELECT_OUTCOMES = select(ProcessedMutation.id, ProcessedMutation.rejection_code).where(
    ProcessedMutation.household_id == bindparam("household_id"), match_ids_parameter(ProcessedMutation.id)
)
INSERT_OUTCOME = insert(ProcessedMutation)


def push_mutations(household_id: UUID, user_id: UUID, mutations: list[Mutation]) -> list[Rejection]:
    check_change_count(mutations)
    # Validation comes before the lock, which serialises all writers of the household.
    changes_by_id, invalid_codes = validate_mutations(mutations)

    write, author = begin_member_write(household_id, user_id)
    outcomes = load_outcomes(household_id, [mutation.id for mutation in mutations])
    write.load_versions(change.id for changes in changes_by_id.values() for change in changes)

    new_rows = []
    for mutation in mutations:
        if mutation.id in outcomes:
            continue
        code = invalid_codes.get(mutation.id) or apply_mutation(
            write, author, mutation, changes_by_id[mutation.id]
        )
        outcomes[mutation.id] = code
        new_rows.append({"household_id": household_id, "id": mutation.id, "rejection_code": code})

    if new_rows:
        db.session.connection().execute(INSERT_OUTCOME, new_rows)
    write.save(changed_by=author.member_id)
    return [Rejection(mutation_id=key, code=code) for key, code in outcomes.items() if code is not None]


def check_change_count(mutations: list[Mutation]) -> None:
    change_count = sum(len(item.changes) for item in mutations if isinstance(item.changes, list))
    if change_count > MAX_PUSH_CHANGE_COUNT:
        raise PayloadTooLargeError(
            "too_many_changes", f"change_count={change_count} exceeds {MAX_PUSH_CHANGE_COUNT}"
        )


def validate_mutations(mutations: list[Mutation]) -> tuple[dict[UUID, list[Change]], dict[UUID, str]]:
    """Return the changes of each valid mutation, and the rejection code of each invalid one."""
    changes_by_id: dict[UUID, list[Change]] = {}
    invalid_codes: dict[UUID, str] = {}
    for mutation in mutations:
        try:
            changes_by_id.setdefault(mutation.id, CHANGES_ADAPTER.validate_python(mutation.changes))
        except ValidationError as error:
            error_type = error.errors()[0]["type"]
            invalid_codes[mutation.id] = (
                error_type if error_type in SPECIFIC_REJECTION_CODES else "invalid_fields"
            )
    return changes_by_id, invalid_codes


def load_outcomes(household_id: UUID, mutation_ids: list[UUID]) -> dict[UUID, str | None]:
    rows = execute_statement(SELECT_OUTCOMES, household_id=household_id, ids=mutation_ids)
    return {row.id: row.rejection_code for row in rows}


def apply_mutation(
    write: HouseholdWrite, author: Author, mutation: Mutation, changes: list[Change]
) -> str | None:
    """Apply all of `changes` or none. Return the rejection code, or None on success."""
    staged_versions: dict[RecordKey, Version] = {}
    added_record_count = 0
    try:
        with db.session.connection().begin_nested():
            for change in changes:
                record_type = RECORD_TYPES[change.type]
                check_permission(record_type, author, change)
                key = (change.type, change.id)
                version = staged_versions.get(key) or write.versions.get(key)
                result = merge_change(change, version, mutation.updated_at, write.changed_at)
                if result is not None:
                    write_row(record_type, author, change.id, result)
                    staged_versions[key] = result.version
                    added_record_count += count_live(result.version) - count_live(version)
            if (
                added_record_count > 0
                and write.live_record_count + added_record_count > MAX_LIVE_RECORD_COUNT
            ):
                raise ConflictError("too_many_records", f"live_record_count exceeds {MAX_LIVE_RECORD_COUNT}")
    except ApiError as error:
        return error.code
    except IntegrityError as error:
        return get_integrity_code(error)
    for key, version in staged_versions.items():
        write.set_version(key, version)
    return None


def check_permission(record_type: RecordType, author: Author, change: Change) -> None:
    values = {**change.defaults, **change.fields}
    if not record_type.read_only_fields.isdisjoint(values):
        raise ForbiddenError("not_allowed", f"type={change.type} has a read-only field in its change")
    record_type.check_permission(author, change.id, values)


def write_row(record_type: RecordType, author: Author, record_id: UUID, result: MergeResult) -> None:
    table = record_type.table
    connection = db.session.connection()
    if result.is_insert:
        author_values = {record_type.author_field: author.member_id} if record_type.author_field else {}
        key_values = {"household_id": author.household_id, "id": record_id}
        connection.execute(insert(table), author_values | result.column_values | key_values)
    elif result.column_values:
        connection.execute(
            update(table).where(record_type.household_column == author.household_id, table.c.id == record_id),
            result.column_values,
        )


def get_integrity_code(error: IntegrityError) -> str:
    if isinstance(error.orig, ForeignKeyViolation):
        return "invalid_reference"
    if isinstance(error.orig, NotNullViolation):
        return "missing_fields"
    return "invalid_fields"
