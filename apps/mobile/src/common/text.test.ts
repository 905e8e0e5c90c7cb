import { cleanLine, foldText, joinNames } from "./text";

test.each([
  ["Crème", "creme"],
  ["MÜLLER", "muller"],
  ["Łódź", "lodz"],
  ["Straße", "strasse"],
  ["İzmir", "izmir"],
])("folds %s to %s", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test("collapses whitespace and control characters in a line", () => {
  expect(cleanLine("  Oat \u0000\n milk\u00a0")).toBe("Oat milk");
});

test("joins the last name with and", () => {
  expect(joinNames(["Ana", "Ben", "Cleo"])).toBe("Ana, Ben and Cleo");
});
