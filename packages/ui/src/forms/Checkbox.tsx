import { radii, sizes } from "@mantel/theme";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../base/Icon";
import { createStyles } from "../base/theme";
import { Touchable } from "../base/Touchable";

/** The drawing of a checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked ? <Icon name="checkmark" size={16} color="onPrimary" /> : null}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { width: sizes.touchTarget, height: sizes.row, alignItems: "center", justifyContent: "center" },
  circle: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checked: { borderWidth: 0, backgroundColor: colors.secondary },
}));
