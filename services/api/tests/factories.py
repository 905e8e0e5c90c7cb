"""Builders of changes, mutations and valid field values."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from typing import Any
from uuid import uuid4

from PIL import Image

Json = dict[str, Any]

REMINDER_REPORT = {
    "synced_changed_at": "2027-03-23T08:00:00.123000Z",
    "scheduled_until": "2027-05-22T08:00:00Z",
    "can_notify": True,
    "can_trigger_alarms": False,
}


def create_id() -> str:
    return str(uuid4())


def build_change(type_name: str, record_id: str | None = None, /, **fields: object) -> Json:
    return {"type": type_name, "id": record_id or create_id(), "fields": fields}


def build_mutation(*changes: Json, age: timedelta = timedelta()) -> Json:
    """Return a mutation that its device made `age` ago."""
    return {"id": create_id(), "updated_at": (datetime.now(UTC) - age).isoformat(), "changes": list(changes)}


def build_schedule(start: str = "2127-03-23T17:00", end: str | None = None, **values: object) -> Json:
    is_all_day = "T" not in start
    return {
        "all_day": is_all_day,
        "start": start,
        "end": end or start,
        "time_zone": None if is_all_day else "Europe/Berlin",
        "recurrence_rule": None,
        **values,
    }


def build_sample_changes(member_id: str) -> dict[str, Json]:
    """Return one creating change per type that a mutation can create, referenced records first."""
    child_id, event_id, recipe_id, list_id, plan_id = (create_id() for _ in range(5))
    weights = {member_id: 2, child_id: 1}
    money = {"amount_cents": 1000, "currency": "EUR", "payer_id": member_id, "date": "2027-03-23"}
    changes = [
        build_change("member", child_id, display_name="Cleo", color="#83399a"),
        build_change(
            "event",
            event_id,
            title="Dentist",
            schedule=build_schedule(),
            location="Park Street",
            participant_ids=[member_id, child_id],
            reminders=[{"offset_minutes": 30, "kind": "enhanced"}],
        ),
        build_change("event_exclusion", event_id=event_id, date="2027-03-30"),
        build_change("task", title="Bins", assignee_id=child_id, done=True, done_at="2027-03-23T08:00:00Z"),
        build_change("recipe", recipe_id, name="Soup", ingredients=["1 leek"], photo_id=create_id()),
        build_change(
            "meal_slot",
            date="2027-03-23",
            slot="dinner",
            content={"recipe_id": recipe_id, "free_text": "Soup"},
        ),
        build_change("list", list_id, name="Hardware", kind="shopping"),
        build_change("list_item", list_id=list_id, name="Nails", quantity="20", position=2**53 - 1),
        build_change("product_code", barcode="0036000291452", name="Oat milk"),
        build_change(
            "inventory_item",
            storage_location="medicine",
            name="Eye drops",
            expiry={"date": "2027-03-31", "precision": "month"},
        ),
        build_change(
            "loyalty_card",
            store_name="Corner shop",
            color="#12706b",
            code={"value": "A1234567", "format": "code128"},
            owner_member_id=member_id,
        ),
        build_change("sharing_plan", plan_id, name="Two to one", weights=weights),
        build_change("expense", category="groceries", plan_id=plan_id, weights=weights, **money),
        build_change("settlement", recipient_id=child_id, **money),
    ]
    return {change["type"]: change for change in changes}


def encode_image(size: tuple[int, int] = (40, 20), image_format: str = "JPEG", **options: object) -> bytes:
    output = BytesIO()
    Image.new("RGB", size, "red").save(output, image_format, **options)
    return output.getvalue()
