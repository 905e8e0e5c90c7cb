import { radii, spacing } from "@mantel/theme";
import { Icon, Row, Text, useTheme } from "@mantel/ui";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IsoDate } from "../../common/dates";
import { useAppNavigation } from "../../common/navigation";
import { findMembers, getMemberTone, MemberAvatars } from "../members";
import { useFormatter } from "../session";
import { useTable } from "../sync";

import type { Occurrence } from "./occurrences";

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
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const participants = findMembers(useTable("member"), event.participant_ids);
  const barColor = useTheme().getTone(
    emphasis === "finished" ? "neutral" : getMemberTone(participants[0]),
  ).main;
  const textColor = emphasis === "finished" ? "textMuted" : "text";
  const hasStartTime = !occurrence.isAllDay && occurrence.firstDate === date;
  const endsOnDate = !occurrence.isAllDay && occurrence.lastDate === date;

  return (
    <Row
      isHighlighted={emphasis === "next"}
      leading={
        <View style={styles.leading}>
          <View style={styles.time}>
            {hasStartTime ? (
              <Text weight="bold" color={textColor} isTabular maxFontSizeMultiplier={1.3}>
                {formatter.formatTime(occurrence.start)}
              </Text>
            ) : (
              <Text variant="caption" weight="bold" color="textMuted" maxFontSizeMultiplier={1.3}>
                {endsOnDate ? `Until\n${formatter.formatTime(occurrence.end)}` : "All day"}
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
          {event.reminders.some(({ kind }) => kind === "enhanced") ? (
            <Icon name="alarm" size={16} color="primary" />
          ) : null}
          {event.schedule.recurrence_rule ? <Icon name="repeat" size={16} /> : null}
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
      onPress={() => navigation.navigate("EventDetail", { eventId: event.id, date: occurrence.date })}
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  time: { minWidth: 48 },
  bar: { width: 4, height: 34, borderRadius: radii.pill },
});
