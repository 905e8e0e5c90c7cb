import { act, screen } from "@testing-library/react-native";

import { pushChanges } from "../../../../../dev/demo/household";
import { buildChange, buildSchedule } from "../../../test/records";
import { renderApp } from "../../../test/renderApp";

test("suggests the first event to a new household", async () => {
  await renderApp();

  expect(screen.getByRole("button", { name: "Add your first event" })).toBeOnTheScreen();
});

test("shows another member's event without any action", async () => {
  const { household } = await renderApp();

  await act(() => pushChanges(household.ben, [buildChange("event", { title: "Dentist" })]));

  expect(await screen.findByText("Dentist")).toBeOnTheScreen();
});

test("moves to the new day on return to the foreground", async () => {
  const { fakes } = await renderApp();

  fakes.clock.setTime(Date.parse("2027-03-24T06:00:00Z"));
  await act(async () => fakes.lifecycle.setActive(true));

  expect(screen.getByText("Wednesday 24 March")).toBeOnTheScreen();
});

test("shows times in the new zone after travel", async () => {
  const { fakes } = await renderApp({ changes: () => [buildChange("event")] });

  fakes.clock.setRegion({ timeZone: "America/New_York" });
  await act(async () => fakes.lifecycle.setActive(true));

  expect(screen.getByText("10:00")).toBeOnTheScreen();
});

test("folds three finished events into one row", async () => {
  const schedule = buildSchedule("2027-03-23T08:00", "2027-03-23T09:00");

  await renderApp({ changes: () => [1, 2, 3].map(() => buildChange("event", { schedule })) });

  expect(screen.getByRole("button", { name: "Show 3 finished" })).toBeOnTheScreen();
});

test("keeps suggesting an invitation after a child and an event are added", async () => {
  const prepare = ({ household: { ben, id } }) =>
    ben.api.request("post", "/api/households/{household_id}/leave", { path: { household_id: id } });

  await renderApp({ changes: () => [buildChange("member"), buildChange("event")], prepare });

  expect(screen.getByRole("button", { name: /^Invite your family/ })).toBeOnTheScreen();
});
