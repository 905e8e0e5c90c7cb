import { radii, spacing, type Tone } from "@mantel/theme";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { useTheme } from "../base/theme";
import { Touchable } from "../base/Touchable";
import { Inline, Stack } from "../layout/Stack";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, message, onPress }: BannerProps): ReactElement {
  const style = [styles.banner, { backgroundColor: useTheme().getTone(tone).tint }];
  const content = (
    <>
      <Icon name={icon} size={24} color={tone} />
      <Stack isFlexible>
        <Text weight="bold">{title}</Text>
        {message ? <Text variant="bodySmall">{message}</Text> : null}
      </Stack>
      {onPress ? <Icon name="chevron-forward" size={18} color={tone} /> : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

/** One quiet line, for a state that needs no action. */
export function StatusLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Inline gap="sm" paddingHorizontal="xs">
      <Icon name={icon} size={18} />
      <Text variant="bodySmall" color="textMuted" aria-live="polite">
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
});
