"""Creating a household, and joining one by its invite code."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from mantel.auth.rate_limits import INVITE_CODE_LIMIT, enforce_rate_limit
from mantel.auth.service import lock_existing_user
from mantel.database import db
from mantel.errors import ConflictError, NotFoundError
from mantel.households.invite_codes import generate_invite_code, normalize_invite_code
from mantel.households.membership import find_membership
from mantel.households.models import Household, Member
from mantel.households.records import check_member_capacity
from mantel.households.schemas import (
    ClaimableMember,
    CreateHouseholdRequest,
    HouseholdMembership,
    JoinHouseholdRequest,
    JoinPreview,
)
from mantel.lists.models import List
from mantel.sync.household_write import UNIX_EPOCH, HouseholdWrite

# The light accent colors of packages/theme, in the order in which new members get them.
MEMBER_COLORS = ("#12706b", "#2b5cb0", "#83399a", "#ad2f5f", "#416e1d", "#835a00", "#48596b", "#a8430f")


def create_household(user_id: UUID, request: CreateHouseholdRequest) -> HouseholdMembership:
    lock_user_without_household(user_id)
    member_id = uuid4()
    household = Household(
        name=request.name,
        country=request.country,
        owner_id=member_id,
        invite_code=generate_invite_code(),
        changed_at=UNIX_EPOCH,
    )
    db.session.add(household)
    db.session.flush()
    owner = Member(
        household_id=household.id,
        id=member_id,
        user_id=user_id,
        display_name=request.display_name,
        color=request.color or MEMBER_COLORS[0],
    )
    groceries = List(household_id=household.id, id=uuid4(), name="Groceries")
    db.session.add_all([owner, groceries])
    db.session.flush()

    write = HouseholdWrite(household.id)
    write.mark_changed("household", household.id)
    write.mark_changed("member", member_id)
    write.mark_changed("list", groceries.id)
    write.save(changed_by=member_id)
    return HouseholdMembership(id=household.id, member_id=member_id)


def preview_household(user_id: UUID, invite_code: str) -> JoinPreview:
    enforce_rate_limit(INVITE_CODE_LIMIT, user_id)
    household = lock_invited_household(invite_code)
    members = load_current_members(household.id)
    return JoinPreview(
        name=household.name,
        claimable_members=[ClaimableMember.model_validate(item) for item in members if item.user_id is None],
        used_colors=[member.color for member in members],
    )


def join_household(user_id: UUID, request: JoinHouseholdRequest) -> HouseholdMembership:
    enforce_rate_limit(INVITE_CODE_LIMIT, user_id)
    lock_user_without_household(user_id)
    household = lock_invited_household(request.invite_code)
    write = HouseholdWrite(household.id)
    members = load_current_members(household.id)

    if request.claimed_member_id is None:
        check_member_capacity(household.id)
        member = Member(household_id=household.id, id=uuid4(), color=choose_color(members))
    else:
        member = get_claimable_member(members, request.claimed_member_id)
    member.user_id = user_id
    member.display_name = request.display_name
    member.color = request.color or member.color
    member.joined_at = datetime.now(UTC)
    db.session.add(member)

    write.mark_changed("member", member.id)
    write.save(changed_by=member.id)
    return HouseholdMembership(id=household.id, member_id=member.id)


def lock_user_without_household(user_id: UUID) -> None:
    lock_existing_user(user_id)
    if find_membership(user_id) is not None:
        raise ConflictError("already_in_household", f"user_id={user_id} belongs to a household")


def lock_invited_household(invite_code: str) -> Household:
    """Find the household under its lock, so that a code replaced in the meantime no longer matches."""
    household = db.session.scalar(
        select(Household)
        .where(Household.invite_code == normalize_invite_code(invite_code))
        .with_for_update(key_share=True)
    )
    if household is None:
        raise NotFoundError("invite_code_not_found", "invite_code matches no household")
    return household


def load_current_members(household_id: UUID) -> Sequence[Member]:
    return db.session.scalars(
        select(Member)
        .where(Member.household_id == household_id, Member.removed_at.is_(None))
        .order_by(Member.joined_at, Member.display_name)
    ).all()


def get_claimable_member(members: Sequence[Member], member_id: UUID) -> Member:
    for member in members:
        if member.id == member_id and member.user_id is None:
            return member
    raise ConflictError("member_already_claimed", f"claimed_member_id={member_id} cannot be claimed")


def choose_color(members: Sequence[Member]) -> str:
    return min(MEMBER_COLORS, key=[member.color for member in members].count)
