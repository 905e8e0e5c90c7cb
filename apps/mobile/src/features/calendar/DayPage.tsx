import { spacing } from "@mantel/theme";
import { RowGroup } from "@mantel/ui";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import type { LocalDateTime } from "../../common/dates";
import { useFormatter } from "../session";

import type { CalendarDay } from "./calendarDays";
import { layOutDay } from "./dayLayout";
import { HolidayRow } from "./HolidayRow";
import { HourGrid } from "./HourGrid";
import { OccurrenceTile } from "./OccurrenceTile";

/** The window width that each column of events needs at the default text size, its share of the margins included. */
const COLUMN_WIDTH = 104;
const MIN_COLUMN_COUNT = 2;

interface DayPageProps {
  day: CalendarDay;
  onAdd: (start: LocalDateTime) => void;
}

export function DayPage({ day, onAdd }: DayPageProps): ReactElement {
  const { timeZone } = useFormatter().region;
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / (COLUMN_WIDTH * fontScale)));
  const { allDayOccurrences, blocks } = layOutDay(day.occurrences, day.date, timeZone, maxColumnCount);
  return (
    <View style={styles.page}>
      {day.holidayName || allDayOccurrences.length > 0 ? (
        <ScrollView style={styles.allDay} contentContainerStyle={styles.allDayContent}>
          {day.holidayName ? (
            <RowGroup>
              <HolidayRow name={day.holidayName} />
            </RowGroup>
          ) : null}
          <View style={styles.tiles}>
            {allDayOccurrences.map((occurrence) => (
              <View key={occurrence.key} style={[styles.tile, { flexBasis: COLUMN_WIDTH * fontScale }]}>
                <OccurrenceTile occurrence={occurrence} date={day.date} />
              </View>
            ))}
          </View>
        </ScrollView>
      ) : null}
      <HourGrid date={day.date} blocks={blocks} onAdd={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  allDay: { flexGrow: 0, maxHeight: "35%" },
  allDayContent: { gap: spacing.xs },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: { flexGrow: 1, maxWidth: "100%" },
});
