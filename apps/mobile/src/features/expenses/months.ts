import type { ExpenseRecord, Records } from "@mantel/sync";

import { memoizeByIdentity } from "../../common/memoize";
import { compareCodeUnits } from "../../common/text";

export interface ExpenseMonth {
  /** `2027-03` */
  month: string;
  expenses: ExpenseRecord[];
  centsByCurrency: Map<string, number>;
}

/** Newest first. */
export const groupByMonth = memoizeByIdentity((table: Records["expense"]): ExpenseMonth[] => {
  const months = new Map<string, ExpenseMonth>();
  const expenses = [...table.values()].sort(
    (first, second) => compareCodeUnits(second.date, first.date) || second.changed_at - first.changed_at,
  );
  for (const expense of expenses) {
    const month = expense.date.slice(0, 7);
    const group: ExpenseMonth = months.get(month) ?? { month, expenses: [], centsByCurrency: new Map() };
    months.set(month, group);
    group.expenses.push(expense);
    group.centsByCurrency.set(
      expense.currency,
      (group.centsByCurrency.get(expense.currency) ?? 0) + expense.amount_cents,
    );
  }
  return [...months.values()];
});
