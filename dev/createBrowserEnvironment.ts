import { createServerConnection } from "@mantel/api";
import { type AppRuntime, getAppRuntime } from "@mantel/mobile/src/app/appRuntime";
import type { Region } from "@mantel/mobile/src/common/formatter";
import { clock } from "@mantel/mobile/src/platform/clock";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { buildApiUrl, type DevEnvironment } from "./environment";
import { installBrowserShims } from "./fakes/browserShims";
import { browserViewCapture } from "./fakes/browserViewCapture";
import { createFakeServices, type FakeServices } from "./fakes/createFakeServices";

declare global {
  interface Window {
    /** Set by Playwright before the app loads. */
    mantelOptions?: {
      apiUrl: string;
      /** Added to the real time. */
      clockOffsetMs: number;
      region: Region;
      platform?: "android" | "ios";
      initialUrl?: string;
      isOffline?: boolean;
    };
    mantel: { fakes: FakeServices; runtime: AppRuntime; setFontScale: (fontScale: number) => void };
  }
}

export function createBrowserEnvironment(): DevEnvironment {
  const options = window.mantelOptions;
  const fakes = createFakeServices({
    ...options,
    connection: createServerConnection(options?.apiUrl ?? buildApiUrl(window.location.hostname)),
    storage: AsyncStorage,
    region: options?.region ?? clock.getRegion(),
    createId: randomUUID,
    createFileUri: (bytes) => URL.createObjectURL(new Blob([bytes])),
    viewCapture: browserViewCapture,
  });
  window.mantel = { fakes, runtime: getAppRuntime(fakes), setFontScale: installBrowserShims() };
  return { services: fakes, fakes, hasPanel: !options };
}
