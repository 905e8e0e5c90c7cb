import { durations, radii, spacing } from "@mantel/theme";
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { createStyles } from "../base/theme";

/** A padded surface for free content. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

const FADE_IN = FadeIn.duration(durations.long);

interface RowGroupProps {
  /** Fades in a row that arrives after the first render, such as another member's addition. */
  isAnimated?: boolean;
  children: ReactNode;
}

/** A card of rows, with a divider between its direct children. */
export function RowGroup({ isAnimated, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children);
  const keys = rows.map((row, index) => (isValidElement(row) ? row.key : index));
  const [initialKeys] = useState(keys);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => {
        const key = keys[index] ?? index;
        return (
          <Fragment key={key}>
            {index > 0 ? <Divider /> : null}
            {isAnimated && !initialKeys.includes(key) ? (
              <Animated.View entering={FADE_IN}>{row}</Animated.View>
            ) : (
              row
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
