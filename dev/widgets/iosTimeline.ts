// Runs the iOS widget extension's bundled script as SnapshotTimeline.swift does: with no Node or React Native API.
import vm from "node:vm";

import { bundleTimelineScript } from "../../apps/mobile/plugins/bundleTimelineScript";
import type { TimelineEntry } from "../../apps/mobile/src/platform/widgets/ios/buildTimeline";
import { createStoredProps, type StoredProps } from "../../apps/mobile/src/platform/widgets/ios/storedProps";
import type { TimelineRequest } from "../../apps/mobile/src/platform/widgets/ios/timelineScript";
import type { WidgetSize } from "../../apps/mobile/src/platform/widgets/layout/nodes";
import type { WidgetName, WidgetSource } from "../../apps/mobile/src/platform/widgets/types";
import type { WidgetTime } from "../../apps/mobile/src/platform/widgets/widgetTime";

/** The size of each family on an iPhone SE. */
export const IOS_SIZES = { small: { width: 148, height: 148 }, medium: { width: 321, height: 148 } };

const script = new vm.Script(bundleTimelineScript());

function storeSource(source: WidgetSource): StoredProps {
  return source === "unreadable"
    ? { snapshotJson: "{" }
    : createStoredProps(source === "signedOut" ? null : source);
}

export function createTimelineRequest(
  name: WidgetName,
  source: WidgetSource,
  { now, formatter: { region } }: WidgetTime,
  size: WidgetSize = IOS_SIZES.small,
): TimelineRequest {
  const { timeZone, countryCode, uses24HourClock } = region;
  const storedProps = storeSource(source);
  return { name, storedProps, now, timeZone, countryCode: countryCode ?? "", uses24HourClock, ...size };
}

export function runTimelineScript(request: TimelineRequest): TimelineEntry[] {
  const context = vm.createContext({ request });
  script.runInContext(context);
  return structuredClone(vm.runInContext("MantelTimeline.buildEntries(request)", context));
}

export function loadIosTimeline(...input: Parameters<typeof createTimelineRequest>): TimelineEntry[] {
  return runTimelineScript(createTimelineRequest(...input));
}
