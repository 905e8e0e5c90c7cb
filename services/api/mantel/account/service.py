from uuid import UUID

from sqlalchemy import delete, select

from mantel.account.schemas import Account, Membership
from mantel.auth.guard import create_session_error
from mantel.auth.models import DeviceSession, MailedLink, User
from mantel.auth.passwords import hash_password
from mantel.auth.service import authenticate_user, lock_existing_user
from mantel.auth.sessions import lock_session, revoke_other_sessions
from mantel.database import db
from mantel.errors import ForbiddenError
from mantel.exports.models import Export
from mantel.exports.service import delete_exports
from mantel.households.membership import delete_household, find_membership, get_member, remove_member
from mantel.households.models import Member
from mantel.realtime.notifications import disconnect_sockets
from mantel.sync.household_write import HouseholdWrite

DELETED_MEMBER_NAME = "Former member"


def load_account(session_id: UUID) -> Account:
    row = db.session.execute(
        select(User, DeviceSession.can_reset_password)
        .join(DeviceSession)
        .where(DeviceSession.id == session_id)
    ).first()
    if row is None:
        raise create_session_error(session_id)
    user, can_reset_password = row
    member = find_membership(user.id)
    return Account(
        id=user.id,
        email=user.email,
        is_email_confirmed=user.email_confirmed_at is not None,
        has_password=user.password_hash is not None,
        requires_current_password=user.password_hash is not None and not can_reset_password,
        assistant_consent=user.assistant_consent,
        membership=Membership(household_id=member.household_id, member_id=member.id) if member else None,
    )


def set_password(session_id: UUID, password: str, current_password: str | None) -> None:
    account = load_account(session_id)
    # Returns the connection to the pool for the duration of bcrypt.
    db.session.commit()
    password_hash = hash_password(password)
    if account.requires_current_password and not authenticate_user(account.email, current_password or ""):
        raise ForbiddenError("wrong_password", "current_password is missing or wrong")

    user = lock_existing_user(account.id)
    lock_session(session_id).can_reset_password = False
    user.password_hash = password_hash
    revoke_other_sessions(user.id, session_id)


def delete_account(user_id: UUID) -> None:
    user = lock_existing_user(user_id)
    member = find_membership(user_id)
    if member is not None:
        end_membership(member, user_id)
    delete_exports(Export.user_id == user_id)
    db.session.execute(delete(MailedLink).where(MailedLink.email == user.email))
    db.session.execute(delete(User).where(User.id == user_id))
    disconnect_sockets(user_id)


def end_membership(member: Member, user_id: UUID) -> None:
    write = HouseholdWrite(member.household_id)
    if member.id == write.owner_id:
        delete_household(write, user_id)
        return
    # Read again under the lock, since the owner may have removed the member meanwhile.
    member = get_member(member.household_id, member.id)
    remove_member(write, member)
    member.display_name = DELETED_MEMBER_NAME
    write.mark_changed("member", member.id)
    write.save(changed_by=member.id)
