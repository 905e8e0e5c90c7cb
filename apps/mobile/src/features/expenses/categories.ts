import type { ExpenseRecord } from "@mantel/sync";
import type { Tone } from "@mantel/theme";
import type { IconName } from "@mantel/ui";

import { strings } from "./strings";

type Category = keyof typeof strings.categories;

const STYLES: Record<Category, { icon: IconName; tone: Tone }> = {
  groceries: { icon: "cart", tone: "secondary" },
  home: { icon: "home", tone: "orange" },
  bills: { icon: "flash", tone: "ochre" },
  transport: { icon: "car", tone: "slate" },
  children: { icon: "school", tone: "blue" },
  health: { icon: "medkit", tone: "rose" },
  "eating out": { icon: "restaurant", tone: "teal" },
  leisure: { icon: "ticket", tone: "plum" },
  other: { icon: "pricetag", tone: "neutral" },
};

export const CATEGORIES = Object.keys(STYLES) as Category[];

/** The API accepts any text as a category. One that is not listed keeps its text and looks like "Other". */
export function describeCategory(name: string): { label: string; icon: IconName; tone: Tone } {
  const category = CATEGORIES.find((candidate) => candidate === name);
  return { label: category ? strings.categories[category] : name, ...STYLES[category ?? "other"] };
}

export function getExpenseTitle({ note, category }: ExpenseRecord): string {
  return note ?? describeCategory(category).label;
}
