import type { ExpenseRecord } from "@mantel/sync";
import { Button, EmptyState, IconTile, Row, SectionList, SwipeToDelete } from "@mantel/ui";
import { type ReactElement, useMemo } from "react";

import { type ScreenProps, useAppNavigation } from "../../common/navigation";
import { StackScreen } from "../../common/StackScreen";
import { useFormatter, useToday } from "../session";
import { SyncStatus, useDeleteWithUndo, useTable } from "../sync";

import { Amount } from "./Amount";
import { BalanceCard } from "./BalanceCard";
import { describeCategory, getExpenseTitle } from "./categories";
import { useMemberName } from "./hooks";
import { groupByMonth } from "./months";
import { strings } from "./strings";

const getExpenseKey = (expense: ExpenseRecord): string => expense.id;

export function ExpensesScreen({ navigation }: ScreenProps<"Expenses">): ReactElement {
  const expenses = useTable("expense");
  const hasSettlements = useTable("settlement").size > 0;
  const formatter = useFormatter();
  const year = useToday().slice(0, 4);
  const sections = useMemo(
    () =>
      groupByMonth(expenses).map(({ month, expenses: items, centsByCurrency }) => ({
        key: month,
        title: formatter.formatDate(`${month}-01`, month.startsWith(year) ? "month" : "monthYear"),
        detail: strings.spent(
          [...centsByCurrency]
            .map(([currency, cents]) => formatter.formatAmount(cents, currency))
            .join(" + "),
        ),
        items,
      })),
    [expenses, formatter, year],
  );
  const openEditor = (): void => navigation.navigate("ExpenseEditor", {});

  return (
    <StackScreen
      title={strings.title}
      actions={
        <Button
          variant="surface"
          isCompact
          label={strings.plans}
          onPress={() => navigation.navigate("SharingPlans")}
        />
      }
      toolbar={<SyncStatus />}
      fab={
        expenses.size > 0
          ? { label: strings.fab, accessibilityLabel: strings.add, onPress: openEditor }
          : undefined
      }
      isScrollable={false}
    >
      <SectionList
        sections={sections}
        getKey={getExpenseKey}
        renderItem={(expense) => <ExpenseRow expense={expense} />}
        header={expenses.size > 0 || hasSettlements ? <BalanceCard /> : undefined}
        emptyState={
          <EmptyState
            motif="wallet"
            {...strings.empty}
            action={{ icon: "add", label: strings.add, onPress: openEditor }}
          />
        }
      />
    </StackScreen>
  );
}

function ExpenseRow({ expense }: { expense: ExpenseRecord }): ReactElement {
  const navigation = useAppNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const date = useFormatter().formatRelativeDate(expense.date, useToday(), "short");
  const payerName = useMemberName()(expense.payer_id);
  const { icon, tone } = describeCategory(expense.category);
  const title = getExpenseTitle(expense);
  return (
    <SwipeToDelete key={expense.id} onDelete={() => deleteWithUndo([expense], strings.deleted(title))}>
      <Row
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={`${date} · ${strings.paidBy(payerName)}`}
        trailing={<Amount cents={expense.amount_cents} currency={expense.currency} />}
        onPress={() => navigation.navigate("ExpenseDetail", { expenseId: expense.id })}
      />
    </SwipeToDelete>
  );
}
