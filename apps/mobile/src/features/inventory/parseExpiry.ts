import type { Schemas } from "@mantel/api";

import { type IsoDate, MAX_DATE, MIN_DATE } from "../../common/dates";

import { strings } from "./strings";

export type Expiry = Schemas["Expiry"];
export type ExpiryResult = { expiry: Expiry; error?: never } | { expiry?: never; error: string };

const errors = strings.expiryErrors;

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(" ");
const LABEL_WORDS = /^(exp|expiry|expires|expiration|date|use|by|best|before|end|of|bb|bbe|mhd|st|nd|rd|th)$/;
/** Below this, the second number of "12.03" or "March 14" is a month or a day rather than a year. */
const MIN_SHORT_YEAR = 20;
/** Dates without separators. The first match applies. */
const COMPACT_PATTERNS = [
  /^(0\d|1[0-2])(\d\d|20\d\d)$/,
  /^(20[2-9]\d)(0\d|1[0-2])$/,
  /^(20[2-9]\d)(0\d|1[0-2])(\d\d)$/,
  /^(\d\d)(\d\d)(\d\d|\d{4})$/,
];

function isNumber(token: string): boolean {
  return /^\d+$/.test(token);
}

/** Returns 0 unless `token` is at least three letters of a month's name. */
function findMonth(token: string): number {
  return token.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(token)) + 1;
}

function splitTokens(text: string): string[] {
  const words =
    text
      .normalize("NFKC")
      .toLowerCase()
      .match(/\d+|[^\d\s.,:/\\'’–—-]+/g) ?? [];
  const tokens = words.filter((word) => !LABEL_WORDS.test(word));
  const compactMatch = COMPACT_PATTERNS.map((pattern) => pattern.exec(tokens.join(" "))).find(Boolean);
  return compactMatch ? compactMatch.slice(1) : tokens;
}

function buildExpiry(yearToken: string, monthToken: string, dayToken?: string): ExpiryResult {
  if (!isNumber(yearToken) || !isNumber(dayToken ?? "1")) {
    return { error: errors.unreadable };
  }
  const year = yearToken.length === 2 ? `20${yearToken}` : yearToken;
  if (year.length !== 4 || year < MIN_DATE.slice(0, 4) || year > MAX_DATE.slice(0, 4)) {
    return { error: errors.invalidYear };
  }
  const month = isNumber(monthToken) ? Number(monthToken) : findMonth(monthToken);
  if (month < 1 || month > 12) {
    return { error: errors.invalidMonth(month) };
  }
  const dayCount = new Date(Date.UTC(Number(year), month, 0)).getUTCDate();
  const day = Number(dayToken ?? dayCount);
  if (day < 1 || day > dayCount) {
    return { error: errors.invalidDay(day, dayCount) };
  }
  const date = [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
  return { expiry: { date, precision: dayToken === undefined ? "month" : "day" } };
}

function isFullYear(token: string): boolean {
  return /^\d{4}$/.test(token);
}

function parseMonthAndYear(first: string, second: string): ExpiryResult {
  if (isFullYear(first)) {
    return buildExpiry(first, second);
  }
  const isDayAndMonth = !isNumber(second) || (second.length <= 2 && Number(second) < MIN_SHORT_YEAR);
  return isDayAndMonth ? { error: errors.missingYear } : buildExpiry(second, first);
}

/** Reads a date as packs print it. `isMonthFirst` decides only between two leading numbers of a full date. */
export function parseExpiry(text: string, isMonthFirst: boolean = false): ExpiryResult {
  const tokens = splitTokens(text);
  const [first, second, third] = tokens;
  if (!first || tokens.length > 3 || tokens.some((token) => !isNumber(token) && findMonth(token) === 0)) {
    return { error: errors.unreadable };
  }
  if (!second) {
    if (!isNumber(first)) {
      return { error: errors.missingYear };
    }
    return { error: /^20\d\d$/.test(first) ? errors.missingMonth : errors.unreadable };
  }
  if (!third) {
    return parseMonthAndYear(first, second);
  }
  if (isFullYear(first)) {
    return buildExpiry(first, second, third);
  }
  return !isNumber(first) || (isMonthFirst && isNumber(second))
    ? buildExpiry(third, first, second)
    : buildExpiry(third, second, first);
}

/** Returns the last day on which the item is good, or null for text that is not a date. */
export function parseExpiryDate(text: string, isMonthFirst: boolean = false): IsoDate | null {
  return parseExpiry(text, isMonthFirst).expiry?.date ?? null;
}
