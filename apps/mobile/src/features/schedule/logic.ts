export * from "./describeOccurrence";
export * from "./describeRecurrence";
export * from "./expansion";
export * from "./occurrences";
export * from "./recurrence";
export * from "./recurrenceDates";
export * from "./recurrencePatterns";
export * from "./seriesStart";
