import { colors, fixedColors, radii, spacing } from "@mantel/theme";
import { Button, EmptyState, Header, IconButton, Screen, Text, ThemeProvider } from "@mantel/ui";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { commonStrings } from "../../common/strings";
import type { Barcode, BarcodeType } from "../../platform/captureServices";
import { useServices } from "../session";

import { strings } from "./strings";
import { useCameraPermission } from "./useCameraPermission";

const PRODUCT_TYPES: BarcodeType[] = ["ean13", "ean8", "upc_a", "upc_e"];
const TYPES = {
  products: PRODUCT_TYPES,
  // The last four cannot be drawn. They are read so that the caller can offer a photo instead.
  cards: [
    ...PRODUCT_TYPES,
    "code128",
    "code39",
    "itf14",
    "codabar",
    "qr",
    "code93",
    "aztec",
    "pdf417",
    "datamatrix",
  ],
} satisfies Record<string, BarcodeType[]>;

/** A code counts as a new scan once it has been out of view for this long. */
const REPEAT_INTERVAL_MS = 2_000;

interface ScannerProps {
  title: string;
  hint: string;
  formats: keyof typeof TYPES;
  /** Ignores codes, such as while a sheet asks about the last one. */
  isPaused?: boolean;
  /** Called once each time that a code comes into view. */
  onScan: (barcode: Barcode) => void;
  onClose: () => void;
  /** Offered when the camera cannot be used. Defaults to `onClose`. */
  onTypeInstead?: () => void;
  /** Shown under the viewfinder. */
  children?: ReactNode;
}

/** A whole screen. The caller renders it in a route of its own, or in place of an editor. */
export function Scanner(props: ScannerProps): ReactElement {
  const { title, onClose, onTypeInstead = onClose } = props;
  const { links } = useServices();
  const isGranted = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  if (isGranted !== false && !hasFailed) {
    return <Viewfinder {...props} isGranted={isGranted === true} onError={() => setHasFailed(true)} />;
  }
  const action = hasFailed
    ? { label: commonStrings.retry, onPress: () => setHasFailed(false) }
    : { label: commonStrings.openSettings, onPress: () => void links.openSettings() };
  return (
    <Screen
      title={title}
      titleVariant="heading"
      leading={<IconButton icon="close" label={commonStrings.close} onPress={onClose} />}
    >
      <EmptyState motif="magnifier" {...(hasFailed ? strings.failed : strings.denied)} action={action}>
        <Button variant="outline" label={strings.typeInstead} onPress={onTypeInstead} />
      </EmptyState>
    </Screen>
  );
}

function Viewfinder(props: ScannerProps & { isGranted: boolean; onError: () => void }): ReactElement {
  const { camera, clock } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenAtRef = useRef(new Map<string, number>());

  function handleScan(barcode: Barcode): void {
    const now = clock.getTime();
    const isRepeat = now - (lastSeenAtRef.current.get(barcode.value) ?? -Infinity) < REPEAT_INTERVAL_MS;
    if (isRepeat || !props.isPaused) {
      lastSeenAtRef.current.set(barcode.value, now);
    }
    if (!isRepeat && !props.isPaused) {
      props.onScan(barcode);
    }
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + spacing.xs, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      {isFocused ? <StatusBar style="light" /> : null}
      {props.isGranted && isFocused ? (
        <camera.Preview
          types={TYPES[props.formats]}
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={props.onError}
        />
      ) : null}
      <ThemeProvider scheme="dark">
        <View style={styles.header}>
          <Header
            title={props.title}
            titleVariant="heading"
            leading={
              <IconButton
                icon="close"
                variant="overlay"
                label={commonStrings.close}
                onPress={props.onClose}
              />
            }
            actions={
              <IconButton
                icon={isTorchOn ? "flashlight" : "flashlight-outline"}
                variant={isTorchOn ? "primary" : "overlay"}
                label={isTorchOn ? strings.torchOff : strings.torchOn}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            }
          />
        </View>
        <View style={styles.center}>
          <View style={styles.frame}>
            <View style={styles.aimLine} />
          </View>
          <Text weight="semibold" align="center">
            {props.hint}
          </Text>
        </View>
      </ThemeProvider>
      <View style={styles.footer}>{props.children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", paddingHorizontal: spacing.lg, backgroundColor: fixedColors.black },
  header: { zIndex: 1 },
  center: { flex: 1, justifyContent: "center", gap: spacing.xl, paddingHorizontal: spacing.lg },
  // The shadow dims everything outside the frame.
  frame: {
    flexShrink: 1,
    justifyContent: "center",
    height: 200,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: fixedColors.white,
    boxShadow: `0 0 0 1200px ${fixedColors.scrim}`,
  },
  aimLine: {
    height: 2,
    marginHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.dark.primary,
  },
  footer: { justifyContent: "flex-end", gap: spacing.sm, minHeight: 140 },
});
