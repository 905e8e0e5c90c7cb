import { radii, spacing } from "@mantel/theme";
import { createStyles, Inline, Stack, Text, type TextProps, useTheme } from "@mantel/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { IsoDate } from "../../common/dates";
import { getDayOfMonth, formatTimeAndNames, getEventTone, type Occurrence } from "../schedule";
import { useFormatter } from "../session";
import { useTable } from "../sync";

import {
  type CalendarDay,
  type CalendarSelection,
  formatPeriodTitle,
  limitOccurrences,
} from "./calendarDays";
import { isSameMonth, splitIntoWeeks } from "./periods";
import { strings } from "./strings";

const MONTH_WIDTH = 920;
const WEEK_WIDTH = 560;
// These bound the bitmap, which a phone must hold in memory.
const MAX_MONTH_TILE_COUNT = 6;
const MAX_WEEK_TILE_COUNT = 12;

interface CalendarImageProps {
  selection: CalendarSelection;
  days: CalendarDay[];
  subtitle: string;
}

/** The month or week as it is shared: a fixed width, with every title written out. */
export function CalendarImage({ selection, days, subtitle }: CalendarImageProps): ReactElement {
  const styles = useStyles();
  const isMonth = selection.view === "month";
  return (
    <View style={[styles.image, { width: isMonth ? MONTH_WIDTH : WEEK_WIDTH }]}>
      <Inline justify="space-between" align="flex-end" gap="lg" paddingHorizontal="xs">
        <Stack isFlexible>
          <FixedText variant="display">{formatPeriodTitle(selection, useFormatter())}</FixedText>
          <FixedText color="textMuted" weight="semibold" numberOfLines={1}>
            {subtitle}
          </FixedText>
        </Stack>
        <FixedText variant="heading" color="primary">
          {strings.image.brand}
        </FixedText>
      </Inline>
      <View style={styles.card}>
        {isMonth ? <MonthTable days={days} month={selection.date} /> : <WeekTable days={days} />}
      </View>
    </View>
  );
}

/** The image looks the same whatever text size the sender's phone has. */
function FixedText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} {...props} />;
}

function MonthTable({ days, month }: { days: CalendarDay[]; month: IsoDate }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const weeks = splitIntoWeeks(days);
  return (
    <>
      <Inline>
        {weeks[0]?.map(({ date }) => (
          <View key={date} style={styles.weekday}>
            <FixedText variant="bodySmall" weight="bold" color="textMuted">
              {formatter.formatDate(date, "weekday")}
            </FixedText>
          </View>
        ))}
      </Inline>
      {weeks.map((week, index) => (
        <View key={index} style={[styles.row, styles.rowDivider]}>
          {week.map((day, dayIndex) => (
            <View
              key={day.date}
              style={[
                styles.monthCell,
                dayIndex > 0 && styles.cellDivider,
                day.holidayName ? styles.holiday : null,
              ]}
            >
              <Stack paddingHorizontal="xs">
                {isSameMonth(day.date, month) ? (
                  <FixedText variant="heading">{getDayOfMonth(day.date)}</FixedText>
                ) : (
                  <FixedText color="textMuted">{formatter.formatDate(day.date, "dayShortMonth")}</FixedText>
                )}
                <HolidayName name={day.holidayName} />
              </Stack>
              <Tiles day={day} isCompact />
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

function WeekTable({ days }: { days: CalendarDay[] }): ReactElement[] {
  const styles = useStyles();
  const formatter = useFormatter();
  return days.map((day, index) => (
    <View
      key={day.date}
      style={[
        styles.row,
        styles.weekRow,
        index > 0 && styles.rowDivider,
        day.holidayName ? styles.holiday : null,
      ]}
    >
      <View style={styles.weekRowLabel}>
        <FixedText variant="heading">{formatter.formatWeekdayAndDay(day.date, "shortWeekday")}</FixedText>
        <HolidayName name={day.holidayName} />
      </View>
      <View style={styles.weekTiles}>
        <Tiles day={day} />
        {day.occurrences.length === 0 ? (
          <FixedText color="textMuted">{strings.image.emptyDay}</FixedText>
        ) : null}
      </View>
    </View>
  ));
}

function HolidayName({ name }: { name: string | undefined }): ReactElement | null {
  return name ? (
    <FixedText variant="caption" weight="semibold" color="textMuted" numberOfLines={3}>
      {name}
    </FixedText>
  ) : null;
}

function Tiles({ day, isCompact = false }: { day: CalendarDay; isCompact?: boolean }): ReactElement {
  const { shown, hiddenCount } = limitOccurrences(
    day.occurrences,
    isCompact ? MAX_MONTH_TILE_COUNT : MAX_WEEK_TILE_COUNT,
  );
  return (
    <>
      {shown.map((occurrence) => (
        <Tile key={occurrence.key} occurrence={occurrence} date={day.date} isCompact={isCompact} />
      ))}
      {hiddenCount > 0 ? (
        <Stack paddingHorizontal="xs">
          <FixedText variant="bodySmall" weight="bold" color="primary">
            {strings.more(hiddenCount)}
          </FixedText>
        </Stack>
      ) : null}
    </>
  );
}

interface TileProps {
  occurrence: Occurrence;
  date: IsoDate;
  isCompact: boolean;
}

function Tile({ occurrence, date, isCompact }: TileProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const members = useTable("member");
  const tone = getEventTone(occurrence.event, members);
  const backgroundColor = useTheme().getTone(tone).tint;
  return (
    <View style={[isCompact ? styles.compactTile : styles.tile, { backgroundColor }]}>
      <FixedText variant={isCompact ? "caption" : "bodySmall"} weight="bold" color={tone} numberOfLines={2}>
        {formatTimeAndNames(occurrence, date, members, formatter)}
      </FixedText>
      <FixedText variant={isCompact ? "bodySmall" : "body"} weight="bold" numberOfLines={3}>
        {occurrence.event.title}
      </FixedText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  image: { gap: spacing.lg, padding: spacing.xl, backgroundColor: colors.background },
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  weekday: { flex: 1, padding: spacing.sm, paddingTop: spacing.md, paddingLeft: spacing.md },
  row: { flexDirection: "row" },
  rowDivider: { borderTopWidth: 1, borderColor: colors.border },
  cellDivider: { borderLeftWidth: 1, borderColor: colors.border },
  holiday: { backgroundColor: colors.surfaceMuted },
  monthCell: { width: `${100 / 7}%`, gap: spacing.xs, minHeight: 120, padding: 6 },
  weekRow: {
    alignItems: "center",
    gap: spacing.md,
    minHeight: 72,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  weekRowLabel: { width: 88 },
  weekTiles: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "stretch", gap: spacing.sm },
  compactTile: { paddingHorizontal: 6, paddingVertical: spacing.xs, borderRadius: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
}));
