import { ApiError } from "@mantel/api";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildChange, buildSchedule } from "../../../test/records";
import { press, renderApp } from "../../../test/renderApp";

const HOLIDAYS_PATH = "/api/holidays/{country}/{year}";
const HOLIDAYS = [{ date: "2027-03-26", name: "Good Friday" }];

function openCalendar({ listHolidays = () => ({ holidays: HOLIDAYS }), ...options } = {}) {
  return renderApp({
    changes: ({ memberIds }) => [
      buildChange("event", { title: "Dentist", participant_ids: [memberIds.ana] }),
      buildChange("event", { title: "Choir", participant_ids: [memberIds.ben] }),
      buildChange("event", { title: "Visitors", schedule: buildSchedule("2027-03-22", "2027-03-24") }),
    ],
    initialUrl: "mantel://calendar",
    prepare: ({ server }) => server.addRoute("get", HOLIDAYS_PATH, listHolidays),
    ...options,
  });
}

async function shareImage() {
  await press("Share as image");
  fireEvent(screen.getByTestId("calendar-image", { includeHiddenElements: true }), "layout");
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

test("lists a multi-day event under a later day that is selected", async () => {
  await openCalendar();

  await press("Wednesday 24 March, 1 event");

  expect(screen.getByRole("button", { name: "Visitors, All day" })).toBeOnTheScreen();
});

test("filters to one member's events and those for everyone", async () => {
  await openCalendar();

  await press("Ben", "radio");

  expect(screen.getByRole("button", { name: "Tuesday 23 March, 2 events" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Dentist/ })).toBeNull();
});

test("opens the editor on the selected day", async () => {
  await openCalendar();
  await press(/^Thursday 25 March/);

  await press("Add an event");

  expect(screen.getByRole("button", { name: "Start date, Thu 25 Mar" })).toBeOnTheScreen();
});

test("opens the editor at the hour tapped in a day of the week", async () => {
  await openCalendar();
  await press("Week", "tab");
  await press(/^Thursday 25 March/);

  await press("Add an event at 11:00");

  expect(screen.getByRole("button", { name: "Start date, Thu 25 Mar" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start time, 11:00" })).toBeOnTheScreen();
});

test("starts a new event with the member of the filter", async () => {
  await openCalendar();
  await press("Ben", "radio");

  await press("Add an event");

  expect(screen.getByRole("checkbox", { name: "Ben" })).toBeChecked();
});

test("ends a full day box with the count of the rest", async () => {
  await openCalendar({ changes: () => Array.from({ length: 5 }, () => buildChange("event")) });

  await press("Week", "tab");

  expect(screen.getByText("+3 more", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("moves to the new day at midnight", async () => {
  const { fakes } = await openCalendar();

  fakes.clock.setTime(Date.parse("2027-03-31T22:01:00Z"));
  await act(async () => fakes.lifecycle.setActive(true));

  expect(screen.getByRole("heading", { name: "Thursday 1" })).toBeOnTheScreen();
});

test("names the selected day's public holiday", async () => {
  await openCalendar();

  await press(/^Friday 26 March, Good Friday/);

  expect(screen.getByText("Good Friday")).toBeOnTheScreen();
});

test("omits holidays without a message when their lookup fails", async () => {
  const listHolidays = jest.fn(() => {
    throw new ApiError("server_error", 500);
  });

  await openCalendar({ listHolidays });

  expect(await screen.findByRole("button", { name: "Friday 26 March, no events" })).toBeOnTheScreen();
  expect(listHolidays).toHaveBeenCalled();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("shares the week from the day view", async () => {
  const { fakes } = await openCalendar();
  await press("Day", "tab");

  await shareImage();

  expect(fakes.sharing.files).toEqual([
    { uri: "file:///cache/22-28-March-2027.png", mimeType: "image/png", title: "22–28 March 2027" },
  ]);
});

test("says when the image cannot be made", async () => {
  await openCalendar({ viewCapture: { capturePng: () => Promise.reject(new Error("Out of memory")) } });

  await shareImage();

  expect(await screen.findByText("Couldn’t share the image. Try again.")).toBeOnTheScreen();
});
