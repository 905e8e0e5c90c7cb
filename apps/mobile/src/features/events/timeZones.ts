import { rawTimeZones } from "@vvo/tzdb";

import { foldText } from "../../common/text";

import { strings } from "./strings";

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  city: string;
  country: string;
}

function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replace(/_/g, " ");
}

/** Returns "New York time" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  return strings.timeZone.name(getZoneCity(timeZone));
}

/** The library's list can be newer than the device's zone data, which must know a zone to convert its times. */
function isKnownToDevice(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

/** Returns the zones that have a city or country with a word that starts with `query`, cities first. */
export function searchTimeZones(query: string, maxCount: number): TimeZoneOption[] {
  const prefix = foldText(query.trim());
  const isMatch = (text: string): boolean => ` ${foldText(text)}`.includes(` ${prefix}`);
  const cityMatches = rawTimeZones.flatMap(({ name, countryName, mainCities }) => {
    const city = [...mainCities, getZoneCity(name)].find(isMatch);
    return city ? [{ name, city, country: countryName }] : [];
  });
  const countryMatches = rawTimeZones
    .filter(
      ({ name, countryName }) => isMatch(countryName) && !cityMatches.some((match) => match.name === name),
    )
    .map(({ name, countryName }) => ({ name, city: getZoneCity(name), country: countryName }));
  return [...cityMatches, ...countryMatches].slice(0, maxCount).filter(({ name }) => isKnownToDevice(name));
}
