import { formatCount } from "../../common/text";

import type { Frequency } from "./recurrence";

const PERIOD_NAMES: Record<Frequency, string> = {
  DAILY: "day",
  WEEKLY: "week",
  MONTHLY: "month",
  YEARLY: "year",
};
const WEEK_ORDINALS = ["first", "second", "third", "fourth"];
const DAY_SUFFIXES: Record<number, string> = { 1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd" };

export const strings = {
  allDay: "All day",
  allDayOn: (date: string) => `${date}, all day`,
  until: (time: string) => `Until ${time}`,
  finished: "Finished",
  hasAlarm: "Has an alarm",
  repeats: "Repeats",
  never: "Never",
  form: {
    frequencies: { DAILY: "Daily", WEEKLY: "Weekly", MONTHLY: "Monthly", YEARLY: "Yearly" },
    stop: "Don’t repeat",
    moreOften: "Repeat more often",
    lessOften: "Repeat less often",
    days: "On",
    onMonthlyDays: (days: string) => `On ${days}`,
    ends: "Ends",
    endings: { never: "No end", until: "On a date", count: "After a number" },
    lastDay: "Last day",
    times: (count: number) => (count === 1 ? "Once" : `${count} times`),
    fewerTimes: "Fewer times",
    moreTimes: "More times",
    untilBeforeStart: (date: string) => `The last day can’t be before ${date}.`,
    startWeekday: (weekday: string) =>
      `It starts on a ${weekday}. To leave that day out, change the start first.`,
  },
  every: (frequency: Frequency, interval: number) =>
    `Every ${interval === 1 ? PERIOD_NAMES[frequency] : formatCount(interval, PERIOD_NAMES[frequency])}`,
  everyWeekday: (names: string) => `Every ${names}`,
  everyWorkday: "Every weekday",
  onDays: (period: string, days: string) => `${period} on ${days}`,
  otherDays: "chosen days",
  monthDay: (day: number) => `the ${day}${DAY_SUFFIXES[day] ?? "th"}`,
  lastMonthDay: "the last day",
  monthWeekday: (ordinal: number, weekday: string) =>
    `the ${WEEK_ORDINALS[ordinal - 1] ?? "last"} ${weekday}`,
  withCount: (days: string, count: number) => `${days}, ${count === 1 ? "once" : `${count} times`}`,
  withUntil: (days: string, date: string) => `${days} until ${date}`,
};
