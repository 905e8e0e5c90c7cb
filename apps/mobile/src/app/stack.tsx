import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";

import type { ScreenDefinitions, StackParams } from "../common/navigation";

export const Stack = createNativeStackNavigator<StackParams>();

export function renderScreens(screens: ScreenDefinitions): ReactElement[] {
  return Object.entries(screens).map(([name, { component, isModal }]) => (
    <Stack.Screen
      key={name}
      name={name as keyof StackParams}
      component={component as ComponentType}
      // Not the native modal presentation, which would cover sheets and toasts on iOS.
      options={isModal ? { animation: "slide_from_bottom" } : undefined}
    />
  ));
}
