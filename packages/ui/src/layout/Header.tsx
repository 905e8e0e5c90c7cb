import { sizes, spacing } from "@mantel/theme";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../base/Text";

import { Stack } from "./Stack";

export interface HeaderProps {
  title?: string;
  /** "heading" suits editors and long titles. */
  titleVariant?: "title" | "heading";
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({
  title,
  titleVariant = "title",
  subtitle,
  leading,
  actions,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <Stack isFlexible paddingHorizontal="xs">
        {title ? (
          <Text variant={titleVariant} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="bodySmall" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </View>
  );
}

interface SectionHeaderProps {
  title: string;
  variant?: "title" | "heading" | "label";
  /** Muted text at the end of the line. */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({
  title,
  variant = "heading",
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.section, action ? styles.sectionWithAction : null]}>
      <Text role="heading" {...(variant === "label" ? { weight: "bold" } : { variant })}>
        {title}
      </Text>
      {detail ? (
        <Text variant="bodySmall" color="textMuted">
          {detail}
        </Text>
      ) : null}
      {action}
    </View>
  );
}

/** A section header above its content. */
export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.sectionBlock}>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.touchTarget },
  section: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  sectionWithAction: { alignItems: "center", marginVertical: -spacing.sm },
  sectionBlock: { gap: spacing.sm, paddingTop: spacing.xs },
});
