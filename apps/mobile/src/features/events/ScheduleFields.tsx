import { sizes, spacing } from "@mantel/theme";
import { FieldError, Icon, type IconName, Inline, RowGroup, SwitchRow, Text } from "@mantel/ui";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getDatePart, type LocalDateTime } from "../../common/dates";
import type { Form } from "../../common/useEditor";
import { RecurrenceRow } from "../schedule";
import { DateChip } from "../session";

import { checkSchedule, type EventDraft, getDraftSchedule, moveDraftStart } from "./draft";
import { strings } from "./strings";
import { TimeZoneRow } from "./TimeZoneRow";

const { editor } = strings;

interface ScheduleFieldsProps {
  form: Form<EventDraft>;
  /** False for a separate event, which stands for one occurrence of a series. */
  canRepeat: boolean;
}

export function ScheduleFields({ form: { draft, update }, canRepeat }: ScheduleFieldsProps): ReactElement {
  const schedule = getDraftSchedule(draft);
  const startDate = getDatePart(draft.start);
  return (
    <RowGroup>
      <SwitchRow
        icon="sunny-outline"
        title={editor.allDay}
        value={draft.isAllDay}
        onChange={(isAllDay) => update({ isAllDay })}
      />
      <DateTimeRow
        icon="time-outline"
        labels={editor.start}
        value={draft.start}
        hasTime={!draft.isAllDay}
        onChange={(start) => update(moveDraftStart(draft, start))}
      />
      <DateTimeRow
        icon="flag-outline"
        labels={editor.end}
        value={draft.end}
        hasTime={!draft.isAllDay}
        // A picked value is complete, so its error need not wait for Save.
        error={checkSchedule(schedule)}
        onChange={(end) => update({ end })}
      />
      {canRepeat ? (
        <RecurrenceRow
          rule={schedule.recurrence_rule}
          startDate={startDate}
          onChange={(rule) => update({ recurrence: rule ? { rule, startDate } : null })}
        />
      ) : null}
      {draft.isAllDay ? null : (
        <TimeZoneRow value={draft.timeZone} onChange={(timeZone) => update({ timeZone })} />
      )}
    </RowGroup>
  );
}

interface DateTimeRowProps {
  icon: IconName;
  labels: { row: string; date: string; time: string };
  value: LocalDateTime;
  hasTime: boolean;
  error?: string;
  onChange: (value: LocalDateTime) => void;
}

/** Its chips move under the label where they do not fit beside it. */
function DateTimeRow({ icon, labels, value, hasTime, error, onChange }: DateTimeRowProps): ReactElement {
  const [date, time] = value.split("T") as [string, string];
  const color = error ? "danger" : undefined;
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Inline gap="md">
          <Icon name={icon} color={color} />
          <Text weight="semibold" color={color}>
            {labels.row}
          </Text>
        </Inline>
        <View style={styles.chips}>
          <DateChip
            mode="date"
            title={labels.date}
            value={date}
            onSelect={(other) => onChange(`${other}T${time}`)}
          />
          {hasTime ? (
            <DateChip
              mode="time"
              title={labels.time}
              value={time}
              onSelect={(other) => onChange(`${date}T${other}`)}
            />
          ) : null}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: "center",
    minHeight: sizes.row,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 6,
  },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  chips: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.xs,
  },
});
