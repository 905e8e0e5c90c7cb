import { buildRecord, buildRecords, TODAY } from "../../../test/records";

import { buildContext } from "./context";

const records = buildRecords([
  buildRecord("event", { title: "Dentist", location: "Park Street", notes: "Insurance card" }),
  buildRecord("task", { title: "Bins", due_date: "2027-03-24" }),
]);

test("holds only the date when no section is chosen", () => {
  expect(buildContext(records, [], TODAY, "Europe/Berlin")).toBe("Today: 2027-03-23 (Tuesday)");
});

test("holds an event's time and title, and not its location or notes", () => {
  expect(buildContext(records, ["events"], TODAY, "Europe/Berlin")).toBe(
    "Today: 2027-03-23 (Tuesday)\n\nEvents:\n- 2027-03-23 15:00: Dentist",
  );
});
