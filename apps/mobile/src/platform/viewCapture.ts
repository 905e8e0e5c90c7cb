import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

export interface ViewCapture {
  /** Renders `view`, which may lie outside the screen, to a PNG and returns its URI. */
  capturePng: (view: View, fileName: string) => Promise<string>;
}

export const viewCapture: ViewCapture = {
  async capturePng(view, fileName) {
    // On iOS, the default drawViewHierarchyInRect leaves a view that exceeds the screen blank.
    const result = await captureRef(view, {
      format: "png",
      result: "tmpfile",
      fileName,
      useRenderInContext: true,
    });
    // iOS returns a path, and the share sheet needs a URL.
    return result.startsWith("/") ? `file://${result}` : result;
  },
};
