import { getAccentHex } from "@mantel/theme";

import { buildChange, buildSchedule } from "../../apps/mobile/test/records";
import { getField, getText, openTab, pressButton, setOffline } from "../support/actions";
import { captureScreen } from "../support/capture";
import { expect, pushChanges, test } from "../support/fixtures";

test("Home and More", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await expect(getText(page, "Dentist")).toBeVisible();
  await captureScreen(page, "home");
  await pressButton(page, "Add");
  await captureScreen(page, "home-add");
  await pressButton(page, "Task");
  await pressButton(page, "Close");
  await openTab(page, "More");
  await captureScreen(page, "more");
});

test("a new household's Home", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await expect(getText(page, "A clear day")).toBeVisible();
  await captureScreen(page, "home-empty");
});

test("a crowded Home on a 12-hour clock", async ({ household, openDevice, today }) => {
  const names = ["Cleo", "Dani", "Éamon", "Fionnuala-Rose", "Grandad", "Hana"];
  const accents = ["plum", "rose", "green", "ochre", "slate", "orange"];
  const members = names.map((display_name, index) =>
    buildChange("member", { display_name, color: getAccentHex(accents[index]) }),
  );
  const events = Array.from({ length: 12 }, (_, index) =>
    buildChange("event", {
      title: index % 3 ? "Piano lesson" : "Annual general meeting of the residents’ association",
      location: index % 2 ? "St Mary’s community and leisure centre, second floor" : null,
      participant_ids: members.slice(index % 6).map(({ id }) => id),
      schedule: buildSchedule(`${today}T${index + 11}:00`, `${today}T${index + 11}:45`),
    }),
  );
  await pushChanges(household.ana, [...members, ...events]);
  const page = await openDevice(household.ana, { region: { countryCode: "US", uses24HourClock: false } });
  await expect(getText(page, "Piano lesson").first()).toBeVisible();
  await captureScreen(page, "home-crowded");
});

test("the first download", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana, {
    prepare: (device) => device.route("**/records*", () => undefined),
  });
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await captureScreen(page, "first-download");
});

test("a failed first download", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana, {
    prepare: (device) => device.route("**/records*", (route) => route.abort()),
  });
  await expect(getText(page, "Can’t get your household")).toBeVisible();
  await captureScreen(page, "first-download-failed");
});

test("offline, unsent and rejected changes", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ben);
  await page.getByRole("checkbox", { name: "Sign the trip form" }).waitFor();
  await setOffline(page, true);
  await page.getByRole("checkbox", { name: "Sign the trip form" }).click();
  await captureScreen(page, "home-offline");

  const plan = buildChange("sharing_plan", { name: "Halves", weights: { [demoHousehold.memberIds.ben]: 1 } });
  const mutate = (change) =>
    page.evaluate(
      (value) => window.mantel.runtime.sessions.store.getState().household.engine.mutate([value]),
      change,
    );
  await mutate(plan);
  await setOffline(page, false);
  await expect(getText(page, "1 change couldn’t be saved")).toBeVisible();
  await captureScreen(page, "home-rejected");
  await setOffline(page, true);
  await mutate(buildChange("task", { title: "Buy a birthday card" }));
  await pressButton(page, /couldn’t be saved/);
  await captureScreen(page, "unsent-changes");
});

test("search", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await pressButton(page, "Search everything");
  await captureScreen(page, "search-idle");
  await getField(page, "Search everything").fill("pump");
  await expect(getText(page, "Recipes")).toBeVisible();
  await captureScreen(page, "search");
  await getField(page, "Search everything").fill("zebra");
  await expect(getText(page, "Nothing found")).toBeVisible();
  await captureScreen(page, "search-no-results");
});
