import { randomUUID } from "node:crypto";

import { addDays } from "@mantel/mobile/src/common/dates";
import { createRecord } from "@mantel/sync";

import type { DemoContext } from "./context";
import { pushChanges } from "./household";

// prettier-ignore
const EXPENSES = [
  { note: "Weekly shop", category: "groceries", amount_cents: 8_640, payer: "ana", dayOffset: 0 },
  { note: "School trip", category: "children", amount_cents: 2_400, payer: "ben", dayOffset: -3 },
  { note: "Fuel", category: "transport", amount_cents: 3_850, payer: "ana", dayOffset: -5 },
  { note: "Pharmacy", category: "health", amount_cents: 895, payer: "ben", dayOffset: -8 },
  { note: "Electricity", category: "bills", amount_cents: 14_220, payer: "ben", dayOffset: -26, usesPlan: true },
  { note: "Pizza night", category: "eating out", amount_cents: 4_650, payer: "ana", dayOffset: -30 },
  { note: "Paint for the hall", category: "home", amount_cents: 6_200, payer: "ana", dayOffset: -34 },
] as const;

export async function loadDemoExpenses({ household, today }: DemoContext): Promise<void> {
  const { ana, ben } = household.memberIds;
  const plan = { plan_id: randomUUID(), weights: { [ana]: 2, [ben]: 3 } };
  const equalSplit = { plan_id: null, weights: { [ana]: 1, [ben]: 1 } };
  await pushChanges(household.ana, [
    createRecord("sharing_plan", plan.plan_id, { name: "By income", weights: plan.weights }),
    ...EXPENSES.map((expense) =>
      createRecord("expense", randomUUID(), {
        note: expense.note,
        category: expense.category,
        amount_cents: expense.amount_cents,
        currency: "EUR",
        payer_id: household.memberIds[expense.payer],
        date: addDays(today, expense.dayOffset),
        ...("usesPlan" in expense ? plan : equalSplit),
      }),
    ),
    createRecord("settlement", randomUUID(), {
      payer_id: ben,
      recipient_id: ana,
      amount_cents: 1_000,
      currency: "EUR",
      date: addDays(today, -20),
    }),
  ]);
}
