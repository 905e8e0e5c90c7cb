import type { CaptureServices } from "./captureServices";

export function createCaptureServices(): CaptureServices {
  return {};
}
