import { type Accent, accents, radii, sizes } from "@mantel/theme";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../base/Icon";
import { useTheme } from "../base/theme";
import { Touchable } from "../base/Touchable";

// A narrow screen wraps into two equal lines.
const HALVES = [accents.slice(0, accents.length / 2), accents.slice(accents.length / 2)];

interface AccentPickerProps {
  value: Accent;
  onChange: (accent: Accent) => void;
}

/** Each swatch is labelled with its accent's name. */
export function AccentPicker({ value, onChange }: AccentPickerProps): ReactElement {
  const { getTone } = useTheme();
  return (
    <View role="radiogroup" style={styles.group}>
      {HALVES.map((half, index) => (
        <View key={index} style={styles.half}>
          {half.map((accent) => (
            <Touchable
              key={accent}
              role="radio"
              aria-label={accent}
              aria-checked={accent === value}
              onPress={() => onChange(accent)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: getTone(accent).main }]}>
                {accent === value ? <Icon name="checkmark" size={20} color="onPrimary" /> : null}
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap" },
  half: { flexDirection: "row" },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  swatch: { width: 36, height: 36, alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
