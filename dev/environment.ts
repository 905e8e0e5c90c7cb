import type { Services } from "@mantel/mobile/src/platform/services";

import type { FakeServices } from "./fakes/createFakeServices";

export interface DevEnvironment {
  services: Services;
  /** The same object as `services`, where they are fakes. */
  fakes?: FakeServices;
  hasPanel: boolean;
}

export function buildApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
