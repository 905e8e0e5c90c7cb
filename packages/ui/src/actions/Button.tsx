import { radii, sizes, spacing } from "@mantel/theme";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { createStyles, useForeground } from "../base/theme";
import { Touchable } from "../base/Touchable";

const FOREGROUNDS = {
  primary: "onPrimary",
  danger: "onPrimary",
  outline: "text",
  surface: "text",
  link: "primary",
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof FOREGROUNDS;
  /** For headers and rows. */
  isCompact?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  isCompact,
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = FOREGROUNDS[variant];
  const indicatorColor = useForeground(color);
  const isSmallText = variant === "link" || (isCompact && variant === "surface");
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, styles[variant]]}
    >
      {isBusy ? (
        <ActivityIndicator color={indicatorColor} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant={isSmallText ? "bodySmall" : "body"} weight="bold" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    maxWidth: "100%",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: 1, borderColor: colors.controlBorder },
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
}));
