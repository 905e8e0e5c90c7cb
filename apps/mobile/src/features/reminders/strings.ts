import type { Reminder } from "@mantel/api";

import { formatCount } from "../../common/text";
import type { ReliabilityCheck } from "../../platform/alarms/types";

interface CheckStrings {
  title: string;
  passed: string;
  failed: string;
  /** What happens until it is fixed. */
  consequence: string;
}

const allowed = { passed: "Allowed", failed: "Not allowed" };
const switchedOn = { passed: "On", failed: "Off" };

const checks: Record<ReliabilityCheck, CheckStrings> = {
  notifications: {
    title: "Notifications",
    ...allowed,
    consequence: "Until then, reminders can’t appear on this phone.",
  },
  exactAlarms: {
    title: "Alarms on time",
    ...allowed,
    consequence: "Until then, alarms arrive as notifications and may be late.",
  },
  fullScreen: {
    title: "Full screen when locked",
    ...allowed,
    consequence: "Until then, alarms arrive as notifications and won’t light up the screen.",
  },
  alarmChannel: {
    title: "Ring in Do Not Disturb",
    ...allowed,
    consequence:
      "Until then, Do Not Disturb can hide an alarm. Tap Fix and turn on “Override Do Not Disturb”.",
  },
  normalChannel: {
    title: "Normal reminders",
    ...switchedOn,
    consequence: "Until then, normal reminders won’t appear.",
  },
  alarmVolume: {
    title: "Alarm volume",
    passed: "On",
    failed: "Muted",
    consequence: "Until then, alarms only vibrate.",
  },
  systemAlarms: {
    title: "Ring in Silent mode and Focus",
    ...allowed,
    consequence: "Until then, alarms arrive as notifications, which Silent mode mutes.",
  },
  timeSensitive: {
    title: "Time-sensitive notifications",
    ...switchedOn,
    consequence: "Until then, a Focus can hold back an alarm’s notification.",
  },
  lockScreen: {
    title: "Show when locked",
    ...switchedOn,
    consequence: "Until then, reminders stay hidden until you unlock.",
  },
  sounds: { title: "Sounds", ...switchedOn, consequence: "Until then, reminders arrive without a sound." },
};

const kinds: Record<Reminder["kind"], { label: string; hint: string }> = {
  normal: { label: "Notification", hint: "Quiet in Do Not Disturb" },
  enhanced: { label: "Alarm", hint: "Rings even in Do Not Disturb" },
};

export const strings = {
  title: "Reminders",
  allDayStart: (day: string) => `${day}, all day`,
  kinds,
  offset: {
    atStart: "At the start",
    before: (duration: string) => `${duration} before`,
    sameDay: (time: string) => `On the day at ${time}`,
    daysBefore: (days: string, time: string) => `${days} before at ${time}`,
    asAlarm: (offset: string) => `Alarm ${offset.charAt(0).toLowerCase()}${offset.slice(1)}`,
  },
  editor: {
    add: "Add a reminder",
    full: (maxCount: number) => `An event can have up to ${maxCount} reminders.`,
    sheetTitle: "Reminder",
    when: "When",
    other: "Other",
    units: { minutes: "Minutes", hours: "Hours", days: "Days" },
    amountLabel: (unit: string) => `${unit} before`,
    invalidAmount: "Enter a whole number.",
    tooEarly: "A reminder can be at most 7 days before.",
    duplicate: "This event already has a reminder at that time.",
    confirmAdd: "Add reminder",
    remove: "Remove reminder",
  },
  permission: {
    notifications: {
      title: "Let Mantel remind you?",
      message: "Reminders arrive as notifications, so they need to be allowed on this phone.",
    },
    systemAlarms: {
      title: "Let alarms ring?",
      message: "With your permission, an alarm rings even in Silent mode and during a Focus.",
    },
    exactAlarms: {
      title: "Let alarms ring on time?",
      message: "Without “Alarms and reminders” turned on for Mantel, your phone may deliver an alarm late.",
    },
    confirmLabel: "Continue",
    cancelLabel: "Not now",
  },
  devices: {
    scheduled: (name: string) => `Set on ${name}’s phone`,
    later: (name: string) => `${name}’s phone will set this nearer the time`,
    waiting: (name: string) => `${name}’s phone hasn’t got this yet`,
    failed: (name: string) => `Couldn’t be set on ${name}’s phone`,
    alarmsOff: (name: string) => `Alarms are off on ${name}’s phone`,
    remindersOff: (name: string) => `Reminders are off on ${name}’s phone`,
    checking: (name: string) => `Checking ${name}’s phone…`,
    unknown: (name: string) => `Can’t check ${name}’s phone right now`,
    nobody: "Nobody’s phone will ring. Add someone who uses Mantel to this event.",
    tell: (name: string) => `Tell ${name}`,
    waitingMessage: (title: string, start: string) =>
      `Please open Mantel, so that your phone gets the reminder for “${title}” (${start}).`,
    offMessage: (title: string, start: string) =>
      `Your phone can’t remind you of “${title}” (${start}). In Mantel, open More, then Notification reliability.`,
  },
  reliability: {
    title: "Notification reliability",
    checks,
    checking: "Checking this phone",
    unreadable: { title: "Couldn’t check this phone", message: "Tap to try again." },
    allPassed: { title: "All set", message: "Reminders and alarms can reach you on this phone." },
    failedCount: (count: number) =>
      count === 1 ? "One thing to fix" : `${formatCount(count, "thing")} to fix`,
    schedulingFailed: {
      title: "Reminders couldn’t be set",
      message: "Some won’t ring on this phone. Tap to try again.",
    },
    passedBadge: "All set",
    badge: (count: number) => `${count} to fix`,
    fix: "Fix",
    fixLabel: (title: string) => `Fix: ${title}`,
    fixFailed: "Couldn’t open settings. Find Mantel in your phone’s Settings app.",
    test: "Test alarm",
    testHint: "It rings in 10 seconds. Lock your phone to see it.",
    testScheduled: "Test alarm set. Lock your phone now.",
    testFailed: "The test alarm couldn’t be set. Try again.",
    testBlocked: "Allow notifications first, or the test can’t ring.",
    testBody: "This is how an alarm rings",
    limitsTitle: "What a phone can’t do",
    limits: {
      closedApp:
        "While Mantel is closed, it can take hours to hear of someone else’s change. Each event shows whose phone has its reminder.",
      restart: "After a restart, nothing rings until you unlock your phone once.",
      forceStop:
        "Force-stopping Mantel, or a battery saver that does, cancels its alarms until you open it again.",
      iosQuota:
        "An iPhone holds only the next few dozen reminders. Opening Mantel now and then sets the rest.",
      oldIos:
        "Before iOS 26, an alarm is a notification: it sounds once, isn’t full screen, and Silent mode mutes it.",
    },
  },
  householdReminders: {
    title: "Remind me of events I’m not in",
    hint: "For children’s events, and those for everyone.",
  },
  banner: {
    alarms: "Alarms may not ring",
    reminders: "Reminders are off",
    message: "Check Notification reliability to fix it.",
  },
  alarm: {
    snooze: "Snooze 5 minutes",
    dismiss: "Dismiss",
    failed: "That didn’t work. Try again.",
  },
};
