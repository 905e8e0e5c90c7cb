import {
  SNOOZE_DURATION_MS,
  type Alarm,
  type AlarmService,
  type ReliabilityCheck,
  type ReliabilityStatus,
  type RingingState,
  type Ringtone,
} from "../../../apps/mobile/src/platform/alarms/types";

import type { FakeNotifications } from "./notifications";

export interface FakeAlarms extends AlarmService {
  planned: Alarm[];
  /** Snoozed and test alarms, which `replaceAlarms` keeps. */
  extra: Alarm[];
  ringing: Alarm[];
  /** Every check except `notifications`, which follows the fake notification permission. */
  status: ReliabilityStatus;
  openedSettings: ReliabilityCheck[];
  /** Makes `replaceAlarms` and `scheduleTestAlarm` reject. */
  isFailing: boolean;
  /** Starts ringing the alarms that are due at `now`. */
  ringDue(now?: number): void;
}

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const PASSING_STATUS: Record<AlarmService["platform"], ReliabilityStatus> = {
  android: {
    exactAlarms: true,
    fullScreen: true,
    alarmChannel: true,
    normalChannel: true,
    alarmVolume: true,
  },
  ios: { systemAlarms: true, timeSensitive: true, lockScreen: true, sounds: true },
};

export function createFakeAlarms(
  platform: AlarmService["platform"],
  getNow: () => number,
  notifications: FakeNotifications,
): FakeAlarms {
  const listeners = new Set<(state: RingingState) => void>();
  const deliveredKeys = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  const getRingingState = (): RingingState => ({ alarms: fake.ringing, isSounding: false });

  function setRinging(alarms: Alarm[]): void {
    fake.ringing = alarms;
    registerNextTrigger();
    listeners.forEach((listener) => listener(getRingingState()));
  }

  /** Rings the earliest alarm on time. The timer does not keep a Node process alive. */
  function registerNextTrigger(): void {
    clearTimeout(timer);
    const delay = Math.min(...[...fake.planned, ...fake.extra].map(({ triggerAt }) => triggerAt - getNow()));
    if (delay > MAX_TIMER_DELAY_MS) {
      return;
    }
    timer = setTimeout(() => fake.ringDue(), Math.max(delay, 1));
    timer.unref?.();
  }

  const fake: FakeAlarms = {
    platform,
    planned: [],
    extra: [],
    ringing: [],
    status: { ...PASSING_STATUS[platform] },
    openedSettings: [],
    isFailing: false,
    async replaceAlarms(alarms) {
      if (fake.isFailing) {
        throw new Error("replaceAlarms failed: isFailing=true");
      }
      const isDue = ({ triggerAt }: Alarm): boolean => triggerAt <= getNow();
      const upcoming = alarms.filter((alarm) => !isDue(alarm) && !deliveredKeys.has(alarm.key));
      fake.planned = [...fake.planned.filter(isDue), ...upcoming];
      registerNextTrigger();
      return { firstOmittedAt: null };
    },
    async clearAlarms() {
      fake.planned = [];
      fake.extra = [];
      setRinging([]);
    },
    async scheduleTestAlarm(alarm) {
      if (fake.isFailing) {
        throw new Error("scheduleTestAlarm failed: isFailing=true");
      }
      fake.extra.push(alarm);
      registerNextTrigger();
    },
    getReliabilityStatus: async () => ({
      notifications: notifications.permission === "granted",
      ...fake.status,
    }),
    requestAuthorization: async () => false,
    async openSettings(check) {
      fake.openedSettings.push(check);
    },
    subscribeToRinging(listener) {
      listeners.add(listener);
      listener(getRingingState());
      return () => listeners.delete(listener);
    },
    dismissRinging: async () => setRinging([]),
    async snoozeRinging() {
      fake.extra.push(
        ...fake.ringing.map((alarm) => ({ ...alarm, triggerAt: getNow() + SNOOZE_DURATION_MS })),
      );
      setRinging([]);
    },
    ringDue(now = getNow()) {
      const due = [...fake.planned, ...fake.extra].filter(({ triggerAt }) => triggerAt <= now);
      if (due.length === 0) {
        return registerNextTrigger();
      }
      due.forEach(({ key }) => deliveredKeys.add(key));
      fake.planned = fake.planned.filter((alarm) => !due.includes(alarm));
      fake.extra = fake.extra.filter((alarm) => !due.includes(alarm));
      setRinging([...fake.ringing, ...due]);
    },
  };
  return fake;
}

export interface FakeRingtone extends Ringtone {
  isPlaying: boolean;
}

export function createFakeRingtone(): FakeRingtone {
  const fake: FakeRingtone = {
    isPlaying: false,
    play() {
      fake.isPlaying = true;
      return () => {
        fake.isPlaying = false;
      };
    },
  };
  return fake;
}
