import { getAppRuntime } from "@mantel/mobile/src/app/appRuntime";
import { RuntimeContext } from "@mantel/mobile/src/features/session";
import { colors, radii, spacing } from "@mantel/theme";
import { Icon, IconButton, RowGroup, Screen, Section, SwitchRow, ThemeProvider, Touchable } from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { Modal, ScrollView, StyleSheet, useColorScheme } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import type { DevEnvironment } from "../environment";
import type { FakeServices } from "../fakes/createFakeServices";

import { AlertPanel } from "./AlertPanel";
import { CapturePanel } from "./CapturePanel";
import { DemoSignInPanel } from "./DemoSignInPanel";
import { MailPanel } from "./MailPanel";
import { SharedItemsPanel } from "./SharedItemsPanel";

/** A tab on the screen's edge, which opens the demo sign-ins and the controls of the fakes. */
export function DevPanel({
  environment: { services, fakes },
}: {
  environment: DevEnvironment;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const close = (): void => setIsOpen(false);

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Developer panel"
        hitSlop={12}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="construct" size={14} color="inverseText" />
      </Touchable>
    );
  }
  return (
    <Modal onRequestClose={close}>
      <SafeAreaProvider>
        <RuntimeContext value={getAppRuntime(services)}>
          <ThemeProvider scheme={scheme}>
            <Screen
              isScrollable={false}
              title="Developer"
              actions={<IconButton icon="close" label="Close panel" onPress={close} />}
            >
              <ScrollView contentContainerStyle={styles.content}>
                <DemoSignInPanel onClose={close} />
                {fakes ? <NetworkPanel fakes={fakes} /> : null}
                <MailPanel onOpenLink={fakes?.links.receive} onClose={close} />
                {fakes ? <SharedItemsPanel sharing={fakes.sharing} /> : null}
                {fakes ? <CapturePanel fakes={fakes} onClose={close} /> : null}
                {fakes ? <AlertPanel fakes={fakes} onClose={close} /> : null}
              </ScrollView>
            </Screen>
          </ThemeProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </Modal>
  );
}

function NetworkPanel({ fakes: { lifecycle } }: { fakes: FakeServices }): ReactElement {
  const [isOffline, setIsOffline] = useState(lifecycle.isOffline);
  return (
    <Section title="Network">
      <RowGroup>
        <SwitchRow
          icon="airplane-outline"
          title="Airplane mode"
          value={isOffline}
          onChange={(value) => {
            setIsOffline(value);
            lifecycle.setOffline(value);
          }}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: 2 * spacing.xxl },
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radii.tile,
    borderBottomLeftRadius: radii.tile,
    backgroundColor: colors.light.inverseSurface,
  },
});
