import fc from "fast-check";

import { mergeIngredients, parseIngredientLine } from "./ingredients";
import { checkIngredients, parseLines } from "./recipes";

const mergeLines = (lines) => mergeIngredients(lines).map(({ name, quantity }) => [quantity, name]);

test.each([
  ["1,5 dl cream", 1.5, "dl", "cream"],
  ["1 1/2 oz butter", 1.5, "oz", "butter"],
  ["½ tsp salt", 0.5, "tsp", "salt"],
  ["1½ Tablespoons oil", 1.5, "tbsp", "oil"],
  ["500g flour", 500, "g", "flour"],
  ["2–3 cloves garlic", 3, "clove", "garlic"],
  ["2 400g tins tomatoes", 2, "400 g tin", "tomatoes"],
  ["2 (14 oz) cans beans", 2, "14 oz can", "beans"],
  ["salt", null, null, "salt"],
])("parses %j", (line, quantity, unit, name) => {
  expect(parseIngredientLine(line)).toEqual({ quantity, unit, name });
});

test.each([
  [
    ["2 eggs", "1 egg", "salt", "Salt"],
    [
      ["3", "Eggs"],
      [null, "Salt"],
    ],
  ],
  [["500 g flour", "1 kg flour", "1 cup flour"], [["1.5 kg + 1 cup", "Flour"]]],
  [["1/3 cup honey", "1/3 cup honey", "1/3 cup honey"], [["1 cup", "Honey"]]],
  [["2 400g tins tomatoes"], [["2 × 400 g tins", "Tomatoes"]]],
  [["2 x 400g tins tomatoes", "400 g tin of tomatoes"], [["3 × 400 g tins", "Tomatoes"]]],
  [["1,5 dl cream", "50 ml cream"], [["200 ml", "Cream"]]],
  [["1 onion, finely chopped", "2 onions"], [["3", "Onions"]]],
  [["2 peppers, red"], [["2", "Peppers, red"]]],
  [["For the sauce:", "juice of half a lemon"], [[null, "Juice of half a lemon"]]],
])("merges %j", (lines, expected) => {
  expect(mergeLines(lines)).toEqual(expected);
});

test("shortens a line that is too long for a list item", () => {
  expect(mergeLines(["b".repeat(300)])).toEqual([[null, `B${"b".repeat(118)}…`]]);
});

test("the merged weight is the sum of the lines", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 2 }), (weights) => {
      const [[total]] = mergeLines(
        weights.map((grams, index) => (index % 2 ? `${grams / 1000} kg flour` : `${grams}g Flour`)),
      );
      const { quantity, unit } = parseIngredientLine(`${total} flour`);
      expect(quantity * (unit === "kg" ? 1000 : 1)).toBeCloseTo(weights.reduce((sum, grams) => sum + grams));
    }),
    { seed: 1 },
  );
});

test("removes the bullets and blank lines of a pasted list", () => {
  expect(parseLines("▢ 2 eggs\r\n\r\n• salt \n1. 1.5 kg flour")).toEqual(["2 eggs", "salt", "1.5 kg flour"]);
});

test("names the limit that the ingredients exceed", () => {
  expect(checkIngredients("salt\n".repeat(61))).toBe("That’s 61 lines. The most is 60.");
});
