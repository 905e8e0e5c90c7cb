import { deleteRecord, updateRecord } from "@mantel/sync";
import { act, screen } from "@testing-library/react-native";

import { pushChanges } from "../../../../../dev/demo/household";
import { buildChange } from "../../../test/records";
import { pickValue, press, renderApp, typeText } from "../../../test/renderApp";

const TASK = { type: "task", id: "bins" };

async function openTasks() {
  const app = await renderApp({
    changes: ({ memberIds }) => [
      buildChange("task", { id: TASK.id, title: "Bins", assignee_id: memberIds.ana }),
      buildChange("task", { title: "Trip form", assignee_id: memberIds.ben }),
    ],
  });
  await press("More", "tab");
  await press(/^Tasks/);
  return app;
}

test("saves a new task with its assignee and due date", async () => {
  const { serverRecords, household } = await openTasks();

  await press("Add a task");
  typeText("Title", "  Fix the   gate ");
  await press("Ben", "radio");
  await press("Pick a date", "radio");
  await pickValue("2027-04-02");
  await press("Save");

  expect(serverRecords.listRecords("task")).toContainEqual(
    expect.objectContaining({
      title: "Fix the gate",
      assignee_id: household.memberIds.ben,
      due_date: "2027-04-02",
    }),
  );
});

test("keeps an oversized title and names the limit", async () => {
  await openTasks();

  await press("Add a task");
  typeText("Title", "x".repeat(123));
  await press("Save");

  expect(screen.getByText("That’s 3 characters too long. The most is 120.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("x".repeat(123));
});

test("asks before closing an editor with changes", async () => {
  await openTasks();

  await press("Add a task");
  typeText("Title", "Half a thought");
  await press("Close");
  await press("Keep editing");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Half a thought");
});

test("shows only the member's own tasks under Mine", async () => {
  await openTasks();

  await press("Mine", "tab");

  expect(screen.getAllByRole("checkbox").map((checkbox) => checkbox.props.accessibilityLabel)).toEqual([
    "Bins",
  ]);
});

test("moves a completed task to Done", async () => {
  await openTasks();

  await press("Bins", "checkbox");
  await press("Done", "tab");

  expect(screen.getByRole("checkbox", { name: "Bins" })).toBeChecked();
});

test("restores a deleted task with Undo", async () => {
  const { serverRecords } = await openTasks();

  await press(/^Bins/);
  await press("Delete task");
  await press("Undo");

  expect(serverRecords.findFields("task", TASK.id).deleted).toBe(false);
});

test("keeps another member's edit of a different field when saving", async () => {
  const { serverRecords, household } = await openTasks();

  await press(/^Bins/);
  await act(() => pushChanges(household.ben, [updateRecord(TASK, { due_date: "2027-03-30" })]));
  typeText("Title", "Recycling");
  await press("Save");

  expect(serverRecords.findFields("task", TASK.id)).toMatchObject({
    title: "Recycling",
    due_date: "2027-03-30",
  });
});

test("says when another member deletes the task being edited", async () => {
  const { household } = await openTasks();

  await press(/^Bins/);
  await act(() => pushChanges(household.ben, [deleteRecord(TASK)]));

  expect(await screen.findByText("Someone just deleted this")).toBeOnTheScreen();
});
