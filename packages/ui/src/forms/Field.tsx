import { radii, sizes, spacing } from "@mantel/theme";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { Icon } from "../base/Icon";
import { Text } from "../base/Text";
import { createStyles } from "../base/theme";
import { Touchable } from "../base/Touchable";
import { Stack } from "../layout/Stack";

import { Input, type InputProps } from "./Input";

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Stack paddingHorizontal="xs">
      <Text role="alert" aria-live="polite" variant="bodySmall" weight="semibold" color="danger">
        {message}
      </Text>
    </Stack>
  );
}

interface FieldProps {
  label: string;
  /** For a field whose placeholder or position already names it. */
  isLabelHidden?: boolean;
  /** A link at the end of the label's line. */
  labelAction?: ReactNode;
  hint?: string;
  error?: string;
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  labelAction,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {isLabelHidden ? null : (
        <View style={styles.labelLine}>
          <Text variant="bodySmall" weight="bold">
            {label}
          </Text>
          {labelAction ? <View style={styles.labelAction}>{labelAction}</View> : null}
        </View>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Stack paddingHorizontal="xs">
          <Text variant="bodySmall" color="textMuted">
            {hint}
          </Text>
        </Stack>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends FieldProps, InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For search and add bars. */
  isPill?: boolean;
}

export function TextField({
  isLabelHidden,
  labelAction,
  hint,
  error,
  leading,
  trailing,
  isPill,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ isLabelHidden, labelAction, hint, error }} label={inputProps.label}>
      <View
        style={[
          styles.frame,
          isPill && styles.pill,
          trailing ? styles.withTrailing : null,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {leading}
        <Input
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface SelectFieldProps extends FieldProps {
  value: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({ value, onPress, ...fieldProps }: SelectFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${value}`}
        onPress={onPress}
        style={[styles.frame, fieldProps.error ? styles.invalid : null]}
      >
        <Stack isFlexible>
          <Text>{value}</Text>
        </Stack>
        <Icon name="chevron-down" size={20} color="text" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs },
  labelLine: {
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
  labelAction: { marginVertical: -spacing.md },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  pill: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  withTrailing: { paddingRight: spacing.xs },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
