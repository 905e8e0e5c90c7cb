import { createWidget } from "expo-widgets";

import { WIDGET_NAMES, type WidgetService } from "../types";

import { buildTimeline } from "./buildTimeline";
import { renderIosWidget } from "./renderIosWidget";

export function createIosWidgets(): WidgetService {
  return {
    async writeSnapshot(snapshot) {
      for (const name of WIDGET_NAMES) {
        createWidget(name, renderIosWidget).updateTimeline(
          buildTimeline(name, snapshot ?? "signedOut", new Date()),
        );
      }
    },
    // WidgetKit draws the stored timeline in its own process, so iOS has no handler.
    registerHandler() {},
  };
}
