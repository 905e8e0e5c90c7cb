from flask import Blueprint

from mantel.assistant import service
from mantel.assistant.schemas import AssistantRequest, AssistantResponse, AssistantStatus
from mantel.auth.guard import get_current_user_id
from mantel.openapi import declare_operation

blueprint = Blueprint("assistant", __name__, url_prefix="/api/assistant")


@blueprint.get("/status")
@declare_operation("getAssistantStatus", AssistantStatus)
def get_status() -> AssistantStatus:
    """Return whether a model is configured, and the caller's quota for the current UTC day."""
    return service.load_status(get_current_user_id())


@blueprint.post("/requests")
@declare_operation("askAssistant", AssistantResponse)
def post_request(json: AssistantRequest) -> AssistantResponse:
    """Send the prompt and context, and no other data, to the model, and return its validated proposals."""
    return service.answer_request(get_current_user_id(), json)
