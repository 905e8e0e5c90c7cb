import fc from "fast-check";

import { buildRecord, buildRecords, buildSchedule, TODAY } from "../../../test/records";

import { findExcerpt, splitAtMatches } from "./highlights";
import { parseQuery, searchRecords } from "./search";
import { getSearchTexts } from "./searchIndex";

function findTitles(records, query) {
  return searchRecords(buildRecords(records), parseQuery(query), TODAY).flatMap((group) =>
    group.records.map((record) => getSearchTexts(record)[0]),
  );
}

test.each([
  ["creme", "Crème"],
  ["MÜLLER", "Muller"],
  ["lodz", "Łódź"],
  ["  ana's ", "Ana’s party"],
])("finds %j in %j", (query, title) => {
  expect(findTitles([buildRecord("task", { title })], query)).toEqual([title]);
});

test("finds words that are in different fields", () => {
  const events = [
    buildRecord("event", { title: "Dentist", location: "Park Street" }),
    buildRecord("event", { title: "Dentist" }),
  ];

  expect(findTitles(events, "dentist park")).toHaveLength(1);
});

test("finds nothing for one character", () => {
  expect(findTitles([buildRecord("task", { title: "Bins" })], "b ")).toEqual([]);
});

test("searches all eight kinds of record", () => {
  const records = buildRecords([
    buildRecord("event", { notes: "pumpkin" }),
    buildRecord("task", { title: "pumpkin" }),
    buildRecord("recipe", { ingredients: ["300 g pumpkin"] }),
    buildRecord("list", { id: "list", kind: "note", body: "pumpkin" }),
    buildRecord("list_item", { list_id: "list", name: "pumpkin" }),
    buildRecord("inventory_item", { name: "pumpkin" }),
    buildRecord("loyalty_card", { store_name: "pumpkin" }),
    buildRecord("expense", { note: "pumpkin" }),
  ]);

  expect(searchRecords(records, ["pump"], TODAY)).toHaveLength(8);
});

test("finds an expense by its amount with a decimal comma", () => {
  expect(findTitles([buildRecord("expense", { note: "Fuel", amount_cents: 3850 })], "38,50")).toEqual([
    "Fuel",
  ]);
});

test("leaves out the items of a deleted list", () => {
  const records = [
    buildRecord("list", { id: "list", deleted: true }),
    buildRecord("list_item", { list_id: "list", name: "Milk" }),
  ];

  expect(findTitles(records, "milk")).toEqual([]);
});

test("ranks title matches first, and upcoming events before past ones", () => {
  const events = [
    buildRecord("event", { title: "Lunch", location: "Park" }),
    buildRecord("event", { title: "Park run, past", schedule: buildSchedule("2026-01-01") }),
    buildRecord("event", { title: "Park run, upcoming" }),
  ];

  expect(findTitles(events, "park")).toEqual(["Park run, upcoming", "Park run, past", "Lunch"]);
});

test.each([
  ["Große Straße", "strass", "Straß"],
  ["Cre\u0300me", "cre", "Cre\u0300"],
])("highlights the original letters of %j", (text, term, expected) => {
  expect(splitAtMatches(text, [term]).filter(({ isMatch }) => isMatch)).toEqual([
    { text: expected, isMatch: true },
  ]);
});

test("starts an excerpt shortly before a late match", () => {
  const body = "Boiler\nWhen the radiators stay cold for a long time, reset the heat pump";

  expect(findExcerpt("Heating", [body], ["pump"])).toBe("…reset the heat pump");
});

test("finds exactly the records that contain every word, also after an edit", () => {
  const word = fc.string({ unit: fc.constantFrom(..."abc"), minLength: 2, maxLength: 4 });
  const titles = fc.array(word, { minLength: 200, maxLength: 300 });

  fc.assert(
    fc.property(
      titles,
      fc.array(word, { minLength: 1, maxLength: 2 }),
      word,
      (allTitles, terms, newTitle) => {
        const tasks = allTitles.map((title) => buildRecord("task", { title }));
        findTitles(tasks, terms.join(" "));

        tasks[150] = { ...tasks[150], title: newTitle };

        const expected = tasks
          .map(({ title }) => title)
          .filter((title) => terms.every((term) => title.includes(term)));
        expect(findTitles(tasks, terms.join(" ")).sort()).toEqual(expected.sort());
      },
    ),
    { seed: 8 },
  );
});
