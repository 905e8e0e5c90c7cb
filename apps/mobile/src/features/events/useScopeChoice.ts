import { useOverlays } from "@mantel/ui";

import type { SeriesScope } from "./series";
import { strings } from "./strings";

type ChooseScope = (title: string, scopes: SeriesScope[], onChoose: (scope: SeriesScope) => void) => void;

/** Returns a function that asks "this one, this and following, or all", unless there is no choice. */
export function useScopeChoice(): ChooseScope {
  const { showMenu } = useOverlays();
  return (title, scopes, onChoose) => {
    if (scopes.length <= 1) {
      onChoose("all");
      return;
    }
    const items = scopes.map((scope) => ({
      label: strings.scope.labels[scope],
      onPress: () => onChoose(scope),
    }));
    showMenu({ title, items });
  };
}
