import { type ReactElement, useEffect } from "react";

import { type DeepLink, openRoute, type Route, useAppNavigation } from "../common/navigation";
import { EditorRestorer } from "../features/photos";
import { AlarmOverlay } from "../features/reminders";
import { useActiveHousehold } from "../features/session";
import { useSignOut } from "../features/settings";
import { FirstDownloadScreen, useSyncState } from "../features/sync";

import { linkResolvers, screens } from "./routes";
import { renderScreens, Stack } from "./stack";
import { TabNavigator } from "./TabNavigator";

const HOME_ROUTE: Route = { name: "Tabs", params: { screen: "Home" } };

interface LinkProps {
  link: DeepLink | undefined;
  onLinkHandled: () => void;
}

export function HouseholdNavigator(linkProps: LinkProps): ReactElement {
  const signOut = useSignOut();
  const hasReplica = useSyncState((state) => state.hasReplica);
  if (!hasReplica) {
    return <FirstDownloadScreen onSignOut={signOut} />;
  }
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">
          {() => (
            <>
              <TabNavigator />
              <LinkOpener {...linkProps} />
              <EditorRestorer />
            </>
          )}
        </Stack.Screen>
        {renderScreens(screens)}
      </Stack.Navigator>
      <AlarmOverlay />
    </>
  );
}

/** Opens a link above the tabs, so that Back has somewhere to go even after a cold start. */
function LinkOpener({ link, onLinkHandled }: LinkProps): null {
  const navigation = useAppNavigation();
  const { engine } = useActiveHousehold();
  useEffect(() => {
    if (link) {
      const resolve = Object.hasOwn(linkResolvers, link.name) ? linkResolvers[link.name] : undefined;
      openRoute(navigation, resolve?.(link, engine.store.getState().records) ?? HOME_ROUTE);
      onLinkHandled();
    }
  }, [link, onLinkHandled, navigation, engine]);
  return null;
}
