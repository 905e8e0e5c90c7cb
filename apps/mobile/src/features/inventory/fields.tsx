import { limits } from "@mantel/api";
import { Chip, ChipGroup, IconButton, Inline, Stack, TextField } from "@mantel/ui";
import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";

import { useDatePicker, useFormatter, useToday } from "../session";

import { describeDaysLeft, formatExpiry, getExpiryStatus } from "./expiry";
import { type Expiry, parseExpiry } from "./parseExpiry";
import { strings } from "./strings";

const { editor } = strings;
const PRESET_MONTH_COUNTS = [3, 6, 12];
export const MAX_QUANTITY = limits.InventoryItemFields.quantity.maximum;

interface FieldProps {
  value: string;
  onChange: (text: string) => void;
  error: string | undefined;
}

/** Returns null unless `text` is a whole number from 1 to MAX_QUANTITY. */
export function parseQuantity(text: string): number | null {
  const quantity = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return quantity >= 1 && quantity <= MAX_QUANTITY ? quantity : null;
}

export function QuantityField({ value, onChange, error }: FieldProps): ReactElement {
  const quantity = parseQuantity(value) ?? 0;
  return (
    <TextField
      label={editor.quantity}
      value={value}
      onChangeText={onChange}
      error={error}
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      trailing={
        <Inline>
          <IconButton
            icon="remove"
            variant="plain"
            label={editor.decrease}
            isDisabled={quantity <= 1}
            onPress={() => onChange(String(quantity - 1))}
          />
          <IconButton
            icon="add"
            variant="plain"
            label={editor.increase}
            isDisabled={quantity >= MAX_QUANTITY}
            onPress={() => onChange(String(quantity + 1))}
          />
        </Inline>
      }
    />
  );
}

/** A date that is typed or picked, with how it was understood under it. Presets suit food with no printed date. */
export function ExpiryField({
  value,
  onChange,
  error,
  hasPresets,
}: FieldProps & { hasPresets: boolean }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const [picker, openPicker] = useDatePicker();
  const { expiry } = parseExpiry(value, formatter.isMonthFirst);
  const selectDate = (date: string): void => onChange(formatExpiry({ date, precision: "day" }, formatter));

  function describeReading(parsed: Expiry): string {
    const date = formatExpiry(parsed, formatter);
    const reading = parsed.precision === "month" ? editor.monthEnd(date) : date;
    return getExpiryStatus(parsed, today) === "valid"
      ? reading
      : `${reading} · ${describeDaysLeft(parsed, today)}`;
  }

  return (
    <Stack gap="xs">
      <TextField
        label={editor.expiry}
        placeholder={editor.expiryPlaceholder}
        value={value}
        onChangeText={onChange}
        error={error}
        hint={expiry ? describeReading(expiry) : editor.expiryHint}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          <IconButton
            icon="calendar-outline"
            variant="plain"
            label={editor.pickDate}
            onPress={() =>
              openPicker({
                mode: "date",
                title: editor.expiry,
                value: expiry?.date ?? today,
                onSelect: selectDate,
              })
            }
          />
        }
      />
      {hasPresets ? (
        <ChipGroup>
          {PRESET_MONTH_COUNTS.map((monthCount) => {
            const date = lightFormat(addMonths(parseISO(today), monthCount), "yyyy-MM-dd");
            return (
              <Chip
                key={monthCount}
                label={editor.inMonths(monthCount)}
                isSelected={expiry?.date === date}
                onPress={() => selectDate(date)}
              />
            );
          })}
        </ChipGroup>
      ) : null}
      {picker}
    </Stack>
  );
}
