import type { ScreenDefinitions } from "../../common/navigation";

export const scannerScreens: ScreenDefinitions = {};
