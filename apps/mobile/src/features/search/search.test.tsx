import { screen } from "@testing-library/react-native";

import { buildChange } from "../../../test/records";
import { press, renderApp, typeText } from "../../../test/renderApp";

test("opens a result's detail while offline", async () => {
  const { fakes } = await renderApp({
    changes: () => [buildChange("event", { notes: "Bring the insurance card." })],
  });
  fakes.lifecycle.isOffline = true;

  await press("Search everything");
  typeText("Search everything", "INSURANCE");
  await press(/^Dentist/);

  expect(screen.getByRole("heading", { name: "Dentist" })).toBeOnTheScreen();
});

test("shows the rest of a long group on request", async () => {
  await renderApp({ changes: () => Array.from({ length: 8 }, () => buildChange("task", { title: "Bins" })) });

  await press("Search everything");
  typeText("Search everything", "bins");
  await press("Show all 8");

  expect(screen.getAllByRole("button", { name: /^Bins/ })).toHaveLength(8);
});
