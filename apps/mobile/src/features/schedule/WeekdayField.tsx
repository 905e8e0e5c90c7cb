import { radii, sizes } from "@mantel/theme";
import { createStyles, Field, Text, Touchable } from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useFormatter } from "../session";

import { formatWeekdayCode } from "./describeRecurrence";
import { getExplicitPattern, getWeekdayCode, WEEKDAY_CODES } from "./recurrence";
import type { RecurrencePartProps } from "./RecurrenceEndField";
import { sortWeekdayCodes } from "./recurrencePatterns";
import { strings } from "./strings";

const CIRCLE_SIZE = 40;

/** The weekday of the start stays selected, because the start is always the first occurrence. */
export function WeekdayField({ recurrence, startDate, onChange }: RecurrencePartProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const [hint, setHint] = useState<string>();
  const { firstWeekday } = formatter.region;
  const { byDay } = getExplicitPattern(recurrence, startDate);

  function toggleWeekday(code: string): void {
    const isStart = code === getWeekdayCode(startDate);
    setHint(isStart ? strings.form.startWeekday(formatWeekdayCode(code, "weekday", formatter)) : undefined);
    if (!isStart) {
      const codes = byDay.includes(code) ? byDay.filter((other) => other !== code) : [...byDay, code];
      // With an interval, WKST decides which days share a week. It defaults to Monday.
      const weekStart = firstWeekday === 1 ? null : WEEKDAY_CODES[firstWeekday];
      onChange({ byDay: sortWeekdayCodes(codes), byMonth: [], bySetPos: [], weekStart });
    }
  }

  return (
    <Field label={strings.form.days} hint={hint}>
      <View style={styles.week}>
        {sortWeekdayCodes(WEEKDAY_CODES, firstWeekday).map((code) => {
          const isSelected = byDay.includes(code);
          return (
            <Touchable
              key={code}
              role="checkbox"
              aria-label={formatWeekdayCode(code, "weekday", formatter)}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(code)}
              style={styles.target}
            >
              <View style={[styles.circle, isSelected && styles.selected]}>
                <Text
                  variant="bodySmall"
                  weight="bold"
                  color={isSelected ? "onPrimary" : "text"}
                  maxFontSizeMultiplier={1.6}
                >
                  {formatWeekdayCode(code, "narrowWeekday", formatter)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  // The margin lets seven full touch targets fit a window that is 320 wide.
  week: { flexDirection: "row", marginHorizontal: -10 },
  target: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: sizes.touchTarget },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
