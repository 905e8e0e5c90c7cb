import { fixedColors, radii } from "@mantel/theme";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "./Button";

export interface FabProps {
  /** The thing that it adds, such as "Task". */
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

export function Fab(props: FabProps): ReactElement {
  return (
    <View style={styles.shadow}>
      <Button icon="add" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.pill, boxShadow: `0 6px 16px ${fixedColors.shadow}` },
});
