import type { ReactElement } from "react";

import { HouseholdSetupScreen } from "../features/household";
import { privacyScreens } from "../features/privacy";
import { accountScreens } from "../features/settings";

import { renderScreens, Stack } from "./stack";

/** The screens of a signed-in user who has no household. */
export function SetupNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="HouseholdSetup" component={HouseholdSetupScreen} />
      {renderScreens({ ...accountScreens, ...privacyScreens })}
    </Stack.Navigator>
  );
}
