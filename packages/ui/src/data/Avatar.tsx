import { radii, type Tone } from "@mantel/theme";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../base/Icon";
import { Text } from "../base/Text";
import { useTheme } from "../base/theme";

const SIZES = {
  small: { diameter: 26, variant: "caption" },
  medium: { diameter: 40, variant: "body" },
  large: { diameter: 72, variant: "title" },
} as const;

export interface AvatarProps {
  name: string;
  tone: Tone;
  size?: keyof typeof SIZES;
  /** Shows a check mark instead of the initial. */
  isChecked?: boolean;
}

export function Avatar({ name, tone, size = "small", isChecked }: AvatarProps): ReactElement {
  const { diameter, variant } = SIZES[size];
  const backgroundColor = useTheme().getTone(tone).main;
  return (
    <View
      role="img"
      aria-label={name}
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      {isChecked ? (
        <Icon name="checkmark" size={16} color="onPrimary" />
      ) : (
        <Text variant={variant} weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {Array.from(name.trim())[0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

/** Shows up to `maxCount` circles; with more avatars, the last circle is their remaining count. */
export function AvatarGroup({
  avatars,
  maxCount = 3,
}: {
  avatars: AvatarProps[];
  maxCount?: number;
}): ReactElement {
  const shownCount = avatars.length > maxCount ? maxCount - 1 : avatars.length;
  const backgroundColor = useTheme().colors.surfaceMuted;
  return (
    <View style={styles.group}>
      {avatars.slice(0, shownCount).map((avatar, index) => (
        <Avatar key={index} {...avatar} />
      ))}
      {shownCount < avatars.length ? (
        <View style={[styles.circle, styles.remainder, { backgroundColor }]}>
          <Text variant="caption" weight="bold" color="textMuted" maxFontSizeMultiplier={1.2}>
            +{avatars.length - shownCount}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  group: { flexDirection: "row", gap: 3 },
  remainder: { minWidth: SIZES.small.diameter, height: SIZES.small.diameter },
});
