import re
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from mantel.config import build_public_url
from mantel.database import db
from mantel.errors import ConflictError, NotFoundError
from mantel.events.models import Event
from mantel.events.records import EVENT
from mantel.events.schedule import get_end_instant
from mantel.guests.models import EventInvite
from mantel.guests.schemas import Invite
from mantel.sync.record_type import Author
from mantel.sync.visibility import match_visible

LIFETIME_AFTER_EVENT = timedelta(days=7)
MAX_INVITE_COUNT = 50
# 24 random bytes are 32 characters in base64.
TOKEN_BYTES = 24
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{32}")


def get_event(household_id: UUID, event_id: UUID) -> Event:
    event = db.session.scalar(
        select(Event).where(Event.household_id == household_id, Event.id == event_id, match_visible(EVENT))
    )
    if event is None:
        raise NotFoundError("event_not_found", f"event_id={event_id} is unknown or deleted")
    return event


def load_invites(event: Event) -> list[Invite]:
    invites = db.session.scalars(
        select(EventInvite)
        .where(EventInvite.household_id == event.household_id, EventInvite.event_id == event.id)
        .order_by(EventInvite.created_at)
    )
    return [serialize_invite(invite, event) for invite in invites]


def create_invite(author: Author, event: Event) -> Invite:
    if event.schedule["recurrence_rule"] is not None:
        raise ConflictError("event_repeats", f"event_id={event.id} repeats; invite to a separate event")
    if has_expired(event):
        raise ConflictError(
            "event_ended", f"event_id={event.id} ended over {LIFETIME_AFTER_EVENT.days} days ago"
        )
    if len(load_invites(event)) >= MAX_INVITE_COUNT:
        raise ConflictError("too_many_invites", f"event_id={event.id} has {MAX_INVITE_COUNT} invites")
    invite = EventInvite(
        household_id=event.household_id,
        id=uuid4(),
        event_id=event.id,
        token=secrets.token_urlsafe(TOKEN_BYTES),
        created_by=author.member_id,
    )
    db.session.add(invite)
    return serialize_invite(invite, event)


def revoke_invite(author: Author, event: Event, invite_id: UUID) -> None:
    invite = db.session.get(EventInvite, (event.household_id, invite_id))
    if invite is None or invite.event_id != event.id:
        return
    if author.member_id not in (event.created_by, invite.created_by):
        author.require_ownership()
    db.session.delete(invite)


def find_invited_event(token: str) -> Event | None:
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    event = db.session.scalar(
        select(Event).join(EventInvite).where(EventInvite.token == token, match_visible(EVENT))
    )
    return None if event is None or has_expired(event) else event


def calculate_expiry(event: Event) -> datetime:
    return get_end_instant(event.schedule) + LIFETIME_AFTER_EVENT


def has_expired(event: Event) -> bool:
    return calculate_expiry(event) <= datetime.now(UTC)


def serialize_invite(invite: EventInvite, event: Event) -> Invite:
    return Invite(
        id=invite.id,
        url=build_public_url(f"/invite?token={invite.token}"),
        expires_at=calculate_expiry(event),
        created_by=invite.created_by,
    )
