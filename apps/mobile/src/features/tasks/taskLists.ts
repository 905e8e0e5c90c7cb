import type { Records, TaskRecord } from "@mantel/sync";

import { addDays, type IsoDate } from "../../common/dates";
import { memoizeByIdentity } from "../../common/memoize";
import { compareCodeUnits, compareNames } from "../../common/text";
import { findCurrentMember } from "../members/logic";

export type TaskFilter = "mine" | "all" | "done";
export type TaskRecords = Pick<Records, "task" | "member">;

export interface TaskGroup {
  key: "overdue" | "today" | "later" | "done";
  tasks: TaskRecord[];
}

const AFTER_ALL_DATES = "9999";

/** By due date, with undated tasks last. */
const listOpenTasks = memoizeByIdentity((tasks: Records["task"]): TaskRecord[] =>
  [...tasks.values()]
    .filter((task) => !task.done)
    .sort(
      (first, second) =>
        compareCodeUnits(first.due_date ?? AFTER_ALL_DATES, second.due_date ?? AFTER_ALL_DATES) ||
        compareNames(first.title, second.title),
    ),
);

function listDoneTasks(tasks: Records["task"]): TaskRecord[] {
  return [...tasks.values()]
    .filter((task) => task.done)
    .sort((first, second) => compareCodeUnits(second.done_at ?? "", first.done_at ?? ""));
}

export function isOverdue(task: TaskRecord, today: IsoDate): boolean {
  return !task.done && task.due_date !== null && task.due_date < today;
}

export function listOwnTasks(tasks: Records["task"], memberId: string): TaskRecord[] {
  return listOpenTasks(tasks).filter((task) => task.assignee_id === memberId);
}

export function groupTasks(
  tasks: Records["task"],
  filter: TaskFilter,
  memberId: string,
  today: IsoDate,
): TaskGroup[] {
  if (filter === "done") {
    return [{ key: "done", tasks: listDoneTasks(tasks) }];
  }
  const openTasks = filter === "mine" ? listOwnTasks(tasks, memberId) : listOpenTasks(tasks);
  return [
    { key: "overdue", tasks: openTasks.filter((task) => isOverdue(task, today)) },
    { key: "today", tasks: openTasks.filter((task) => task.due_date === today) },
    { key: "later", tasks: openTasks.filter((task) => (task.due_date ?? AFTER_ALL_DATES) > today) },
  ];
}

/** Home's tasks: overdue ones, the member's own, and unassigned ones that are due by tomorrow. */
export function listRemainingTasks(records: TaskRecords, memberId: string, today: IsoDate): TaskRecord[] {
  const tomorrow = addDays(today, 1);
  return listOpenTasks(records.task).filter(
    (task) =>
      isOverdue(task, today) ||
      task.assignee_id === memberId ||
      ((task.due_date ?? AFTER_ALL_DATES) <= tomorrow &&
        !findCurrentMember(records.member, task.assignee_id)),
  );
}
