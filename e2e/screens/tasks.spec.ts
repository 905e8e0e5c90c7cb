import { getField, getText, openTab, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

async function openTasks(page) {
  await openTab(page, "More");
  await pressButton(page, /^Tasks/);
}

test("tasks", async ({ demoHousehold, openDevice }) => {
  const page = await openDevice(demoHousehold.ana);
  await openTasks(page);
  await captureScreen(page, "tasks");
  await pressButton(page, /^Take the bins out/);
  await captureScreen(page, "task-editor");
  await pressButton(page, "Close");
  await openTab(page, "Done");
  await expect(getText(page, "Pay the swimming fees")).toBeVisible();
  await captureScreen(page, "tasks-done");
});

test("no tasks, and the editor's refusals", async ({ household, openDevice }) => {
  const page = await openDevice(household.ana);
  await openTasks(page);
  await captureScreen(page, "tasks-empty");
  await pressButton(page, "Add a task");
  await pressButton(page, "Save");
  await expect(getText(page, "Give the task a title.")).toBeVisible();
  await captureScreen(page, "task-editor-invalid");
  await getField(page, "Title").fill("Call the plumber");
  await pressButton(page, "Close");
  await captureScreen(page, "discard-dialog");
});
