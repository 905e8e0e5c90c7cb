import { useOverlays } from "@mantel/ui";

import type { IsoDate } from "../../common/dates";
import { useFormatter } from "../session";

import type { SeriesScope } from "./series";
import { strings } from "./strings";

interface ScopeQuestion {
  title: string;
  scopes: SeriesScope[];
  /** The date of the occurrence that "this" means. */
  date: IsoDate;
}

/** Returns a function that asks "this one, this and following, or all", unless there is no choice. */
export function useScopeChoice(): (question: ScopeQuestion, onChoose: (scope: SeriesScope) => void) => void {
  const { showMenu } = useOverlays();
  const formatter = useFormatter();
  return ({ title, scopes, date }, onChoose) => {
    if (scopes.length <= 1) {
      onChoose("all");
      return;
    }
    const hints = strings.scope.hints(formatter.formatDate(date, "full"));
    const items = scopes.map((scope) => ({
      label: strings.scope.labels[scope],
      hint: hints[scope],
      onPress: () => onChoose(scope),
    }));
    showMenu({ title, items });
  };
}
