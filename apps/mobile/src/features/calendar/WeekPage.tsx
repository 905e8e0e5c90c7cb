import { radii, spacing } from "@mantel/theme";
import { createStyles, Text, Touchable } from "@mantel/ui";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { IsoDate } from "../../common/dates";
import { useFormatter, useToday } from "../session";

import { type CalendarDay, describeDay, limitOccurrences } from "./calendarDays";
import { OccurrenceTile } from "./OccurrenceTile";
import { PageScrollView } from "./PageScrollView";
import { strings } from "./strings";

const MAX_TILE_COUNT = 3;
/** The window width that two columns need at the default text size. */
const TWO_COLUMN_WIDTH = 280;

interface WeekPageProps {
  days: CalendarDay[];
  onOpenDay: (date: IsoDate) => void;
}

export function WeekPage({ days, onOpenDay }: WeekPageProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width / fontScale >= TWO_COLUMN_WIDTH ? "50%" : "100%";
  return (
    <PageScrollView>
      <View style={styles.grid}>
        {days.map((day) => (
          <View key={day.date} style={[styles.cell, { width: columnWidth }]}>
            <DayBox day={day} onOpenDay={onOpenDay} />
          </View>
        ))}
      </View>
    </PageScrollView>
  );
}

function DayBox({ day, onOpenDay }: Omit<WeekPageProps, "days"> & { day: CalendarDay }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const isToday = day.date === useToday();
  const { shown, hiddenCount } = limitOccurrences(day.occurrences, MAX_TILE_COUNT);
  return (
    <View style={styles.box}>
      {/* The button lies behind the tiles, because screen readers cannot reach a nested control. */}
      <Touchable
        aria-label={describeDay(day, formatter)}
        onPress={() => onOpenDay(day.date)}
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          day.holidayName ? styles.holiday : null,
          isToday && styles.today,
        ]}
      />
      <View aria-hidden style={styles.label}>
        <Text weight="bold" color={isToday ? "primary" : "text"}>
          {formatter.formatWeekdayAndDay(day.date, "shortWeekday")}
        </Text>
        {day.holidayName ? (
          <Text variant="bodySmall" color="textMuted" numberOfLines={2}>
            {day.holidayName}
          </Text>
        ) : null}
      </View>
      {shown.map((occurrence) => (
        <View key={occurrence.key}>
          <OccurrenceTile occurrence={occurrence} date={day.date} />
        </View>
      ))}
      {hiddenCount > 0 ? (
        <View aria-hidden style={styles.label}>
          <Text variant="bodySmall" weight="bold" color="primary">
            {strings.more(hiddenCount)}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
  box: { flexGrow: 1, gap: spacing.xs, minHeight: 116, padding: spacing.sm },
  background: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  holiday: { backgroundColor: colors.surfaceMuted },
  today: { borderWidth: 2, borderColor: colors.primary },
  label: { paddingHorizontal: 6, paddingTop: 2, pointerEvents: "none" },
}));
