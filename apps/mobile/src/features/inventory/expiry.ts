import type { InventoryItemRecord, Records } from "@mantel/sync";

import { countDaysBetween, type IsoDate, MAX_DATE } from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import { memoizeByIdentity } from "../../common/memoize";
import { compareCodeUnits, compareNames } from "../../common/text";

import type { Expiry } from "./parseExpiry";
import { strings } from "./strings";

export type StorageLocation = InventoryItemRecord["storage_location"];
export type ExpiryStatus = "expired" | "expiring" | "valid";
type InventoryTable = Records["inventory_item"];

export const WARNING_DAY_COUNT = 30;

/** An item is "expiring" through its last day, and "expired" from the next. */
export function getExpiryStatus(expiry: Expiry | null, today: IsoDate): ExpiryStatus {
  const dayCount = expiry ? countDaysBetween(today, expiry.date) : Infinity;
  if (dayCount < 0) {
    return "expired";
  }
  return dayCount <= WARNING_DAY_COUNT ? "expiring" : "valid";
}

const sortItems = memoizeByIdentity((table: InventoryTable): InventoryItemRecord[] =>
  [...table.values()].sort(
    (first, second) =>
      compareCodeUnits(first.expiry?.date ?? MAX_DATE, second.expiry?.date ?? MAX_DATE) ||
      compareNames(first.name, second.name) ||
      compareCodeUnits(first.id, second.id),
  ),
);

/** By expiry, with undated items last. */
export function listItems(table: InventoryTable, location: StorageLocation): InventoryItemRecord[] {
  return sortItems(table).filter((item) => item.storage_location === location);
}

/** Returns the medicines that have expired or expire within WARNING_DAY_COUNT days, by expiry. */
export function listExpiringMedicines(table: InventoryTable, today: IsoDate): InventoryItemRecord[] {
  return listItems(table, "medicine").filter((item) => getExpiryStatus(item.expiry, today) !== "valid");
}

/** Returns "March 2027" or "14 March 2027", as the expiry was entered. `parseExpiry` reads both back. */
export function formatExpiry({ date, precision }: Expiry, formatter: Formatter): string {
  return formatter.formatDate(date, precision === "month" ? "monthYear" : "dayMonthYear");
}

/** Returns "Expired", "Last day" or "8 days left". */
export function describeDaysLeft(expiry: Expiry, today: IsoDate): string {
  const dayCount = countDaysBetween(today, expiry.date);
  return dayCount < 0 ? strings.expired : strings.daysLeft(dayCount);
}

/** Returns a row's subtitle: the date and, near or past it, the urgency in words. */
export function describeExpiry(expiry: Expiry | null, today: IsoDate, formatter: Formatter): string {
  if (!expiry) {
    return strings.noExpiry;
  }
  const status = getExpiryStatus(expiry, today);
  if (status === "valid") {
    return formatExpiry(expiry, formatter);
  }
  const isYearImplied = expiry.precision === "day" && expiry.date.startsWith(today.slice(0, 4));
  const date = isYearImplied
    ? formatter.formatDate(expiry.date, "dayMonth")
    : formatExpiry(expiry, formatter);
  return status === "expired" ? strings.expiredOn(date) : `${date} · ${describeDaysLeft(expiry, today)}`;
}
