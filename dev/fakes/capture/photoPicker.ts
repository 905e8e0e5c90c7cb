import type { PhotoPicker, PickedPhoto } from "@mantel/mobile/src/platform/captureServices";

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets the result of the next pick, by default a small valid photo. Without one, the browser's file dialog opens. */
  queuePhoto: (photo?: Partial<PickedPhoto>) => void;
}

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function pickBrowserFile(): Promise<PickedPhoto | null> {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  const image = await createImageBitmap(file).catch(() => null);
  return {
    byteCount: file.size,
    pixelCount: image ? image.width * image.height : 0,
    async encodeJpeg(maxSide) {
      if (!image) {
        throw new Error(`file=${file.name} is not an image`);
      }
      const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
      canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
      return (await canvas.convertToBlob({ type: "image/jpeg", quality: 0.7 })).arrayBuffer();
    },
    dispose: () => image?.close(),
  };
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const queuedPhotos: PickedPhoto[] = [];
  return {
    queuePhoto(photo) {
      const encodeJpeg = async (): Promise<ArrayBuffer> => Uint8Array.from(JPEG_SIGNATURE).buffer;
      queuedPhotos.push({
        byteCount: JPEG_SIGNATURE.length,
        pixelCount: 1,
        encodeJpeg,
        dispose: () => undefined,
        ...photo,
      });
    },
    pickPhoto: async () => queuedPhotos.shift() ?? pickBrowserFile(),
  };
}
