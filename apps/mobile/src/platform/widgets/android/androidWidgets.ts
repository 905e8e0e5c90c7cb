import AsyncStorage from "@react-native-async-storage/async-storage";
import { PixelRatio } from "react-native";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";

import { getAndroidModule } from "../../alarms/nativeModule";
import { readDeviceTime } from "../deviceTime";
import { parseSnapshot } from "../parseSnapshot";
import { getNextChange } from "../selectDay";
import { WIDGET_NAMES, type WidgetName, type WidgetService, type WidgetSource } from "../types";

import { renderAndroidWidget } from "./renderAndroidWidget";

const STORAGE_KEY = "widgets/snapshot";

function readSource(): Promise<WidgetSource> {
  return AsyncStorage.getItem(STORAGE_KEY).then(parseSnapshot, () => "unreadable");
}

function renderSource(source: WidgetSource, { widgetName, width, height }: WidgetInfo): WidgetRepresentation {
  return renderAndroidWidget({
    name: widgetName as WidgetName,
    source,
    time: readDeviceTime(),
    size: { width, height },
    fontScale: PixelRatio.getFontScale(),
  });
}

function scheduleNextUpdate(source: WidgetSource): Promise<void> {
  return getAndroidModule().scheduleWidgetUpdate(getNextChange(source, readDeviceTime()));
}

export function createAndroidWidgets(): WidgetService {
  return {
    async writeSnapshot(snapshot) {
      if (snapshot) {
        await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
      } else {
        await AsyncStorage.removeItem(STORAGE_KEY);
      }
      const source = snapshot ?? "signedOut";
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({ widgetName, renderWidget: (info) => renderSource(source, info) });
      }
      await scheduleNextUpdate(source);
    },
    registerHandler() {
      registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
        if (widgetAction === "WIDGET_DELETED") {
          return;
        }
        const source = await readSource();
        renderWidget(renderSource(source, widgetInfo));
        await scheduleNextUpdate(source);
      });
    },
  };
}
