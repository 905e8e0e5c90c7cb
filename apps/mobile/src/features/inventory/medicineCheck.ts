import type { InventoryItemRecord, KeyValueStorage, Records } from "@mantel/sync";

import { addDays, convertToDate, convertToInstant } from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import type {
  NotificationContent,
  NotificationService,
  ScheduledNotification,
} from "../../platform/notifications/types";

import { formatExpiry, getExpiryStatus, listItems, WARNING_DAY_COUNT } from "./expiry";
import type { Expiry } from "./parseExpiry";
import { strings } from "./strings";

const TRIGGER_TIME = "09:00";

interface MedicineWarning {
  /** The item and its expiry date, so that a new date notifies again. */
  key: string;
  item: InventoryItemRecord;
  expiry: Expiry;
  triggerAt: number;
}

/** What this device has done, by warning key. A shared flag would let one device silence the others. */
interface NotificationLog {
  notified: string[];
  /** Trigger times that the system has accepted. */
  scheduled: Record<string, number>;
}

export interface MedicineCheckOptions {
  table: Records["inventory_item"];
  now: number;
  formatter: Formatter;
  isPermitted: boolean;
  notifications: NotificationService;
  storage: KeyValueStorage;
  storageKey: string;
}

function listWarnings(table: Records["inventory_item"], timeZone: string): MedicineWarning[] {
  return listItems(table, "medicine").flatMap((item) => {
    const { id, expiry } = item;
    if (!expiry) {
      return [];
    }
    const triggerAt = convertToInstant(
      `${addDays(expiry.date, -WARNING_DAY_COUNT)}T${TRIGGER_TIME}`,
      timeZone,
    );
    return { key: `${id}/${expiry.date}`, item, expiry, triggerAt };
  });
}

/** Several medicines share one notification, which opens the Medicine tab. */
function buildContent(
  key: string,
  warnings: MedicineWarning[],
  shownAt: number,
  formatter: Formatter,
): NotificationContent {
  const text = strings.notification;
  const [first] = warnings;
  if (!first || warnings.length > 1) {
    const names = warnings.map(({ item }) => item.name);
    return {
      key,
      title: text.summaryTitle(names.length),
      body: text.summaryBody(names),
      url: "mantel://medicines",
    };
  }
  const { item, expiry } = first;
  const isExpired = getExpiryStatus(expiry, convertToDate(shownAt, formatter.region.timeZone)) === "expired";
  return {
    key,
    title: isExpired ? text.expired(item.name) : text.expiring(item.name),
    body: text.body(formatExpiry(expiry, formatter)),
    url: `mantel://medicines/${item.id}`,
  };
}

/** Returns one notification per expiry date. */
function buildSchedule(warnings: MedicineWarning[], formatter: Formatter): ScheduledNotification[] {
  const groups = new Map<string, { triggerAt: number; members: MedicineWarning[] }>();
  for (const warning of warnings) {
    const group = groups.get(warning.expiry.date) ?? { triggerAt: warning.triggerAt, members: [] };
    group.members.push(warning);
    groups.set(warning.expiry.date, group);
  }
  return [...groups].map(([date, { triggerAt, members }]) => ({
    ...buildContent(date, members, triggerAt, formatter),
    triggerAt,
  }));
}

function parseLog(text: string | null): NotificationLog {
  const emptyLog = { notified: [], scheduled: {} };
  try {
    return { ...emptyLog, ...JSON.parse(text ?? "{}") };
  } catch {
    return emptyLog;
  }
}

/** Schedules the coming warnings, and shows those that are due and were never shown. Calls must not overlap. */
export async function checkMedicines(options: MedicineCheckOptions): Promise<void> {
  const { table, now, formatter, notifications, storage, storageKey } = options;
  const log = parseLog(await storage.getItem(storageKey));
  const writeLog = (value: NotificationLog): Promise<void> =>
    storage.setItem(storageKey, JSON.stringify(value));

  if (!options.isPermitted) {
    // The system delivers nothing without the permission, so a past trigger time proves nothing.
    await notifications.replaceGroup("medicines", []);
    await writeLog({ notified: log.notified, scheduled: {} });
    return;
  }

  const delivered = Object.entries(log.scheduled).filter(([, triggerAt]) => triggerAt <= now);
  const notified = new Set([...log.notified, ...delivered.map(([key]) => key)]);
  const warnings = listWarnings(table, formatter.region.timeZone);
  const due = warnings.filter(({ key, triggerAt }) => !notified.has(key) && triggerAt <= now);
  const upcoming = warnings.filter(({ key, triggerAt }) => !notified.has(key) && triggerAt > now);
  // These are not scheduled again. Listing them keeps one that Android is late in delivering from being cancelled.
  const past = warnings.filter(({ key, triggerAt }) => notified.has(key) && triggerAt <= now);

  const { firstOmittedAt } = await notifications.replaceGroup(
    "medicines",
    buildSchedule([...past, ...upcoming], formatter),
  );
  const scheduled = Object.fromEntries(
    upcoming
      .filter(({ triggerAt }) => triggerAt < (firstOmittedAt ?? Infinity))
      .map(({ key, triggerAt }) => [key, triggerAt]),
  );

  // Written before showing, so that a process that is killed in between never notifies twice.
  await writeLog({ notified: [...notified, ...due.map(({ key }) => key)], scheduled });
  if (!due[0]) {
    return;
  }
  try {
    await notifications.showNow("medicines", buildContent(due[0].key, due, now, formatter));
  } catch (error) {
    await writeLog({ notified: [...notified], scheduled });
    throw error;
  }
}
