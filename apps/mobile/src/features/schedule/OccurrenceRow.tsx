import { radii, spacing } from "@mantel/theme";
import { Icon, Row, Text, useTheme } from "@mantel/ui";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { IsoDate } from "../../common/dates";
import { findMembers, getMemberTone, MemberAvatars } from "../members";
import { useFormatter } from "../session";
import { useTable } from "../sync";

import { describeOccurrence } from "./describeOccurrence";
import type { Occurrence } from "./occurrences";
import { strings } from "./strings";
import { useOpenOccurrence } from "./useOpenOccurrence";

const TIME_WIDTHS = { 12: 72, 24: 48 };
const MAX_TIME_SCALE = 1.3;

interface OccurrenceRowProps {
  occurrence: Occurrence;
  /** The day under which the row is listed, which an occurrence may have started before. */
  date: IsoDate;
  /** Text before the location, such as "In 40 min" or "Until 15:45". */
  note?: string;
  emphasis?: "next" | "finished";
}

export function OccurrenceRow({ occurrence, date, note, emphasis }: OccurrenceRowProps): ReactElement {
  const { event } = occurrence;
  const openOccurrence = useOpenOccurrence();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const members = useTable("member");
  const participants = findMembers(members, event.participant_ids);
  const barColor = useTheme().getTone(
    emphasis === "finished" ? "neutral" : getMemberTone(participants[0]),
  ).main;
  const textColor = emphasis === "finished" ? "textMuted" : "text";
  const hasStartTime = !occurrence.isAllDay && occurrence.firstDate === date;
  const endsOnDate = !occurrence.isAllDay && occurrence.lastDate === date;
  const hasAlarm = event.reminders.some(({ kind }) => kind === "enhanced");
  const isRepeating = event.schedule.recurrence_rule !== null;
  const accessibilityLabel = [
    describeOccurrence(occurrence, date, members, formatter),
    note,
    emphasis === "finished" && strings.finished,
    hasAlarm && strings.hasAlarm,
    isRepeating && strings.repeats,
  ]
    .filter(Boolean)
    .join(", ");
  // A fixed width aligns the bars of a list, whatever the rows' times.
  const timeWidth =
    TIME_WIDTHS[formatter.region.uses24HourClock ? 24 : 12] * Math.min(fontScale, MAX_TIME_SCALE);

  return (
    <Row
      accessibilityLabel={accessibilityLabel}
      isHighlighted={emphasis === "next"}
      leading={
        <View style={styles.leading}>
          <View style={{ minWidth: timeWidth }}>
            {hasStartTime ? (
              <Text weight="bold" color={textColor} isTabular maxFontSizeMultiplier={MAX_TIME_SCALE}>
                {formatter.formatTime(occurrence.start)}
              </Text>
            ) : (
              <Text variant="caption" weight="bold" color="textMuted" maxFontSizeMultiplier={MAX_TIME_SCALE}>
                {endsOnDate
                  ? strings.until(formatter.formatTime(occurrence.end)).replace(" ", "\n")
                  : strings.allDay}
              </Text>
            )}
          </View>
          <View style={[styles.bar, { backgroundColor: barColor }]} />
        </View>
      }
      title={event.title}
      titleColor={textColor}
      isTitleBold
      titleAccessory={
        <>
          {hasAlarm ? <Icon name="alarm" size={16} color="primary" /> : null}
          {isRepeating ? <Icon name="repeat" size={16} /> : null}
        </>
      }
      subtitle={
        note || event.location ? (
          <Text variant="bodySmall" color="textMuted" numberOfLines={2}>
            {emphasis === "next" ? (
              <Text variant="bodySmall" weight="bold" color="primary">
                {note}
              </Text>
            ) : (
              note
            )}
            {note && event.location ? " · " : null}
            {event.location}
          </Text>
        ) : null
      }
      trailing={<MemberAvatars members={participants} />}
      onPress={() => openOccurrence(occurrence)}
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: { width: 4, height: 34, borderRadius: radii.pill },
});
