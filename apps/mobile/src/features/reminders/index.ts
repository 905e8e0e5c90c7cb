export * from "./AlarmOverlay";
export * from "./logic";
export * from "./ReliabilityBanner";
export * from "./ReminderFields";
export * from "./ReminderSummary";
export * from "./routes";
export * from "./SettingsRows";
