export interface Unit {
  singular: string;
  plural: string;
  /** For metric units: the base unit, and how many of it this unit holds. */
  metric?: { base: "g" | "ml"; factor: number };
  /** A word that can also be the thing to buy, as in "6 cloves". */
  isNoun?: boolean;
}

function defineSymbol(symbol: string, spellings: string, metric?: Unit["metric"]): [Unit, string[]] {
  const aliases = spellings.split(" ").flatMap((spelling) => [spelling, `${spelling}s`]);
  return [{ singular: symbol, plural: symbol, metric }, [symbol, ...aliases]];
}

function defineNoun(singular: string): [Unit, string[]] {
  const plural = singular === "loaf" ? "loaves" : `${singular}${/(ch|sh|x)$/.test(singular) ? "es" : "s"}`;
  return [{ singular, plural, isNoun: true }, [singular, plural]];
}

const NOUNS =
  "bag bottle box bunch can carton clove cup dash dozen handful head jar knob loaf pack packet piece pinch pint pot punnet roll sachet sheet slice sprig stalk stick tin tub";

const DEFINITIONS = [
  defineSymbol("g", "gr gram gramme", { base: "g", factor: 1 }),
  defineSymbol("kg", "kg kilo kilogram", { base: "g", factor: 1000 }),
  defineSymbol("ml", "millilitre milliliter", { base: "ml", factor: 1 }),
  defineSymbol("cl", "centilitre centiliter", { base: "ml", factor: 10 }),
  defineSymbol("dl", "decilitre deciliter", { base: "ml", factor: 100 }),
  defineSymbol("l", "ltr litre liter", { base: "ml", factor: 1000 }),
  defineSymbol("tsp", "tsp teaspoon"),
  defineSymbol("tbsp", "tbsp tbs tablespoon"),
  defineSymbol("fl oz", "floz"),
  defineSymbol("oz", "ounce"),
  defineSymbol("lb", "lb pound"),
  ...NOUNS.split(" ").map(defineNoun),
];

const UNITS = new Map(
  DEFINITIONS.flatMap(([unit, aliases]) => aliases.map((alias) => [alias, unit] as const)),
);

/** A regular expression source that matches any spelling of any unit. */
export const UNIT_PATTERN = [...UNITS.keys()].sort((first, second) => second.length - first.length).join("|");

export function findUnit(spelling: string | null | undefined): Unit | undefined {
  return spelling ? UNITS.get(spelling.toLowerCase()) : undefined;
}
