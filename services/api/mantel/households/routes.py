from uuid import UUID

from flask import Blueprint

from mantel.auth.guard import get_current_user_id
from mantel.households import joining, membership
from mantel.households.schemas import (
    CreateHouseholdRequest,
    HouseholdMembership,
    InviteCodeResponse,
    JoinHouseholdRequest,
    JoinPreview,
    JoinPreviewRequest,
    TransferOwnershipRequest,
)
from mantel.openapi import NO_CONTENT, NoContent, declare_operation
from mantel.sync.household_write import HouseholdWrite, begin_member_write

blueprint = Blueprint("households", __name__, url_prefix="/api/households")


@blueprint.post("")
@declare_operation("createHousehold", HouseholdMembership)
def create_household(json: CreateHouseholdRequest) -> HouseholdMembership:
    """Create a household that the caller owns, with a Groceries list."""
    return joining.create_household(get_current_user_id(), json)


@blueprint.post("/join-preview")
@declare_operation("previewHousehold", JoinPreview)
def preview_household(json: JoinPreviewRequest) -> JoinPreview:
    """Return the household of an invite code, and the members that the caller could claim."""
    return joining.preview_household(get_current_user_id(), json.invite_code)


@blueprint.post("/join")
@declare_operation("joinHousehold", HouseholdMembership)
def join_household(json: JoinHouseholdRequest) -> HouseholdMembership:
    """Join as a new member, or as an existing member without an account."""
    return joining.join_household(get_current_user_id(), json)


@blueprint.post("/<uuid:household_id>/leave")
@declare_operation("leaveHousehold")
def leave_household(household_id: UUID) -> NoContent:
    """End the caller's membership. The owner cannot leave."""
    write, author = begin_member_write(household_id, get_current_user_id())
    membership.remove_member(write, membership.get_member(household_id, author.member_id))
    write.save(changed_by=author.member_id)
    return NO_CONTENT


@blueprint.delete("/<uuid:household_id>/members/<uuid:member_id>")
@declare_operation("removeMember")
def remove_member(household_id: UUID, member_id: UUID) -> NoContent:
    """Remove a member and replace the invite code. Owner only."""
    write = begin_owner_write(household_id)
    membership.remove_member(write, membership.get_member(household_id, member_id))
    write.save(changed_by=write.owner_id)
    return NO_CONTENT


@blueprint.put("/<uuid:household_id>/owner")
@declare_operation("transferOwnership")
def transfer_ownership(household_id: UUID, json: TransferOwnershipRequest) -> NoContent:
    """Make another member with an account the owner. Owner only."""
    write = begin_owner_write(household_id)
    membership.transfer_ownership(write, membership.get_member(household_id, json.member_id))
    write.save(changed_by=write.owner_id)
    return NO_CONTENT


@blueprint.post("/<uuid:household_id>/invite-code")
@declare_operation("replaceInviteCode", InviteCodeResponse)
def replace_invite_code(household_id: UUID) -> InviteCodeResponse:
    """Replace the invite code. Owner only."""
    write = begin_owner_write(household_id)
    invite_code = membership.replace_invite_code(write)
    write.save(changed_by=write.owner_id)
    return InviteCodeResponse(invite_code=invite_code)


@blueprint.delete("/<uuid:household_id>")
@declare_operation("deleteHousehold")
def delete_household(household_id: UUID) -> NoContent:
    """Delete the household with its records and files. Only an owner whose account is its only one."""
    membership.delete_household(begin_owner_write(household_id), get_current_user_id())
    return NO_CONTENT


def begin_owner_write(household_id: UUID) -> HouseholdWrite:
    write, author = begin_member_write(household_id, get_current_user_id())
    author.require_ownership()
    return write
