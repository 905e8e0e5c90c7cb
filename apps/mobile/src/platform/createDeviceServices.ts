import { createServerConnection } from "@mantel/api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";

import { clock } from "./clock";
import { createCrashReporter } from "./crashReporter";
import { createAlertServices } from "./createAlertServices";
import { createCaptureServices } from "./createCaptureServices";
import { DatePicker } from "./DatePicker";
import { display } from "./display";
import { files } from "./files";
import { haptics } from "./haptics";
import { lifecycle } from "./lifecycle";
import { links } from "./links";
import type { Services } from "./services";
import { sessionStore } from "./sessionStore";
import { sharing } from "./sharing";
import { systemAppearance } from "./systemAppearance";
import { viewCapture } from "./viewCapture";

export function createDeviceServices(apiUrl: string): Services {
  return {
    ...createAlertServices(),
    ...createCaptureServices(),
    appVersion: Constants.expoConfig?.version ?? "",
    connection: createServerConnection(apiUrl),
    storage: AsyncStorage,
    sessionStore,
    clock,
    createId: randomUUID,
    lifecycle,
    links,
    sharing,
    files,
    display,
    haptics,
    systemAppearance,
    viewCapture,
    DatePicker,
    crashReporter: createCrashReporter(),
  };
}
