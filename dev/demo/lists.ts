import { randomUUID } from "node:crypto";

import type { Change } from "@mantel/api";
import { createShoppingList, nameProduct } from "@mantel/mobile/src/features/lists/logic";
import { createRecord, deleteRecord, updateRecord } from "@mantel/sync";

import type { DemoContext } from "./context";
import { pushChanges } from "./household";

type DemoItem = [author: "ana" | "ben", name: string, quantity?: string, isChecked?: boolean];

const GROCERIES: DemoItem[] = [
  ["ana", "Oat milk", "2"],
  ["ana", "Pumpkin", "1"],
  ["ben", "Risotto rice", "500 g"],
  ["ben", "Parmesan"],
  ["ben", "Bananas", "6"],
  ["ana", "Washing-up liquid"],
  ["ben", "Eggs", "12", true],
  ["ana", "Onions", "3", true],
];
const HARDWARE: DemoItem[] = [
  ["ben", "Gate hinge", "2"],
  ["ben", "Wood glue"],
  ["ana", "Light bulbs", "4"],
];
/** Bought and cleared, so that the add bar has something to suggest. */
const EARLIER_NAMES = [
  "Bread",
  "Bread",
  "Bread",
  "Butter",
  "Butter",
  "Apples",
  "Apples",
  "Coffee",
  "Coffee",
  "Yoghurt",
];
const NOTES: [name: string, body: string, isPinned?: boolean][] = [
  ["Wi-Fi", "Network: Maple Road\nPassword: teapot-otter-42", true],
  [
    "Heating",
    "Reset the heat pump with the red switch.\n\nIt is behind the panel in the utility room. Hold it for five seconds.\n\nThe next service is in October.",
  ],
  ["Bin days", "Tuesday: general\nFriday: recycling and compost"],
  ["Babysitter", "Bedtime is 19:30 for Dani and 20:30 for Cleo. No nuts for Dani."],
];

export async function loadDemoLists({ household }: DemoContext): Promise<void> {
  const { groceriesListId, memberIds } = household;
  const hardwareListId = randomUUID();

  function buildItems(list_id: string, items: DemoItem[], author: DemoItem[0]): Change[] {
    return items.flatMap(([itemAuthor, name, quantity = null, checked = false], position) => {
      const fields = {
        list_id,
        name,
        quantity,
        checked,
        position,
        barcode: null,
        added_by: memberIds[author],
      };
      return itemAuthor === author ? [createRecord("list_item", randomUUID(), fields)] : [];
    });
  }

  const earlierItems = buildItems(
    groceriesListId,
    EARLIER_NAMES.map((name) => ["ana", name, undefined, true]),
    "ana",
  );
  await pushChanges(household.ana, [
    updateRecord({ type: "list", id: groceriesListId }, { pinned: true }),
    createShoppingList(hardwareListId, "Hardware shop"),
    ...NOTES.map(([name, body, pinned = false]) =>
      createRecord("list", randomUUID(), { kind: "note", name, body, pinned }),
    ),
    nameProduct("4006381333931", "Peanut butter"),
    ...buildItems(groceriesListId, GROCERIES, "ana"),
    ...buildItems(hardwareListId, HARDWARE, "ana"),
    ...earlierItems,
  ]);
  await pushChanges(household.ben, [
    ...buildItems(groceriesListId, GROCERIES, "ben"),
    ...buildItems(hardwareListId, HARDWARE, "ben"),
    ...earlierItems.map(deleteRecord),
  ]);
}
