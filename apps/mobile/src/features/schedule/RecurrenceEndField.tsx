import { Chip, ChipGroup, Field, Row, RowGroup, Stepper } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { addDays, type IsoDate, MAX_DATE } from "../../common/dates";
import { DateChip, useFormatter } from "../session";

import type { Frequency, Recurrence } from "./recurrence";
import { strings } from "./strings";

const { form } = strings;
const DEFAULT_COUNT = 10;
const MAX_COUNT = 999;
const DEFAULT_DAY_COUNTS: Record<Frequency, number> = { DAILY: 7, WEEKLY: 84, MONTHLY: 365, YEARLY: 1826 };

export interface RecurrencePartProps {
  recurrence: Recurrence;
  startDate: IsoDate;
  onChange: (parts: Partial<Recurrence>) => void;
}

export function RecurrenceEndField({ recurrence, startDate, onChange }: RecurrencePartProps): ReactElement {
  const formatter = useFormatter();
  const [error, setError] = useState<string>();
  const { count, untilDate } = recurrence;

  function setEnding(ending: Pick<Recurrence, "count" | "untilDate">): void {
    const isBeforeStart = ending.untilDate !== null && ending.untilDate < startDate;
    setError(
      isBeforeStart ? form.untilBeforeStart(formatter.formatDate(startDate, "dayMonthYear")) : undefined,
    );
    if (!isBeforeStart) {
      onChange(ending);
    }
  }

  function selectUntil(): void {
    const defaultDate = addDays(startDate, DEFAULT_DAY_COUNTS[recurrence.frequency]);
    setEnding({ count: null, untilDate: untilDate ?? (defaultDate < MAX_DATE ? defaultDate : MAX_DATE) });
  }

  return (
    <Field label={form.ends} error={error}>
      <ChipGroup>
        <Chip
          label={form.endings.never}
          isSelected={!count && !untilDate}
          onPress={() => setEnding({ count: null, untilDate: null })}
        />
        <Chip label={form.endings.until} isSelected={untilDate !== null} onPress={selectUntil} />
        <Chip
          label={form.endings.count}
          isSelected={count !== null}
          onPress={() => setEnding({ count: count ?? DEFAULT_COUNT, untilDate: null })}
        />
      </ChipGroup>
      {untilDate ? (
        <RowGroup>
          <Row
            title={form.lastDay}
            trailingControl={
              <DateChip
                mode="date"
                title={form.lastDay}
                value={untilDate}
                onSelect={(date) => setEnding({ count: null, untilDate: date })}
              />
            }
          />
        </RowGroup>
      ) : null}
      {count ? (
        <RowGroup>
          <Row
            title={form.times(count)}
            trailingControl={
              <Stepper
                value={count}
                minimum={1}
                maximum={MAX_COUNT}
                decreaseLabel={form.fewerTimes}
                increaseLabel={form.moreTimes}
                onChange={(value) => setEnding({ count: value, untilDate: null })}
              />
            }
          />
        </RowGroup>
      ) : null}
    </Field>
  );
}
