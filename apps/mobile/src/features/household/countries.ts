import { getCountryDataList } from "countries-list";

import { cleanLine, compareNames, foldText } from "../../common/text";

export interface Country {
  /** ISO 3166-1 alpha-3, as a household stores it. */
  code: string;
  alpha2Code: string;
  name: string;
  nativeName: string;
  currency: string;
}

const DEFAULT_CURRENCY = "EUR";
// Reserved codes that ISO 3166-1 has not assigned, which the server therefore refuses.
const UNASSIGNED_CODES = ["AC", "TA"];

export const COUNTRIES: Country[] = getCountryDataList()
  .filter(({ iso2 }) => !UNASSIGNED_CODES.includes(iso2))
  .map(({ iso2, iso3, name, native, currency }) => ({
    code: iso3,
    alpha2Code: iso2,
    name,
    nativeName: native,
    currency: currency[0] ?? DEFAULT_CURRENCY,
  }));

export function findCountry(code: string | null): Country | undefined {
  return COUNTRIES.find((country) => country.code === code || country.alpha2Code === code);
}

export function getCurrency(countryCode: string): string {
  return findCountry(countryCode)?.currency ?? DEFAULT_CURRENCY;
}

/** Matches the start of a word in the English name, the native name or the code. Names that start with `query` come first. */
export function searchCountries(query: string): Country[] {
  const foldedQuery = foldText(cleanLine(query));
  const isPrefixMatch = (country: Country): number => Number(foldText(country.name).startsWith(foldedQuery));
  return COUNTRIES.filter(({ name, nativeName, code }) =>
    foldText(` ${name} ${nativeName} ${code}`).includes(` ${foldedQuery}`),
  ).sort(
    (first, second) => isPrefixMatch(second) - isPrefixMatch(first) || compareNames(first.name, second.name),
  );
}
