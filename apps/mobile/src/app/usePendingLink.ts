import { showToast } from "@mantel/ui";
import { useCallback, useEffect, useState } from "react";

import type { DeepLink } from "../common/navigation";
import { useRuntime } from "../features/session";

import { parseDeepLink } from "./parseDeepLink";
import { strings } from "./strings";

/** Holds the latest link from a widget, notification or e-mail until a navigator can open it. */
export function usePendingLink(): [link: DeepLink | undefined, clearLink: () => void] {
  const { services, sessions } = useRuntime();
  const [link, setLink] = useState<DeepLink>();

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const newLink = parseDeepLink(url ?? "");
      // A sign-in link must not wait for a later sign-out, and then sign in unasked.
      if (newLink?.name === "sign-in" && sessions.store.getState().status === "signedIn") {
        showToast(strings.alreadySignedIn);
      } else if (newLink) {
        setLink(newLink);
      }
    }
    void services.links.getInitialUrl().then(receiveUrl);
    const unsubscribers = [
      services.links.subscribe(receiveUrl),
      services.notifications.subscribeToTaps(receiveUrl),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [services, sessions]);

  return [link, useCallback(() => setLink(undefined), [])];
}
