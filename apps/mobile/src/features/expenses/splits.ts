import type { ExpenseRecord, MemberRecord, Records, SharingPlanRecord } from "@mantel/sync";

import { compareNames } from "../../common/text";
import { findMembers, getCurrentMembers } from "../members/logic";

import type { Weights } from "./balances";

/** How an expense is shared. With no plan, it is shared equally among the members that `weights` lists. */
export interface Split {
  planId: string | null;
  weights: Weights;
}

type SplitRecords = Pick<Records, "member" | "sharing_plan" | "expense">;

export function listPlans(plans: Records["sharing_plan"]): SharingPlanRecord[] {
  return [...plans.values()].sort((first, second) => compareNames(first.name, second.name));
}

export function listRemovedMembers(weights: Weights, members: Records["member"]): MemberRecord[] {
  const memberIds = Object.keys(weights).filter((id) => weights[id] !== 0);
  return findMembers(members, memberIds).filter((member) => member.removed_at !== null);
}

export function createEqualSplit(members: Records["member"]): Split {
  const accounts = getCurrentMembers(members).filter((member) => member.user_id !== null);
  return { planId: null, weights: Object.fromEntries(accounts.map(({ id }) => [id, 1])) };
}

export function isEqualSplit({ planId, weights }: Split): boolean {
  return planId === null && Object.values(weights).every((weight) => weight === 1);
}

/** Starts from the split of the expense that `memberId` saved last, if it can still be used. */
export function findInitialSplit(records: SplitRecords, memberId: string): Split {
  let latest: ExpenseRecord | undefined;
  for (const expense of records.expense.values()) {
    if (expense.changed_by === memberId && expense.changed_at > (latest?.changed_at ?? 0)) {
      latest = expense;
    }
  }
  if (!latest) {
    return createEqualSplit(records.member);
  }
  const { plan_id: planId, changed_at: savedAt } = latest;
  const plan = records.sharing_plan.get(planId ?? "");
  const split = { planId, weights: plan?.weights ?? latest.weights };
  // An equal split from before someone joined never chose to leave them out.
  const hasNewerAccount = getCurrentMembers(records.member).some(
    (member) => member.user_id !== null && member.changed_at > savedAt,
  );
  const isCurrent = plan !== undefined || (isEqualSplit(split) && !hasNewerAccount);
  return isCurrent && listRemovedMembers(split.weights, records.member).length === 0
    ? split
    : createEqualSplit(records.member);
}
