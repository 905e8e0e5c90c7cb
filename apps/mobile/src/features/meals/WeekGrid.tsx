import { radii, spacing } from "@mantel/theme";
import { createStyles, Text } from "@mantel/ui";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import type { IsoDate } from "../../common/dates";
import { useFormatter, useToday } from "../session";

import type { DragController } from "./DragController";
import { type SlotKey, SLOTS } from "./mealSlots";
import { SlotCell } from "./SlotCell";
import { strings } from "./strings";

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;
const DAY_WIDTH = 44;

interface WeekGridProps {
  dates: readonly IsoDate[];
  /** Without it, the slots can only be pressed. */
  controller?: DragController;
  onPressSlot: (key: SlotKey) => void;
}

export function WeekGrid({ dates, controller, onPressSlot }: WeekGridProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const isStacked = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;

  return (
    <View style={styles.grid}>
      {isStacked ? null : (
        <View aria-hidden style={styles.headings}>
          {SLOTS.map((slot) => (
            <View key={slot} style={styles.heading}>
              <Text variant="caption" weight="bold" color="textMuted">
                {strings.slots[slot]}
              </Text>
            </View>
          ))}
        </View>
      )}
      {dates.map((date) => (
        <View key={date} style={[styles.row, isStacked && styles.stackedRow]}>
          <View aria-hidden style={[styles.day, date === today && styles.today]}>
            <Text
              variant="caption"
              weight="bold"
              color={date === today ? "primary" : "textMuted"}
              maxFontSizeMultiplier={1.3}
            >
              {formatter.formatDate(date, "shortWeekday")}
            </Text>
            <Text
              weight="bold"
              isTabular
              color={date === today ? "primary" : "text"}
              maxFontSizeMultiplier={1.3}
            >
              {Number(date.slice(8))}
            </Text>
          </View>
          <View style={[styles.slots, { flexDirection: isStacked ? "column" : "row" }]}>
            {SLOTS.map((slot) => (
              <SlotCell
                key={slot}
                date={date}
                slot={slot}
                controller={controller}
                hasLabel={isStacked}
                onPress={onPressSlot}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { marginHorizontal: -spacing.xs },
  headings: { flexDirection: "row", paddingLeft: DAY_WIDTH, paddingBottom: 2 },
  heading: { flex: 1, paddingLeft: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
  stackedRow: { alignItems: "flex-start", paddingBottom: spacing.md },
  day: { width: DAY_WIDTH, alignItems: "center", paddingVertical: spacing.sm, borderRadius: radii.field },
  today: { backgroundColor: colors.primaryTint },
  slots: { flex: 1 },
}));
