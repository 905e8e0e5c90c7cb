import type { TaskRecord } from "@mantel/sync";
import { showToast } from "@mantel/ui";

import { commonStrings } from "../../common/strings";
import { useActiveHousehold, useFormatter, useServices, useToday } from "../session";

import { completeTask, findNextDue, reopenTask } from "./completion";
import { strings } from "./strings";

/** Returns a function that completes or reopens a task. A completed task leaves the list, so it offers Undo. */
export function useTaskToggle(): (task: TaskRecord) => void {
  const { engine } = useActiveHousehold();
  const { clock, haptics } = useServices();
  const formatter = useFormatter();
  const today = useToday();

  return (task) => {
    const reopen = (): void => engine.mutate(reopenTask(task, engine.store.getState().records.task));
    haptics.playLightImpact();
    if (task.done) {
      reopen();
      return;
    }
    engine.mutate(completeTask(task, clock.getTime(), today));
    const next = findNextDue(task, today);
    const message = next
      ? strings.completedWithNext(task.title, formatter.formatRelativeDate(next.date, today, "short"))
      : strings.completed(task.title);
    showToast(message, { label: commonStrings.undo, onPress: reopen });
  };
}
