"""Every record type that syncs."""

from mantel.cards.records import LOYALTY_CARD
from mantel.events.records import EVENT, EVENT_EXCLUSION
from mantel.expenses.records import EXPENSE, SETTLEMENT, SHARING_PLAN
from mantel.households.records import HOUSEHOLD, MEMBER
from mantel.inventory.records import INVENTORY_ITEM
from mantel.lists.records import LIST, LIST_ITEM, PRODUCT_CODE
from mantel.meals.records import MEAL_SLOT, RECIPE
from mantel.tasks.records import TASK

RECORD_TYPES = {
    record_type.name: record_type
    for record_type in (
        HOUSEHOLD,
        MEMBER,
        EVENT,
        EVENT_EXCLUSION,
        TASK,
        RECIPE,
        MEAL_SLOT,
        LIST,
        LIST_ITEM,
        PRODUCT_CODE,
        INVENTORY_ITEM,
        LOYALTY_CARD,
        SHARING_PLAN,
        EXPENSE,
        SETTLEMENT,
    )
}
