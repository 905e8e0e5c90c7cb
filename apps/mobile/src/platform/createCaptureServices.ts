import { camera } from "./camera";
import type { CaptureServices } from "./captureServices";
import { photoFiles } from "./photoFiles";
import { photoPicker } from "./photoPicker";

export function createCaptureServices(): CaptureServices {
  return { camera, photoPicker, photoFiles };
}
