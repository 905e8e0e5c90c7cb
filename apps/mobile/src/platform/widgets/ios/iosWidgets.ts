import { createWidget } from "expo-widgets";

import { readDeviceTime } from "../deviceTime";
import { WIDGET_NAMES, type WidgetService } from "../types";

import { buildTimeline } from "./buildTimeline";
import { renderIosWidget } from "./renderIosWidget";

export function createIosWidgets(): WidgetService {
  return {
    async writeSnapshot(snapshot) {
      const time = readDeviceTime();
      for (const name of WIDGET_NAMES) {
        createWidget(name, renderIosWidget).updateTimeline(
          buildTimeline(name, snapshot ?? "signedOut", time),
        );
      }
    },
    // WidgetKit draws the stored timeline in its own process, so iOS has no handler.
    registerHandler() {},
  };
}
