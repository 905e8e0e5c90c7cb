import type { ViewCapture } from "@mantel/mobile/src/platform/viewCapture";
import { captureRef } from "react-native-view-shot";

/** A browser has no temporary files, so the PNG is a data URI. */
export const browserViewCapture: ViewCapture = {
  capturePng: (view) => captureRef(view, { format: "png", result: "data-uri" }),
};
