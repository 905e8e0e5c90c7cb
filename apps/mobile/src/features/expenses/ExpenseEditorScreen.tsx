import { limits } from "@mantel/api";
import { type ExpenseRecord } from "@mantel/sync";
import { ChipGroup, Row, RowGroup, Section, TextField, useOverlays } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import type { ScreenProps } from "../../common/navigation";
import { DeletedScreen, EditorScreen } from "../../common/StackScreen";
import { cleanLine } from "../../common/text";
import { useEditor } from "../../common/useEditor";
import { checkLength } from "../../common/validation";
import { findMembers, MemberChip, useCurrentMembers } from "../members";
import { DateChip, useActiveHousehold, useToday } from "../session";
import { useRecordSaver, useRecord, useRecords } from "../sync";

import { AmountField } from "./AmountField";
import { checkAmount, formatAmountInput, parseAmountCents } from "./amounts";
import { sumWeights } from "./balances";
import { CATEGORIES, describeCategory } from "./categories";
import { useCurrency } from "./hooks";
import { SplitFields } from "./SplitFields";
import { findInitialSplit } from "./splits";
import { strings } from "./strings";

const { editor } = strings;

export function ExpenseEditorScreen({ route }: ScreenProps<"ExpenseEditor">): ReactElement {
  const { expenseId } = route.params;
  const [original] = useState(useRecord("expense", expenseId));
  return expenseId && !original ? <DeletedScreen /> : <ExpenseEditor original={original} />;
}

function ExpenseEditor({ original }: { original: ExpenseRecord | undefined }): ReactElement {
  const { memberId } = useActiveHousehold();
  const records = useRecords();
  const saveRecord = useRecordSaver("expense");
  const today = useToday();
  const householdCurrency = useCurrency();
  const currency = original?.currency ?? householdCurrency;
  const isDeleted = original !== undefined && !records.expense.has(original.id);
  const recordedSplit = original && { planId: original.plan_id, weights: original.weights };
  const payerIds = new Set([...useCurrentMembers().map(({ id }) => id), original?.payer_id ?? memberId]);
  const { draft, update, errors, validate, close } = useEditor(
    () => ({
      amount: original ? formatAmountInput(original.amount_cents) : "",
      note: original?.note ?? "",
      date: original?.date ?? today,
      category: original?.category ?? "groceries",
      payerId: original?.payer_id ?? memberId,
      split: recordedSplit ?? findInitialSplit(records, memberId),
    }),
    ({ amount, note, split }) => ({
      amount: checkAmount(amount),
      note: checkLength(note, limits.ExpenseFields.note),
      split: sumWeights(split.weights) > 0 ? undefined : editor.nobodyTicked,
    }),
  );
  const amountCents = parseAmountCents(draft.amount) ?? 0;

  function saveExpense(): void {
    if (!validate()) {
      return;
    }
    const { date, category, payerId, split } = draft;
    const fields = {
      amount_cents: amountCents,
      currency,
      date,
      category,
      note: cleanLine(draft.note) || null,
      payer_id: payerId,
      plan_id: split.planId,
      weights: split.weights,
    };
    saveRecord(original, fields);
    close();
  }

  return (
    <EditorScreen
      title={original ? editor.editTitle : editor.newTitle}
      onSave={saveExpense}
      isRecordDeleted={isDeleted}
    >
      <AmountField
        currency={currency}
        autoFocus={!original}
        value={draft.amount}
        onChangeText={(amount) => update({ amount })}
        error={errors.amount}
      />
      <TextField
        label={editor.note}
        placeholder={editor.notePlaceholder}
        returnKeyType="done"
        value={draft.note}
        onChangeText={(note) => update({ note })}
        error={errors.note}
      />
      <RowGroup>
        <CategoryRow category={draft.category} onChange={(category) => update({ category })} />
        <Row
          icon="calendar-outline"
          title={editor.date}
          trailingControl={
            <DateChip
              mode="date"
              title={editor.date}
              value={draft.date}
              onSelect={(date) => update({ date })}
            />
          }
        />
      </RowGroup>
      <Section title={editor.payer} variant="label">
        <ChipGroup>
          {findMembers(records.member, [...payerIds]).map((member) => (
            <MemberChip
              key={member.id}
              member={member}
              isSelected={member.id === draft.payerId}
              onPress={() => update({ payerId: member.id })}
            />
          ))}
        </ChipGroup>
      </Section>
      <SplitFields
        {...{ recordedSplit, amountCents, currency }}
        split={draft.split}
        payerId={draft.payerId}
        error={errors.split}
        onChange={(split) => update({ split })}
      />
    </EditorScreen>
  );
}

function CategoryRow({
  category,
  onChange,
}: {
  category: string;
  onChange: (category: string) => void;
}): ReactElement {
  const { showMenu } = useOverlays();
  const items = CATEGORIES.map((name) => ({
    ...describeCategory(name),
    isSelected: name === category,
    onPress: () => onChange(name),
  }));
  return (
    <Row
      icon="pricetag-outline"
      title={editor.category}
      value={describeCategory(category).label}
      hasChevron
      onPress={() => showMenu({ title: editor.category, items })}
    />
  );
}
