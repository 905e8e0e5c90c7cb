import { REGION } from "../../../test/records";

import { startClockStore } from "./clockStore";

afterEach(() => jest.useRealTimers());

test("changes the date at midnight", () => {
  jest.useFakeTimers({ now: Date.parse("2027-03-23T22:59:40Z") });
  const store = startClockStore({ getTime: Date.now, getRegion: () => REGION });

  jest.advanceTimersByTime(20_000);

  expect(store.getState().today).toBe("2027-03-24");
});
