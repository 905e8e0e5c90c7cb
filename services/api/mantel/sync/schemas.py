"""Push and pull schemas. The unions have one variant per entry of RECORD_TYPES."""

from datetime import datetime
from functools import reduce
from operator import or_
from typing import TYPE_CHECKING, Annotated, Any, Literal
from uuid import UUID

from pydantic import BaseModel, Field, SkipValidation, create_model

from mantel.field_types import Instant
from mantel.openapi import ApiModel
from mantel.sync.record_type import FieldValues
from mantel.sync.registry import RECORD_TYPES

MAX_PUSH_CHANGE_COUNT = 500


class ChangeBase(BaseModel):
    type: str
    id: UUID
    fields: FieldValues
    defaults: FieldValues = Field(default_factory=dict)


class RecordBase(BaseModel):
    type: str
    id: UUID
    changed_at: datetime
    changed_by: UUID | None
    fields: FieldValues


def create_union(base: type[BaseModel], suffix: str) -> Any:  # noqa: ANN401
    """Return a union of `base` subclasses whose `type` and field values are narrowed per record type."""
    variants = []
    for name, record_type in RECORD_TYPES.items():
        overrides: dict[str, Any] = {"type": Literal[name], "fields": record_type.fields_schema}
        if "defaults" in base.model_fields:
            overrides["defaults"] = (record_type.fields_schema, Field(default_factory=dict))
        variants.append(create_model(record_type.model.__name__ + suffix, __base__=base, **overrides))
    return Annotated[reduce(or_, variants), Field(discriminator="type")]


if TYPE_CHECKING:
    Change = ChangeBase
    Record = RecordBase
else:
    Change = create_union(ChangeBase, "Change")
    Record = create_union(RecordBase, "Record")


class Mutation(ApiModel):
    id: UUID
    updated_at: Instant
    # Validated per mutation by the push, so that an invalid mutation is rejected alone.
    changes: SkipValidation[list[Change]]


class PushRequest(ApiModel):
    mutations: list[Mutation] = Field(max_length=MAX_PUSH_CHANGE_COUNT)


class Rejection(ApiModel):
    mutation_id: UUID
    code: str


class PushResponse(ApiModel):
    rejections: list[Rejection]


class PullQuery(ApiModel):
    cursor: str | None = None


class PullResponse(ApiModel):
    records: list[Record]
    cursor: str
    has_more: bool
    is_full_sync: bool
