import { OverlayProvider, useTheme } from "@mantel/ui";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { SignedOutFlow } from "../features/auth";
import { SignedInContext, useRuntime } from "../features/session";

import { FailureScreen } from "./FailureScreen";
import { HouseholdNavigator } from "./HouseholdNavigator";
import { SetupNavigator } from "./SetupNavigator";
import { strings } from "./strings";
import { usePendingLink } from "./usePendingLink";

/** Shows sign-in, household setup or the household, by session state. */
export function SessionRoot(): ReactElement {
  const { sessions } = useRuntime();
  const session = useStore(sessions.store);
  const [link, clearLink] = usePendingLink();

  if (session.status === "signedIn") {
    return (
      <SignedInContext value={session}>
        <SessionProviders key={session.household?.memberId ?? session.account.id}>
          {session.household ? (
            <HouseholdNavigator link={link} onLinkHandled={clearLink} />
          ) : (
            <SetupNavigator />
          )}
        </SessionProviders>
      </SignedInContext>
    );
  }
  if (session.status === "signedOut") {
    const token = link?.name === "sign-in" ? link.query.token : undefined;
    return (
      <SessionProviders>
        <SignedOutFlow wasRevoked={session.wasRevoked} linkToken={token} onLinkHandled={clearLink} />
      </SessionProviders>
    );
  }
  return <FailureScreen {...strings.unavailable} onRetry={() => void sessions.load()} />;
}

/** Mounted anew for each user and household, so that no screen or cached response outlives them. */
function SessionProviders({ children }: { children: ReactNode }): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  // A request is tried once, whatever the network state, so that a screen can say at once why it failed.
  const defaults = { networkMode: "always", retry: false, gcTime: 0 } as const;
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } }),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <OverlayProvider>{children}</OverlayProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
