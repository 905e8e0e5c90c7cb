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

  test("does not return a URL that a subscriber has received", async () => {
    const listener = jest.fn();
    links.subscribe(listener);

    mockNative.latestUrl = "mantel://calendar";
    mockNative.listener({ url: "mantel://calendar" });

    expect(listener).toHaveBeenCalledWith("mantel://calendar");
    expect(await links.getInitialUrl()).toBeNull();
  });
});

test("on Android, returns the URL of the activity's intent", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  mockNative.launchUrl = "mantel://calendar";

  expect(await links.getInitialUrl()).toBe("mantel://calendar");
});
