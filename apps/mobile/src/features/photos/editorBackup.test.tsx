import { act, screen } from "@testing-library/react-native";

import { pushChanges } from "../../../../../dev/demo/household";
import { buildChange } from "../../../test/records";
import { press, renderApp, typeText } from "../../../test/renderApp";

async function startRecipe() {
  const app = await renderApp();
  await press("Meals", "tab");
  await press(/Add a recipe/);
  typeText("Name", "Fish pie");
  return app;
}

/** The picker never returns, as when the process ends. */
async function openCamera({ fakes }, buttonName = "Add a photo") {
  fakes.photoPicker.pickPhoto = () => new Promise(() => undefined);
  await press(buttonName);
  await press(/Take a photo/);
}

async function restartApp(app) {
  await act(() => app.runtime.stop());
  screen.unmount();
  return renderApp({ backend: app, storage: app.storage });
}

test("reopens a typed recipe after the process ends with the camera open", async () => {
  const app = await startRecipe();
  await openCamera(app);

  await restartApp(app);

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Fish pie");
  expect(screen.getByText(/Add the photo again/)).toBeOnTheScreen();
});

test("asks before discarding the reopened recipe", async () => {
  const app = await startRecipe();
  await openCamera(app);
  await restartApp(app);

  await press("Close");

  expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();
});

test("reopens the editor only once", async () => {
  const app = await startRecipe();
  await openCamera(app);

  await restartApp(await restartApp(app));

  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("reopens nothing once the picker has returned", async () => {
  const app = await startRecipe();
  app.fakes.photoPicker.queuePhoto();
  await press("Add a photo");
  await press(/Take a photo/);

  await restartApp(app);

  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("reopens nothing that the user has discarded", async () => {
  const app = await startRecipe();
  await openCamera(app);
  await press("Close");
  await press("Discard");

  await restartApp(app);

  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("a reopened card keeps another member's edit of another field", async () => {
  const card = buildChange("loyalty_card", { store_name: "Market" });
  const app = await renderApp({ changes: () => [card] });
  await press("More", "tab");
  await press(/cards/i);
  await press(/Market/);
  await press(/Edit/);
  typeText("Shop", "Corner shop");
  await openCamera(app, /photo/i);
  const { ben } = app.household.memberIds;
  await pushChanges(app.household.ben, [{ ...card, fields: { owner_member_id: ben } }]);
  const { runtime } = await restartApp(app);

  await press("Save");

  const { records } = runtime.sessions.store.getState().household.engine.store.getState();
  expect(records.loyalty_card.get(card.id)).toMatchObject({
    store_name: "Corner shop",
    owner_member_id: ben,
  });
});
