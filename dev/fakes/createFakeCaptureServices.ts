import type { CaptureServices } from "@mantel/mobile/src/platform/captureServices";
import type { KeyValueStorage } from "@mantel/sync";

export type FakeCaptureServices = CaptureServices;

export function createFakeCaptureServices(_storage: KeyValueStorage): FakeCaptureServices {
  return {};
}
