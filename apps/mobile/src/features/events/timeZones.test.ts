import { searchTimeZones } from "./timeZones";

test.each([
  ["new york", "America/New_York"],
  [" MUNICH ", "Europe/Berlin"],
  ["sao paulo", "America/Sao_Paulo"],
  ["japan", "Asia/Tokyo"],
])("finds the zone of %j", (query, expected) => {
  expect(searchTimeZones(query, 6)[0].name).toBe(expected);
});

test("finds nothing for an unknown name", () => {
  expect(searchTimeZones("xyzzy", 6)).toEqual([]);
});
