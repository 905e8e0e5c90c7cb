import { getCalendars, getLocales } from "expo-localization";

import type { Region } from "../common/formatter";

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  getRegion: () => Region;
}

const MONDAY = 2;

export const clock: Clock = {
  getTime: () => Date.now(),
  getRegion() {
    const [calendar] = getCalendars();
    return {
      countryCode: getLocales()[0].regionCode,
      timeZone: calendar.timeZone ?? "UTC",
      uses24HourClock: calendar.uses24hourClock ?? true,
      // expo-localization counts weekdays from 1 for Sunday.
      firstWeekday: (calendar.firstWeekday ?? MONDAY) - 1,
    };
  },
};
