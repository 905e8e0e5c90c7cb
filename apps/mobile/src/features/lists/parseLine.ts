import { cleanLine, foldText } from "../../common/text";

import { findUnit, UNIT_PATTERN } from "./units";

export interface Amount {
  /** The upper end of a range, so that enough is bought. */
  quantity: number;
  /** Singular, such as "g", "cup" or, for packages of one size, "400 g tin". Null for a count. */
  unit: string | null;
  /** The lower end of a range. */
  minimum?: number;
}

export interface ParsedLine {
  amount: Amount | null;
  name: string;
}

const FRACTION = "[¼½¾⅓⅔⅕⅛⅜⅝⅞]";
const NUMBER = String.raw`(?:\d{1,3} )?\d{1,2}[/⁄]\d{1,2}|(?:\d{1,3} ?)?${FRACTION}|\d{1,5}(?:[.,]\d{1,3})?|[.,]\d{1,2}`;
const RANGE = `(${NUMBER})(?:(?: ?[-–—] ?| to | or )(${NUMBER}))?`;
const UNIT = String.raw`(${UNIT_PATTERN})\.?`;

const BULLET = /^(?:[-–—*+>] |[-*](?=\D)|[•·◦▪●○‣☐☑✓✔□▢]\ufe0f? ?|\[[ xX]?\] ?|\d{1,2}[.)] )+/;
const SIZED_PACKAGES = new RegExp(
  String.raw`^(\d{1,3})(?: ?[x×] ?| )\(?(${NUMBER}) ?${UNIT}\)?(?: ${UNIT})?$`,
  "i",
);
const SIZED_PACKAGE = new RegExp(`^()(${NUMBER}) ?${UNIT} ${UNIT}$`, "i");
const MEASURE = new RegExp(`^${RANGE}(?: ?[x×])?(?: ?${UNIT})?$`, "i");
const MULTIPLIER = /^[x×] ?(\d{1,3})$/i;
const ARTICLE = new RegExp(`^an? ${UNIT}$`, "i");
/** The most words in an amount, as in "2 x 1 1/2 oz tins". */
const MAX_AMOUNT_WORD_COUNT = 6;

function parseNumber(text: string, unit: string | null): number {
  const fraction = /^(?:(\d+) )?(\d+)[/⁄](\d+)$/.exec(
    text
      .replace(new RegExp(` ?(${FRACTION})`), " $1")
      .normalize("NFKD")
      .trim(),
  );
  if (fraction) {
    return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  }
  // "1,500 g" has a thousands separator, and "1,500 kg" a decimal one.
  const hasThousands = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && findUnit(unit)?.metric?.factor === 1;
  return Number(text.replace(/[.,]/, hasThousands ? "" : "."));
}

function matchAmount(text: string): Amount | null {
  const measure = MEASURE.exec(text);
  if (measure) {
    const [, first = "", second, spelling] = measure;
    const unit = findUnit(spelling)?.singular ?? null;
    const quantity = parseNumber(second ?? first, unit);
    const minimum = parseNumber(first, unit);
    // "1-1/2 cups" is a mixed number, and no range.
    if (second && quantity < minimum) {
      return quantity < 1 && /\D/.test(second) ? { quantity: minimum + quantity, unit } : null;
    }
    return second ? { quantity, unit, minimum } : { quantity, unit };
  }
  const [, count, size, sizeSpelling, packageSpelling] =
    SIZED_PACKAGES.exec(text) ?? SIZED_PACKAGE.exec(text) ?? [];
  const sizeUnit = findUnit(sizeSpelling);
  const packageUnit = findUnit(packageSpelling);
  if (size && sizeUnit && !sizeUnit.isNoun && (!packageUnit || packageUnit.isNoun)) {
    const unit = [parseNumber(size, sizeUnit.singular), sizeUnit.singular, packageUnit?.singular];
    return { quantity: Number(count || 1), unit: unit.filter(Boolean).join(" ") };
  }
  const multiplier = MULTIPLIER.exec(text)?.[1];
  const articleUnit = findUnit(ARTICLE.exec(text)?.[1]);
  return multiplier || articleUnit
    ? { quantity: Number(multiplier ?? 1), unit: articleUnit?.singular ?? null }
    : null;
}

/** Parses text that is only an amount, such as "500 g", "2x" or "2 × 400 g tins". */
export function parseAmount(text: string): Amount | null {
  const amount = matchAmount(text);
  return amount && amount.quantity > 0 && Number.isFinite(amount.quantity) ? amount : null;
}

/** Returns `line` without its bullet, number or checkbox. */
export function removeBullet(line: string): string {
  return cleanLine(line).replace(BULLET, "");
}

function splitLeadingAmount(words: string[]): ParsedLine | null {
  for (let count = Math.min(MAX_AMOUNT_WORD_COUNT, words.length - 1); count > 0; count--) {
    const amount = parseAmount(words.slice(0, count).join(" "));
    if (amount) {
      const name = words.slice(count).join(" ").replace(/^of /i, "");
      // In "1 lb 2 oz flour", the first amount alone would be wrong.
      const hasSecondAmount = Boolean(
        amount.unit && splitLeadingAmount(words.slice(count, count + 4))?.amount?.unit,
      );
      return hasSecondAmount ? { amount: null, name: words.join(" ") } : { amount, name };
    }
  }
  return null;
}

function splitTrailingAmount(words: string[]): ParsedLine | null {
  for (let count = Math.min(MAX_AMOUNT_WORD_COUNT, words.length - 1); count > 0; count--) {
    const text = words.slice(-count).join(" ");
    const name = words.slice(0, -count).join(" ");
    const amount = parseAmount(text.replace(/^\((.*)\)$/, "$1"));
    // A bare number belongs to the name, as in "nappies size 4".
    if (amount && (amount.unit || /[x×(]/i.test(text) || /[,:]$/.test(name))) {
      return { amount, name: name.replace(/(.) ?[,:–-]$/, "$1").trim() };
    }
  }
  return null;
}

/** Splits "2 milk", "500g of rice" or "milk x2". Any other line is all name. */
export function parseLine(line: string): ParsedLine {
  const text = removeBullet(line);
  const words = text.split(" ");
  const wholeAmount = parseAmount(text);
  const isOnlyAmount = wholeAmount !== null && !findUnit(wholeAmount.unit)?.isNoun;
  return (
    (isOnlyAmount ? null : (splitLeadingAmount(words) ?? splitTrailingAmount(words))) ?? {
      amount: null,
      name: text,
    }
  );
}

// Plurals that name another product than their singular: peppers are a vegetable, and pepper is a spice.
const DISTINCT_PLURALS = ["peppers", "greens", "glasses"];

/** Returns a key that is equal for names that differ only in case, accents, hyphens or an English plural. */
export function getNameKey(name: string): string {
  const text = foldText(cleanLine(name.replace(/-/g, " ")));
  if (DISTINCT_PLURALS.includes(text)) {
    return text;
  }
  return text
    .replace(/(lea|loa|hal)ves$/, "$1f")
    .replace(/(..[^s])s$/, "$1")
    .replace(/(.o|.i|ch|sh|ss|x)e$/, "$1")
    .replace(/y$/, "i");
}
