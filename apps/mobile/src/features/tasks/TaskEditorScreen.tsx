import { limits } from "@mantel/api";
import { type TaskRecord } from "@mantel/sync";
import { DeleteRow, Chip, ChipGroup, RowGroup, Section, SwitchRow, TitleField } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { addDays, type IsoDate } from "../../common/dates";
import type { ScreenProps } from "../../common/navigation";
import { DeletedScreen, EditorScreen } from "../../common/StackScreen";
import { cleanLine } from "../../common/text";
import { useEditor } from "../../common/useEditor";
import { checkRequiredText } from "../../common/validation";
import { MemberChip, useCurrentMembers } from "../members";
import { alignRecurrenceRule, RecurrenceRow } from "../schedule";
import { useActiveHousehold, useDatePicker, useFormatter, useToday } from "../session";
import { useDeleteWithUndo, useRecordSaver, useRecord } from "../sync";

import { strings } from "./strings";
import { useTaskToggle } from "./useTaskToggle";

const { editor } = strings;

export function TaskEditorScreen({ route }: ScreenProps<"TaskEditor">): ReactElement {
  const { taskId } = route.params;
  const [original] = useState(useRecord("task", taskId));
  return taskId && !original ? <DeletedScreen /> : <TaskEditor original={original} />;
}

function TaskEditor({ original }: { original: TaskRecord | undefined }): ReactElement {
  const { memberId } = useActiveHousehold();
  const members = useCurrentMembers();
  const today = useToday();
  const saveRecord = useRecordSaver("task");
  const toggleTask = useTaskToggle();
  const deleteWithUndo = useDeleteWithUndo();
  const current = useRecord("task", original?.id);
  const { draft, update, errors, validate, close } = useEditor(
    () => ({
      title: original?.title ?? "",
      assignee_id: original ? original.assignee_id : memberId,
      due_date: original?.due_date ?? null,
      recurrence_rule: original?.recurrence_rule ?? null,
      done: original?.done ?? false,
    }),
    ({ title }) => ({ title: checkRequiredText(title, limits.TaskFields.title, editor.titleRequired) }),
  );

  function setDueDate(due_date: IsoDate | null): void {
    const rule = draft.recurrence_rule;
    update({
      due_date,
      recurrence_rule: rule && due_date && alignRecurrenceRule(rule, draft.due_date ?? due_date, due_date),
    });
  }

  function setRecurrenceRule(recurrence_rule: string | null): void {
    // A rule counts from the due date, so a repeating task needs one.
    update({ recurrence_rule, due_date: draft.due_date ?? (recurrence_rule && today) });
  }

  function saveTask(): void {
    if (!validate()) {
      return;
    }
    // Completing goes through the toggle, which also creates a repeating task's next one.
    const fields = {
      ...draft,
      title: cleanLine(draft.title),
      done: original?.done ?? false,
      done_at: original?.done_at ?? null,
    };
    saveRecord(original, fields);
    if (original && draft.done !== original.done) {
      toggleTask({ ...original, ...fields });
    }
    close();
  }

  return (
    <EditorScreen
      title={original ? editor.editTitle : editor.newTitle}
      onSave={saveTask}
      isRecordDeleted={original && !current}
    >
      <TitleField
        label={editor.title}
        placeholder={editor.titlePlaceholder}
        autoFocus={!original}
        value={draft.title}
        onChangeText={(title) => update({ title })}
        error={errors.title}
      />
      <Section title={editor.who} variant="label">
        <ChipGroup>
          <Chip
            label={strings.anyone}
            isSelected={!members.some(({ id }) => id === draft.assignee_id)}
            onPress={() => update({ assignee_id: null })}
          />
          {members.map((member) => (
            <MemberChip
              key={member.id}
              member={member}
              isSelected={member.id === draft.assignee_id}
              onPress={() => update({ assignee_id: member.id })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={editor.due} variant="label">
        <DueDateChips value={draft.due_date} onChange={setDueDate} />
      </Section>
      <RowGroup>
        <RecurrenceRow
          rule={draft.recurrence_rule}
          startDate={draft.due_date ?? today}
          onChange={setRecurrenceRule}
        />
      </RowGroup>
      {original ? (
        <RowGroup>
          <SwitchRow
            icon="checkmark-circle-outline"
            title={editor.done}
            value={draft.done}
            onChange={(done) => update({ done })}
          />
          <DeleteRow
            label={editor.delete}
            onPress={() => {
              close();
              deleteWithUndo([original], strings.deleted(original.title));
            }}
          />
        </RowGroup>
      ) : null}
    </EditorScreen>
  );
}

function DueDateChips({
  value,
  onChange,
}: {
  value: IsoDate | null;
  onChange: (date: IsoDate | null) => void;
}): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const [picker, openPicker] = useDatePicker();
  const presets = [
    { label: editor.noDate, date: null },
    { label: editor.today, date: today },
    { label: editor.tomorrow, date: addDays(today, 1) },
  ];
  const customDate = presets.some(({ date }) => date === value) ? null : value;
  return (
    <ChipGroup>
      {presets.map(({ label, date }) => (
        <Chip key={label} label={label} isSelected={date === value} onPress={() => onChange(date)} />
      ))}
      <Chip
        label={customDate ? formatter.formatRelativeDate(customDate, today, "short") : editor.pickDate}
        isSelected={customDate !== null}
        onPress={() =>
          openPicker({ mode: "date", title: editor.dueDate, value: value ?? today, onSelect: onChange })
        }
      />
      {picker}
    </ChipGroup>
  );
}
