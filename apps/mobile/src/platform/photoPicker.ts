import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import type { PhotoPicker } from "./captureServices";

const JPEG_QUALITY = 0.8;

function removeFile(file: File): void {
  // Only a copy in the cache, never the user's original.
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) {
    file.delete();
  }
}

async function encodeJpeg(uri: string, maxSide: number): Promise<ArrayBuffer> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image is upright, so its sides can differ from those that the picker reports.
  const images = [await context.renderAsync()];
  try {
    const { width, height } = images[0]!;
    if (Math.max(width, height) > maxSide) {
      images.unshift(
        await context.resize(width > height ? { width: maxSide } : { height: maxSide }).renderAsync(),
      );
    }
    const file = new File(
      (await images[0]!.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri,
    );
    return await file.arrayBuffer().finally(() => removeFile(file));
  } finally {
    [context, ...images].forEach((sharedObject) => sharedObject.release());
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launch({ mediaTypes: ["images"] })).assets?.[0];
    if (!asset) {
      return null;
    }
    return {
      byteCount: asset.fileSize ?? 0,
      pixelCount: asset.width * asset.height,
      encodeJpeg: (maxSide) => encodeJpeg(asset.uri, maxSide),
      dispose: () => removeFile(new File(asset.uri)),
    };
  },
};
