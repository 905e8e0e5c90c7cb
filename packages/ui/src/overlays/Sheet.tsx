import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { durations, radii, spacing } from "@mantel/theme";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "../base/Text";
import { createStyles } from "../base/theme";
import { Stack } from "../layout/Stack";

const ANIMATION = { duration: durations.medium };
const InSheetContext = createContext(false);

export function useIsInSheet(): boolean {
  return useContext(InSheetContext);
}

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Rendered through a portal: keep the state of an input in a child component, or typing lags. */
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Dragging, the backdrop and Android's Back close it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(true);
  const handleBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription =
      Platform.OS === "android"
        ? BackHandler.addEventListener("hardwareBackPress", () => handleBack())
        : undefined;
    return () => {
      isMountedRef.current = false;
      subscription?.remove();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // Unmounting also dismisses the modal, by which time the owner may show another sheet.
      onDismiss={() => isMountedRef.current && onClose()}
      stackBehavior="push"
      accessible={false}
      animationConfigs={ANIMATION}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - spacing.xl}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Stack paddingHorizontal="xs">
            <Text variant="heading" role="heading">
              {title}
            </Text>
          </Stack>
          <InSheetContext value>{children}</InSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

const useStyles = createStyles((colors) => ({
  background: { borderRadius: radii.card, backgroundColor: colors.background },
  handle: { width: 36, backgroundColor: colors.controlBorder },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
