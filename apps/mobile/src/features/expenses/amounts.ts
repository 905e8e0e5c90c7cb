import { limits } from "@mantel/api";

import { strings } from "./strings";

type AmountProblem = keyof typeof strings.amountProblems;

// A currency sign or code on either side, such as "€", "EUR", "zł" or "kr.". Not "k" or "m", which scale a number.
const CURRENCY = String.raw`(?:[a-z]{0,3}[$£¥\u20a0-\u20bf]|[a-zčł]{2,5}\.?)`;
const AMOUNT_PATTERN = new RegExp(String.raw`^${CURRENCY}?\s*([\d.,\s'’]+?)\s*${CURRENCY}?$`, "i");

function parseNumber(text: string): number | AmountProblem {
  const parts = /^(.*)([.,])(\d*)$/.exec(text);
  // A separator that repeats groups thousands, as in 1,234,567.
  const hasDecimals = parts !== null && !parts[1]?.includes(parts[2] ?? "");
  const [whole = "", decimals = ""] = hasDecimals ? [parts[1], parts[3]] : [text];
  // Groups of two also occur, as in the Indian 1,23,456.
  if (!/^(\d*|\d{1,3}([.,\s'’])(\d{2,3}\2)*\d{3})$/.test(whole) || whole + decimals === "") {
    return "unreadable";
  }
  if (decimals.length > 2) {
    return decimals.length === 3 && /^[1-9]\d{0,2}$/.test(whole) ? "ambiguous" : "tooManyDecimals";
  }
  return Number(whole.replace(/\D/g, "") + decimals.padEnd(2, "0"));
}

function readAmount(typedText: string): number | AmountProblem {
  // NFKC turns full-width digits and no-break spaces into plain ones. "15,-" is a whole amount.
  const text = typedText
    .normalize("NFKC")
    .trim()
    .replace(/([.,])[-–]$/, "$1");
  if (text === "") {
    return "empty";
  }
  if (/^\D*[-−–]\D*\d/.test(text)) {
    return "negative";
  }
  const cents = parseNumber(AMOUNT_PATTERN.exec(text)?.[1] ?? "");
  if (cents === 0) {
    return "zero";
  }
  return typeof cents === "number" && cents > limits.ExpenseFields.amount_cents.maximum ? "tooLarge" : cents;
}

/** Returns null unless `text` is one unambiguous, positive amount. */
export function parseAmountCents(text: string): number | null {
  const result = readAmount(text);
  return typeof result === "number" ? result : null;
}

/** Returns why `text` is not an amount, or undefined. */
export function checkAmount(text: string): string | undefined {
  const result = readAmount(text);
  return typeof result === "number" ? undefined : strings.amountProblems[result];
}

export function formatAmountInput(cents: number): string {
  return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, "0")}`;
}
