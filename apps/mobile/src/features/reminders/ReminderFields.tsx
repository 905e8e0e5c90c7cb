import { limits, type Reminder } from "@mantel/api";
import { Badge, Row, RowGroup, Section, Sheet, StatusLine } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { useFormatter } from "../session";

import { useRequestPermissions } from "./hooks";
import { KIND_ICONS } from "./kindIcons";
import { describeOffset, getDefaultOffset } from "./offsets";
import { ReminderForm } from "./ReminderForm";
import { strings } from "./strings";

const MAX_REMINDER_COUNT = limits.EventFields.reminders.maxItems;

interface ReminderFieldsProps {
  reminders: Reminder[];
  isAllDay: boolean;
  onChange: (reminders: Reminder[]) => void;
}

/** The "Reminders" section of the event editor. */
export function ReminderFields({ reminders, isAllDay, onChange }: ReminderFieldsProps): ReactElement {
  const formatter = useFormatter();
  const requestPermissions = useRequestPermissions();
  // `reminders.length` stands for a new reminder.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedReminder = editedIndex === null ? undefined : reminders[editedIndex];
  const otherReminders = reminders.filter((_, index) => index !== editedIndex);
  const usedOffsets = otherReminders.map((reminder) => reminder.offset_minutes);
  const isFull = reminders.length >= MAX_REMINDER_COUNT;

  function saveReminder(reminder: Reminder): void {
    setEditedIndex(null);
    onChange(
      [...otherReminders, reminder].sort((first, second) => second.offset_minutes - first.offset_minutes),
    );
    void requestPermissions(reminder.kind);
  }

  function removeReminder(): void {
    setEditedIndex(null);
    onChange(otherReminders);
  }

  return (
    <Section title={strings.title} variant="label">
      <RowGroup>
        {reminders.map(({ kind, offset_minutes }, index) => (
          <Row
            key={index}
            icon={KIND_ICONS[kind]}
            title={describeOffset(offset_minutes, isAllDay, formatter)}
            trailing={
              kind === "enhanced" ? <Badge label={strings.kinds.enhanced.label} tone="primary" /> : null
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {isFull ? null : (
          <Row
            icon="add"
            title={strings.editor.add}
            titleColor="primary"
            isTitleBold
            onPress={() => setEditedIndex(reminders.length)}
          />
        )}
      </RowGroup>
      {isFull ? (
        <StatusLine icon="information-circle-outline" text={strings.editor.full(MAX_REMINDER_COUNT)} />
      ) : null}
      {editedIndex === null ? null : (
        <Sheet title={strings.editor.sheetTitle} onClose={() => setEditedIndex(null)}>
          <ReminderForm
            initialReminder={
              editedReminder ?? { kind: "normal", offset_minutes: getDefaultOffset(isAllDay, usedOffsets) }
            }
            usedOffsets={usedOffsets}
            isAllDay={isAllDay}
            onSave={saveReminder}
            onRemove={editedReminder && removeReminder}
          />
        </Sheet>
      )}
    </Section>
  );
}
