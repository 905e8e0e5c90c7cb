import { getCurrency, searchCountries } from "./countries";
import { findUnusedAccent, normalizeInviteCode } from "./profile";
import { strings } from "./strings";

test.each(["k7qm 4xpa", " K7QM-4XPA ", strings.family.shareMessage("Maple Road", "K7QM 4XPA")])(
  "reads the invite code in %j",
  (text) => {
    expect(normalizeInviteCode(text)).toBe("K7QM4XPA");
  },
);

test("picks the first accent that nobody has", () => {
  expect(findUnusedAccent(["#12706b", "#83399a"])).toBe("blue");
});

test.each([
  [" ireLAND", "IRL"],
  ["osterreich", "AUT"],
  ["usa", "USA"],
])("finds a country for %j", (query, expectedCode) => {
  expect(searchCountries(query)[0].code).toBe(expectedCode);
});

test("derives the currency from the country", () => {
  expect(getCurrency("POL")).toBe("PLN");
});
