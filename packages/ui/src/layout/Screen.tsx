import { sizes, spacing } from "@mantel/theme";
import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Fab, type FabProps } from "../actions/Fab";
import { createStyles } from "../base/theme";

import { Header, type HeaderProps } from "./Header";

export interface ScreenProps extends HeaderProps {
  /** Stays under the header while the content scrolls: a search bar, tabs or a status line. */
  toolbar?: ReactNode;
  fab?: FabProps;
  /** Stays at the bottom, above the home indicator. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself. It then gets no padding; see useBottomPadding. */
  isScrollable?: boolean;
  children: ReactNode;
}

const BottomPaddingContext = createContext<number>(spacing.lg);

/** Returns the padding that lets the end of a scroll view clear the screen's floating button and inset. */
export function useBottomPadding(): number {
  return useContext(BottomPaddingContext);
}

export function Screen({
  toolbar,
  fab,
  footer,
  isScrollable = true,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasHeader = Boolean(header.title ?? header.leading ?? header.actions);
  const bottomPadding = spacing.lg + (footer ? 0 : insets.bottom) + (fab ? sizes.control + spacing.lg : 0);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: Math.max(insets.top, spacing.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {hasHeader || toolbar ? (
        <View style={styles.top}>
          {hasHeader ? <Header {...header} /> : null}
          {toolbar}
        </View>
      ) : null}
      <BottomPaddingContext value={bottomPadding}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            style={styles.body}
            contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
            keyboardShouldPersistTaps="handled"
            bottomOffset={sizes.control}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </BottomPaddingContext>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      ) : null}
      {fab ? (
        <View style={[styles.fab, { bottom: insets.bottom + spacing.lg }]}>
          <Fab {...fab} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  fab: { position: "absolute", right: spacing.lg },
}));
