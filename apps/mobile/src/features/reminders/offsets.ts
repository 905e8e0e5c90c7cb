import { limits } from "@mantel/api";

import {
  countDaysBetween,
  formatWallClock,
  getDatePart,
  MINUTE_MS,
  parseWallClock,
} from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import { formatCount } from "../../common/text";

import { ALL_DAY_ANCHOR_TIME } from "./plan";
import { strings } from "./strings";

const UNIT_MINUTES = { minutes: 1, hours: 60, days: 1440 };
type OffsetUnit = keyof typeof UNIT_MINUTES;

const WEEK_MINUTES = 7 * UNIT_MINUTES.days;
const TIMED_PRESETS = [0, 5, 15, 30, 60, 120, UNIT_MINUTES.days, WEEK_MINUTES];
// 900 minutes before 09:00 is 18:00 on the previous day.
const ALL_DAY_PRESETS = [0, 900, UNIT_MINUTES.days, 2 * UNIT_MINUTES.days, WEEK_MINUTES];

export function getPresetOffsets(isAllDay: boolean): number[] {
  return isAllDay ? ALL_DAY_PRESETS : TIMED_PRESETS;
}

/** Returns the offset that a new reminder starts from: the usual one, else the first unused preset. */
export function getDefaultOffset(isAllDay: boolean, usedOffsets: number[]): number {
  const usualOffset = isAllDay ? 0 : 30;
  return (
    [usualOffset, ...getPresetOffsets(isAllDay)].find((offset) => !usedOffsets.includes(offset)) ??
    usualOffset
  );
}

/** An offset as the user types it. */
export interface OffsetInput {
  amountText: string;
  unit: OffsetUnit;
}

/** Returns `offsetMinutes` in the largest unit that divides it. */
export function splitOffset(offsetMinutes: number): OffsetInput {
  const units = ["days", "hours"] as const;
  const unit =
    units.find((name) => offsetMinutes > 0 && offsetMinutes % UNIT_MINUTES[name] === 0) ?? "minutes";
  return { amountText: String(offsetMinutes / UNIT_MINUTES[unit]), unit };
}

/** Returns either the offset or the reason that it is refused. */
export function parseOffset(
  { amountText, unit }: OffsetInput,
  usedOffsets: number[],
): { offsetMinutes?: number; error?: string } {
  if (!/^\d+$/.test(amountText.trim())) {
    return { error: strings.editor.invalidAmount };
  }
  const offsetMinutes = Number(amountText) * UNIT_MINUTES[unit];
  if (offsetMinutes > limits.Reminder.offset_minutes.maximum) {
    return { error: strings.editor.tooEarly };
  }
  return usedOffsets.includes(offsetMinutes) ? { error: strings.editor.duplicate } : { offsetMinutes };
}

/** Returns "30 minutes", "2 hours" or "1 week". */
function formatDuration(minuteCount: number): string {
  if (minuteCount === WEEK_MINUTES) {
    return formatCount(1, "week");
  }
  const { amountText, unit } = splitOffset(minuteCount);
  return formatCount(Number(amountText), unit.slice(0, -1));
}

/** Returns "30 minutes before" or, for an all-day event, "1 day before at 18:00". */
export function describeOffset(offsetMinutes: number, isAllDay: boolean, formatter: Formatter): string {
  if (!isAllDay) {
    return offsetMinutes === 0
      ? strings.offset.atStart
      : strings.offset.before(formatDuration(offsetMinutes));
  }
  const anyDate = "2000-01-31";
  const trigger = formatWallClock(
    parseWallClock(`${anyDate}T${ALL_DAY_ANCHOR_TIME}`) - offsetMinutes * MINUTE_MS,
  );
  const dayCount = countDaysBetween(getDatePart(trigger), anyDate);
  const time = formatter.formatLocalTime(trigger);
  return dayCount === 0
    ? strings.offset.sameDay(time)
    : strings.offset.daysBefore(formatDuration(dayCount * UNIT_MINUTES.days), time);
}
