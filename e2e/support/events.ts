import { randomUUID } from "node:crypto";

import { createRecord } from "@mantel/sync";
import type { Page } from "@playwright/test";

import { buildSchedule } from "../../apps/mobile/test/records";

import { pickValue, pressButton } from "./actions";

/** Builds an event from dates (all day) or local date-times (in Berlin). */
export function buildEvent(title: string, start: string, end = start, { schedule = {}, ...fields } = {}) {
  return createRecord("event", randomUUID(), {
    title,
    schedule: buildSchedule(start, end, schedule),
    location: null,
    notes: null,
    participant_ids: [],
    reminders: [],
    series_id: null,
    original_date: null,
    ...fields,
  });
}

/** Sets one of the editor's date or time chips, such as "Start time". */
export async function pickChip(page: Page, title: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${title},`));
  await pickValue(page, value);
}

/** Presses "Share as image", and returns the title and bytes of the file that reaches the share sheet. */
export async function shareImage(page: Page) {
  await pressButton(page, "Share as image");
  const handle = await page.waitForFunction(() => window.mantel.fakes.sharing.files.pop());
  const { uri, ...file } = await handle.jsonValue();
  return { ...file, bytes: Buffer.from(uri.replace("data:image/png;base64,", ""), "base64") };
}
