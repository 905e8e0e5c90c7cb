from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from mantel.expenses.models import Expense, Settlement, SharingPlan
from mantel.field_types import Date, Line, Name
from mantel.households.records import check_member_references
from mantel.sync.record_type import Author, FieldValues, RecordFields, RecordType, Reference


def validate_total_weight(weights: dict[UUID, int]) -> dict[UUID, int]:
    if sum(weights.values()) == 0:
        raise PydanticCustomError("zero_total_weight", "the sum of weights must be positive")
    return weights


AmountCents = Annotated[int, Field(ge=1, le=100_000_000_000)]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
Weights = Annotated[
    dict[UUID, Annotated[int, Field(ge=0, le=1_000)]],
    Field(max_length=100),
    AfterValidator(validate_total_weight),
]


class SharingPlanFields(RecordFields, total=False):
    name: Name
    weights: Weights


class ExpenseFields(RecordFields, total=False):
    amount_cents: AmountCents
    currency: CurrencyCode
    payer_id: UUID
    date: Date
    category: Name
    plan_id: UUID | None
    weights: Weights
    note: Line | None


class SettlementFields(RecordFields, total=False):
    amount_cents: AmountCents
    currency: CurrencyCode
    payer_id: UUID
    recipient_id: UUID
    date: Date


def check_weighted_members(author: Author, _record_id: UUID, values: FieldValues) -> None:
    check_member_references(author, values.get("weights", ()))


def check_plan_permission(author: Author, record_id: UUID, values: FieldValues) -> None:
    author.require_ownership()
    check_weighted_members(author, record_id, values)


SHARING_PLAN = RecordType(
    "sharing_plan", SharingPlan, SharingPlanFields, check_permission=check_plan_permission
)
EXPENSE = RecordType(
    "expense",
    Expense,
    ExpenseFields,
    check_permission=check_weighted_members,
    optional_references=(Reference("plan_id", "sharing_plan"),),
)
SETTLEMENT = RecordType("settlement", Settlement, SettlementFields)
