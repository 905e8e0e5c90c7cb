import type { Reminder } from "@mantel/api";
import { Button, Chip, ChipGroup, Field, Icon, Row, RowGroup, SegmentedControl, TextField } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { commonStrings } from "../../common/strings";
import { useFormatter } from "../session";

import { KIND_ICONS } from "./kindIcons";
import { describeOffset, getPresetOffsets, parseOffset, splitOffset } from "./offsets";
import { strings } from "./strings";

const KINDS = ["normal", "enhanced"] as const;

interface ReminderFormProps {
  initialReminder: Reminder;
  /** The offsets of the event's other reminders. */
  usedOffsets: number[];
  isAllDay: boolean;
  onSave: (reminder: Reminder) => void;
  /** Absent for a new reminder. */
  onRemove?: () => void;
}

export function ReminderForm({
  initialReminder,
  usedOffsets,
  isAllDay,
  onSave,
  onRemove,
}: ReminderFormProps): ReactElement {
  const formatter = useFormatter();
  const presets = getPresetOffsets(isAllDay).filter((offset) => !usedOffsets.includes(offset));
  const [kind, setKind] = useState(initialReminder.kind);
  const [offset, setOffset] = useState(() => splitOffset(initialReminder.offset_minutes));
  const [isCustom, setIsCustom] = useState(!presets.includes(initialReminder.offset_minutes));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { offsetMinutes, error } = parseOffset(offset, usedOffsets);

  function selectPreset(preset: number): void {
    setOffset(splitOffset(preset));
    setIsCustom(false);
  }

  function submit(): void {
    setIsSubmitted(true);
    if (offsetMinutes !== undefined) {
      onSave({ kind, offset_minutes: offsetMinutes });
    }
  }

  return (
    <>
      <Field label={strings.editor.when}>
        <ChipGroup>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={describeOffset(preset, isAllDay, formatter)}
              isSelected={!isCustom && preset === offsetMinutes}
              onPress={() => selectPreset(preset)}
            />
          ))}
          <Chip label={strings.editor.other} isSelected={isCustom} onPress={() => setIsCustom(true)} />
        </ChipGroup>
      </Field>
      {isCustom ? (
        <>
          <SegmentedControl
            labels={strings.editor.units}
            value={offset.unit}
            onChange={(unit) => setOffset({ ...offset, unit })}
          />
          <TextField
            label={strings.editor.amountLabel(strings.editor.units[offset.unit])}
            value={offset.amountText}
            onChangeText={(amountText) => setOffset({ ...offset, amountText })}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            hint={
              isAllDay && offsetMinutes !== undefined
                ? describeOffset(offsetMinutes, true, formatter)
                : undefined
            }
            error={isSubmitted ? error : undefined}
          />
        </>
      ) : null}
      <RowGroup>
        {KINDS.map((option) => (
          <Row
            key={option}
            role="radio"
            isChecked={option === kind}
            icon={KIND_ICONS[option]}
            title={strings.kinds[option].label}
            subtitle={strings.kinds[option].hint}
            trailing={
              <Icon
                name={option === kind ? "radio-button-on" : "radio-button-off"}
                color={option === kind ? "primary" : "controlBorder"}
              />
            }
            onPress={() => setKind(option)}
          />
        ))}
      </RowGroup>
      <Button label={onRemove ? commonStrings.done : strings.editor.confirmAdd} onPress={submit} />
      {onRemove ? <Button label={strings.editor.remove} variant="outline" onPress={onRemove} /> : null}
    </>
  );
}
