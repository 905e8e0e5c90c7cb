import { radii, sizes, spacing } from "@mantel/theme";
import { createStyles, Dot, Text, Touchable } from "@mantel/ui";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import type { IsoDate } from "../../common/dates";
import { getDayOfMonth, getEventTone } from "../schedule";
import { useFormatter, useToday } from "../session";
import { useTable } from "../sync";

import { type CalendarDay, describeDay } from "./calendarDays";
import { isSameMonth, splitIntoWeeks } from "./periods";

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;
const NUMBER_SIZE = 32;
const MAX_FONT_SCALE = 1.4;
/** Below this window width, the page margins would leave a day narrower than a touch target. */
const MIN_WIDTH_WITH_MARGINS = 7 * sizes.touchTarget + 2 * (spacing.lg + spacing.xs + 1);

interface MonthGridProps {
  days: CalendarDay[];
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ days, selectedDate, onSelect }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_MARGINS;
  const weeks = splitIntoWeeks(days);
  return (
    <View style={[styles.card, isNarrow && styles.narrowCard]}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(({ date }) => (
          <View key={date} style={styles.weekday}>
            <Text variant="caption" weight="bold" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatter.formatDate(date, "narrowWeekday")}
            </Text>
          </View>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map((day) => (
            <DayCell key={day.date} day={day} selectedDate={selectedDate} onSelect={onSelect} />
          ))}
        </View>
      ))}
    </View>
  );
}

function DayCell({
  day,
  selectedDate,
  onSelect,
}: Omit<MonthGridProps, "days"> & { day: CalendarDay }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const members = useTable("member");
  const isToday = day.date === useToday();
  const isSelected = day.date === selectedDate;
  const monthColor = isSameMonth(day.date, selectedDate) ? "text" : "textMuted";
  const unselectedColor = isToday ? "primary" : monthColor;
  return (
    <Touchable
      aria-label={describeDay(day, formatter)}
      aria-selected={isSelected}
      onPress={() => onSelect(day.date)}
      style={styles.cell}
    >
      <View style={[styles.cellContent, day.holidayName ? styles.holiday : null]}>
        <View
          collapsable={false}
          style={[styles.number, isToday && styles.today, isSelected && styles.selected]}
        >
          <Text
            weight={isSelected || isToday ? "bold" : monthColor === "text" ? "semibold" : "regular"}
            color={isSelected ? "onPrimary" : unselectedColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isTabular
          >
            {getDayOfMonth(day.date)}
          </Text>
        </View>
        <View style={styles.dots}>
          {day.occurrences.slice(0, MAX_DOT_COUNT).map(({ key, event }) => (
            <Dot key={key} tone={getEventTone(event, members)} size={DOT_SIZE} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowCard: { marginHorizontal: -spacing.md, paddingHorizontal: 0 },
  week: { flexDirection: "row" },
  weekday: { flex: 1, alignItems: "center", paddingTop: spacing.sm, paddingBottom: spacing.xs },
  cell: { flex: 1, padding: 1 },
  cellContent: { alignItems: "center", gap: 3, paddingTop: 3, paddingBottom: 5, borderRadius: radii.tile },
  holiday: { backgroundColor: colors.surfaceMuted },
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: "row", gap: 2, height: DOT_SIZE },
}));
