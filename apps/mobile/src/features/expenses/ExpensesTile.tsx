import { Tile } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { useActiveHousehold, useFormatter } from "../session";
import { useTable } from "../sync";

import { useBalances } from "./hooks";
import { strings } from "./strings";

export function ExpensesTile(): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { memberId } = useActiveHousehold();
  const settledSummary = useTable("expense").size > 0 ? strings.balance.settled : strings.tileEmpty;
  const summaries = useBalances().flatMap(({ currency, balances }) => {
    const cents = balances.get(memberId) ?? 0;
    return cents === 0
      ? []
      : `${strings.balance[cents > 0 ? "owed" : "owing"]} ${formatter.formatAmount(Math.abs(cents), currency)}`;
  });
  return (
    <Tile
      icon="wallet"
      tone="primary"
      title={strings.title}
      summary={summaries.join("\n") || settledSummary}
      onPress={() => navigation.navigate("Expenses")}
    />
  );
}
