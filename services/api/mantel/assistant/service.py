import logging
from datetime import UTC, date, datetime
from typing import cast
from uuid import UUID

from flask import current_app
from pydantic import ValidationError
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from mantel.assistant.language_model import LanguageModel, LanguageModelError
from mantel.assistant.models import AssistantUsage
from mantel.assistant.schemas import AssistantRequest, AssistantResponse, AssistantStatus, ModelAnswer
from mantel.auth.rate_limits import ASSISTANT_LIMIT, enforce_rate_limit
from mantel.auth.service import lock_existing_user
from mantel.database import db
from mantel.errors import ForbiddenError, TooManyRequestsError, UnavailableError, UpstreamError

logger = logging.getLogger(__name__)

DAILY_LIMIT = 20


def get_language_model() -> LanguageModel | None:
    return cast(LanguageModel | None, current_app.extensions["language_model"])


def load_status(user_id: UUID) -> AssistantStatus:
    today = datetime.now(UTC).date()
    request_count = db.session.scalar(
        select(AssistantUsage.request_count).where(
            AssistantUsage.user_id == user_id, AssistantUsage.day == today
        )
    )
    return AssistantStatus(
        is_available=get_language_model() is not None,
        remaining_count=DAILY_LIMIT - (request_count or 0),
        daily_limit=DAILY_LIMIT,
    )


def answer_request(user_id: UUID, request: AssistantRequest) -> AssistantResponse:
    # Failed requests cost no quota, so this limit is what bounds them.
    enforce_rate_limit(ASSISTANT_LIMIT, user_id)
    if not lock_existing_user(user_id).assistant_consent:
        raise ForbiddenError("consent_required", f"user_id={user_id} has not given assistant_consent")
    model = get_language_model()
    if model is None:
        raise UnavailableError("assistant_unavailable", "ASSISTANT_URL is not configured")

    today = datetime.now(UTC).date()
    request_count = reserve_request(user_id, today)
    # Returns the connection to the pool for the duration of the model's answer.
    db.session.commit()
    try:
        answer = ModelAnswer.model_validate_json(model.complete(request.prompt, request.context))
    except (LanguageModelError, ValidationError) as error:
        logger.exception("The language model failed")
        refund_request(user_id, today)
        db.session.commit()
        raise UpstreamError("assistant_failed", "The model gave no valid answer") from error
    return AssistantResponse(
        message=answer.message, proposals=answer.proposals, remaining_count=DAILY_LIMIT - request_count
    )


def reserve_request(user_id: UUID, day: date) -> int:
    """Count one request, and return the day's count including it."""
    request_count = db.session.scalar(
        insert(AssistantUsage)
        .values(user_id=user_id, day=day, request_count=1)
        .on_conflict_do_update(
            constraint="pk_assistant_usage",
            set_={"request_count": AssistantUsage.request_count + 1},
            where=AssistantUsage.request_count < DAILY_LIMIT,
        )
        .returning(AssistantUsage.request_count)
    )
    if request_count is None:
        raise TooManyRequestsError(
            "daily_limit_reached", f"user_id={user_id} has made {DAILY_LIMIT} requests"
        )
    return request_count


def refund_request(user_id: UUID, day: date) -> None:
    db.session.execute(
        update(AssistantUsage)
        .where(AssistantUsage.user_id == user_id, AssistantUsage.day == day)
        .values(request_count=AssistantUsage.request_count - 1)
    )
