from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, with_config
from typing_extensions import TypedDict

from mantel.field_types import Date, Line, LongText, Name
from mantel.meals.models import MealSlot, Recipe
from mantel.sync.record_type import RecordFields, RecordType


class RecipeFields(RecordFields, total=False):
    name: Name
    photo_id: UUID | None
    servings: Annotated[int, Field(ge=1, le=100)]
    ingredients: Annotated[list[Line], Field(max_length=60)]
    steps: LongText


@with_config(ConfigDict(extra="forbid"))
class MealContent(TypedDict):
    """With a recipe_id, free_text is a copy of the recipe's name, shown if the recipe is deleted."""

    recipe_id: UUID | None
    free_text: Name


class MealSlotFields(RecordFields, total=False):
    date: Date
    slot: Literal["lunch", "dinner"]
    content: MealContent


RECIPE = RecordType("recipe", Recipe, RecipeFields)
MEAL_SLOT = RecordType("meal_slot", MealSlot, MealSlotFields)
