from uuid import UUID

from flask import Blueprint, Response, request
from pydantic_core import to_json

from mantel.auth.guard import get_current_user_id, require_session
from mantel.database import db
from mantel.openapi import api, declare_responses
from mantel.sync.pull import pull_records
from mantel.sync.push import push_mutations
from mantel.sync.schemas import MAX_PUSH_BYTES, PullQuery, PullResponse, PushRequest, PushResponse

blueprint = Blueprint("sync", __name__, url_prefix="/api/households/<uuid:household_id>")


@blueprint.before_request
def prepare_request() -> None:
    request.max_content_length = MAX_PUSH_BYTES
    if request.method == "GET":
        # A pull reads one snapshot. The isolation level must be set before the first statement.
        db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    require_session()


@blueprint.post("/mutations")
@api.validate(resp=declare_responses(PushResponse, 401, 403, 413), operation_id="pushMutations")
def post_mutations(household_id: UUID, json: PushRequest) -> PushResponse:
    """Apply queued mutations, each atomically and at most once."""
    return PushResponse(rejections=push_mutations(household_id, get_current_user_id(), json.mutations))


@blueprint.get("/records")
@api.validate(resp=declare_responses(PullResponse, 401, 403), operation_id="pullRecords")
def get_records(household_id: UUID, query: PullQuery) -> Response:
    """Return a page of the records that changed after the cursor."""
    page = pull_records(household_id, get_current_user_id(), query.cursor)
    return Response(to_json(page), mimetype="application/json")
