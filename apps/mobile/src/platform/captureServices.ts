import type { ComponentType } from "react";

export type BarcodeType =
  | "ean13"
  | "ean8"
  | "upc_a"
  | "upc_e"
  | "code128"
  | "code39"
  | "code93"
  | "itf14"
  | "codabar"
  | "qr"
  | "aztec"
  | "pdf417"
  | "datamatrix";

export interface Barcode {
  /** As the platform names it: one of BarcodeType on current versions. */
  type: string;
  value: string;
}

export interface CameraPreviewProps {
  types: readonly BarcodeType[];
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (barcode: Barcode) => void;
  onError: () => void;
}

export interface Camera {
  hasPermission: () => Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

export type PhotoSource = "camera" | "gallery";

export interface PickedPhoto {
  /** Each is 0 when the system does not report it. */
  byteCount: number;
  pixelCount: number;
  /** Returns an upright JPEG with no side above `maxSide` pixels. Rejects if the file is not an image. */
  encodeJpeg: (maxSide: number) => Promise<ArrayBuffer>;
  /** Removes the picker's temporary copy. */
  dispose: () => void;
}

export interface PhotoPicker {
  /** Resolves to null if the user cancels. The "camera" source needs the camera permission. */
  pickPhoto: (source: PhotoSource) => Promise<PickedPhoto | null>;
}

/** A private directory that the system does not clear. */
export interface PhotoFiles {
  /** Returns URIs by file name. */
  listFiles: () => Promise<Map<string, string>>;
  readFile: (fileName: string) => Promise<ArrayBuffer>;
  /** Writes atomically, and returns the file's URI. */
  writeFile: (fileName: string, bytes: ArrayBuffer) => Promise<string>;
  removeFile: (fileName: string) => Promise<void>;
}

/** The camera, the gallery and the photo cache. */
export interface CaptureServices {
  camera: Camera;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
}
