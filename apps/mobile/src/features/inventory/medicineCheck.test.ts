import { createFakeNotifications } from "../../../../../dev/fakes/alerts/notifications";
import { createMemoryStorage } from "../../../../../dev/fakes/memoryStorage";
import { buildRecord, buildRecords, formatter, NOW, REGION, TODAY } from "../../../test/records";
import { addDays, DAY_MS, HOUR_MS } from "../../common/dates";
import { Formatter } from "../../common/formatter";

import { checkMedicines } from "./medicineCheck";

function buildMedicine(name, dayCount, fields = {}) {
  const expiry = { date: addDays(TODAY, dayCount), precision: "day" };
  return buildRecord("inventory_item", { id: name, name, expiry, ...fields });
}

/** A check keeps nothing in memory, so each one also stands for a restart. */
function createDevice(platform = "android") {
  let now = NOW;
  const notifications = createFakeNotifications(platform, () => now);
  const storage = createMemoryStorage(new Map());
  return {
    notifications,
    listTitles: () => notifications.delivered.map(({ title }) => title),
    advance(durationMs) {
      now += durationMs;
      notifications.deliverDue();
    },
    check: (items, overrides = {}) =>
      checkMedicines({
        table: buildRecords(items).inventory_item,
        now,
        formatter,
        isPermitted: notifications.permission === "granted",
        notifications,
        storage,
        storageKey: "medicines",
        ...overrides,
      }),
  };
}

test("notifies once for a medicine that expires in 20 days, and not the next day", async () => {
  const device = createDevice();

  await device.check([buildMedicine("Syrup", 20)]);
  device.advance(DAY_MS);
  await device.check([buildMedicine("Syrup", 20)]);

  expect(device.notifications.delivered).toMatchObject([
    { title: "Syrup expires soon", body: "Expiry date: 12 April 2027", url: "mantel://medicines/Syrup" },
  ]);
});

test("notifies again for a new date", async () => {
  const device = createDevice();

  await device.check([buildMedicine("Syrup", 20)]);
  await device.check([buildMedicine("Syrup", -1)]);

  expect(device.listTitles()).toEqual(["Syrup expires soon", "Syrup has expired"]);
});

test("does not notify again after a deletion is undone", async () => {
  const device = createDevice();

  await device.check([buildMedicine("Syrup", 20)]);
  await device.check([]);
  await device.check([buildMedicine("Syrup", 20)]);

  expect(device.listTitles()).toHaveLength(1);
});

test("ignores the freezer and undated medicines", async () => {
  const device = createDevice();

  await device.check([
    buildMedicine("Soup", 5, { storage_location: "freezer" }),
    buildMedicine("Plasters", 0, { expiry: null }),
  ]);

  expect(device.listTitles()).toEqual([]);
});

test("schedules for 09:00 local time, 30 days before expiry", async () => {
  const device = createDevice();

  await device.check([buildMedicine("Syrup", 40)]);

  expect(device.notifications.pending.medicines).toMatchObject([
    { triggerAt: Date.parse("2027-04-02T07:00Z") },
  ]);
});

test("does not repeat a scheduled notification that was delivered while the app was closed", async () => {
  const device = createDevice();

  await device.check([buildMedicine("Syrup", 40)]);
  device.advance(15 * DAY_MS);
  await device.check([buildMedicine("Syrup", 40)]);

  expect(device.listTitles()).toEqual(["Syrup expires soon"]);
});

test("does not schedule a delivered notification again after a move to the west", async () => {
  const device = createDevice();

  await device.check([buildMedicine("Syrup", 31)]);
  device.advance(20 * HOUR_MS);
  await device.check([buildMedicine("Syrup", 31)], {
    formatter: new Formatter({ ...REGION, timeZone: "America/New_York" }),
  });
  device.advance(DAY_MS);

  expect(device.listTitles()).toEqual(["Syrup expires soon"]);
});

test("cancels the notification of a removed medicine", async () => {
  const device = createDevice();

  await device.check([buildMedicine("Syrup", 40)]);
  await device.check([]);

  expect(device.notifications.pending.medicines).toEqual([]);
});

test("notifies at once for a medicine that did not fit the system's limit", async () => {
  const device = createDevice("ios");
  const items = Array.from({ length: 9 }, (_, index) => buildMedicine(`Medicine ${index + 1}`, 40 + index));

  await device.check(items);
  device.advance(20 * DAY_MS);
  await device.check(items);

  expect(device.listTitles().slice(7)).toEqual(["Medicine 8 expires soon", "Medicine 9 expires soon"]);
});

test("notifies once the permission is granted", async () => {
  const device = createDevice();
  const items = [buildMedicine("Syrup", 20), buildMedicine("Drops", 35)];

  device.notifications.permission = "denied";
  await device.check(items);
  device.advance(10 * DAY_MS);
  device.notifications.permission = "granted";
  await device.check(items);

  expect(device.notifications.delivered).toMatchObject([{ body: "Syrup and Drops" }]);
});

test("retries a notification that the system refused", async () => {
  const device = createDevice();
  jest.spyOn(device.notifications, "showNow").mockRejectedValueOnce(new Error("refused"));

  await expect(device.check([buildMedicine("Syrup", 20)])).rejects.toThrow("refused");
  await device.check([buildMedicine("Syrup", 20)]);

  expect(device.listTitles()).toEqual(["Syrup expires soon"]);
});

test("shows one notification for several medicines that are due", async () => {
  const device = createDevice();

  await device.check(["A", "B", "C", "D", "E", "F"].map((name, index) => buildMedicine(name, index)));

  expect(device.notifications.delivered).toMatchObject([
    { title: "Check the dates of 6 medicines", body: "A, B, C and 3 more", url: "mantel://medicines" },
  ]);
});

test("schedules one notification for medicines with the same date", async () => {
  const device = createDevice();

  await device.check([buildMedicine("Drops", 40), buildMedicine("Syrup", 40)]);

  expect(device.notifications.pending.medicines).toMatchObject([{ body: "Drops and Syrup" }]);
});
