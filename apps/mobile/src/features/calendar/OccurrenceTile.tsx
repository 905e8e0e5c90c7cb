import { radii, sizes, spacing } from "@mantel/theme";
import { Text, Touchable, useTheme } from "@mantel/ui";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { IsoDate } from "../../common/dates";
import {
  describeOccurrence,
  formatTimeAndNames,
  getEventTone,
  type Occurrence,
  useOpenOccurrence,
} from "../schedule";
import { useFormatter } from "../session";
import { useTable } from "../sync";

interface OccurrenceTileProps {
  occurrence: Occurrence;
  /** The day under which it is shown. */
  date: IsoDate;
  titleLineCount?: number;
  hasLocation?: boolean;
  /** Sets the title smaller, so that its words stay whole. */
  isNarrow?: boolean;
}

/** A tinted block that fills its parent's width, and its height if that is fixed. */
export function OccurrenceTile({
  occurrence,
  date,
  titleLineCount = 2,
  hasLocation,
  isNarrow,
}: OccurrenceTileProps): ReactElement {
  const formatter = useFormatter();
  const members = useTable("member");
  const openOccurrence = useOpenOccurrence();
  const { event } = occurrence;
  const tone = getEventTone(event, members);
  return (
    <Touchable
      aria-label={describeOccurrence(occurrence, date, members, formatter)}
      onPress={() => openOccurrence(occurrence)}
      style={[tileStyles.tile, { backgroundColor: useTheme().getTone(tone).tint }]}
    >
      <Text variant="caption" weight="bold" color={tone} numberOfLines={1} isTabular>
        {formatTimeAndNames(occurrence, date, members, formatter)}
      </Text>
      <Text variant={isNarrow ? "caption" : "bodySmall"} weight="bold" numberOfLines={titleLineCount}>
        {event.title}
      </Text>
      {hasLocation && event.location ? (
        <Text variant="caption" numberOfLines={1}>
          {event.location}
        </Text>
      ) : null}
    </Touchable>
  );
}

export const tileStyles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    overflow: "hidden",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
});
