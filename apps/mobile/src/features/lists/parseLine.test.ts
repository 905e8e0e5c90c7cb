import fc from "fast-check";

import { combineQuantities, formatQuantity } from "./amounts";
import { parseListEntries } from "./listChanges";
import { getNameKey, parseAmount } from "./parseLine";

test.each([
  ["2 milk", "Milk", "2"],
  ["500 g rice", "Rice", "500 g"],
  ["  500G   of rice ", "Rice", "500 g"],
  ["2x milk", "Milk", "2"],
  ["2 x milk", "Milk", "2"],
  ["milk x2", "Milk", "2"],
  ["milk × 2", "Milk", "2"],
  ["milk (2)", "Milk", "2"],
  ["rice, 500g", "Rice", "500 g"],
  ["rice - 1,5 kg", "Rice", "1.5 kg"],
  ["1,500 g flour", "Flour", "1500 g"],
  ["2-3 onions", "Onions", "2–3"],
  ["2 to 3 onions", "Onions", "2–3"],
  ["1-1/2 cups oats", "Oats", "1½ cups"],
  ["2 Tins tomatoes", "Tomatoes", "2 tins"],
  ["a bunch of basil", "Basil", "1 bunch"],
  ["6 x 330ml cola", "Cola", "6 × 330 ml"],
  ["6 rolls", "Rolls", "6"],
  ["2 large lemons", "Large lemons", "2"],
  ["• 2 œufs", "Œufs", "2"],
  ["- [ ] bread", "Bread", null],
  ["3. bread", "Bread", null],
  ["nappies size 4", "Nappies size 4", null],
  ["7up", "7up", null],
  ["2% milk", "2% milk", null],
  ["00 flour", "00 flour", null],
  ["iPad case", "iPad case", null],
  ["1/0 cake", "1/0 cake", null],
  ["1 lb 2 oz flour", "1 lb 2 oz flour", null],
  ["500 g", "500 g", null],
])("reads %j as %j with the quantity %j", (text, name, quantity) => {
  expect(parseListEntries(text)).toEqual([{ name, quantity }]);
});

test("reads one entry from each pasted line that is not blank", () => {
  expect(parseListEntries("\ufeff- milk\r\n\r\n---\n*\t2\u00a0eggs\n")).toEqual([
    { name: "Milk", quantity: null },
    { name: "Eggs", quantity: "2" },
  ]);
});

test.each([
  ["Egg", "eggs"],
  ["tomato", "TOMATOES"],
  ["berry", "berries"],
  ["cookie", "cookies"],
  ["bay leaf", "bay leaves"],
  ["Crème fraîche", "creme  fraiche"],
  ["washing-up liquid", "washing up liquid"],
])("treats %j and %j as one name", (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test.each([
  ["pasta", "paste"],
  ["pea", "pear"],
  ["can", "cane"],
])("keeps %j and %j apart", (first, second) => {
  expect(getNameKey(first)).not.toBe(getNameKey(second));
});

test.each([
  [["2", "3"], "5"],
  [["500 g", null], "500 g"],
  [["1.5 kg + 1 cup", "500 g"], "2 kg + 1 cup"],
  [["a big one", "2"], "2 + a big one"],
  [[null, null], null],
])("combines the quantities %j to %j", (quantities, expected) => {
  expect(combineQuantities(quantities)).toBe(expected);
});

test("reads back any amount that it formats", () => {
  const unit = fc.constantFrom(null, "g", "kg", "dl", "tsp", "cup", "pinch");
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 8000 }), unit, (eighths, unit) => {
      const amount = { quantity: eighths / 8, unit };
      expect(parseAmount(formatQuantity(amount))).toEqual({
        quantity: expect.closeTo(amount.quantity, 1),
        unit,
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("never loses the name or invents a quantity that is not a number", () => {
  const token = fc.constantFrom(
    "2",
    "1/2",
    "½",
    "0",
    "1,5",
    "x",
    "g",
    "tins",
    "-",
    "(",
    ")",
    "of",
    "a",
    " ",
    ",",
  );
  const noise = fc.array(token, { maxLength: 6 }).map((tokens) => tokens.join(" "));
  fc.assert(
    fc.property(noise, noise, (before, after) => {
      const [{ name, quantity }] = parseListEntries(`${before} quince ${after}`);
      expect(name).toMatch(/quince/i);
      expect(quantity ?? "").not.toMatch(/NaN|Infinity|undefined/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("keeps pepper and peppers apart", () => {
  expect(getNameKey("Pepper")).not.toBe(getNameKey("peppers"));
});
