import type { Records } from "@mantel/sync";
import type { Tone } from "@mantel/theme";
import type { IconName } from "@mantel/ui";

import type { IsoDate } from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import type { Route } from "../../common/navigation";
import { formatExpiry } from "../inventory/logic";
import { findRelevantOccurrence } from "../schedule/logic";

import type { SearchRecord } from "./searchIndex";
import { strings } from "./strings";

interface ResultDescription {
  icon: IconName;
  tone: Tone;
  /** Shown when the title alone explains the match. */
  summary: string;
  route: Route;
}

export function describeResult(
  record: SearchRecord,
  records: Records,
  today: IsoDate,
  formatter: Formatter,
): ResultDescription {
  const formatDate = (date: IsoDate): string => formatter.formatRelativeDate(date, today, "short");
  switch (record.type) {
    case "event": {
      const { date, firstDate, isAllDay, start } = findRelevantOccurrence(
        records,
        record,
        today,
        formatter.region.timeZone,
      );
      const summary = isAllDay ? formatDate(firstDate) : formatter.formatInstant(start, today);
      return {
        icon: "calendar",
        tone: "rose",
        summary,
        route: { name: "EventDetail", params: { eventId: record.id, date } },
      };
    }
    case "task": {
      const summary = record.done
        ? strings.done
        : record.due_date
          ? formatDate(record.due_date)
          : strings.toDo;
      return {
        icon: "checkmark-done",
        tone: "teal",
        summary,
        route: { name: "TaskEditor", params: { taskId: record.id } },
      };
    }
    case "recipe": {
      const route: Route = { name: "Recipe", params: { recipeId: record.id } };
      return { icon: "restaurant", tone: "secondary", summary: strings.servings(record.servings), route };
    }
    case "list_item": {
      const summary = [records.list.get(record.list_id)?.name, record.checked && strings.inBasket]
        .filter(Boolean)
        .join(" · ");
      return {
        icon: "cart",
        tone: "primary",
        summary,
        route: { name: "ShoppingList", params: { listId: record.list_id } },
      };
    }
    case "list":
      return record.kind === "note"
        ? {
            icon: "document-text",
            tone: "warning",
            summary: strings.note,
            route: { name: "Note", params: { listId: record.id } },
          }
        : {
            icon: "cart",
            tone: "primary",
            summary: strings.shoppingList,
            route: { name: "ShoppingList", params: { listId: record.id } },
          };
    case "inventory_item": {
      const summary = [
        strings.storageLocations[record.storage_location],
        record.expiry && formatExpiry(record.expiry, formatter),
      ]
        .filter(Boolean)
        .join(" · ");
      const route: Route = { name: "InventoryEditor", params: { itemId: record.id } };
      return record.storage_location === "freezer"
        ? { icon: "snow", tone: "blue", summary, route }
        : { icon: "medkit", tone: "secondary", summary, route };
    }
    case "loyalty_card":
      return {
        icon: "card",
        tone: "plum",
        summary: record.code?.value ?? "",
        route: { name: "CardCheckout", params: { cardId: record.id } },
      };
    case "expense": {
      const summary = `${formatter.formatAmount(record.amount_cents, record.currency)} · ${formatDate(record.date)}`;
      return {
        icon: "wallet",
        tone: "primary",
        summary,
        route: { name: "ExpenseDetail", params: { expenseId: record.id } },
      };
    }
  }
}
