import { getChangedFields } from "@mantel/sync";

import { buildRecord, buildRecords, buildSchedule } from "../../../test/records";
import { convertToLocalDateTime } from "../../common/dates";
import { listOccurrences } from "../schedule/logic";

import { convertToContent, convertToDraft, moveDraftStart } from "./draft";
import { resolveOccurrence } from "./resolveOccurrence";
import { getOccurrenceContent } from "./series";
import { listDeletionScopes, planDeletion } from "./seriesDeletion";
import { listEditScopes, planEdit } from "./seriesEdit";

const SPRING = { startDate: "2027-02-01", endDate: "2027-04-04" };

/** A household with one series, whose records change as they do on a device in `timeZone`. */
function createHousehold(timeZone, rule = "FREQ=WEEKLY;BYDAY=TU", start = "2027-03-02T17:00") {
  const schedule = buildSchedule(start, start, { recurrence_rule: rule });
  const stored = new Map([["series", buildRecord("event", { id: "series", title: "Piano", schedule })]]);
  const getRecords = () => buildRecords([...stored.values()]);
  const listAll = () => listOccurrences(getRecords(), SPRING, timeZone);
  const find = (date) => listAll().find((occurrence) => occurrence.date === `2027-${date}`);

  function apply(changes) {
    for (const { type, id, fields, defaults } of changes) {
      const record = stored.get(id);
      stored.set(id, { type, id, ...record, ...(record?.deleted === false ? {} : defaults), ...fields });
    }
  }

  function buildEdit(date, { start: newStart, ...fields }) {
    const original = getOccurrenceContent(find(date));
    const draft = convertToDraft(original, timeZone);
    const times = newStart ? moveDraftStart(draft, `2027-${newStart}`) : {};
    const changedFields = getChangedFields(original, convertToContent({ ...draft, ...times, ...fields }));
    return { ...find(date), changedFields };
  }

  const plan = (date, scope, fields) => planEdit(getRecords(), buildEdit(date, fields), scope);
  return {
    getRecords,
    find,
    apply,
    buildEdit,
    plan,
    edit: (date, scope, fields) => apply(plan(date, scope, fields).changes),
    delete: (date, scope) => apply(planDeletion(getRecords(), find(date), scope).changes),
    listDates: () => listAll().map(({ date }) => date.slice(5)),
    listTitles: () => listAll().map(({ event }) => event.title),
    listTimes: () => listAll().map(({ start }) => convertToLocalDateTime(start, "Europe/Berlin").slice(11)),
  };
}

function repeat(rule, date) {
  return { recurrence: { rule, startDate: `2027-${date}` } };
}

describe.each(["Europe/Berlin", "America/New_York", "Pacific/Auckland"])("on a device in %s", (timeZone) => {
  test("moving one Tuesday to Wednesday leaves the other weeks unchanged", () => {
    const household = createHousehold(timeZone);

    household.edit("03-16", "occurrence", { start: "03-17T17:00" });

    expect(household.listDates()).toEqual(["03-02", "03-09", "03-17", "03-23", "03-30"]);
  });

  test("a deleted fourth occurrence stays deleted after this and following are edited at the third", () => {
    const household = createHousehold(timeZone);
    household.delete("03-23", "occurrence");

    household.edit("03-16", "following", { title: "Organ" });

    expect(household.listDates()).toEqual(["03-02", "03-09", "03-16", "03-30"]);
  });

  test("deleting the series deletes a moved occurrence too", () => {
    const household = createHousehold(timeZone);
    household.edit("03-16", "occurrence", { start: "03-17T17:00" });

    household.delete("03-09", "all");

    expect(household.getRecords().event.size).toBe(0);
  });

  test("an edit keeps the event's own zone", () => {
    const household = createHousehold(timeZone);

    household.edit("03-16", "following", { start: "03-16T18:00" });

    expect(household.listTimes()).toEqual(["17:00", "17:00", "18:00", "18:00", "18:00"]);
  });
});

const BERLIN = "Europe/Berlin";

describe.each(["occurrence", "following"])("two offline edits with the scope %s", (scope) => {
  test("merge field by field", () => {
    const household = createHousehold(BERLIN);
    const plans = [
      household.plan("03-16", scope, { start: "03-16T18:00" }),
      household.plan("03-16", scope, { title: "Organ" }),
    ];

    plans.forEach(({ changes }) => household.apply(changes));

    expect(household.getRecords().event.size).toBe(2);
    expect(household.find("03-16").event).toMatchObject({
      title: "Organ",
      schedule: { start: "2027-03-16T18:00" },
    });
  });
});

describe("editing this and following", () => {
  test("deletes the old series if none of its occurrences remains", () => {
    const household = createHousehold(BERLIN);
    household.delete("03-02", "occurrence");

    household.edit("03-09", "following", { title: "Organ" });

    expect([...household.getRecords().event.values()].map(({ title }) => title)).toEqual(["Organ"]);
  });

  test("keeps the total of a COUNT", () => {
    const household = createHousehold(BERLIN, "FREQ=WEEKLY;COUNT=4");

    household.edit("03-16", "following", { title: "Organ" });

    expect(household.listTitles()).toEqual(["Piano", "Piano", "Organ", "Organ"]);
  });

  test("counts a newly chosen COUNT from the edited occurrence", () => {
    const household = createHousehold(BERLIN);

    household.edit("03-16", "following", repeat("FREQ=DAILY;COUNT=2", "03-16"));

    expect(household.listDates()).toEqual(["03-02", "03-09", "03-16", "03-17"]);
  });

  test("hands later separate events to the new series", () => {
    const household = createHousehold(BERLIN);
    household.edit("03-23", "occurrence", { start: "03-24T17:00" });
    household.edit("03-16", "following", { title: "Organ" });

    household.delete("03-02", "all");

    expect(household.listDates()).toEqual(["03-16", "03-24", "03-30"]);
  });

  test("does not overwrite an earlier split on the same date", () => {
    const household = createHousehold(BERLIN);
    household.edit("03-30", "following", { title: "Organ", start: "03-31T17:00" });
    household.edit("03-02", "all", repeat("FREQ=WEEKLY;BYDAY=TU", "03-02"));

    household.edit("03-30", "following", { title: "Violin" });

    expect(household.listTitles().slice(-2)).toEqual(["Violin", "Organ"]);
  });
});

describe("editing all", () => {
  test("writes only the changed field", () => {
    expect(createHousehold(BERLIN).plan("03-16", "all", { title: "Organ" }).changes).toEqual([
      { type: "event", id: "series", fields: { title: "Organ" } },
    ]);
  });

  test.each([
    ["FREQ=WEEKLY;BYDAY=TU;COUNT=3", "03-09", "03-08", ["03-01", "03-08", "03-15"]],
    ["FREQ=WEEKLY;BYDAY=TU;UNTIL=20270316", "03-09", "03-10", ["03-03", "03-10", "03-17"]],
    ["FREQ=WEEKLY;INTERVAL=2;BYDAY=TU", "03-16", "03-23", ["03-09", "03-23"]],
    ["FREQ=WEEKLY;BYDAY=TU,TH;COUNT=4", "03-11", "03-12", ["03-02", "03-05", "03-09", "03-12"]],
    ["FREQ=MONTHLY", "04-02", "04-03", ["03-03", "04-03"]],
  ])("moves the whole of %s when %s moves to %s", (rule, date, movedDate, expected) => {
    const household = createHousehold(BERLIN, rule);

    household.edit(date, "all", { start: `${movedDate}T17:00` });

    expect(household.listDates()).toEqual(expected);
  });

  test("keeps a cancelled week cancelled when the series moves to another weekday", () => {
    const household = createHousehold(BERLIN);
    household.delete("03-23", "occurrence");

    household.edit("03-09", "all", { start: "03-10T17:00" });

    expect(household.listDates()).toEqual(["03-03", "03-10", "03-17", "03-31"]);
  });

  test("names a cancelled date that the new rule has no counterpart for", () => {
    const household = createHousehold(BERLIN);
    household.delete("03-23", "occurrence");

    const plan = household.plan("03-02", "all", repeat("FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH", "03-02"));

    expect(plan.restoredDates).toEqual(["2027-03-23"]);
  });

  test("changes a separate event where it equalled the series", () => {
    const household = createHousehold(BERLIN, "FREQ=WEEKLY;COUNT=2");
    household.edit("03-09", "occurrence", { title: "Recital" });

    household.edit("03-02", "all", { title: "Organ", start: "03-02T18:00" });

    expect([household.listTitles(), household.listTimes()]).toEqual([
      ["Organ", "Recital"],
      ["18:00", "18:00"],
    ]);
  });

  test("frees the separate events of a series that stops repeating", () => {
    const household = createHousehold(BERLIN);
    household.edit("03-16", "occurrence", { title: "Recital" });
    household.edit("03-09", "all", { recurrence: null });

    household.delete("03-09", "all");

    expect(household.listTitles()).toEqual(["Recital"]);
  });
});

describe("a link to an occurrence", () => {
  const resolve = (household) =>
    resolveOccurrence(
      household.getRecords(),
      { eventId: "series", date: "2027-03-16" },
      "2027-03-01",
      BERLIN,
    );

  test.each(["occurrence", "following", "all"])("follows a move with the scope %s", (scope) => {
    const household = createHousehold(BERLIN);

    household.edit("03-16", scope, { start: "03-17T17:00" });

    expect(resolve(household).date).toBe("2027-03-17");
  });

  test("leads nowhere once the occurrence is deleted", () => {
    const household = createHousehold(BERLIN);

    household.delete("03-16", "occurrence");

    expect(resolve(household)).toBeUndefined();
  });
});

describe("deleting", () => {
  test("this and following deletes later separate events and keeps earlier ones", () => {
    const household = createHousehold(BERLIN);
    household.edit("03-09", "occurrence", { start: "03-10T17:00" });
    household.edit("03-23", "occurrence", { start: "03-24T17:00" });

    household.delete("03-16", "following");

    expect(household.listDates()).toEqual(["03-02", "03-10"]);
  });

  test("the only remaining occurrence deletes the series", () => {
    const household = createHousehold(BERLIN, "FREQ=WEEKLY;COUNT=2");
    household.delete("03-02", "occurrence");

    household.delete("03-09", "occurrence");

    expect(household.getRecords().event.size).toBe(0);
  });

  test.each(["occurrence", "following", "all"])("with the scope %s can be undone", (scope) => {
    const household = createHousehold(BERLIN);
    household.edit("03-23", "occurrence", { start: "03-24T17:00" });
    const { changes, undoChanges } = planDeletion(household.getRecords(), household.find("03-16"), scope);

    household.apply([...changes, ...undoChanges]);

    expect(household.listDates()).toEqual(["03-02", "03-09", "03-16", "03-24", "03-30"]);
  });

  test("a separate event offers the scopes of its series", () => {
    const household = createHousehold(BERLIN);
    household.edit("03-16", "occurrence", { title: "Recital" });

    expect(listDeletionScopes(household.getRecords(), household.find("03-16"))).toEqual([
      "occurrence",
      "following",
      "all",
    ]);
  });
});

test.each([
  ["a moved later occurrence", "03-16", { start: "03-17T17:00" }, ["occurrence", "following", "all"]],
  ["the first occurrence", "03-02", { title: "Organ" }, ["occurrence", "all"]],
  ["a changed rule", "03-16", repeat("FREQ=DAILY", "03-16"), ["following", "all"]],
])("offers the scopes that fit %s", (_, date, fields, expected) => {
  expect(listEditScopes(createHousehold(BERLIN).buildEdit(date, fields))).toEqual(expected);
});
