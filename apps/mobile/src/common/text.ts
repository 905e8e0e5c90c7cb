// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  þ: "th",
  ς: "σ",
  "’": "'",
};
const NON_ASCII = /[^\x00-\x7f]/;
const EQUIVALENT_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join("")}]`, "g");

/** Returns `text` without case or accents, for comparison. */
export function foldText(text: string): string {
  const lowercase = text.toLowerCase();
  if (!NON_ASCII.test(lowercase)) {
    return lowercase;
  }
  return lowercase
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(EQUIVALENT_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}

/** Returns typed text as one line, without control characters or repeated spaces. */
export function cleanLine(text: string): string {
  return text.replace(/[\s\x00-\x1f]+/g, " ").trim();
}

/** Returns multi-line text without NUL, which the server cannot store. */
export function cleanText(text: string): string {
  return text.replace(/\x00/g, "").trim();
}

/** Returns "1 day" or "3 days". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "Ana", "Ana and Ben" or "Ana, Ben and Cleo". */
export function joinNames(names: readonly string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(", ")} and ${names.at(-1)}` : names.join("");
}

const collator = new Intl.Collator("en", { sensitivity: "base", numeric: true });

export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Orders ISO dates, ids and other strings whose code-unit order is meaningful. */
export function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
