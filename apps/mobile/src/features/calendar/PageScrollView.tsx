import { spacing } from "@mantel/theme";
import { useBottomPadding } from "@mantel/ui";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

export function PageScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: useBottomPadding() }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
