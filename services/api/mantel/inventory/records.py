from typing import Annotated, Literal

from pydantic import ConfigDict, Field, with_config
from typing_extensions import TypedDict

from mantel.field_types import Date, Name
from mantel.inventory.models import InventoryItem
from mantel.sync.record_type import RecordFields, RecordType


@with_config(ConfigDict(extra="forbid"))
class Expiry(TypedDict):
    """With month precision, date is the last day of that month."""

    date: Date
    precision: Literal["day", "month"]


class InventoryItemFields(RecordFields, total=False):
    storage_location: Literal["freezer", "medicine"]
    name: Name
    quantity: Annotated[int, Field(ge=0, le=9_999)]
    expiry: Expiry | None


INVENTORY_ITEM = RecordType("inventory_item", InventoryItem, InventoryItemFields)
