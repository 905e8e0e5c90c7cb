import { durations, radii } from "@mantel/theme";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createStyles } from "../base/theme";
import { Row, type RowProps } from "../data/Row";

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, "icon" | "title" | "subtitle" | "isDisabled"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is a switch over its whole width. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.short }) }],
    }),
    [value],
  );
  return (
    <Row
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 50,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
