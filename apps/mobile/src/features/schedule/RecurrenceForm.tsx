import { Button, Chip, ChipGroup, Icon, Row, RowGroup, Stack, StatusLine, Stepper } from "@mantel/ui";
import type { ReactElement } from "react";

import type { IsoDate } from "../../common/dates";
import { commonStrings } from "../../common/strings";
import { useFormatter } from "../session";

import { describeMonthlyPattern, describeRecurrence } from "./describeRecurrence";
import {
  formatRecurrence,
  FREQUENCIES,
  type Frequency,
  getExplicitPattern,
  isSamePattern,
  parseRecurrence,
} from "./recurrence";
import { RecurrenceEndField, type RecurrencePartProps } from "./RecurrenceEndField";
import { createRecurrence, listMonthlyPatterns } from "./recurrencePatterns";
import { strings } from "./strings";
import { WeekdayField } from "./WeekdayField";

const MAX_INTERVAL = 99;

interface RecurrenceFormProps {
  rule: string | null;
  startDate: IsoDate;
  onChange: (rule: string | null) => void;
  onDone: () => void;
}

export function RecurrenceForm({ rule, startDate, onChange, onDone }: RecurrenceFormProps): ReactElement {
  const formatter = useFormatter();
  const recurrence = rule === null ? null : parseRecurrence(rule, startDate);

  function selectFrequency(frequency: Frequency): void {
    if (frequency !== recurrence?.frequency) {
      const ending = { count: recurrence?.count ?? null, untilDate: recurrence?.untilDate ?? null };
      onChange(formatRecurrence({ ...createRecurrence(frequency, startDate), ...ending }));
    }
  }

  return (
    <>
      <ChipGroup>
        {FREQUENCIES.map((frequency) => (
          <Chip
            key={frequency}
            label={strings.form.frequencies[frequency]}
            isSelected={frequency === recurrence?.frequency}
            onPress={() => selectFrequency(frequency)}
          />
        ))}
      </ChipGroup>
      {rule && recurrence ? (
        <>
          <RecurrenceDetails
            recurrence={recurrence}
            startDate={startDate}
            onChange={(parts) => onChange(formatRecurrence({ ...recurrence, ...parts }))}
          />
          <StatusLine icon="repeat-outline" text={describeRecurrence(rule, startDate, formatter)} />
        </>
      ) : null}
      <Stack gap="xs">
        {recurrence ? <Button label={commonStrings.done} onPress={onDone} /> : null}
        <Button
          label={strings.form.stop}
          variant={recurrence ? "link" : "outline"}
          onPress={() => {
            onChange(null);
            onDone();
          }}
        />
      </Stack>
    </>
  );
}

function RecurrenceDetails(props: RecurrencePartProps): ReactElement {
  const { frequency, interval } = props.recurrence;
  return (
    <>
      <RowGroup>
        <Row
          title={strings.every(frequency, interval)}
          trailingControl={
            <Stepper
              value={interval}
              minimum={1}
              maximum={MAX_INTERVAL}
              decreaseLabel={strings.form.moreOften}
              increaseLabel={strings.form.lessOften}
              onChange={(value) => props.onChange({ interval: value })}
            />
          }
        />
      </RowGroup>
      {frequency === "WEEKLY" ? <WeekdayField {...props} /> : null}
      {frequency === "MONTHLY" ? <MonthlyPatternRows {...props} /> : null}
      <RecurrenceEndField {...props} />
    </>
  );
}

function MonthlyPatternRows({ recurrence, startDate, onChange }: RecurrencePartProps): ReactElement {
  const formatter = useFormatter();
  const currentPattern = getExplicitPattern(recurrence, startDate);
  return (
    <RowGroup>
      {listMonthlyPatterns(startDate).map((pattern, index) => {
        const isSelected = isSamePattern(pattern, currentPattern);
        return (
          <Row
            key={index}
            role="radio"
            title={strings.form.onMonthlyDays(describeMonthlyPattern(pattern, startDate, formatter) ?? "")}
            isChecked={isSelected}
            trailing={isSelected ? <Icon name="checkmark" color="primary" /> : null}
            onPress={() => onChange(pattern)}
          />
        );
      })}
    </RowGroup>
  );
}
