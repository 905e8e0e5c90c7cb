import type { ServerConnection } from "@mantel/api";
import type { KeyValueStorage } from "@mantel/sync";
import type { ComponentType } from "react";

import type { AlertServices } from "./alertServices";
import type { CaptureServices } from "./captureServices";
import type { Clock } from "./clock";
import type { CrashReporter } from "./crashReporter";
import type { DatePickerProps } from "./DatePicker";
import type { Display } from "./display";
import type { Files } from "./files";
import type { Haptics } from "./haptics";
import type { Lifecycle } from "./lifecycle";
import type { Links } from "./links";
import type { SessionStore } from "./sessionStore";
import type { Sharing } from "./sharing";
import type { SystemAppearance } from "./systemAppearance";
import type { ViewCapture } from "./viewCapture";

/** Everything outside the app's own code. An entry point builds it, with fakes where there is no device. */
export interface Services extends AlertServices, CaptureServices {
  appVersion: string;
  connection: ServerConnection;
  storage: KeyValueStorage;
  sessionStore: SessionStore;
  clock: Clock;
  createId: () => string;
  lifecycle: Lifecycle;
  links: Links;
  sharing: Sharing;
  files: Files;
  display: Display;
  haptics: Haptics;
  systemAppearance: SystemAppearance;
  viewCapture: ViewCapture;
  DatePicker: ComponentType<DatePickerProps>;
  /** Absent in a build without Google service files. */
  crashReporter?: CrashReporter;
}
