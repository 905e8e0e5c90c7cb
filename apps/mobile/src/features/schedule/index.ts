export * from "./logic";
export * from "./OccurrenceRow";
export * from "./RecurrenceRow";
export * from "./useEventRecords";
export * from "./useOpenOccurrence";
