import { act, screen } from "@testing-library/react-native";

import { press, renderApp } from "../../test/renderApp";

async function crashHome() {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const app = await renderApp();
  const event = { title: "Damaged", participant_ids: [], reminders: [], series_id: null };
  await act(async () => app.serverRecords.writeFields("event", "damaged", { ...event, schedule: null }));
  await screen.findByText("Something went wrong");
  return app;
}

afterEach(() => jest.restoreAllMocks());

test("recovers from a rendering error with Try again", async () => {
  const { serverRecords } = await crashHome();
  await act(async () => serverRecords.writeFields("event", "damaged", { deleted: true }));

  await press("Try again");

  expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
});

test("sends no crash report by default", async () => {
  const { fakes } = await crashHome();

  expect(fakes.crashReporter.errors).toEqual([]);
});

test("keeps the chosen appearance after a restart", async () => {
  const first = await renderApp();
  await press("More", "tab");
  await press("Settings");
  await press(/^Appearance/);
  await press("Dark", "radio");
  await act(() => first.runtime.stop());

  const second = await renderApp({ backend: first, storage: first.storage });

  expect(second.runtime.preferences.getState().appearance).toBe("dark");
});
