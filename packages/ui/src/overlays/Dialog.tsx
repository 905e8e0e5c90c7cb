import { fixedColors, radii, spacing } from "@mantel/theme";
import type { ReactElement } from "react";
import { Modal, ScrollView, View } from "react-native";

import { Button } from "../actions/Button";
import { Text } from "../base/Text";
import { createStyles } from "../base/theme";
import { Stack } from "../layout/Stack";

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: DialogOptions & { onResult: (isConfirmed: boolean) => void }): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onResult(false)}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.container}
        keyboardShouldPersistTaps="handled"
      >
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <Stack gap="sm">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </Stack>
          <Stack gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={() => onResult(true)}
            />
            <Button label={cancelLabel} variant="outline" onPress={() => onResult(false)} />
          </Stack>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: fixedColors.scrim },
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xl },
  dialog: {
    width: "100%",
    maxWidth: 400,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
