import type { Change, Schedule, Schemas } from "@mantel/api";
import { createRecord, type Records } from "@mantel/sync";

import { addDays, formatWallClock, HOUR_MS, parseWallClock } from "../../common/dates";
import { foldText } from "../../common/text";
import { createShoppingList, getListRows, getNameKey } from "../lists/logic";
import { addIngredients, setMeal } from "../meals/logic";

import { findMainList } from "./context";
import { strings } from "./strings";

export type Proposal = Schemas["AssistantResponse"]["proposals"][number];

interface ProposalContext {
  records: Records;
  memberId: string;
  timeZone: string;
  now: number;
  createId: () => string;
}

function buildSchedule({ date, start_time, end_time }: Schemas["EventProposal"], timeZone: string): Schedule {
  if (!start_time) {
    return { all_day: true, start: date, end: date, time_zone: null, recurrence_rule: null };
  }
  const start = `${date}T${start_time}`;
  const end = end_time
    ? `${end_time < start_time ? addDays(date, 1) : date}T${end_time}`
    : formatWallClock(parseWallClock(start) + HOUR_MS);
  return { all_day: false, start, end, time_zone: timeZone, recurrence_rule: null };
}

/** Such a proposal starts unticked. If the user ticks it, its quantity adds to the open row's. */
export function isAlreadyListed(proposal: Proposal, records: Records): boolean {
  const { open } = getListRows(records.list_item, findMainList(records)?.id ?? "");
  return proposal.type === "list_item" && open.some(({ nameKey }) => nameKey === getNameKey(proposal.name));
}

function buildListChanges(items: Schemas["ListItemProposal"][], context: ProposalContext): Change[] {
  const existingList = findMainList(context.records);
  const listId = existingList?.id ?? context.createId();
  const newList = createShoppingList(listId, strings.review.newListName);
  const itemChanges = addIngredients(listId, items, context);
  return existingList || items.length === 0 ? itemChanges : [newList, ...itemChanges];
}

function buildChange(
  proposal: Exclude<Proposal, { type: "list_item" }>,
  { records, timeZone, createId }: ProposalContext,
): Change {
  switch (proposal.type) {
    case "meal": {
      const recipe = [...records.recipe.values()].find(
        ({ name }) => foldText(name) === foldText(proposal.name),
      );
      return setMeal(proposal.date, proposal.slot, {
        recipe_id: recipe?.id ?? null,
        free_text: recipe?.name ?? proposal.name,
      });
    }
    case "event": {
      const { title, location } = proposal;
      const emptyFields = {
        notes: null,
        participant_ids: [],
        reminders: [],
        series_id: null,
        original_date: null,
      };
      return createRecord("event", createId(), {
        title,
        location,
        schedule: buildSchedule(proposal, timeZone),
        ...emptyFields,
      });
    }
    case "task": {
      const { title, due_date } = proposal;
      return createRecord("task", createId(), {
        title,
        due_date,
        assignee_id: null,
        recurrence_rule: null,
        done: false,
        done_at: null,
      });
    }
  }
}

export function buildProposalChanges(proposals: readonly Proposal[], context: ProposalContext): Change[] {
  return [
    ...buildListChanges(
      proposals.filter((proposal) => proposal.type === "list_item"),
      context,
    ),
    ...proposals
      .filter((proposal) => proposal.type !== "list_item")
      .map((proposal) => buildChange(proposal, context)),
  ];
}
