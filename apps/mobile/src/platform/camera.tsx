import { CameraView, Camera as ExpoCamera } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Camera, CameraPreviewProps } from "./captureServices";

function CameraPreview({ types, isTorchOn, onScan, onError }: CameraPreviewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: [...types] }}
      // On Android, `data` is a display value that can omit parts of the content.
      onBarcodeScanned={({ type, raw, data }) => onScan({ type, value: raw ?? data })}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
