from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from mantel.field_types import WITHOUT_NUL, Date, Line, Name
from mantel.openapi import ApiModel

ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class AssistantStatus(ApiModel):
    is_available: bool
    remaining_count: int
    daily_limit: int


class AssistantRequest(ApiModel):
    prompt: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1_000, pattern=WITHOUT_NUL)
    ]
    context: Annotated[str, StringConstraints(max_length=50_000, pattern=WITHOUT_NUL)]


class ListItemProposal(ApiModel):
    type: Literal["list_item"]
    name: Name
    quantity: Name | None = None


class MealProposal(ApiModel):
    type: Literal["meal"]
    date: Date
    slot: Literal["lunch", "dinner"]
    name: Name


class EventProposal(ApiModel):
    """Without start_time the event lasts all day. An end_time before start_time is on the next day."""

    type: Literal["event"]
    title: Name
    date: Date
    start_time: ClockTime | None = None
    end_time: ClockTime | None = None
    location: Line | None = None


class TaskProposal(ApiModel):
    type: Literal["task"]
    title: Name
    due_date: Date | None = None


Proposal = Annotated[
    ListItemProposal | MealProposal | EventProposal | TaskProposal, Field(discriminator="type")
]


class ModelAnswer(ApiModel):
    message: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2_000, pattern=WITHOUT_NUL)
    ]
    proposals: list[Proposal] = Field(max_length=100)


class AssistantResponse(ModelAnswer):
    remaining_count: int
