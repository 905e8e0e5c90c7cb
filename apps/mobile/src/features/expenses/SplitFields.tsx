import { getChangedFields, type SharingPlanRecord } from "@mantel/sync";
import { CheckMark, Chip, ChipGroup, FieldError, Row, RowGroup, Section, showToast } from "@mantel/ui";
import type { ReactElement } from "react";

import { MemberAvatar, useCurrentMembers, findMembers } from "../members";
import { useTable } from "../sync";

import { Amount } from "./Amount";
import { calculateShares } from "./balances";
import { createEqualSplit, isEqualSplit, listPlans, listRemovedMembers, type Split } from "./splits";
import { strings } from "./strings";

const { editor } = strings;

interface SplitFieldsProps {
  split: Split;
  /** The split that the edited expense has, which its plan may no longer match. */
  recordedSplit: Split | undefined;
  amountCents: number;
  payerId: string;
  currency: string;
  error: string | undefined;
  onChange: (split: Split) => void;
}

function isSameSplit(first: Split, second: Split): boolean {
  return Object.keys(getChangedFields(first, second)).length === 0;
}

export function SplitFields({
  split,
  recordedSplit,
  amountCents,
  payerId,
  currency,
  error,
  onChange,
}: SplitFieldsProps): ReactElement {
  const members = useTable("member");
  const currentMembers = useCurrentMembers();
  const plans = listPlans(useTable("sharing_plan"));
  const getPlanSplit = (plan: SharingPlanRecord): Split => ({ planId: plan.id, weights: plan.weights });
  const isEqual = isEqualSplit(split);
  const isRecordedSplitOffered =
    recordedSplit &&
    !isEqualSplit(recordedSplit) &&
    !plans.some((plan) => isSameSplit(getPlanSplit(plan), recordedSplit));
  const shares = calculateShares({ amountCents, payerId, weights: split.weights });
  const candidateIds = isEqual
    ? Object.keys({ ...createEqualSplit(members).weights, ...recordedSplit?.weights, ...split.weights })
    : Object.keys(split.weights).filter((id) => split.weights[id]);
  // The payer gets the remaining cents even without a share of their own.
  const shownIds = new Set([...candidateIds, ...(shares[payerId] ? [payerId] : [])]);
  const orderedIds = [...new Set([...currentMembers.map(({ id }) => id), ...shownIds])].filter((id) =>
    shownIds.has(id),
  );

  function selectPlan(plan: SharingPlanRecord): void {
    if (
      listRemovedMembers(plan.weights, members).length > 0 &&
      !(recordedSplit && isSameSplit(getPlanSplit(plan), recordedSplit))
    ) {
      showToast(editor.planNeedsEditing(plan.name));
    } else {
      onChange(getPlanSplit(plan));
    }
  }

  function toggleMember(memberId: string): void {
    const { [memberId]: weight, ...otherWeights } = split.weights;
    onChange({ planId: null, weights: weight ? otherWeights : { ...otherWeights, [memberId]: 1 } });
  }

  return (
    <Section title={editor.split} variant="label">
      <ChipGroup>
        <Chip
          label={editor.equally}
          isSelected={isEqual}
          onPress={() => onChange(createEqualSplit(members))}
        />
        {plans.map((plan) => (
          <Chip
            key={plan.id}
            label={plan.name}
            isSelected={isSameSplit(split, getPlanSplit(plan))}
            onPress={() => selectPlan(plan)}
          />
        ))}
        {isRecordedSplitOffered ? (
          <Chip
            label={editor.asRecorded}
            isSelected={isSameSplit(split, recordedSplit)}
            onPress={() => onChange(recordedSplit)}
          />
        ) : null}
      </ChipGroup>
      <RowGroup>
        {findMembers(members, orderedIds).map((member) => {
          const isChecked = member.id in split.weights;
          const toggleProps = {
            role: "checkbox",
            isChecked,
            leading: <CheckMark isChecked={isChecked} />,
            onPress: () => toggleMember(member.id),
          } as const;
          return (
            <Row
              key={member.id}
              title={member.display_name}
              trailing={<Amount cents={shares[member.id] ?? 0} currency={currency} />}
              {...(isEqual ? toggleProps : { leading: <MemberAvatar member={member} /> })}
            />
          );
        })}
      </RowGroup>
      <FieldError message={error} />
    </Section>
  );
}
