import { radii, spacing } from "@mantel/theme";
import { Icon, Row, Text, useIsCramped, useTheme } from "@mantel/ui";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { IsoDate } from "../../common/dates";
import { findMembers, MemberAvatars } from "../members";
import { useFormatter } from "../session";
import { useTable } from "../sync";

import { describeOccurrence, formatTimeAndNames, formatTimeOnDate, getEventTone } from "./describeOccurrence";
import type { Occurrence } from "./occurrences";
import { strings } from "./strings";
import { useOpenOccurrence } from "./useOpenOccurrence";

const TIME_COLUMN_WIDTH = 48;
/** With larger text, the time and the names go under the title, which then has the full width. */
const MAX_COLUMN_FONT_SCALE = 1.3;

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
  const members = useTable("member");
  const isCramped = useIsCramped();
  const hasColumns = useWindowDimensions().fontScale <= MAX_COLUMN_FONT_SCALE;
  const isFinished = emphasis === "finished";
  const barColor = useTheme().getTone(isFinished ? "neutral" : getEventTone(event, members)).main;
  const hasAlarm = event.reminders.some(({ kind }) => kind === "enhanced");
  const isRepeating = event.schedule.recurrence_rule !== null;
  const labelParts = [
    describeOccurrence(occurrence, date, members, formatter),
    note,
    isFinished && strings.finished,
    hasAlarm && strings.hasAlarm,
    isRepeating && strings.repeats,
  ];

  return (
    <Row
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      isHighlighted={emphasis === "next"}
      leading={
        <View style={styles.leading}>
          {hasColumns ? <TimeColumn occurrence={occurrence} date={date} emphasis={emphasis} /> : null}
          <View style={[styles.bar, { backgroundColor: barColor }]} />
        </View>
      }
      title={event.title}
      titleColor={isFinished ? "textMuted" : "text"}
      isTitleBold
      titleAccessory={
        <>
          {hasAlarm ? <Icon name="alarm" size={16} color="primary" /> : null}
          {isRepeating ? <Icon name="repeat" size={16} /> : null}
        </>
      }
      subtitle={
        <>
          {hasColumns ? null : (
            <Text variant="bodySmall" weight="semibold" color="textMuted">
              {formatTimeAndNames(occurrence, date, members, formatter)}
            </Text>
          )}
          <NoteLine note={note} location={event.location} isEmphasized={emphasis === "next"} />
        </>
      }
      trailing={
        hasColumns ? (
          <MemberAvatars members={findMembers(members, event.participant_ids)} maxCount={isCramped ? 2 : 3} />
        ) : null
      }
      onPress={() => openOccurrence(occurrence)}
    />
  );
}

/** "am" or "pm" goes under the time, so that the column has one width and the bars of a list align. */
function TimeColumn({ occurrence, date, emphasis }: Omit<OccurrenceRowProps, "note">): ReactElement {
  const text = formatTimeOnDate(occurrence, date, useFormatter());
  const width = TIME_COLUMN_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const hasStartTime = !occurrence.isAllDay && occurrence.firstDate === date;
  const [time, dayPeriod] = text.split("\u00a0");
  const caption = hasStartTime ? dayPeriod : text.replace("\u00a0", " ");
  return (
    <View style={{ width }}>
      {hasStartTime ? (
        <Text
          weight="bold"
          color={emphasis === "finished" ? "textMuted" : "text"}
          isTabular
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        >
          {time}
        </Text>
      ) : null}
      {caption ? (
        <Text variant="caption" weight="bold" color="textMuted" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

interface NoteLineProps {
  note: string | undefined;
  location: string | null;
  isEmphasized: boolean;
}

function NoteLine({ note, location, isEmphasized }: NoteLineProps): ReactElement | null {
  if (!note && !location) {
    return null;
  }
  return (
    <Text variant="bodySmall" color="textMuted" numberOfLines={2}>
      {isEmphasized ? (
        <Text variant="bodySmall" weight="bold" color="primary">
          {note}
        </Text>
      ) : (
        note
      )}
      {note && location ? " · " : null}
      {location}
    </Text>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: { width: 4, height: 34, borderRadius: radii.pill },
});
