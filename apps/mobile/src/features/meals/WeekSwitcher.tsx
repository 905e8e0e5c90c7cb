import { sizes } from "@mantel/theme";
import { IconButton, Inline, Text, Touchable } from "@mantel/ui";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { addDays, type DateRange, type IsoDate, MAX_DATE, MIN_DATE } from "../../common/dates";
import { useFormatter, useToday } from "../session";

import { strings } from "./strings";

interface WeekSwitcherProps {
  week: DateRange;
  /** Receives a date in the chosen week, or undefined for the current one. */
  onChange: (date: IsoDate | undefined) => void;
}

export function WeekSwitcher({ week, onChange }: WeekSwitcherProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const [previousDate, nextDate] = [addDays(week.startDate, -7), addDays(week.endDate, 7)];
  const year = week.endDate.slice(0, 4);
  const title = (
    <Text weight="bold" align="center" aria-live="polite">
      {`${formatter.formatDateRange(week)}${today.startsWith(year) ? "" : ` ${year}`}`}
    </Text>
  );
  return (
    <Inline>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={strings.planner.previousWeek}
        isDisabled={previousDate < MIN_DATE}
        onPress={() => onChange(previousDate)}
      />
      {week.startDate <= today && today <= week.endDate ? (
        <View style={styles.title}>{title}</View>
      ) : (
        <Touchable style={styles.title} onPress={() => onChange(undefined)}>
          {title}
          <Text variant="caption" weight="bold" color="primary">
            {strings.planner.thisWeek}
          </Text>
        </Touchable>
      )}
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={strings.planner.nextWeek}
        isDisabled={nextDate > MAX_DATE}
        onPress={() => onChange(nextDate)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: sizes.touchTarget },
});
