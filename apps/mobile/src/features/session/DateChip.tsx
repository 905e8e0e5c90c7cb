import { Chip } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import type { DatePickerProps } from "../../platform/DatePicker";

import { useFormatter, useServices, useToday } from "./hooks";

type PickerOptions = Pick<DatePickerProps, "mode" | "title" | "value" | "onSelect">;

/** Returns the system's picker, to be rendered, and the function that opens it. */
export function useDatePicker(): [picker: ReactElement | null, openPicker: (options: PickerOptions) => void] {
  const { DatePicker } = useServices();
  const { region } = useFormatter();
  const [options, setOptions] = useState<PickerOptions | null>(null);
  const picker = options && (
    <DatePicker
      {...options}
      region={region}
      onCancel={() => setOptions(null)}
      onSelect={(value) => {
        setOptions(null);
        options.onSelect(value);
      }}
    />
  );
  return [picker, setOptions];
}

/** Shows a date (`2027-03-23`) or time (`17:30`), and opens the picker for it. */
export function DateChip(options: PickerOptions): ReactElement {
  const { mode, title, value } = options;
  const formatter = useFormatter();
  const today = useToday();
  const [picker, openPicker] = useDatePicker();
  const dateStyle = value.startsWith(today.slice(0, 4)) ? "short" : "shortWithYear";
  const label =
    mode === "date" ? formatter.formatDate(value, dateStyle) : formatter.formatLocalTime(`${today}T${value}`);
  return (
    <>
      <Chip
        variant="filled"
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        onPress={() => openPicker(options)}
      />
      {picker}
    </>
  );
}
