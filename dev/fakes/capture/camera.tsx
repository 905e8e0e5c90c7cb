import type {
  Barcode,
  BarcodeType,
  Camera,
  CameraPreviewProps,
} from "@mantel/mobile/src/platform/captureServices";
import { colors } from "@mantel/theme";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

export interface FakeCamera extends Camera {
  isGranted: boolean;
  /** The props of the mounted preview. */
  preview: CameraPreviewProps | null;
  /** Holds a code in front of the camera. As on a device, a type that the preview does not read is ignored. */
  scan: (barcode: Barcode) => void;
}

export function createFakeCamera(): FakeCamera {
  function setPreview(preview: CameraPreviewProps | null): void {
    camera.preview = preview;
  }

  function FakePreview(props: CameraPreviewProps): ReactElement {
    useEffect(() => {
      setPreview(props);
      return () => setPreview(null);
    }, [props]);
    const backgroundColor = props.isTorchOn ? colors.light.controlBorder : colors.light.textMuted;
    return <View testID="camera-preview" style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
  }

  const camera: FakeCamera = {
    isGranted: true,
    preview: null,
    hasPermission: async () => camera.isGranted,
    requestPermission: async () => camera.isGranted,
    Preview: FakePreview,
    scan(barcode) {
      if (camera.preview?.types.includes(barcode.type as BarcodeType)) {
        camera.preview.onScan(barcode);
      }
    },
  };
  return camera;
}
