import { sizes, spacing, type Tone } from "@mantel/theme";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { createStyles, type Foreground } from "../base/theme";
import { Touchable } from "../base/Touchable";
import { useIsCramped } from "../layout/useIsCramped";

import { Badge } from "./Badge";

export interface RowProps {
  title: ReactNode;
  titleColor?: Foreground;
  isTitleBold?: boolean;
  isTitleStruck?: boolean;
  /** Small icons after the title. */
  titleAccessory?: ReactNode;
  /** A string is shown as muted small text. */
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text before `trailing`. */
  value?: string;
  /** A status before `trailing`, which moves under the title when there is no room for it. */
  badge?: { label: string; tone: Tone };
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Controls stand outside the pressable area, because screen readers cannot reach a nested control. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  role?: "button" | "checkbox" | "radio" | "switch";
  isChecked?: boolean;
  isDisabled?: boolean;
  isHighlighted?: boolean;
  accessibilityLabel?: string;
}

export function Row(props: RowProps): ReactElement {
  const { leadingControl, trailingControl, onPress, isHighlighted } = props;
  const styles = useStyles();
  const contentStyle = [
    styles.content,
    leadingControl ? styles.afterControl : null,
    trailingControl ? styles.beforeControl : null,
  ];
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable
          role={props.role ?? "button"}
          aria-checked={props.isChecked}
          aria-label={props.accessibilityLabel}
          disabled={props.isDisabled}
          onPress={onPress}
          onLongPress={props.onLongPress}
          style={contentStyle}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View accessible aria-label={props.accessibilityLabel} style={contentStyle}>
          <RowContent {...props} />
        </View>
      )}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </View>
  );
}

export function DeleteRow({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return <Row icon="trash-outline" title={label} titleColor="danger" onPress={onPress} />;
}

function RowContent(props: RowProps): ReactElement {
  const { icon } = props;
  const titleColor = props.isDisabled ? "textMuted" : props.titleColor;
  // A narrow screen or large text leaves no room for a value beside the title.
  const isCramped = useIsCramped();
  const badge = props.badge && <Badge {...props.badge} />;
  const isValueBelow = isCramped && !props.subtitle;
  const [subtitle, value] = isValueBelow ? [props.value, undefined] : [props.subtitle, props.value];
  const styles = useStyles();
  return (
    <>
      {icon ? <Icon name={icon} color={titleColor} /> : props.leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            weight={props.isTitleBold ? "bold" : "semibold"}
            color={titleColor}
            isStruck={props.isTitleStruck}
            numberOfLines={3}
          >
            {props.title}
          </Text>
          {props.titleAccessory}
        </View>
        {typeof subtitle === "string"
          ? subtitle !== "" && (
              <Text variant="bodySmall" color="textMuted" numberOfLines={4}>
                {subtitle}
              </Text>
            )
          : subtitle}
        {isCramped && badge ? <View style={styles.badgeBelow}>{badge}</View> : null}
      </View>
      {value ? (
        <View style={styles.value}>
          <Text variant="bodySmall" color="textMuted" align="right" numberOfLines={2}>
            {value}
          </Text>
        </View>
      ) : null}
      {isCramped ? null : badge}
      {props.trailing}
      {props.hasChevron ? <Icon name="chevron-forward" size={18} /> : null}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", backgroundColor: colors.surface },
  highlighted: { backgroundColor: colors.primaryTint },
  content: {
    // A disabled row is not dimmed, because its subtitle gives the reason.
    opacity: 1,
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  afterControl: { paddingLeft: 2 },
  beforeControl: { paddingRight: spacing.sm },
  leadingControl: { paddingLeft: 6 },
  trailingControl: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "70%",
    paddingRight: spacing.md,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  badgeBelow: { alignItems: "flex-start", paddingTop: spacing.xs },
  value: { maxWidth: "45%" },
}));
