import type { CaptureServices } from "@mantel/mobile/src/platform/captureServices";
import type { KeyValueStorage } from "@mantel/sync";

import { createFakeCamera, type FakeCamera } from "./capture/camera";
import { createFakePhotoFiles } from "./capture/photoFiles";
import { createFakePhotoPicker, type FakePhotoPicker } from "./capture/photoPicker";

export interface FakeCaptureServices extends CaptureServices {
  camera: FakeCamera;
  photoPicker: FakePhotoPicker;
}

export function createFakeCaptureServices(storage: KeyValueStorage): FakeCaptureServices {
  return {
    camera: createFakeCamera(),
    photoPicker: createFakePhotoPicker(),
    photoFiles: createFakePhotoFiles(storage),
  };
}
