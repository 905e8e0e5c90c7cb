import { radii, spacing, textSizes } from "@mantel/theme";
import { createStyles, Dot, Text, Touchable, useBottomPadding, useOverlays } from "@mantel/ui";
import { type ReactElement, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import type { IsoDate, LocalDateTime } from "../../common/dates";
import { formatTimeAndNames, useOpenOccurrence } from "../schedule";
import { useFormatter, useNow, useToday } from "../session";
import { useTable } from "../sync";

import { DAY_MINUTE_COUNT, type DayBlock, getMinuteOfDay } from "./dayLayout";
import { OccurrenceTile, tileStyles } from "./OccurrenceTile";
import { strings } from "./strings";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const HOUR_HEIGHT = 64;
const LABEL_WIDTH = 56;
const MAX_LABEL_SCALE = 1.1;
const MAX_FONT_SCALE = 2;
const MORNING_MINUTE = 8 * 60;
const NARROW_BLOCK_WIDTH = 150;
const NOW_DOT_SIZE = 8;

interface HourGridProps {
  date: IsoDate;
  blocks: DayBlock[];
  onAdd: (start: LocalDateTime) => void;
}

export function HourGrid({ date, blocks, onAdd }: HourGridProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const bottomPadding = useBottomPadding();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const now = useNow();
  const nowMinute = date === useToday() ? getMinuteOfDay(now, date, formatter.region.timeZone) : undefined;
  const hourHeight = HOUR_HEIGHT * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const getY = (minute: number): number => (minute / 60) * hourHeight;

  function scrollToFirstOfInterest(): void {
    // An event from the night before would hide the day's own.
    const firstMinute = blocks.find((block) => block.startMinute > 0)?.startMinute ?? blocks[0]?.startMinute;
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const hour = Math.floor((nowMinute ?? firstMinute ?? MORNING_MINUTE) / 60);
      scrollRef.current?.scrollTo({ y: Math.max(hour - 1, 0) * hourHeight, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={(_, height) => height > 0 && scrollToFirstOfInterest()}
      style={styles.card}
      contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom: bottomPadding }}
    >
      <View style={{ height: getY(DAY_MINUTE_COUNT) }}>
        {HOURS.map((hour) => {
          const start = `${date}T${String(hour).padStart(2, "0")}:00`;
          const time = formatter.formatLocalTime(start);
          return (
            <Touchable
              key={hour}
              aria-label={strings.addEventAt(time)}
              onPress={() => onAdd(start)}
              style={[styles.hour, { height: hourHeight }]}
            >
              <View style={styles.hourLabel}>
                <Text
                  variant="caption"
                  color="textMuted"
                  align="right"
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                  isTabular
                >
                  {formatter.region.uses24HourClock ? time : time.replace(":00", "")}
                </Text>
              </View>
              <View style={styles.hourLine} />
            </Touchable>
          );
        })}
        {/* Behind the blocks, so that it strikes through no title. */}
        {nowMinute === undefined ? null : (
          <View style={[styles.now, { top: getY(nowMinute) - NOW_DOT_SIZE / 2 }]}>
            <Dot tone="primary" size={NOW_DOT_SIZE} />
            <View style={styles.nowLine} />
          </View>
        )}
        <View style={styles.blocks}>
          {blocks.map((block) => (
            <Block
              key={block.occurrences[0].key}
              block={block}
              date={date}
              top={getY(block.startMinute)}
              height={getY(block.endMinute - block.startMinute)}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

interface BlockProps {
  block: DayBlock;
  date: IsoDate;
  top: number;
  height: number;
}

function Block({ block, date, top, height }: BlockProps): ReactElement {
  const styles = useStyles();
  const { occurrences, columnIndex, columnSpan, columnCount } = block;
  const left = `${(100 * columnIndex) / columnCount}%` as const;
  const width = `${(100 * columnSpan) / columnCount}%` as const;
  // The grid grows with the text size, so the lines that fit depend only on the duration.
  const unscaledHeight = ((block.endMinute - block.startMinute) / 60) * HOUR_HEIGHT;
  const titleHeight = unscaledHeight - textSizes.caption.lineHeight - 2 * spacing.xs;
  const lineCount = Math.max(Math.floor(titleHeight / textSizes.bodySmall.lineHeight), 1);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isNarrow = (windowWidth * columnSpan) / columnCount < NARROW_BLOCK_WIDTH * fontScale;
  const hasLocation = lineCount > (columnSpan === columnCount ? 1 : 2);
  return (
    <View style={[styles.block, { top, height, left, width }]}>
      {occurrences.length > 1 ? (
        <OverflowTile block={block} date={date} lineCount={lineCount} />
      ) : (
        <OccurrenceTile
          occurrence={occurrences[0]}
          date={date}
          titleLineCount={hasLocation ? lineCount - 1 : lineCount}
          hasLocation={hasLocation}
          isNarrow={isNarrow}
        />
      )}
    </View>
  );
}

/** Stands for the events that have no column of their own, and opens their list. */
function OverflowTile({
  block: { occurrences },
  date,
  lineCount,
}: Pick<BlockProps, "block" | "date"> & { lineCount: number }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const members = useTable("member");
  const openOccurrence = useOpenOccurrence();
  const { showMenu } = useOverlays();
  const title = strings.moreEvents(occurrences.length, formatter.formatTime(occurrences[0].start));
  const items = occurrences.map((occurrence) => ({
    label: occurrence.event.title,
    hint: formatTimeAndNames(occurrence, date, members, formatter),
    onPress: () => openOccurrence(occurrence),
  }));
  return (
    <Touchable
      aria-label={title}
      onPress={() => showMenu({ title, items })}
      style={[tileStyles.tile, styles.overflow]}
    >
      <Text variant="caption" weight="bold" color="textMuted" numberOfLines={1}>
        {strings.more(occurrences.length)}
      </Text>
      {occurrences.slice(0, lineCount).map(({ key, event }) => (
        <Text key={key} variant="caption" weight="bold" numberOfLines={1}>
          {event.title}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hour: { flexDirection: "row", alignItems: "flex-start" },
  hourLabel: { width: LABEL_WIDTH, paddingRight: spacing.sm, marginTop: -textSizes.caption.lineHeight / 2 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  blocks: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: LABEL_WIDTH,
    right: spacing.xs,
    pointerEvents: "box-none",
  },
  block: { position: "absolute", paddingTop: 2, paddingRight: 2 },
  overflow: { backgroundColor: colors.surfaceMuted },
  now: {
    position: "absolute",
    left: LABEL_WIDTH - NOW_DOT_SIZE,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.primary },
}));
