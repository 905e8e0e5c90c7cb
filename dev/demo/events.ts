import { randomUUID } from "node:crypto";

import type { Change, Reminder } from "@mantel/api";
import { addDays } from "@mantel/mobile/src/common/dates";
import { createRecord } from "@mantel/sync";

import type { DemoContext } from "./context";

interface DemoEvent {
  title: string;
  dayOffset: number;
  /** Start and end, or absent for an all-day event. */
  times?: [string, string];
  dayCount?: number;
  who: (keyof DemoContext["household"]["memberIds"])[];
  location?: string;
  notes?: string;
  rule?: string;
  reminders?: Reminder[];
}

const alarm: Reminder[] = [{ offset_minutes: 30, kind: "enhanced" }];
const weekly = "FREQ=WEEKLY";

// prettier-ignore
const EVENTS: DemoEvent[] = [
  { title: "Dentist", dayOffset: 0, times: ["15:00", "15:45"], who: ["dani", "ana"], location: "Park Street 14", notes: "Bring the insurance card.", reminders: alarm },
  { title: "Swimming", dayOffset: -28, times: ["17:30", "18:30"], who: ["cleo", "ben"], location: "North pool", rule: weekly },
  { title: "Costume day", dayOffset: 1, who: ["dani"], location: "School" },
  { title: "Parents’ evening", dayOffset: 1, times: ["19:00", "20:00"], who: ["ana", "ben"], location: "Room 12", reminders: alarm },
  { title: "Car service", dayOffset: -1, times: ["08:15", "09:00"], who: ["ana"], location: "Quinn’s garage" },
  { title: "Choir", dayOffset: -19, times: ["18:00", "19:30"], who: ["ben"], location: "Parish hall", rule: weekly },
  { title: "Match", dayOffset: 4, times: ["10:00", "11:30"], who: ["cleo"], location: "Riverside pitch" },
  { title: "Market", dayOffset: 4, times: ["16:00", "17:00"], who: ["ana"] },
  { title: "Granny’s birthday", dayOffset: 8, who: [], rule: "FREQ=YEARLY", reminders: [{ offset_minutes: 1440, kind: "normal" }] },
  { title: "Weekend in Galway", dayOffset: 11, dayCount: 2, who: [], location: "Salthill" },
  { title: "Book club", dayOffset: -6, times: ["20:00", "22:00"], who: ["ana"], location: "Maeve’s" },
  { title: "Sam’s party", dayOffset: -10, times: ["14:00", "16:30"], who: ["dani"], location: "Play barn" },
  { title: "Eye test", dayOffset: -18, times: ["11:00", "11:30"], who: ["cleo", "ben"] },
];

export function buildDemoEvents({ household, today, timeZone }: DemoContext): Change[] {
  return EVENTS.map(
    ({ title, dayOffset, times, dayCount = 1, who, location, notes, rule, reminders = [] }) => {
      const date = addDays(today, dayOffset);
      const timing = times
        ? { all_day: false, start: `${date}T${times[0]}`, end: `${date}T${times[1]}`, time_zone: timeZone }
        : { all_day: true, start: date, end: addDays(date, dayCount - 1), time_zone: null };
      return createRecord("event", randomUUID(), {
        title,
        schedule: { ...timing, recurrence_rule: rule ?? null },
        location: location ?? null,
        notes: notes ?? null,
        participant_ids: who.map((name) => household.memberIds[name]),
        reminders,
        series_id: null,
        original_date: null,
      });
    },
  );
}
