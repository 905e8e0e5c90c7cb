import type { ListRecord, Records } from "@mantel/sync";

import {
  addDays,
  convertToLocalDateTime,
  type DateRange,
  getWeekday,
  type IsoDate,
  listDates,
} from "../../common/dates";
import { compareNames } from "../../common/text";
import { getListRows, listShoppingLists } from "../lists/logic";
import { listMeals } from "../meals/logic";
import { listOccurrences } from "../schedule/logic";

const DAY_COUNT = 7;
const WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

interface Source {
  records: Records;
  range: DateRange;
  timeZone: string;
}

/** The list that the assistant reads and adds to. */
export function findMainList(records: Records): ListRecord | undefined {
  return listShoppingLists(records)[0];
}

// No section has members' names, notes or locations: none of the assistant's tasks needs them.
const SECTIONS = {
  meals: {
    heading: "Meals:",
    listLines: ({ records, range }: Source) =>
      listDates(range)
        .flatMap((date) => listMeals(records, date))
        .flatMap(({ date, slot, name, recipeId }) => [
          `- ${date} ${slot}: ${name}`,
          ...(records.recipe.get(recipeId ?? "")?.ingredients ?? []).map((line) => `  * ${line}`),
        ]),
  },
  recipes: {
    heading: "Recipes:",
    listLines: ({ records }: Source) =>
      [...records.recipe.values()].map(({ name }) => `- ${name}`).sort(compareNames),
  },
  shoppingList: {
    heading: "Shopping list:",
    listLines({ records }: Source) {
      const items = getListRows(records.list_item, findMainList(records)?.id ?? "").open;
      return items.map(({ name, quantity }) => `- ${name}${quantity ? ` (${quantity})` : ""}`);
    },
  },
  events: {
    heading: "Events:",
    listLines: ({ records, range, timeZone }: Source) =>
      listOccurrences(records, range, timeZone)
        .map(
          ({ event, isAllDay, firstDate, start }) =>
            `- ${isAllDay ? firstDate : convertToLocalDateTime(start, timeZone).replace("T", " ")}: ${event.title}`,
        )
        .sort(),
  },
  tasks: {
    heading: "Tasks:",
    listLines: ({ records }: Source) =>
      [...records.task.values()]
        .filter((task) => !task.done)
        .map(({ title, due_date }) => `- ${title}${due_date ? ` (due ${due_date})` : ""}`),
  },
};

export type ContextSection = keyof typeof SECTIONS;
export const CONTEXT_SECTIONS = Object.keys(SECTIONS) as ContextSection[];

/** Returns the text that the preview shows and the request sends. Dated sections cover the next seven days. */
export function buildContext(
  records: Records,
  sections: readonly ContextSection[],
  today: IsoDate,
  timeZone: string,
): string {
  const source = { records, timeZone, range: { startDate: today, endDate: addDays(today, DAY_COUNT - 1) } };
  const blocks = CONTEXT_SECTIONS.filter((name) => sections.includes(name)).map((name) =>
    [SECTIONS[name].heading, ...SECTIONS[name].listLines(source)].join("\n"),
  );
  return [`Today: ${today} (${WEEKDAYS[getWeekday(today)]})`, ...blocks].join("\n\n");
}
