import { viewCapture } from "@mantel/mobile/src/platform/viewCapture";

export const browserViewCapture = viewCapture;
