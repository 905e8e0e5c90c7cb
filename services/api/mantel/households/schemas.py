from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from mantel.field_types import HexColor, Name
from mantel.households.records import CountryCode
from mantel.openapi import ApiModel

TypedInviteCode = Annotated[str, StringConstraints(max_length=100)]


class CreateHouseholdRequest(ApiModel):
    name: Name
    display_name: Name
    country: CountryCode
    color: HexColor | None = None


class JoinPreviewRequest(ApiModel):
    invite_code: TypedInviteCode


class JoinHouseholdRequest(ApiModel):
    invite_code: TypedInviteCode
    display_name: Name
    claimed_member_id: UUID | None = None
    color: HexColor | None = None


class TransferOwnershipRequest(ApiModel):
    member_id: UUID


class HouseholdMembership(ApiModel):
    id: UUID
    member_id: UUID


class ClaimableMember(ApiModel):
    id: UUID
    display_name: str
    color: str


class JoinPreview(ApiModel):
    name: str
    claimable_members: list[ClaimableMember]
    used_colors: list[str]


class InviteCodeResponse(ApiModel):
    invite_code: str
