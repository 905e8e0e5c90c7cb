import { getText, openTab, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture";
import { test } from "../support/fixtures";

test("Home", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await getText(page, "Dentist").waitFor();
  await captureScreen(page, "home");
  await pressButton(page, "Add");
  await captureScreen(page, "home-add");
  await pressButton(page, "Task");
  await captureScreen(page, "task-editor");
  await pressButton(page, "Close");
  await openTab(page, "More");
  await pressButton(page, /^Tasks/);
  await captureScreen(page, "tasks");
});
