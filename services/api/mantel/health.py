from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from mantel.auth.guard import allow_anonymous
from mantel.database import db
from mantel.openapi import ApiModel, declare_operation

blueprint = Blueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@allow_anonymous
@declare_operation("getHealth", HealthResponse, security={})
def get_health() -> HealthResponse:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return HealthResponse()
