export * from "./effect";
export { buildReminderPlan, type PlannedReminder } from "./plan";
