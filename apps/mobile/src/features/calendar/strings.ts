import { formatCount } from "../../common/text";

export const strings = {
  views: { month: "Month", week: "Week", day: "Day" },
  goToToday: "Go to today",
  goToDate: "Go to a date",
  everyone: "Everyone",
  event: "Event",
  addEvent: "Add an event",
  addEventAt: (time: string) => `Add an event at ${time}`,
  eventCount: (count: number) => (count === 0 ? "no events" : formatCount(count, "event")),
  more: (count: number) => `+${count} more`,
  moreEvents: (count: number, time: string) => `${count} more events from ${time}`,
  publicHoliday: "Public holiday",
  emptyDay: {
    title: (memberName: string | undefined) => (memberName ? `Nothing for ${memberName}` : "Nothing planned"),
    hint: "Tap to add an event",
  },
  image: {
    share: "Share as image",
    brand: "Mantel",
    subtitle: (householdName: string, memberName: string | undefined) =>
      memberName ? `${householdName} · ${memberName}` : householdName,
    emptyDay: "Nothing planned",
    failure: "Couldn’t share the image. Try again.",
  },
};
