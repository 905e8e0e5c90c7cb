from uuid import UUID

from flask import Blueprint

from mantel.auth.guard import get_current_user_id
from mantel.guests import service
from mantel.guests.schemas import Invite, InviteList
from mantel.openapi import NO_CONTENT, NoContent, declare_operation
from mantel.sync.household_write import begin_member_write

blueprint = Blueprint(
    "guests", __name__, url_prefix="/api/households/<uuid:household_id>/events/<uuid:event_id>/invites"
)


@blueprint.get("")
@declare_operation("listInvites", InviteList)
def list_invites(household_id: UUID, event_id: UUID) -> InviteList:
    """Return the event's guest links that have not been revoked, oldest first."""
    return InviteList(invites=service.load_invites(service.get_event(household_id, event_id)))


@blueprint.post("")
@declare_operation("createInvite", Invite)
def create_invite(household_id: UUID, event_id: UUID) -> Invite:
    """Create a guest link to an event that has been pushed and does not repeat."""
    _, author = begin_member_write(household_id, get_current_user_id())
    return service.create_invite(author, service.get_event(household_id, event_id))


@blueprint.delete("/<uuid:invite_id>")
@declare_operation("revokeInvite")
def revoke_invite(household_id: UUID, event_id: UUID, invite_id: UUID) -> NoContent:
    """Revoke a guest link, as the owner, the event's creator or the link's creator."""
    _, author = begin_member_write(household_id, get_current_user_id())
    service.revoke_invite(author, service.get_event(household_id, event_id), invite_id)
    return NO_CONTENT
