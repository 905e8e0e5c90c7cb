import { randomUUID } from "node:crypto";

import type { Reminder } from "@mantel/api";
import { createRecord } from "@mantel/sync";
import type { Page } from "@playwright/test";

import type { ReliabilityStatus } from "../../apps/mobile/src/platform/alarms/types";
import type { TestUser } from "../../dev/demo/household";

import { openTab, pressButton } from "./actions";
import { pushChanges, REGION } from "./fixtures";

interface EventOptions {
  title?: string;
  /** A local date-time. */
  start: string;
  reminders?: Reminder[];
  participantIds?: string[];
}

/** Adds an event through the API, as another device would, and returns its id. */
export async function pushEvent(
  user: TestUser,
  { title = "Dentist", start, reminders = [], participantIds = [] }: EventOptions,
): Promise<string> {
  const id = randomUUID();
  await pushChanges(user, [
    createRecord("event", id, {
      title,
      schedule: { all_day: false, start, end: start, time_zone: REGION.timeZone, recurrence_rule: null },
      location: null,
      notes: null,
      participant_ids: participantIds,
      reminders,
      series_id: null,
      original_date: null,
    }),
  ]);
  return id;
}

/** Leaves the app, changes the system's settings, and returns. */
export function changeSettings(page: Page, status: ReliabilityStatus): Promise<void> {
  return page.evaluate(({ notifications: isGranted, ...checks }) => {
    const { alarms, notifications, lifecycle } = window.mantel.fakes;
    lifecycle.setActive(false);
    Object.assign(alarms.status, checks);
    if (isGranted !== undefined) {
      notifications.permission = isGranted ? "granted" : "denied";
    }
    lifecycle.setActive(true);
  }, status);
}

export async function openReliability(page: Page): Promise<void> {
  await openTab(page, "More");
  await pressButton(page, /Notification reliability/);
}

/** Returns the titles and local trigger times that the app has handed to the alarm module. */
export function getPlannedAlarms(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.mantel.fakes.alarms.planned.map(
      ({ title, triggerAt }) => `${title} ${new Date(triggerAt).toTimeString().slice(0, 8)}`,
    ),
  );
}

export async function ringNextAlarm(page: Page): Promise<void> {
  await page.waitForFunction(() => window.mantel.fakes.alarms.planned.length > 0);
  await page.evaluate(() => {
    const { alarms, clock } = window.mantel.fakes;
    clock.setTime(alarms.planned[0].triggerAt);
    alarms.ringDue();
  });
}
