import { randomUUID } from "node:crypto";

import type { Schemas } from "@mantel/api";
import { addDays } from "@mantel/mobile/src/common/dates";
import { createRecord } from "@mantel/sync";

import type { DemoContext } from "./context";
import { pushChanges } from "./household";

type Expiry = Schemas["Expiry"];

export async function loadDemoInventory({ household, today }: DemoContext): Promise<void> {
  const buildDayExpiry = (dayOffset: number): Expiry => ({
    date: addDays(today, dayOffset),
    precision: "day",
  });
  function buildMonthExpiry(monthOffset: number): Expiry {
    const monthEnd = Date.UTC(Number(today.slice(0, 4)), Number(today.slice(5, 7)) + monthOffset, 0);
    return { date: new Date(monthEnd).toISOString().slice(0, 10), precision: "month" };
  }

  const items = [
    ["medicine", "Eye drops", 1, buildDayExpiry(-9)],
    ["medicine", "Fever syrup", 1, buildDayExpiry(8)],
    ["medicine", "Hay fever tablets", 2, buildDayExpiry(22)],
    ["medicine", "Paracetamol", 3, buildMonthExpiry(8)],
    ["medicine", "Antiseptic cream", 1, buildMonthExpiry(11)],
    ["medicine", "Plasters", 2, null],
    ["freezer", "Pumpkin soup", 3, buildMonthExpiry(2)],
    ["freezer", "Salmon fillets", 4, buildDayExpiry(45)],
    ["freezer", "Garden peas", 2, buildMonthExpiry(9)],
    ["freezer", "Sourdough loaf", 1, null],
  ] as const;
  await pushChanges(
    household.ana,
    items.map(([storage_location, name, quantity, expiry]) =>
      createRecord("inventory_item", randomUUID(), { storage_location, name, quantity, expiry }),
    ),
  );
}
