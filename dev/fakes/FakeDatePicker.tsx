import type { DatePickerProps } from "@mantel/mobile/src/platform/DatePicker";
import { Button, Sheet, TextField } from "@mantel/ui";
import { type ReactElement, useState } from "react";

const FORMATS = {
  date: { hint: "YYYY-MM-DD", pattern: /^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/ },
  time: { hint: "HH:MM", pattern: /^([01]\d|2[0-3]):[0-5]\d$/ },
};

export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <PickerForm {...props} />
    </Sheet>
  );
}

function PickerForm({ mode, value, onSelect }: DatePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const { hint, pattern } = FORMATS[mode];
  return (
    <>
      <TextField
        label="Picker value"
        hint={`${hint}. A phone shows its own picker.`}
        value={text}
        onChangeText={setText}
      />
      <Button label="Pick" isDisabled={!pattern.test(text)} onPress={() => onSelect(text)} />
    </>
  );
}
