import type { TaskRecord } from "@mantel/sync";
import { Checkbox, Icon, Row, type RowProps, SwipeToDelete, Text } from "@mantel/ui";
import type { ReactElement } from "react";

import { convertToDate, countDaysBetween } from "../../common/dates";
import { useAppNavigation } from "../../common/navigation";
import { findCurrentMember, MemberAvatar } from "../members";
import { describeRecurrence } from "../schedule";
import { useFormatter, useToday } from "../session";
import { useDeleteWithUndo, useTable } from "../sync";

import { strings } from "./strings";
import { isOverdue } from "./taskLists";
import { useTaskToggle } from "./useTaskToggle";

/** The row of the Tasks screen, with the due date under the title. */
export function TaskRow({ task }: { task: TaskRecord }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo();
  const isLate = isOverdue(task, today);
  const { due_date, recurrence_rule, done_at } = task;
  const parts =
    task.done && done_at
      ? [
          strings.doneOn(
            formatter.formatRelativeDate(
              convertToDate(Date.parse(done_at), formatter.region.timeZone),
              today,
            ),
          ),
        ]
      : [
          due_date && due_date !== today && formatter.formatRelativeDate(due_date, today),
          due_date && recurrence_rule && describeRecurrence(recurrence_rule, due_date, formatter),
        ];
  const subtitle = parts.filter(Boolean).join(" · ");

  return (
    <SwipeToDelete key={task.id} onDelete={() => deleteWithUndo([task], strings.deleted(task.title))}>
      <BaseTaskRow
        task={task}
        subtitle={
          isLate ? (
            <Text variant="bodySmall" weight="bold" color="danger">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )
        }
      />
    </SwipeToDelete>
  );
}

/** The one-line row of Home. */
export function CompactTaskRow({ task }: { task: TaskRecord }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  if (task.due_date && isOverdue(task, today)) {
    return (
      <BaseTaskRow
        task={task}
        badge={{ tone: "danger", label: strings.daysLate(countDaysBetween(task.due_date, today)) }}
      />
    );
  }
  return (
    <BaseTaskRow
      task={task}
      value={task.due_date ? formatter.formatRelativeDate(task.due_date, today, "short") : undefined}
    />
  );
}

function BaseTaskRow({
  task,
  ...props
}: { task: TaskRecord } & Pick<RowProps, "subtitle" | "value" | "badge">): ReactElement {
  const navigation = useAppNavigation();
  const toggleTask = useTaskToggle();
  const assignee = findCurrentMember(useTable("member"), task.assignee_id);
  return (
    <Row
      {...props}
      leadingControl={<Checkbox label={task.title} isChecked={task.done} onChange={() => toggleTask(task)} />}
      title={task.title}
      titleColor={task.done ? "textMuted" : "text"}
      isTitleStruck={task.done}
      titleAccessory={task.recurrence_rule ? <Icon name="repeat" size={16} /> : null}
      value={props.value ?? (assignee || props.badge ? undefined : strings.anyone)}
      trailing={assignee ? <MemberAvatar member={assignee} /> : null}
      onPress={() => navigation.navigate("TaskEditor", { taskId: task.id })}
    />
  );
}
