import type { ScreenDefinitions } from "../../common/navigation";

import { AccountScreen } from "./AccountScreen";
import { PasswordScreen } from "./PasswordScreen";
import { SettingsScreen } from "./SettingsScreen";

export { useSignOut } from "./useSignOut";

declare module "../../common/navigation" {
  interface RouteParams {
    Settings: undefined;
    Account: undefined;
    Password: undefined;
  }
}

/** The screens that also work without a household. */
export const accountScreens: ScreenDefinitions = {
  Account: { component: AccountScreen },
  Password: { component: PasswordScreen },
};

export const settingsScreens: ScreenDefinitions = {
  ...accountScreens,
  Settings: { component: SettingsScreen },
};
