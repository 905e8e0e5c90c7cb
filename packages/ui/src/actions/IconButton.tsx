import { fixedColors, radii, sizes } from "@mantel/theme";
import type { ReactElement } from "react";

import { Icon, type IconName } from "../base/Icon";
import { createStyles } from "../base/theme";
import { Touchable } from "../base/Touchable";

const FOREGROUNDS = {
  surface: "text",
  primary: "onPrimary",
  plain: "textMuted",
  /** On a saturated color or a camera preview. */
  overlay: { value: fixedColors.white },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof FOREGROUNDS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={FOREGROUNDS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  primary: { backgroundColor: colors.primary },
  plain: {},
  overlay: { backgroundColor: fixedColors.whiteOverlay },
}));
