import { ApiError } from "@mantel/api";
import { act, screen, waitFor } from "@testing-library/react-native";

import { buildChange } from "../../../test/records";
import { createBackend, press, renderApp, settle, typeText } from "../../../test/renderApp";

const PHOTO_PATH = "/api/households/{household_id}/photos/{photo_id}";
const PHOTO_ID = "0b9f6a52-6c1d-4f0e-8f39-2f6d3c5a7e11";

async function createPhotoBackend() {
  const backend = await createBackend();
  const { server } = backend;
  const photos = new Map();
  server.addRoute("put", PHOTO_PATH, (request) => {
    server.authorizeMember(request);
    photos.set(request.path.photo_id, request.body);
  });
  server.addRoute("get", PHOTO_PATH, (request) => {
    if (!photos.has(request.path.photo_id)) {
      throw new ApiError("photo_not_found", 404);
    }
    return photos.get(request.path.photo_id);
  });
  return { backend, photos };
}

async function pickPhoto({ fakes }, photo?, source = /Choose from gallery/) {
  await press("Meals", "tab");
  await press(/Add a recipe/);
  typeText("Name", "Fish pie");
  fakes.photoPicker.queuePhoto(photo);
  await press("Add a photo");
  await press(source);
}

async function saveOfflinePhoto(backend) {
  const app = await renderApp({ backend });
  act(() => app.fakes.lifecycle.setOffline(true));
  await pickPhoto(app);
  await press("Save");
  return app;
}

async function flushEffects({ runtime }) {
  await settle();
  await act(() => runtime.flushEffects());
}

const countFiles = async ({ fakes }) => (await fakes.photoFiles.listFiles()).size;

test("a photo of over 50 megapixels is refused, and the typed recipe stays", async () => {
  await pickPhoto(await renderApp(), { pixelCount: 50_000_001 });

  expect(screen.getByText(/^That photo is too large/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Fish pie");
});

test("a denied camera offers the system's settings", async () => {
  const app = await renderApp({ prepare: ({ fakes }) => (fakes.camera.isGranted = false) });

  await pickPhoto(app, {}, /Take a photo/);

  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

test("a photo is kept but not uploaded until its recipe is saved", async () => {
  const { backend, photos } = await createPhotoBackend();
  const app = await renderApp({ backend });
  await pickPhoto(app);
  await flushEffects(app);
  expect([await countFiles(app), photos.size]).toEqual([1, 0]);

  await press("Save");
  await flushEffects(app);

  expect(photos.size).toBe(1);
});

test("the photo of an unsaved recipe is removed at the next launch", async () => {
  const backend = await createBackend();
  const app = await renderApp({ backend });
  await pickPhoto(app);
  await act(() => app.runtime.stop());

  const restartedApp = await renderApp({ backend, storage: app.storage });
  await flushEffects(restartedApp);

  expect(await countFiles(restartedApp)).toBe(0);
});

test("a photo that the server refuses says why, and its recipe stays", async () => {
  const backend = await createBackend();
  backend.server.addRoute("put", PHOTO_PATH, () => {
    throw new ApiError("too_many_photos", 409);
  });
  const app = await renderApp({ backend });
  await pickPhoto(app);
  await press("Save");
  await flushEffects(app);

  await press("Fish pie");

  expect(screen.getByText("Your household has reached its limit of 5,000 photos.")).toBeOnTheScreen();
});

test("a card's photo is downloaded without being opened, though it reaches the server late", async () => {
  const { backend, photos } = await createPhotoBackend();
  const app = await renderApp({
    backend,
    changes: () => [buildChange("loyalty_card", { photo_id: PHOTO_ID })],
  });
  await flushEffects(app);

  photos.set(PHOTO_ID, new ArrayBuffer(3));

  await waitFor(async () => expect(await countFiles(app)).toBe(1));
});

test("signing out erases the photos, unsent ones included", async () => {
  const app = await saveOfflinePhoto(await createBackend());

  await act(() => app.runtime.sessions.signOut());
  await settle();

  expect(await countFiles(app)).toBe(0);
});

test("an unreadable session erases no photo", async () => {
  const { backend } = await createPhotoBackend();
  const app = await renderApp({ backend });
  await pickPhoto(app);
  await press("Save");
  await flushEffects(app);
  await act(() => app.runtime.stop());

  const prepare = ({ fakes }) => (fakes.sessionStore.read = () => Promise.reject(new Error("Locked")));
  const restartedApp = await renderApp({ backend, storage: app.storage, prepare });
  await flushEffects(restartedApp);

  expect(await countFiles(restartedApp)).toBe(1);
});

test("an unsent photo survives a revoked session, and is uploaded after the same user signs in", async () => {
  const { backend, photos } = await createPhotoBackend();
  const app = await saveOfflinePhoto(backend);
  backend.server.revokeSessions(() => true);
  act(() => app.fakes.lifecycle.setOffline(false));
  await flushEffects(app);
  expect(app.runtime.sessions.store.getState().status).toBe("signedOut");

  const { email, password } = backend.household.ana;
  const { sessions } = app.runtime;
  await act(async () =>
    sessions.signIn(
      await sessions.anonymousApi.request("post", "/api/auth/sign-in", { body: { email, password } }),
    ),
  );
  await flushEffects(app);

  expect(photos.size).toBe(1);
});
