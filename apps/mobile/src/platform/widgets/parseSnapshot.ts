import { accents } from "@mantel/theme";

import { SNAPSHOT_VERSION, type WidgetSnapshot, type WidgetSource } from "./types";

const EVENT_TONES = new Set<unknown>(["primary", ...accents]);

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function isEvent(value: unknown): value is Record<string, unknown> {
  return (
    isObject(value) &&
    typeof value.title === "string" &&
    typeof value.participants === "string" &&
    EVENT_TONES.has(value.tone)
  );
}

function isTimestamp(value: unknown): boolean {
  return typeof value === "number" && !Number.isNaN(new Date(value).getTime());
}

function isDay(value: unknown): boolean {
  return (
    isObject(value) &&
    Array.isArray(value.allDayEvents) &&
    value.allDayEvents.every(isEvent) &&
    [value.lunch, value.dinner].every((meal) => meal === null || typeof meal === "string")
  );
}

function isSnapshot(value: unknown): value is WidgetSnapshot {
  return (
    isObject(value) &&
    value.version === SNAPSHOT_VERSION &&
    isObject(value.days) &&
    Object.values(value.days).every(isDay) &&
    Array.isArray(value.timedEvents) &&
    value.timedEvents.every(
      (event) => isEvent(event) && isTimestamp(event.startAt) && isTimestamp(event.endAt),
    )
  );
}

/** Reads a stored snapshot. Never throws: text that is damaged or of another version is "unreadable". */
export function parseSnapshot(storedText: string | null): WidgetSource {
  if (storedText === null) {
    return "signedOut";
  }
  try {
    const value: unknown = JSON.parse(storedText);
    return isSnapshot(value) ? value : "unreadable";
  } catch {
    return "unreadable";
  }
}
