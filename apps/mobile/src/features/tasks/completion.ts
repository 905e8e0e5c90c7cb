import type { Change } from "@mantel/api";
import {
  createOrMergeRecord,
  deleteRecord,
  deriveId,
  type Records,
  type TaskRecord,
  updateRecord,
} from "@mantel/sync";

import type { IsoDate } from "../../common/dates";
import { findNextRecurrence } from "../schedule/logic";

function getNextTaskId(task: TaskRecord): string {
  return deriveId("next_task", task.id);
}

/** Returns when a repeating task is next due: on the first occurrence after both today and its due date. */
export function findNextDue(task: TaskRecord, today: IsoDate): { date: IsoDate; rule: string | null } | null {
  const dueDate = task.due_date ?? today;
  return task.recurrence_rule
    ? findNextRecurrence(task.recurrence_rule, dueDate, dueDate > today ? dueDate : today)
    : null;
}

/** The next task's id derives from this one's, so two members who both complete it create one. */
export function completeTask(task: TaskRecord, now: number, today: IsoDate): Change[] {
  const completion = updateRecord(task, { done: true, done_at: new Date(now).toISOString() });
  const next = findNextDue(task, today);
  if (!next) {
    return [completion];
  }
  const { title, assignee_id } = task;
  const fields = {
    title,
    assignee_id,
    due_date: next.date,
    recurrence_rule: next.rule,
    done: false,
    done_at: null,
  };
  return [completion, createOrMergeRecord("task", getNextTaskId(task), fields, {})];
}

/** Also withdraws the next task that the completion created, unless that one is done too. */
export function reopenTask(task: TaskRecord, tasks: Records["task"]): Change[] {
  const nextTask = tasks.get(getNextTaskId(task));
  const reopening: Change = { type: "task", id: task.id, fields: { done: false, done_at: null } };
  return nextTask && !nextTask.done ? [reopening, deleteRecord(nextTask)] : [reopening];
}
