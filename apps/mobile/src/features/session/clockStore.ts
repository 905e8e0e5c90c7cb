import { getChangedFields } from "@mantel/sync";
import { createStore, type StoreApi } from "zustand/vanilla";

import { convertToDate, type IsoDate, MINUTE_MS } from "../../common/dates";
import { Formatter } from "../../common/formatter";
import type { Clock } from "../../platform/clock";

export interface ClockState {
  /** The start of the current minute, in milliseconds since the Unix epoch. */
  now: number;
  today: IsoDate;
  /** Replaced only when the region or time zone changes. */
  formatter: Formatter;
}

export interface ClockStore extends StoreApi<ClockState> {
  /** Reads the clock now. Timers do not run while the app is suspended. */
  refresh: () => void;
  stop: () => void;
}

function readClock(clock: Clock, previousFormatter?: Formatter): ClockState {
  const region = clock.getRegion();
  const isSameRegion =
    previousFormatter && Object.keys(getChangedFields(previousFormatter.region, region)).length === 0;
  const now = Math.floor(clock.getTime() / MINUTE_MS) * MINUTE_MS;
  return {
    now,
    today: convertToDate(now, region.timeZone),
    formatter: isSameRegion ? previousFormatter : new Formatter(region),
  };
}

/** Returns a store that follows `clock` at every full minute. */
export function startClockStore(clock: Clock): ClockStore {
  const store = createStore(() => readClock(clock));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refresh(): void {
    clearTimeout(timer);
    store.setState(readClock(clock, store.getState().formatter));
    timer = setTimeout(refresh, MINUTE_MS - (clock.getTime() % MINUTE_MS));
  }
  refresh();

  return { ...store, refresh, stop: () => clearTimeout(timer) };
}
