import { buildRecord, buildSchedule, NOW } from "../../../test/records";

import { convertToContent, convertToDraft, createDraft, moveDraftStart, validateDraft } from "./draft";
import { getOccurrenceContent } from "./series";

const BERLIN = "Europe/Berlin";
const draft = { ...createDraft({}, NOW, BERLIN), title: "Dentist" };

test.each([
  ["the next full hour today", {}, "2027-03-23T15:00"],
  ["the morning of another day", { start: "2027-03-25" }, "2027-03-25T09:00"],
  ["the tapped hour", { start: "2027-03-25T00:00" }, "2027-03-25T00:00"],
])("starts a new event at %s", (_, preset, expected) => {
  expect(createDraft(preset, NOW, BERLIN).start).toBe(expected);
});

test("keeps a new event on today late in the evening", () => {
  expect(createDraft({}, Date.parse("2027-03-23T22:30:00Z"), BERLIN).start).toBe("2027-03-23T23:00");
});

test("moves the end with the start", () => {
  expect(moveDraftStart(draft, "2027-03-25T23:30").end).toBe("2027-03-26T00:30");
});

test("stores an all-day event with dates and no zone", () => {
  expect(convertToContent({ ...draft, isAllDay: true }).schedule).toEqual(buildSchedule("2027-03-23"));
});

test("cleans pasted text", () => {
  const content = convertToContent({
    ...draft,
    title: " Parents’\nevening ",
    location: " ",
    notes: "a\u0000b\n",
  });

  expect(content).toMatchObject({ title: "Parents’ evening", location: null, notes: "ab" });
});

test.each([buildSchedule("2027-07-14", "2027-07-16"), buildSchedule("2027-07-14T22:00", "2027-07-15T02:00")])(
  "returns an unedited event from $start unchanged on a device in another zone",
  (schedule) => {
    const content = getOccurrenceContent({ event: buildRecord("event", { schedule }), date: "2027-07-14" });

    expect(convertToContent(convertToDraft(content, "Asia/Tokyo"))).toEqual(content);
  },
);

test.each([
  [{ title: " \n" }, { title: "Give the event a title." }],
  [{ title: "a".repeat(122) }, { title: "That’s 2 characters too long. The most is 120." }],
  [{ end: "2027-03-23T14:59" }, { end: "The end is before the start." }],
  [{ end: "2201-01-01T09:00" }, { end: "Choose a date between the years 1900 and 2200." }],
  [
    { end: "2029-01-01T09:00", recurrence: { rule: "FREQ=DAILY", startDate: "2027-03-23" } },
    { end: "An event that repeats can last a year at most." },
  ],
  [{ end: "2027-03-23T15:00" }, {}],
  [{ end: "2027-03-23T14:00", isAllDay: true }, {}],
])("validates %j as %j", (fields, expected) => {
  expect(validateDraft({ ...draft, ...fields })).toEqual(expected);
});
