import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

export interface ViewCapture {
  /** Renders `view` to a PNG and returns its URI. */
  capturePng: (view: View, fileName: string) => Promise<string>;
}

export const viewCapture: ViewCapture = {
  capturePng: (view, fileName) => captureRef(view, { format: "png", result: "tmpfile", fileName }),
};
