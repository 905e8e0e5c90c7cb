import { useMemo } from "react";

import { getCurrency } from "../household";
import { useHousehold, useTable } from "../sync";

import { calculateBalances } from "./balances";

export function useCurrency(): string {
  return getCurrency(useHousehold().country);
}

/** Returns the currencies in which someone has a balance, the household's first, or that one alone. */
export function useBalances(): { currency: string; balances: Map<string, number> }[] {
  const expense = useTable("expense");
  const settlement = useTable("settlement");
  const householdCurrency = useCurrency();
  return useMemo(() => {
    const unsettled = [...calculateBalances({ expense, settlement })]
      .map(([currency, balances]) => ({ currency, balances }))
      .filter(({ balances }) => [...balances.values()].some((cents) => cents !== 0))
      .sort(
        (first, second) =>
          Number(second.currency === householdCurrency) - Number(first.currency === householdCurrency),
      );
    return unsettled.length > 0 ? unsettled : [{ currency: householdCurrency, balances: new Map() }];
  }, [expense, settlement, householdCurrency]);
}

/** Removed members keep their name. */
export function useMemberName(): (memberId: string) => string {
  const members = useTable("member");
  return (memberId) => members.get(memberId)?.display_name ?? "";
}
