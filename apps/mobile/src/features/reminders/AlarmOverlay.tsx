import { colors, radii, spacing } from "@mantel/theme";
import { Button, FieldError, Icon, Stack, Text, ThemeProvider } from "@mantel/ui";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { MAX_RINGING_DURATION_MS, type RingingState } from "../../platform/alarms/types";
import { useServices } from "../session";

import { strings } from "./strings";

const RINGS = [
  { size: 220, opacity: 0.25 },
  { size: 176, opacity: 0.4 },
  { size: 132, opacity: 1 },
];
const MAX_DISPLAY_TITLE_LENGTH = 24;

/** Covers the app while an alarm rings. */
export function AlarmOverlay(): ReactElement | null {
  const { alarms } = useServices();
  const [ringing, setRinging] = useState<RingingState>();
  useEffect(() => alarms.subscribeToRinging(setRinging), [alarms]);
  return ringing?.alarms.length ? <AlarmScreen {...ringing} /> : null;
}

function WindowCover({ children }: { children: ReactNode }): ReactElement {
  // The keyboard has its own window, which would hide the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  // iOS refuses to present a Modal while a dialog, share sheet or photo picker is open.
  if (Platform.OS === "ios") {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    // Android's Back does nothing, so that an alarm never ends by accident.
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => undefined}
    >
      {children}
    </Modal>
  );
}

function AlarmScreen({ alarms: ringingAlarms, isSounding }: RingingState): ReactElement {
  const { alarms, ringtone } = useServices();
  const insets = useSafeAreaInsets();
  const [error, setError] = useState<string>();
  const showError = (): void => setError(strings.alarm.failed);
  const alarmCount = ringingAlarms.length;
  const isCrowded =
    alarmCount > 1 || ringingAlarms.some(({ title }) => title.length > MAX_DISPLAY_TITLE_LENGTH);

  // Each added alarm starts the time limit again.
  useEffect(() => {
    if (isSounding) {
      return;
    }
    const stopRingtone = ringtone.play();
    const timer = setTimeout(stopRingtone, MAX_RINGING_DURATION_MS);
    return () => {
      clearTimeout(timer);
      stopRingtone();
    };
  }, [ringtone, isSounding, alarmCount]);

  return (
    <WindowCover>
      <ThemeProvider scheme="dark">
        <StatusBar style="light" />
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.xxl }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={[styles.icon, isCrowded ? null : styles.rings]}>
              {(isCrowded ? [] : RINGS).map(({ size, opacity }) => (
                <View key={size} style={[styles.ring, { width: size, height: size, opacity }]} />
              ))}
              <Icon name="alarm" size={60} color="primary" />
            </View>
            {ringingAlarms.map(({ key, title, body }) => (
              <Stack key={key} gap="xs">
                <Text role="heading" variant={isCrowded ? "title" : "display"} align="center">
                  {title}
                </Text>
                <Text variant="heading" weight="bold" color="primary" align="center">
                  {body}
                </Text>
              </Stack>
            ))}
          </ScrollView>
          <Stack gap="md" paddingHorizontal="xl">
            <FieldError message={error} />
            <Button
              label={strings.alarm.snooze}
              variant="outline"
              onPress={() => alarms.snoozeRinging().catch(showError)}
            />
            <Button label={strings.alarm.dismiss} onPress={() => alarms.dismissRinging().catch(showError)} />
          </Stack>
        </View>
      </ThemeProvider>
    </WindowCover>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark.background },
  content: { gap: spacing.xxl, padding: spacing.xl },
  icon: { alignItems: "center", justifyContent: "center" },
  rings: { height: 220, marginTop: spacing.xl },
  ring: { position: "absolute", borderRadius: radii.pill, backgroundColor: colors.dark.primaryTint },
});
