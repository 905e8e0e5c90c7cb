import { randomUUID } from "node:crypto";

import type { Change } from "@mantel/api";
import { addDays } from "@mantel/mobile/src/common/dates";
import { createRecord, type WritableFields } from "@mantel/sync";

import type { DemoContext } from "./context";

export function buildDemoTasks({ household: { memberIds }, today }: DemoContext): Change[] {
  const tasks: (Partial<WritableFields<"task">> & { title: string })[] = [
    { title: "Sign the trip form", assignee_id: memberIds.ben, due_date: addDays(today, -1) },
    {
      title: "Take the bins out",
      assignee_id: memberIds.ana,
      due_date: today,
      recurrence_rule: "FREQ=WEEKLY",
    },
    { title: "Return library books", assignee_id: memberIds.cleo, due_date: addDays(today, 3) },
    { title: "Book the summer camp", assignee_id: memberIds.ana, due_date: addDays(today, 9) },
    { title: "Fix the garden gate" },
    {
      title: "Pay the swimming fees",
      assignee_id: memberIds.ben,
      done: true,
      done_at: `${addDays(today, -1)}T12:00:00Z`,
    },
  ];
  const defaults = { assignee_id: null, due_date: null, recurrence_rule: null, done: false, done_at: null };
  return tasks.map((task) => createRecord("task", randomUUID(), { ...defaults, ...task }));
}
