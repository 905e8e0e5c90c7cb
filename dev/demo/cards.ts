import { randomUUID } from "node:crypto";

import { createRecord } from "@mantel/sync";
import { getAccentHex } from "@mantel/theme";

import type { DemoContext } from "./context";
import { pushChanges } from "./household";

export async function loadDemoCards({ household }: DemoContext): Promise<void> {
  const { ana, ben, cleo } = household.memberIds;
  const cards = [
    ["Green Grocer", "green", null, { format: "ean13", value: "2012345678903" }],
    ["City Library", "blue", cleo, { format: "codabar", value: "A21234000123456B" }],
    ["Pharmacy", "teal", ana, { format: "code128", value: "A1234567" }],
    ["Bookshop", "plum", ben, { format: "qr", value: "BOOKS-40417" }],
    ["Hardware", "orange", null, { format: "itf", value: "6035200417" }],
    ["North Pool", "slate", cleo, { format: "code39", value: "NP-2291" }],
  ] as const;
  await pushChanges(
    household.ana,
    cards.map(([store_name, accent, ownerId, code]) =>
      createRecord("loyalty_card", randomUUID(), {
        store_name,
        code,
        color: getAccentHex(accent),
        owner_member_id: ownerId ?? null,
        photo_id: null,
      }),
    ),
  );
}
