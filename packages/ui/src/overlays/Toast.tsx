import { radii, sizes, spacing } from "@mantel/theme";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { Text } from "../base/Text";
import { createStyles } from "../base/theme";
import { Touchable } from "../base/Touchable";
import { Stack } from "../layout/Stack";

// Clears a tab bar with a floating button above it.
const BOTTOM_OFFSET = 140;
const VISIBLE_MS = { plain: 3_500, withAction: 7_000 };

interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "message",
    text1: message,
    props: { action },
    visibilityTime: VISIBLE_MS[action ? "withAction" : "plain"],
  });
}

function ToastMessage({
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  const styles = useStyles();
  const { action } = props;
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.toast}>
      <Stack isFlexible>
        <Text color="inverseText" numberOfLines={3}>
          {text1}
        </Text>
      </Stack>
      {action ? (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text weight="bold" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const TOAST_CONFIG = {
  message: (params: ToastConfigParams<{ action?: ToastAction }>) => <ToastMessage {...params} />,
};

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View style={[styles.host, { bottom: Math.max(bottom, keyboardHeight) }]}>
      <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={BOTTOM_OFFSET} avoidKeyboard={false} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  host: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  toast: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.inverseSurface,
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.xs,
    justifyContent: "center",
  },
}));
