import { createDeviceServices } from "@mantel/mobile/src/platform/createDeviceServices";
import Constants from "expo-constants";

import { buildApiUrl, type DevEnvironment } from "./environment";

/** The API runs on the machine that serves the bundle. */
export function createDeviceEnvironment(): DevEnvironment {
  const metroHostname = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  return { services: createDeviceServices(buildApiUrl(metroHostname)), hasPanel: true };
}
