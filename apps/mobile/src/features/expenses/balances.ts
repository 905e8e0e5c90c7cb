import type { ExpenseRecord, Records } from "@mantel/sync";

import { memoizeByIdentity } from "../../common/memoize";
import { compareCodeUnits } from "../../common/text";

export type Weights = Record<string, number>;
export type CentsByMember = Record<string, number>;

export interface Transfer {
  payerId: string;
  recipientId: string;
  amountCents: number;
  currency: string;
}

export function sumWeights(weights: Weights): number {
  return Object.values(weights).reduce((total, weight) => total + weight, 0);
}

export function formatPercentage(weights: Weights, memberId: string): string {
  return `${Math.round((100 * (weights[memberId] ?? 0)) / (sumWeights(weights) || 1))}%`;
}

/** Rounds each share down, and gives the remaining cents to the payer, even one with no weight. */
export function calculateShares({
  amountCents,
  payerId,
  weights,
}: {
  amountCents: number;
  payerId: string;
  weights: Weights;
}): CentsByMember {
  const totalWeight = sumWeights(weights);
  const shares: CentsByMember = {};
  let remainder = amountCents;
  for (const [memberId, weight] of Object.entries(weights)) {
    // The limits on amounts and weights keep this product a safe integer.
    const product = amountCents * weight;
    const share = totalWeight === 0 ? 0 : (product - (product % totalWeight)) / totalWeight;
    shares[memberId] = share;
    remainder -= share;
  }
  if (remainder > 0) {
    shares[payerId] = (shares[payerId] ?? 0) + remainder;
  }
  return shares;
}

export const listExpenseShares = memoizeByIdentity(({ amount_cents, payer_id, weights }: ExpenseRecord) =>
  Object.entries(calculateShares({ amountCents: amount_cents, payerId: payer_id, weights })),
);

/** Returns, by currency, what each member is owed. A debt is negative, and each currency sums to zero. */
export function calculateBalances(
  records: Pick<Records, "expense" | "settlement">,
): Map<string, Map<string, number>> {
  const balancesByCurrency = new Map<string, Map<string, number>>();
  function addPayment(currency: string, payerId: string, shares: readonly [string, number][]): void {
    const balances = balancesByCurrency.get(currency) ?? new Map<string, number>();
    balancesByCurrency.set(currency, balances);
    let paidCents = 0;
    for (const [memberId, cents] of shares) {
      balances.set(memberId, (balances.get(memberId) ?? 0) - cents);
      paidCents += cents;
    }
    balances.set(payerId, (balances.get(payerId) ?? 0) + paidCents);
  }
  records.expense.forEach((expense) =>
    addPayment(expense.currency, expense.payer_id, listExpenseShares(expense)),
  );
  records.settlement.forEach(({ currency, payer_id, recipient_id, amount_cents }) =>
    addPayment(currency, payer_id, [[recipient_id, amount_cents]]),
  );
  return balancesByCurrency;
}

/**
 * Returns transfers that clear `balances`, at most one fewer than there are members with a balance.
 * Ties go by id, so that every device proposes the same transfers.
 */
export function proposeTransfers(balances: ReadonlyMap<string, number>, currency: string): Transfer[] {
  const listLargestFirst = (sign: number): { id: string; cents: number }[] =>
    [...balances]
      .map(([id, cents]) => ({ id, cents: sign * cents }))
      .filter(({ cents }) => cents > 0)
      .sort((first, second) => second.cents - first.cents || compareCodeUnits(first.id, second.id));
  const creditors = listLargestFirst(1);
  const transfers: Transfer[] = [];
  for (const debtor of listLargestFirst(-1)) {
    for (const creditor of creditors) {
      const amountCents = Math.min(debtor.cents, creditor.cents);
      if (amountCents > 0) {
        transfers.push({ payerId: debtor.id, recipientId: creditor.id, amountCents, currency });
        debtor.cents -= amountCents;
        creditor.cents -= amountCents;
      }
    }
  }
  return transfers;
}
