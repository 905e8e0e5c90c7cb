import { readFileSync } from "node:fs";
import path from "node:path";

import { Platform } from "react-native";

import { links } from "./links";

// `launchUrl` is fixed when the runtime starts. `latestUrl` is the last one that the system delivered.
const mockNative = { launchUrl: null, latestUrl: null, listener: undefined };
jest.mock("expo-linking", () => ({
  getInitialURL: async () => mockNative.launchUrl,
  getLinkingURL: () => mockNative.latestUrl,
  clearInitialURL: () => (mockNative.latestUrl = null),
  addEventListener: (_, listener) => (mockNative.listener = listener),
}));

beforeEach(() => Object.assign(mockNative, { launchUrl: null, latestUrl: null }));
afterEach(() => jest.restoreAllMocks());

describe("on iOS", () => {
  test("returns a widget's URL when the background task started the runtime", async () => {
    mockNative.latestUrl = "mantel://meals";

    expect(await links.getInitialUrl()).toBe("mantel://meals");
  });

  test("does not return the launch URL again to a later scene", async () => {
    Object.assign(mockNative, { launchUrl: "mantel://meals", latestUrl: "mantel://meals" });
    await links.getInitialUrl();

    expect(await links.getInitialUrl()).toBeNull();
  });

  test("returns a new scene's URL though the previous scene's subscriber has received it", async () => {
    const listener = jest.fn();
    links.subscribe(listener);

    mockNative.latestUrl = "mantel://calendar";
    mockNative.listener({ url: "mantel://calendar" });

    expect(listener).toHaveBeenCalledWith("mantel://calendar");
    expect(await links.getInitialUrl()).toBe("mantel://calendar");
  });

  test("expo-linking observes the notification that clears its URL when a scene disconnects", () => {
    const libraryRoot = path.dirname(require.resolve("expo-linking/package.json"));
    const swift = readFileSync(path.join(__dirname, "../../plugins/SceneObservers.swift"), "utf8");
    const [notificationName] = swift.match(/Notification\.Name\("ExpoLinking\w+"\)/);

    expect(readFileSync(path.join(libraryRoot, "ios/ExpoLinkingRegistry.swift"), "utf8")).toContain(
      notificationName,
    );
  });
});

test("on Android, returns the URL of the activity's intent", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  mockNative.launchUrl = "mantel://calendar";

  expect(await links.getInitialUrl()).toBe("mantel://calendar");
});
