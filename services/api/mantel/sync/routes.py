from uuid import UUID

from flask import Blueprint, Response, request
from pydantic_core import to_json

from mantel.auth.guard import get_current_user_id
from mantel.openapi import declare_operation
from mantel.sync.pull import pull_records
from mantel.sync.push import push_mutations
from mantel.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

blueprint = Blueprint("sync", __name__, url_prefix="/api/households/<uuid:household_id>")


@blueprint.post("/mutations")
@declare_operation("pushMutations", PushResponse)
def post_mutations(household_id: UUID, json: PushRequest) -> PushResponse:
    """Apply queued mutations, each atomically and at most once."""
    return PushResponse(rejections=push_mutations(household_id, get_current_user_id(), json.mutations))


@blueprint.get("/records")
# Stored values were validated when they were pushed, and any cursor text is acceptable.
@declare_operation("pullRecords", PullResponse, query=PullQuery, skip_validation=True)
def get_records(household_id: UUID) -> Response:
    """Return a page of the records that changed after the cursor."""
    page = pull_records(household_id, request.args.get("cursor"))
    return Response(to_json(page), mimetype="application/json")
