import { Text, TextField, type TextFieldProps } from "@mantel/ui";
import type { ReactElement } from "react";

import { useFormatter } from "../session";

import { strings } from "./strings";

export function AmountField({
  currency,
  ...props
}: Omit<TextFieldProps, "label"> & { currency: string }): ReactElement {
  const symbol = useFormatter()
    .formatAmount(0, currency)
    .replace(/[\d.,\s]/g, "");
  return (
    <TextField
      label={strings.editor.amount}
      isLabelHidden
      variant="title"
      inputMode="decimal"
      placeholder="0.00"
      leading={
        <Text variant="title" color="textMuted">
          {symbol}
        </Text>
      }
      {...props}
    />
  );
}
