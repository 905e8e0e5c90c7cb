import { createWidget } from "expo-widgets";

import { WIDGET_NAMES, type WidgetService } from "../types";

import { renderIosWidget } from "./renderIosWidget";
import { createStoredProps } from "./storedProps";

export function createIosWidgets(): WidgetService {
  return {
    async writeSnapshot(snapshot) {
      // The extension passes these to timelineScript.ts, which returns the props that renderIosWidget draws.
      const storedProps = createStoredProps(snapshot);
      for (const name of WIDGET_NAMES) {
        createWidget<object>(name, renderIosWidget).updateSnapshot(storedProps);
      }
    },
    // The widget extension is a process of its own, so iOS has no handler.
    registerHandler() {},
  };
}
