import { requireNativeModule, type NativeModule } from "expo";

import type { Alarm, ReliabilityCheck, ReliabilityStatus, RingingState } from "./types";

const MODULE_NAME = "MantelAlarms";

interface SharedFunctions {
  replaceAlarms(alarms: Alarm[]): Promise<void>;
  clearAlarms(): Promise<void>;
  scheduleTestAlarm(alarm: Alarm): Promise<void>;
  getReliabilityStatus(): Promise<ReliabilityStatus>;
  openSettings(check: ReliabilityCheck): Promise<void>;
}

interface AndroidFunctions {
  getRingingState(): Promise<RingingState>;
  dismissRinging(): Promise<void>;
  snoozeRinging(): Promise<void>;
  /** Redraws the widgets at `changeAt` or at the next local midnight, whichever is earlier. */
  scheduleWidgetUpdate(changeAt: number): Promise<void>;
}

interface IosFunctions {
  requestAuthorization(): Promise<boolean>;
}

type AndroidEvents = { onRingingChange(state: RingingState): void };
type AndroidModule = InstanceType<typeof NativeModule<AndroidEvents>> & SharedFunctions & AndroidFunctions;

export function getAndroidModule(): AndroidModule {
  return requireNativeModule<AndroidModule>(MODULE_NAME);
}

export function getIosModule(): SharedFunctions & IosFunctions {
  return requireNativeModule(MODULE_NAME);
}
