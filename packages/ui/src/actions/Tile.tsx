import { radii, spacing, type Tone } from "@mantel/theme";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { createStyles } from "../base/theme";
import { Touchable } from "../base/Touchable";
import { IconTile } from "../data/Badge";

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  summary: string;
  onPress: () => void;
}

/** A large entry to a feature. Tiles share the width of an Inline. */
export function Tile({ icon, tone, title, summary, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${title}, ${summary}`} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="bodySmall" color="textMuted">
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
