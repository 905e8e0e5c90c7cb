import type { Change } from "@mantel/api";
import { createOrMergeRecord, deriveId, type SyncState } from "@mantel/sync";

import type { IsoDate } from "../../common/dates";

import type { Transfer } from "./balances";

/**
 * Records `transfer` under an id that both parties derive alike, so a payment that both record counts once.
 * The id has the number of earlier such payments, deleted ones included, so a repeated payment counts again.
 */
export function recordSettlement(
  transfer: Transfer,
  date: IsoDate,
  state: Pick<SyncState, "records" | "hiddenRecords">,
): Change {
  const { payerId, recipientId, currency, amountCents } = transfer;
  const getId = (earlierCount: number): string =>
    deriveId("settlement", payerId, recipientId, currency, amountCents, earlierCount);
  // Probing ids, rather than counting records, still works once the server has erased a deleted one's fields.
  let earlierCount = 0;
  while (
    state.records.settlement.has(getId(earlierCount)) ||
    state.hiddenRecords.settlement.has(getId(earlierCount))
  ) {
    earlierCount++;
  }
  const fields = { payer_id: payerId, recipient_id: recipientId, currency, amount_cents: amountCents, date };
  return createOrMergeRecord("settlement", getId(earlierCount), fields, {});
}
