import { DeleteRow, IconButton, IconTile, Row, RowGroup, Section, Stack, Text } from "@mantel/ui";
import type { ReactElement } from "react";

import type { ScreenProps } from "../../common/navigation";
import { DeletedScreen, StackScreen } from "../../common/StackScreen";
import { commonStrings } from "../../common/strings";
import { findMembers, MemberAvatar } from "../members";
import { useFormatter, useToday } from "../session";
import { LastChange, useDeleteWithUndo, useRecord, useTable } from "../sync";

import { Amount } from "./Amount";
import { listExpenseShares } from "./balances";
import { describeCategory, getExpenseTitle } from "./categories";
import { useMemberName } from "./hooks";
import { isEqualSplit } from "./splits";
import { strings } from "./strings";

export function ExpenseDetailScreen({ navigation, route }: ScreenProps<"ExpenseDetail">): ReactElement {
  const expense = useRecord("expense", route.params.expenseId);
  const plan = useRecord("sharing_plan", expense?.plan_id);
  const members = useTable("member");
  const formatter = useFormatter();
  const today = useToday();
  const getMemberName = useMemberName();
  const deleteWithUndo = useDeleteWithUndo();
  if (!expense) {
    return <DeletedScreen />;
  }
  const { label, icon, tone } = describeCategory(expense.category);
  const title = getExpenseTitle(expense);
  const shares = new Map(listExpenseShares(expense).filter(([, cents]) => cents > 0));
  const isEqual = isEqualSplit({ planId: expense.plan_id, weights: expense.weights });

  return (
    <StackScreen
      actions={
        <IconButton
          icon="create-outline"
          label={commonStrings.edit}
          onPress={() => navigation.navigate("ExpenseEditor", { expenseId: expense.id })}
        />
      }
    >
      <Stack align="center" gap="sm" padding="sm">
        <IconTile icon={icon} tone={tone} />
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text variant="display" align="center">
          {formatter.formatAmount(expense.amount_cents, expense.currency)}
        </Text>
      </Stack>
      <RowGroup>
        <Row icon="person-outline" title={strings.editor.payer} value={getMemberName(expense.payer_id)} />
        <Row
          icon="calendar-outline"
          title={strings.editor.date}
          value={formatter.formatRelativeDate(expense.date, today)}
        />
        <Row icon="pricetag-outline" title={strings.editor.category} value={label} />
      </RowGroup>
      <Section
        title={strings.detail.shares}
        detail={plan?.name ?? strings.detail[isEqual ? "equalSplit" : "customSplit"]}
      >
        <RowGroup>
          {findMembers(members, [...shares.keys()]).map((member) => (
            <Row
              key={member.id}
              leading={<MemberAvatar member={member} />}
              title={member.display_name}
              trailing={<Amount cents={shares.get(member.id) ?? 0} currency={expense.currency} />}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <DeleteRow
          label={strings.editor.delete}
          onPress={() => {
            navigation.goBack();
            deleteWithUndo([expense], strings.deleted(title));
          }}
        />
      </RowGroup>
      <LastChange record={expense} />
    </StackScreen>
  );
}
