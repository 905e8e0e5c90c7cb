import type { LoyaltyCardRecord, Records } from "@mantel/sync";
import { type Accent, accents, findAccent } from "@mantel/theme";

import { memoizeByIdentity } from "../../common/memoize";
import { compareCodeUnits, compareNames, foldText } from "../../common/text";
import { findCurrentMember } from "../members/logic";

type CardTable = Records["loyalty_card"];

/** By store name. */
export const listCards = memoizeByIdentity((table: CardTable): LoyaltyCardRecord[] =>
  [...table.values()].sort(
    (first, second) =>
      compareNames(first.store_name, second.store_name) || compareCodeUnits(first.id, second.id),
  ),
);

/** Returns the cards whose store, owner or number holds every word of `query`. */
export function filterCards(
  table: CardTable,
  members: Records["member"],
  query: string,
): LoyaltyCardRecord[] {
  const words = foldText(query).split(/\s+/);
  return listCards(table).filter((card) => {
    const owner = findCurrentMember(members, card.owner_member_id);
    const text = foldText([card.store_name, owner?.display_name, card.code?.value].join(" "));
    return words.every((word) => text.includes(word));
  });
}

/** Returns the first of the least used accents, so that a new card stands out from the others. */
export function suggestAccent(table: CardTable): Accent {
  const usedAccents = listCards(table).map((card) => findAccent(card.color));
  const countUses = (accent: Accent): number => usedAccents.filter((used) => used === accent).length;
  return accents.reduce((best, accent) => (countUses(accent) < countUses(best) ? accent : best));
}
