import { cleanLine, foldText } from "../../common/text";

export interface Segment {
  text: string;
  isMatch: boolean;
}

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 120;

/** Splits `text` at the matches of the folded `terms`. Folding can change lengths, so it maps each character. */
export function splitAtMatches(text: string, terms: readonly string[]): Segment[] {
  const characters = Array.from(text);
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join("");
  const isMatchAt = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (let index = foldedText.indexOf(term); index >= 0; index = foldedText.indexOf(term, index + 1)) {
      isMatchAt.fill(true, index, index + term.length);
    }
  }

  const segments: Segment[] = [];
  let offset = 0;
  characters.forEach((character, index) => {
    const length = foldedCharacters[index]?.length ?? 0;
    const previous = segments.at(-1);
    // A combining accent folds to nothing, and stays with its letter.
    const isMatch =
      length === 0 ? previous?.isMatch === true : isMatchAt.slice(offset, offset + length).includes(true);
    offset += length;
    if (previous?.isMatch === isMatch) {
      previous.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}

/** Returns the part of `details` around the first term that `title` lacks, or undefined if it has them all. */
export function findExcerpt(
  title: string,
  details: readonly (string | null | undefined)[],
  terms: readonly string[],
): string | undefined {
  const term = terms.find((candidate) => !foldText(title).includes(candidate));
  const line =
    term &&
    details.flatMap((detail) => detail?.split("\n") ?? []).find((text) => foldText(text).includes(term));
  if (!term || !line) {
    return undefined;
  }
  const [first] = splitAtMatches(line, [term]);
  const matchIndex = first?.isMatch ? 0 : (first?.text.length ?? 0);
  const start =
    matchIndex > EXCERPT_LEAD_LENGTH ? line.lastIndexOf(" ", matchIndex - EXCERPT_LEAD_LENGTH / 2) + 1 : 0;
  return `${start > 0 ? "…" : ""}${cleanLine(line.slice(start, start + EXCERPT_LENGTH))}`;
}
