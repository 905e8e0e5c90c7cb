import { deleteRecord, updateRecord } from "@mantel/sync";
import { act, screen } from "@testing-library/react-native";

import { pullRecords, pushChanges } from "../../../../../dev/demo/household";
import { buildChange } from "../../../test/records";
import { press, renderApp, settle, typeText } from "../../../test/renderApp";

const note = buildChange("list", { kind: "note", name: "Heating", body: "Red switch" });

async function openNote() {
  const app = await renderApp({ changes: () => [note] });
  await press("Lists", "tab");
  await press(/^Heating/);
  return app;
}

async function getServerNotes({ ben }) {
  return (await pullRecords(ben))
    .map(({ fields }) => fields)
    .filter(({ kind, deleted }) => kind === "note" && !deleted);
}

async function pushAsBen({ ben }, change) {
  await act(() => pushChanges(ben, [change]));
  await settle();
}

test("Back saves many keystrokes as one mutation", async () => {
  const { household, server } = await openNote();
  server.requestLog.length = 0;

  ["B", "Bl", "Blu", "Blue"].forEach((text) => typeText("Note", text));
  await press("Back");

  expect(server.requestLog.filter((request) => request.endsWith("/mutations"))).toHaveLength(1);
  expect(await getServerNotes(household)).toMatchObject([{ body: "Blue" }]);
});

test("leaving the app saves at once", async () => {
  const { household, fakes } = await openNote();

  typeText("Note", "Blue");
  act(() => fakes.lifecycle.setActive(false));
  await settle();

  expect(await getServerNotes(household)).toMatchObject([{ body: "Blue" }]);
});

test("another member's edit reaches only the field that is not being typed in", async () => {
  const { household } = await openNote();
  typeText("Note", "Blue");

  await pushAsBen(household, updateRecord(note, { name: "Boiler", body: "Green" }));

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Blue");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Boiler");
});

test("another member's later edit replaces a text that is already saved", async () => {
  const { serverRecords, fakes } = await openNote();
  typeText("Note", "Blue");
  act(() => fakes.lifecycle.setActive(false));
  await settle();

  await act(async () => serverRecords.writeFields("list", note.id, { body: "Blue and green" }));
  await settle();

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Blue and green");
});

test("a note that is deleted during typing is restored with the typed text", async () => {
  const { household } = await openNote();
  typeText("Note", "Blue");

  await pushAsBen(household, deleteRecord(note));
  await press("Back");

  expect(await getServerNotes(household)).toMatchObject([{ name: "Heating", body: "Blue" }]);
});

test("a note that is too long asks before it is left", async () => {
  await openNote();

  typeText("Note", "b".repeat(20_001));
  await press("Back");

  expect(screen.getByText("This note is too long to save")).toBeOnTheScreen();
});

test.each([
  ["Bins on Friday\nGlass monthly", [{ name: "Bins on Friday" }]],
  ["  ", []],
])("a new note with no title and the body %j saves %j", async (body, expected) => {
  const { household } = await renderApp();
  await press("Lists", "tab");
  await press(/New note/);

  typeText("Note", body);
  await press("Back");

  expect(await getServerNotes(household)).toMatchObject(expected);
});
