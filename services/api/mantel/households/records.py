from collections.abc import Iterable
from datetime import datetime
from typing import Annotated
from uuid import UUID

import pycountry
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError
from sqlalchemy import func, select

from mantel.database import db
from mantel.errors import ConflictError, ForbiddenError
from mantel.field_types import HexColor, Name
from mantel.households.models import Household, Member
from mantel.sync.record_type import Author, FieldValues, RecordFields, RecordType

MAX_MEMBER_COUNT = 30
# Kosovo has no ISO 3166-1 code; XKX is the user-assigned code in common use.
ALPHA_2_BY_COUNTRY = {country.alpha_3: country.alpha_2 for country in pycountry.countries} | {"XKX": "XK"}


def validate_country(code: str) -> str:
    if code not in ALPHA_2_BY_COUNTRY:
        raise PydanticCustomError("unknown_country", "country must be an ISO 3166-1 alpha-3 code")
    return code


CountryCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True), AfterValidator(validate_country)
]


class HouseholdFields(RecordFields, total=False):
    name: Name
    country: CountryCode
    owner_id: UUID
    invite_code: str


class MemberFields(RecordFields, total=False):
    display_name: Name
    color: HexColor
    receives_household_reminders: bool
    user_id: UUID | None
    joined_at: datetime
    removed_at: datetime | None


def check_member_capacity(household_id: UUID) -> None:
    member_count = db.session.scalar(
        select(func.count()).where(Member.household_id == household_id, Member.removed_at.is_(None))
    )
    if (member_count or 0) >= MAX_MEMBER_COUNT:
        raise ConflictError("household_full", f"household_id={household_id} has {member_count} members")


def check_member_references(author: Author, member_ids: Iterable[UUID]) -> None:
    """Reject ids that are not members, for arrays and jsonb keys, which can have no foreign key."""
    for member_id in set(member_ids) - author.known_member_ids:
        # The member may have been created earlier in the same push.
        if db.session.get(Member, (author.household_id, member_id), populate_existing=True) is None:
            raise ConflictError("invalid_reference", f"member_id={member_id} is not in the household")


def check_household_permission(author: Author, record_id: UUID, values: FieldValues) -> None:
    if record_id != author.household_id or values.get("deleted"):
        raise ForbiddenError("not_allowed", "A mutation cannot create or delete a household")


def check_member_permission(author: Author, record_id: UUID, values: FieldValues) -> None:
    if values.get("deleted"):
        raise ForbiddenError("not_allowed", "A mutation cannot delete a member")
    if record_id == author.member_id:
        return
    member = db.session.get(Member, (author.household_id, record_id))
    if member is None:
        check_member_capacity(author.household_id)
    elif member.user_id is not None or member.removed_at is not None:
        raise ForbiddenError("not_allowed", f"member_id={record_id} has an account or was removed")


HOUSEHOLD = RecordType(
    "household",
    Household,
    HouseholdFields,
    check_permission=check_household_permission,
    read_only_fields=frozenset({"owner_id", "invite_code"}),
)
MEMBER = RecordType(
    "member",
    Member,
    MemberFields,
    check_permission=check_member_permission,
    read_only_fields=frozenset({"user_id", "joined_at", "removed_at"}),
)
