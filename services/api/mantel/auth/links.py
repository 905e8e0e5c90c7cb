"""One-time links for signing in and for confirming an address."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

from celery import shared_task
from flask import render_template
from sqlalchemy import ColumnElement, and_, delete, func, select

from mantel.auth.mail import send_mail
from mantel.auth.models import MailedLink
from mantel.config import build_public_url
from mantel.database import db
from mantel.jobs.queue import claim_job, enqueue_job, finish_job

Purpose = Literal["sign_in", "confirmation"]


@dataclass(frozen=True)
class LinkType:
    subject: str
    path: str
    lifetime: timedelta


LINK_TYPES: dict[str, LinkType] = {
    "sign_in": LinkType("Your Mantel sign-in link", "/sign-in", timedelta(minutes=15)),
    "confirmation": LinkType("Confirm your e-mail address for Mantel", "/confirm", timedelta(days=7)),
}


def request_link(email: str, purpose: Purpose) -> None:
    expires_at = datetime.now(UTC) + LINK_TYPES[purpose].lifetime
    enqueue_job(MailedLink(email=email, purpose=purpose, expires_at=expires_at), send_link)


@shared_task
def send_link(link_id: UUID) -> None:
    link = claim_job(MailedLink, link_id)
    if link is None:
        return
    token = secrets.token_urlsafe(32)
    link.token_hash = hash_token(token)
    # The link must work by the time that the message arrives.
    db.session.commit()

    link_type = LINK_TYPES[link.purpose]
    url = build_public_url(f"{link_type.path}?token={token}")
    body = render_template(f"mail/{link.purpose}.txt", url=url)
    send_mail(link.email, link_type.subject, body)
    finish_job(link)


def find_link_email(token: str, purpose: Purpose) -> str | None:
    """Return the address of a valid link, without consuming it."""
    return db.session.scalar(select(MailedLink.email).where(match_valid_link(token, purpose)))


def consume_link(token: str, purpose: Purpose) -> str | None:
    """Delete a valid link and return its address. Of concurrent callers, only one gets it."""
    return db.session.scalar(
        delete(MailedLink).where(match_valid_link(token, purpose)).returning(MailedLink.email)
    )


def match_valid_link(token: str, purpose: Purpose) -> ColumnElement[bool]:
    return and_(
        MailedLink.token_hash == hash_token(token),
        MailedLink.purpose == purpose,
        MailedLink.expires_at > func.now(),
    )


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
