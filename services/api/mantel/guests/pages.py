"""The page that a guest link opens."""

from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from flask import Blueprint, Response, request

from mantel.auth.guard import allow_anonymous
from mantel.events.schedule import Schedule
from mantel.guests.service import find_invited_event
from mantel.pages.rendering import render_expired_page, render_page

blueprint = Blueprint("guest_pages", __name__)


@dataclass(frozen=True)
class ScheduleText:
    headline: str
    detail: str
    zone: str | None = None


@blueprint.get("/invite")
@allow_anonymous
def show_guest_page() -> Response:
    event = find_invited_event(request.args.get("token", ""))
    if event is None:
        return render_expired_page(
            "This invitation is no longer available. Ask whoever sent it for a new link."
        )
    return render_page(
        "guest.html",
        title=event.title,
        schedule=format_schedule(event.schedule),
        location=event.location,
        notes=event.notes,
    )


def format_schedule(schedule: Schedule) -> ScheduleText:
    start = datetime.fromisoformat(schedule["start"])
    end = datetime.fromisoformat(schedule["end"])
    is_single_day = start.date() == end.date()
    if schedule["time_zone"] is None:
        return ScheduleText(format_date(start), "All day" if is_single_day else f"until {format_date(end)}")
    zone = format_zone(schedule["time_zone"], start)
    if is_single_day:
        times = f"{start:%H:%M}" if start == end else f"{start:%H:%M} \N{EN DASH} {end:%H:%M}"
        return ScheduleText(format_date(start), times, zone)
    return ScheduleText(
        f"{format_date(start)}, {start:%H:%M}", f"until {format_date(end)}, {end:%H:%M}", zone
    )


def format_date(value: datetime) -> str:
    return f"{value:%A} {value.day} {value:%B %Y}"


def format_zone(time_zone: str, start: datetime) -> str:
    offset = f"{start.replace(tzinfo=ZoneInfo(time_zone)):%z}"
    offset_text = "UTC" if offset == "+0000" else f"UTC{offset[:3]}:{offset[3:5]}"
    if "/" not in time_zone or time_zone.startswith("Etc/"):
        return offset_text
    return f"{time_zone.rpartition('/')[2].replace('_', ' ')} time ({offset_text})"
