import { Button, Sheet, Stack, useTheme } from "@mantel/ui";
import DateTimePicker from "@react-native-community/datetimepicker";
import { format, parse } from "date-fns";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { MAX_DATE, MIN_DATE } from "../common/dates";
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

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
// A day on which no zone skips a time.
const REFERENCE_DATE = new Date(2001, 0, 15);

function parseValue(value: string, mode: DatePickerProps["mode"]): Date {
  return parse(value, PATTERNS[mode], REFERENCE_DATE);
}

const DATE_LIMITS = { minimumDate: parseValue(MIN_DATE, "date"), maximumDate: parseValue(MAX_DATE, "date") };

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
        value={parseValue(value, mode)}
        is24Hour={region.uses24HourClock}
        {...(mode === "date" ? DATE_LIMITS : {})}
        onValueChange={(_, date) => onSelect(format(date, PATTERNS[mode]))}
        onDismiss={onCancel}
      />
    );
  });
  return dialog;
}

function IosPicker({ mode, value, onSelect }: DatePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [date, setDate] = useState(() => parseValue(value, mode));
  return (
    <>
      <Stack align="center">
        <DateTimePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={date}
          {...(mode === "date" ? DATE_LIMITS : {})}
          themeVariant={scheme}
          accentColor={colors.primary}
          onValueChange={(_, newDate) => setDate(newDate)}
        />
      </Stack>
      <Button label={commonStrings.done} onPress={() => onSelect(format(date, PATTERNS[mode]))} />
    </>
  );
}
