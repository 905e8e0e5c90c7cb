import { Button, Sheet, Stack, useTheme } from "@mantel/ui";
import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { convertToInstant, convertToLocalDateTime, getDatePart, MAX_DATE, MIN_DATE } from "../common/dates";
import type { Region } from "../common/formatter";
import { commonStrings } from "../common/strings";

export interface DatePickerProps {
  mode: "date" | "time";
  title: string;
  /** `2027-03-23` or `17:30`, by mode. */
  value: string;
  region: Region;
  onSelect: (value: string) => void;
  onCancel: () => void;
}

// A day on which no zone skips a time.
const REFERENCE_DATE = "2001-01-15";

// The picker uses the device's current zone, while Date's local time keeps the zone in which Hermes started.
function parseValue(value: string, { mode, region }: DatePickerProps): Date {
  const localDateTime = mode === "date" ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`;
  return new Date(convertToInstant(localDateTime, region.timeZone));
}

function formatValue(date: Date, { mode, region }: DatePickerProps): string {
  const localDateTime = convertToLocalDateTime(date.getTime(), region.timeZone);
  return mode === "date" ? getDatePart(localDateTime) : localDateTime.slice(11);
}

function getLimits(props: DatePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return props.mode === "date"
    ? { minimumDate: parseValue(MIN_DATE, props), maximumDate: parseValue(MAX_DATE, props) }
    : {};
}

/** The system's picker, open while it is mounted: a dialog on Android, and a sheet on iOS. */
export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === "android" ? (
    <AndroidDialog {...props} />
  ) : (
    <Sheet title={props.title} onClose={props.onCancel}>
      <IosPicker {...props} />
    </Sheet>
  );
}

function AndroidDialog(props: DatePickerProps): ReactElement {
  // The dialog reopens, losing the user's choice, whenever one of its props changes.
  const [dialog] = useState(() => {
    const { mode, value, region, onSelect, onCancel } = props;
    return (
      <DateTimePicker
        mode={mode}
        value={parseValue(value, props)}
        is24Hour={region.uses24HourClock}
        {...getLimits(props)}
        onValueChange={(_, date) => onSelect(formatValue(date, props))}
        onDismiss={onCancel}
      />
    );
  });
  return dialog;
}

function IosPicker(props: DatePickerProps): ReactElement {
  const { mode, value, onSelect } = props;
  const { scheme, colors } = useTheme();
  const [date, setDate] = useState(() => parseValue(value, props));
  return (
    <>
      <Stack align="center">
        <DateTimePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={date}
          {...getLimits(props)}
          themeVariant={scheme}
          accentColor={colors.primary}
          onValueChange={(_, newDate) => setDate(newDate)}
        />
      </Stack>
      <Button label={commonStrings.done} onPress={() => onSelect(formatValue(date, props))} />
    </>
  );
}
