import type { ScreenDefinitions } from "../../common/navigation";

import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { ExportScreen } from "./ExportScreen";
import { PrivacyScreen } from "./PrivacyScreen";

export { startExportCleanup } from "./exportHousehold";

declare module "../../common/navigation" {
  interface RouteParams {
    Privacy: undefined;
    Export: undefined;
    DeleteAccount: undefined;
  }
}

export const privacyScreens: ScreenDefinitions = {
  Privacy: { component: PrivacyScreen },
  Export: { component: ExportScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
