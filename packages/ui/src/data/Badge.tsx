import { radii, spacing, type Tone } from "@mantel/theme";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { useTheme } from "../base/theme";

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().getTone(tone).tint }]}>
      <Text variant="caption" weight="bold" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: useTheme().getTone(tone).tint }]}>
      <Icon name={icon} size={20} color={tone} />
    </View>
  );
}

export function Dot({ tone, size = 10 }: { tone: Tone; size?: number }): ReactElement {
  const backgroundColor = useTheme().getTone(tone).main;
  return <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }} />;
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
  tile: { width: 40, height: 40, alignItems: "center", justifyContent: "center", borderRadius: radii.tile },
});
