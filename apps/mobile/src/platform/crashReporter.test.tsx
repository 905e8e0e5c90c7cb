import { TurboModuleRegistry } from "react-native";

import { createCrashReporter } from "./crashReporter";

const mockHandleError = jest.fn();
const mockRecordError = jest.fn();
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => globalThis.ErrorUtils.setGlobalHandler(mockHandleError),
  recordError: (_, error) => mockRecordError(error),
}));

function createReleaseReporter() {
  jest.clearAllMocks();
  jest.replaceProperty(globalThis, "__DEV__", false);
  jest.spyOn(TurboModuleRegistry, "get").mockReturnValue({});
  return createCrashReporter();
}

afterEach(() => jest.restoreAllMocks());

test("records an error with its frames and without its message", () => {
  createReleaseReporter().recordError(new TypeError("Dentist\n  at 15:00"));

  const [error] = mockRecordError.mock.calls[0];
  expect(error.message).toBe("TypeError");
  expect(error.stack).toContain("crashReporter.test");
  expect(error.stack).not.toMatch(/Dentist|at 15:00/);
});

test("removes the message of an uncaught error before Crashlytics sees it", () => {
  createReleaseReporter();

  ErrorUtils.getGlobalHandler()(new TypeError("Dentist"), true);

  expect(mockHandleError).toHaveBeenCalledWith(new Error("TypeError"), true);
});

test("reports only the type of a thrown value that is not an error", () => {
  createReleaseReporter();

  ErrorUtils.getGlobalHandler()("Dentist", true);

  expect(mockHandleError).toHaveBeenCalledWith(new Error("Thrown string"), true);
});
