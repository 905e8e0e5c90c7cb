import type { PhotoSource, PickedPhoto } from "../../platform/captureServices";
import type { Services } from "../../platform/services";
import type { ActiveHousehold } from "../session/logic";

import { getPhotoCache } from "./PhotoCache";
import type { strings } from "./strings";

const MAX_BYTE_COUNT = 15 * 1024 * 1024;
const MAX_PIXEL_COUNT = 50_000_000;
const MAX_SIDE = 1600;

export type PhotoErrorCode = keyof typeof strings.errors;
type ImportResult = { photoId: string } | { errorCode: PhotoErrorCode };

/** Lets the user pick a photo, and stores a resized copy. Resolves to null if they cancel, and never rejects. */
export async function importPhoto(
  services: Services,
  household: ActiveHousehold,
  source: PhotoSource,
): Promise<ImportResult | null> {
  try {
    if (source === "camera" && !(await services.camera.requestPermission())) {
      return { errorCode: "camera_denied" };
    }
    const photo = await services.photoPicker.pickPhoto(source);
    return photo && (await storePhoto(services, household, photo).finally(photo.dispose));
  } catch {
    return { errorCode: "picker_failed" };
  }
}

async function storePhoto(
  services: Services,
  household: ActiveHousehold,
  photo: PickedPhoto,
): Promise<ImportResult> {
  if (photo.byteCount > MAX_BYTE_COUNT || photo.pixelCount > MAX_PIXEL_COUNT) {
    return { errorCode: "photo_too_large" };
  }
  const jpeg = await photo.encodeJpeg(MAX_SIDE).catch(() => null);
  if (!jpeg) {
    return { errorCode: "not_an_image" };
  }
  return getPhotoCache(services)
    .addPhoto(household, jpeg)
    .then(
      (photoId) => ({ photoId }),
      () => ({ errorCode: "write_failed" }),
    );
}
