import { TurboModuleRegistry } from "react-native";

export interface CrashReporter {
  setEnabled: (isEnabled: boolean) => Promise<void>;
  recordError: (error: Error) => void;
}

/** Returns a copy of `error` with its stack frames only, since a message can quote household data. */
function removeErrorMessage(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown ${typeof error}`);
  }
  const copy = new Error(error.name);
  const frames = (error.stack ?? "").replace(error.message, "").split("\n");
  copy.stack = frames.filter((line) => /^\s+at /.test(line)).join("\n");
  return copy;
}

/** Crashlytics reports an uncaught error twice with its message: from its handler, and as the native crash. */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(removeErrorMessage(error), isFatal));
}

/** Returns undefined in a build that does not link Firebase, where importing it would throw. */
export function createCrashReporter(): CrashReporter | undefined {
  if (!TurboModuleRegistry.get("NativeRNFBTurboCrashlytics")) {
    return undefined;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const firebase: typeof import("@react-native-firebase/crashlytics") = require("@react-native-firebase/crashlytics");
  const crashlytics = firebase.getCrashlytics();
  // Must follow getCrashlytics, which installs the handler. A debug build sends no reports.
  if (!__DEV__) {
    redactUncaughtErrors();
  }
  return {
    async setEnabled(isEnabled) {
      // Crashlytics keeps reports from while it was off, and would send them once it is on.
      if (!crashlytics.isCrashlyticsCollectionEnabled) {
        await firebase.deleteUnsentReports(crashlytics);
      }
      await firebase.setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    recordError: (error) => firebase.recordError(crashlytics, removeErrorMessage(error)),
  };
}
