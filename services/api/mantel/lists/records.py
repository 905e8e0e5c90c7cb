from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from mantel.field_types import LongText, Name
from mantel.lists.models import List, ListItem, ProductCode
from mantel.sync.record_type import RecordFields, RecordType, Reference

MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1

Gtin = Annotated[str, StringConstraints(pattern=r"^([0-9]{8}|[0-9]{13})$")]


class ListFields(RecordFields, total=False):
    name: Name
    kind: Literal["shopping", "note"]
    body: LongText | None
    pinned: bool


class ListItemFields(RecordFields, total=False):
    list_id: UUID
    name: Name
    quantity: Name | None
    barcode: Gtin | None
    checked: bool
    added_by: UUID
    position: Annotated[int, Field(ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)]


class ProductCodeFields(RecordFields, total=False):
    barcode: Gtin
    name: Name


LIST = RecordType("list", List, ListFields)
LIST_ITEM = RecordType(
    "list_item", ListItem, ListItemFields, author_field="added_by", parent=Reference("list_id", "list")
)
PRODUCT_CODE = RecordType("product_code", ProductCode, ProductCodeFields)
