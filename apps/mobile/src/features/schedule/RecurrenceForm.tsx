import { Button, Chip, ChipGroup, Field, Icon, Row, RowGroup, StatusLine, Stepper } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import type { IsoDate } from "../../common/dates";
import { commonStrings } from "../../common/strings";
import { useFormatter } from "../session";

import { describeMonthlyPattern, describeRecurrence, formatWeekdayCode } from "./describeRecurrence";
import {
  formatRecurrence,
  FREQUENCIES,
  type Frequency,
  getExplicitPattern,
  getWeekdayCode,
  isSamePattern,
  parseRecurrence,
  WEEKDAY_CODES,
} from "./recurrence";
import { RecurrenceEndField, type RecurrencePartProps } from "./RecurrenceEndField";
import { createRecurrence, listMonthlyPatterns, sortWeekdayCodes } from "./recurrencePatterns";
import { strings } from "./strings";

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
        <Chip label={strings.never} isSelected={!recurrence} onPress={() => onChange(null)} />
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
      <Button label={commonStrings.done} onPress={onDone} />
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

function WeekdayField({ recurrence, startDate, onChange }: RecurrencePartProps): ReactElement {
  const formatter = useFormatter();
  const [hint, setHint] = useState<string>();
  const { firstWeekday } = formatter.region;
  const { byDay } = getExplicitPattern(recurrence, startDate);

  function toggleWeekday(code: string): void {
    const isStart = code === getWeekdayCode(startDate);
    setHint(isStart ? strings.form.startWeekday(formatWeekdayCode(code, "weekday", formatter)) : undefined);
    if (!isStart) {
      const codes = byDay.includes(code) ? byDay.filter((other) => other !== code) : [...byDay, code];
      // With an interval, WKST decides which days share a week. It defaults to Monday.
      const weekStart = firstWeekday === 1 ? null : WEEKDAY_CODES[firstWeekday];
      onChange({ byDay: sortWeekdayCodes(codes), byMonth: [], bySetPos: [], weekStart });
    }
  }

  return (
    <Field label={strings.form.days} hint={hint}>
      <ChipGroup>
        {sortWeekdayCodes(WEEKDAY_CODES, firstWeekday).map((code) => (
          <Chip
            key={code}
            role="checkbox"
            label={formatWeekdayCode(code, "shortWeekday", formatter).slice(0, 2)}
            accessibilityLabel={formatWeekdayCode(code, "weekday", formatter)}
            isSelected={byDay.includes(code)}
            onPress={() => toggleWeekday(code)}
          />
        ))}
      </ChipGroup>
    </Field>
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
