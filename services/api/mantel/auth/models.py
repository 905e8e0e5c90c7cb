from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from mantel.database import Base
from mantel.jobs.models import Job


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    email_confirmed_at: Mapped[datetime | None]
    assistant_consent: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DeviceSession(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    refreshed_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # True from a sign-in by mailed link until the session sets a password.
    can_reset_password: Mapped[bool] = mapped_column(default=False)


class MailedLink(Job):
    """A one-time link, and the job that mails it. Only the hash of its token is stored."""

    __tablename__ = "mailed_links"
    __table_args__ = (CheckConstraint("purpose IN ('sign_in', 'confirmation')", name="purpose"),)

    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[str]
    # Null until the job generates the token, which therefore never passes through the broker.
    token_hash: Mapped[str | None] = mapped_column(unique=True)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
