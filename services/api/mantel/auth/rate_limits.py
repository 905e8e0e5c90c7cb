"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network

from flask import request
from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert

from mantel.auth.models import RateLimitCounter
from mantel.config import get_settings
from mantel.database import db
from mantel.errors import TooManyRequestsError

WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    name: str
    account_limit: int
    address_limit: int


SIGN_UP_LIMIT = RateLimit("sign_up", account_limit=10, address_limit=20)
PASSWORD_LIMIT = RateLimit("password", account_limit=10, address_limit=100)
MAIL_LIMIT = RateLimit("mail", account_limit=5, address_limit=30)
INVITE_CODE_LIMIT = RateLimit("invite_code", account_limit=20, address_limit=60)
ASSISTANT_LIMIT = RateLimit("assistant", account_limit=60, address_limit=300)
EXPORT_LIMIT = RateLimit("export", account_limit=10, address_limit=60)


def enforce_rate_limit(limit: RateLimit, account: object) -> None:
    """Count one attempt by `account` and by the client's address.

    Commits, so that a failing request is counted too. Call it before the request's own writes.
    """
    address_limit = limit.address_limit * get_settings().address_limit_factor
    is_allowed = (
        count_attempt(limit, get_client_network()) <= address_limit
        and count_attempt(limit, account) <= limit.account_limit
    )
    db.session.commit()
    if not is_allowed:
        raise TooManyRequestsError("rate_limited", f"Too many {limit.name} attempts within {WINDOW}")


def reset_rate_limit(limit: RateLimit, account: object) -> None:
    db.session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == hash_key(limit, account)))


def count_attempt(limit: RateLimit, key: object) -> int:
    is_expired = RateLimitCounter.expires_at <= func.now()
    window_end = func.now() + WINDOW
    return db.session.execute(
        insert(RateLimitCounter)
        .values(key_hash=hash_key(limit, key), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count)
    ).scalar_one()


def hash_key(limit: RateLimit, key: object) -> str:
    secret = get_settings().jwt_secret_key.get_secret_value()
    return hmac.digest(secret.encode(), f"{limit.name}:{key}".encode(), "sha256").hex()


def get_client_network() -> str:
    """Return the client's IPv4 address, or its /64 network, which one IPv6 subscriber controls whole."""
    address = ip_address(request.remote_addr or "0.0.0.0")
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)
