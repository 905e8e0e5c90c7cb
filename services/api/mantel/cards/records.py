from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, StringConstraints, with_config
from typing_extensions import TypedDict

from mantel.cards.models import LoyaltyCard
from mantel.field_types import WITHOUT_NUL, HexColor, Name
from mantel.sync.record_type import RecordFields, RecordType


@with_config(ConfigDict(extra="forbid"))
class CardCode(TypedDict):
    value: Annotated[str, StringConstraints(min_length=1, max_length=500, pattern=WITHOUT_NUL)]
    format: Literal["ean13", "ean8", "upc_e", "code128", "code39", "itf", "codabar", "qr"]


class LoyaltyCardFields(RecordFields, total=False):
    store_name: Name
    # Null for a card that is shown by its photo only.
    code: CardCode | None
    color: HexColor
    owner_member_id: UUID | None
    photo_id: UUID | None


LOYALTY_CARD = RecordType("loyalty_card", LoyaltyCard, LoyaltyCardFields)
