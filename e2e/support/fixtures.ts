import { createServerConnection } from "@mantel/api";
import { test as base, expect, type Page } from "@playwright/test";

import { convertToDate, convertToInstant } from "../../apps/mobile/src/common/dates";
import { createHousehold, type TestHousehold, type TestUser } from "../../dev/demo/household";
import { loadDemoRecords } from "../../dev/demo/records";
import { FAKE_SESSION_KEY } from "../../dev/fakes/coreFakes";

import { API_URL, APP_URL } from "./addresses";

export { createUser, pullRecords, pushChanges } from "../../dev/demo/household";
export { expect };

export const connection = createServerConnection(API_URL);
export const REGION = {
  countryCode: "IE",
  timeZone: "Europe/Berlin",
  uses24HourClock: true,
  firstWeekday: 1,
};

interface DeviceOptions {
  /** A local date-time in the device's zone. The default is 14:20 on `today`. */
  time?: string;
  region?: Partial<typeof REGION>;
  platform?: "android" | "ios";
  /** The mantel:// URL that launches the app. */
  initialUrl?: string;
  /** Runs before the app loads, to route requests for example. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  today: string;
  /** Ana and Ben, with an empty Groceries list. */
  household: TestHousehold;
  /** `household`, with the demo records. */
  demoHousehold: TestHousehold;
  /** Opens the app in a browser context of its own, signed in as `user` or signed out. */
  openDevice: (user: TestUser | null, options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  today: [convertToDate(Date.now(), REGION.timeZone), { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  household: async ({}, provide) => provide(await createHousehold(connection)),

  demoHousehold: async ({ household, today }, provide) => {
    await loadDemoRecords({ household, today, timeZone: REGION.timeZone });
    await provide(household);
  },

  openDevice: async ({ browser, today }, provide) => {
    const pages: Page[] = [];
    const pageErrors: string[] = [];
    const foreignUrls: string[] = [];
    const ownHosts = ["", new URL(API_URL).host, new URL(APP_URL).host];
    const recordUrl = (url: string) => ownHosts.includes(new URL(url).host) || foreignUrls.push(url);
    await provide(async (user, { time = `${today}T14:20`, prepare, ...options } = {}) => {
      const region = { ...REGION, ...options.region };
      const page = await browser.newPage({ timezoneId: region.timeZone });
      pages.push(page);
      page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
      page.on("request", (request) => recordUrl(request.url()));
      page.on("websocket", (socket) => recordUrl(socket.url()));
      const session = await page.context().newCDPSession(page);
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 44, bottom: 20 } });

      const clockOffsetMs = convertToInstant(time, region.timeZone) - Date.now();
      await page.addInitScript(
        ({ mantelOptions, sessionKey, storedSession }) => {
          window.mantelOptions = { ...mantelOptions, ...JSON.parse(sessionStorage.restartOptions ?? "{}") };
          if (storedSession && !localStorage.hasLaunched) {
            localStorage.setItem(sessionKey, storedSession);
          }
          localStorage.hasLaunched = true;
        },
        {
          mantelOptions: { ...options, region, apiUrl: API_URL, clockOffsetMs },
          sessionKey: FAKE_SESSION_KEY,
          storedSession: user && JSON.stringify({ tokens: user.tokens, account: user.account }),
        },
      );
      await prepare?.(page);
      await page.goto("/");
      await page.getByRole("heading").first().waitFor();
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
    // Checked after every test, so the suite as a whole shows that the app contacts only its own server.
    expect(foreignUrls).toEqual([]);
  },
});
