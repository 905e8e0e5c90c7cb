"""A rule-based language model, for tests and the development server."""

import json
import re
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from itertools import cycle

Proposal = dict[str, str | None]

FAILURE_PROMPT = "simulate failure"
DEFAULT_MEALS = ("Vegetable soup", "Pasta with tomato sauce", "Omelette and salad", "Chickpea curry")
DEFAULT_ITEMS = ("1 l milk", "6 eggs", "bread")
WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
QUANTITY_PATTERN = re.compile(r"([\d.,/½¼¾ ]*[\d½¼¾] ?(?:(?:k?g|[cdm]?l|tsp|tbsp|cups?|tins?)\b)?) *(.+)")


@dataclass
class Context:
    today: date
    # The "- " lines of each section, each with its "  * " lines.
    sections: dict[str, dict[str, list[str]]] = field(default_factory=dict)

    def get_text(self, heading: str) -> str:
        return "\n".join(self.sections.get(heading, ())).lower()


class FakeLanguageModel:
    def complete(self, prompt: str, context: str) -> str:
        if FAILURE_PROMPT in prompt.lower():
            return "This is not JSON."
        message, proposals = propose_changes(prompt.strip(), parse_context(context))
        return json.dumps({"message": message, "proposals": proposals[:100]})


def parse_context(text: str) -> Context:
    context = Context(today=datetime.now(UTC).date())
    section: dict[str, list[str]] = {}
    details: list[str] = []
    for line in text.splitlines():
        if today := re.match(r"Today: (\d{4}-\d\d-\d\d)", line):
            context.today = date.fromisoformat(today[1])
        elif line.startswith("- "):
            details = section.setdefault(line[2:], [])
        elif line.startswith("  * "):
            details.append(line[4:])
        elif line.endswith(":"):
            section = context.sections.setdefault(line[:-1], {})
    return context


def propose_changes(prompt: str, context: Context) -> tuple[str, list[Proposal]]:
    text = prompt.lower()
    if re.search(r"shopping|ingredient|grocer|\bbuy\b", text):
        items = propose_list_items(context)
        return "Here is what you still need to buy." if items else "It's all on your list already.", items
    if re.search(r"dinner|lunch|meal|cook", text):
        meals = propose_meals(context, "lunch" if "lunch" in text else "dinner")
        return "Here are some ideas for the free days." if meals else "Your week is fully planned.", meals
    day = find_day(text, context.today).isoformat()
    if re.search(r"event|appointment|calendar|\bat \d", text):
        return "I can add this to the calendar.", [propose_event(prompt, day)]
    return "I can add this as a task.", [{"type": "task", "title": extract_title(prompt), "due_date": day}]


def propose_list_items(context: Context) -> list[Proposal]:
    recipes = context.sections.get("Recipes", {})
    planned = [lines for name, lines in recipes.items() if name.lower() in context.get_text("Meals")]
    groups = [*context.sections.get("Meals", {}).values(), *(planned or recipes.values())]
    items: dict[str, Proposal] = {}
    for line in [line for lines in groups for line in lines] or DEFAULT_ITEMS:
        match = QUANTITY_PATTERN.fullmatch(line)
        name = (match[2] if match else line).capitalize()[:120]
        if name.lower() not in context.get_text("Shopping list"):
            items.setdefault(
                name, {"type": "list_item", "name": name, "quantity": match[1] if match else None}
            )
    return list(items.values())


def propose_meals(context: Context, slot: str) -> list[Proposal]:
    planned = context.get_text("Meals")
    days = [(context.today + timedelta(days=offset)).isoformat() for offset in range(7)]
    free_days = [day for day in days if not re.search(f"{day}.*{slot}", planned)]
    names = [name for name in context.sections.get("Recipes", ()) if name.lower() not in planned]
    return [
        {"type": "meal", "date": day, "slot": slot, "name": name[:120]}
        for day, name in zip(free_days, cycle([*names, *DEFAULT_MEALS]))
    ]


def propose_event(prompt: str, day: str) -> Proposal:
    event: Proposal = {"type": "event", "title": extract_title(prompt), "date": day}
    if time := re.search(r"\bat (\d\d?)(?::([0-5]\d))? ?(pm)?", prompt.lower()):
        hour = int(time[1]) % 12 + 12 if time[3] else int(time[1]) % 24
        minute = time[2] or "00"
        event |= {"start_time": f"{hour:02}:{minute}", "end_time": f"{(hour + 1) % 24:02}:{minute}"}
    return event


def find_day(text: str, today: date) -> date:
    for index, weekday in enumerate(WEEKDAYS):
        if weekday in text:
            return today + timedelta(days=(index - today.weekday() - 1) % 7 + 1)
    return today if "today" in text else today + timedelta(days=1)


def extract_title(prompt: str) -> str:
    title = re.sub(
        r"(?i)^(remind (me|us) to|add|create|schedule) (an? )?((task|event)( to| for|:)? )?", "", prompt
    )
    title = re.split(rf"(?i) ((on|next|by) )?(today|tomorrow|at \d|{'|'.join(WEEKDAYS)})", title)[0]
    return (title[:1].upper() + title[1:120]).strip() or "New entry"
