import packageJson from "@mantel/mobile/package.json";
import type { Region } from "@mantel/mobile/src/common/formatter";
import type { Services } from "@mantel/mobile/src/platform/services";

import * as core from "./coreFakes";
import { createFakeAlertServices, type FakeAlertServices } from "./createFakeAlertServices";
import { createFakeCaptureServices, type FakeCaptureServices } from "./createFakeCaptureServices";
import { createFakeDisplay, type FakeDisplay } from "./display";
import { FakeDatePicker } from "./FakeDatePicker";
import { createFakeFiles, type FakeFiles } from "./files";

export type FakeServices = Services &
  FakeAlertServices &
  FakeCaptureServices & {
    display: FakeDisplay;
    clock: core.FakeClock;
    lifecycle: core.FakeLifecycle;
    links: core.FakeLinks;
    sharing: core.FakeSharing;
    files: FakeFiles;
    haptics: core.FakeHaptics;
    crashReporter: core.FakeCrashReporter;
  };

interface FakeServiceOptions extends Pick<Services, "connection" | "storage" | "createId" | "viewCapture"> {
  region: Region;
  createFileUri: (bytes: ArrayBuffer, fileName: string) => string;
  clockOffsetMs?: number;
  platform?: "android" | "ios";
  initialUrl?: string;
  isOffline?: boolean;
}

/** The services of the browser preview and of screen tests. */
export function createFakeServices(options: FakeServiceOptions): FakeServices {
  const { storage, createId, viewCapture, platform } = options;
  const clock = core.createFakeClock(options.region, options.clockOffsetMs ?? 0);
  const lifecycle = core.createFakeLifecycle(options.isOffline ?? false);
  const connection = core.addAirplaneMode(options.connection, lifecycle);
  const doNothing = (): void => undefined;
  return {
    ...createFakeAlertServices({ platform, getNow: clock.getTime }),
    ...createFakeCaptureServices(storage),
    appVersion: packageJson.version,
    connection,
    storage,
    sessionStore: core.createFakeSessionStore(storage),
    clock,
    createId,
    lifecycle,
    links: core.createFakeLinks(options.initialUrl ?? null),
    sharing: core.createFakeSharing(),
    files: createFakeFiles(connection, options.createFileUri),
    display: createFakeDisplay(),
    haptics: core.createFakeHaptics(),
    systemAppearance: { overrideScheme: doNothing, setBackgroundColor: doNothing, hideSplash: doNothing },
    viewCapture,
    DatePicker: FakeDatePicker,
    crashReporter: core.createFakeCrashReporter(),
  };
}
