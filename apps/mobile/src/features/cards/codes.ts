import { limits } from "@mantel/api";

import { cleanText } from "../../common/text";
import { checkLength } from "../../common/validation";
import type { Barcode } from "../../platform/captureServices";
import { expandUpcE, hasValidCheckDigit } from "../scanner/logic";

import { type CardCode, type CodeFormat, encodeModules, type LinearFormat } from "./bars";
import { strings } from "./strings";

export type CodeResult = { code: CardCode; error?: never } | { code?: never; error: string };

const errors = strings.codeErrors;

/** Beyond this, a module is narrower than two pixels on common screens. */
const MAX_MODULE_COUNT = 400;

const INVALID_CHARACTERS: Record<LinearFormat, RegExp> = {
  ean13: /\D/u,
  ean8: /\D/u,
  upc_e: /\D/u,
  itf: /\D/u,
  code128: /[^ -~]/u,
  code39: /[^\dA-Z .$/+%-]/u,
  codabar: /[^\dA-D$:/.+-]/u,
};

/** A UPC-A symbol is, bar for bar, the EAN-13 symbol of its number after a zero. */
const FORMATS_BY_SCAN_TYPE: Record<string, CodeFormat | undefined> = {
  ean13: "ean13",
  upc_a: "ean13",
  ean8: "ean8",
  upc_e: "upc_e",
  code128: "code128",
  code39: "code39",
  itf14: "itf",
  codabar: "codabar",
  qr: "qr",
  // On iOS, expo-camera's fallback decoder reports AVFoundation's names.
  "org.iso.Code39": "code39",
  Codabar: "codabar",
};

/** Android's prefix for GS1-128, whose function characters the scanned text does not preserve. */
const GS1_PREFIX = "]C1";

/** Adds what scanners and printed numbers leave out of the symbol: UPC-A's zero, and Codabar's start and stop. */
function completeValue(value: string, format: CodeFormat): string {
  if (format === "ean13" && /^\d{12}$/.test(value)) {
    return `0${value}`;
  }
  return format === "codabar" && /^[^A-D]+$/.test(value) ? `A${value}B` : value;
}

function checkGtin(digits: string): string | undefined {
  return hasValidCheckDigit(digits) ? undefined : errors.checkDigit;
}

function checkStructure(value: string, format: LinearFormat): string | undefined {
  const name = strings.formats[format];
  switch (format) {
    case "ean13":
      return value.length === 13
        ? checkGtin(value)
        : errors.digitCount(name, errors.ean13DigitCount, value.length);
    case "ean8":
      return value.length === 8 ? checkGtin(value) : errors.digitCount(name, "8", value.length);
    case "upc_e":
      if (value.length !== 8) {
        return errors.digitCount(name, "8", value.length);
      }
      return /^[01]/.test(value) ? checkGtin(expandUpcE(value)) : errors.upcEPrefix;
    case "itf":
      return value.length % 2 === 0 ? undefined : errors.oddLength(value.length);
    case "codabar":
      return /^[A-D][^A-D]+[A-D]$/.test(value) ? undefined : errors.codabarLetters;
    default:
      return undefined;
  }
}

function checkLinearCode(value: string, format: LinearFormat): string | undefined {
  const name = strings.formats[format];
  const invalidCharacter = INVALID_CHARACTERS[format].exec(value)?.[0];
  if (invalidCharacter) {
    return errors.character(name, invalidCharacter);
  }
  const isTooWide = (): boolean => (encodeModules(value, format)?.length ?? Infinity) > MAX_MODULE_COUNT;
  return checkStructure(value, format) ?? (isTooWide() ? errors.tooWide(name) : undefined);
}

function buildCode(rawValue: string, format: CodeFormat): CodeResult {
  if (rawValue === "") {
    return { error: strings.editor.codeRequired };
  }
  const value = completeValue(rawValue, format);
  const error =
    checkLength(value, limits.CardCode.value) ??
    (format === "qr" ? undefined : checkLinearCode(value, format));
  return error === undefined ? { code: { value, format } } : { error };
}

function cleanTypedValue(text: string, format: CodeFormat): string {
  const compact = text.normalize("NFKC").replace(/[\s\u200b-\u200f\u202a-\u202e]/g, "");
  switch (format) {
    case "qr":
      // Spaces are content in text, and grouping in a number.
      return /^\d+$/.test(compact) ? compact : cleanText(text);
    case "code128":
      return compact;
    case "code39":
      return compact.toUpperCase().replace(/^\*(.*)\*$/, "$1");
    case "codabar":
      return compact.toUpperCase();
    default:
      return compact.replace(/-/g, "");
  }
}

/** Returns the likeliest format of typed text. It ignores the check digit, so that a typo is reported. */
export function guessFormat(text: string): CodeFormat {
  const digits = cleanTypedValue(text, "ean13");
  if (/^\d{12,13}$/.test(digits)) {
    return "ean13";
  }
  if (/^\d{8}$/.test(digits)) {
    return "ean8";
  }
  const value = cleanTypedValue(text, "code128");
  if (/^[A-D]\d{12,}[A-D]$/.test(value)) {
    return "codabar";
  }
  return value.includes("://") || buildCode(value, "code128").error ? "qr" : "code128";
}

/** Reads a typed number. A wrong check digit is an error, and is never corrected. */
export function parseTypedCode(text: string, format: CodeFormat): CodeResult {
  return buildCode(cleanTypedValue(text, format), format);
}

/** Returns the code exactly as scanned, or null if it cannot be drawn in the same format. */
export function parseScannedCode({ type, value }: Barcode): CardCode | null {
  const format = FORMATS_BY_SCAN_TYPE[type];
  if (!format || value.includes("\0") || (format === "code128" && value.startsWith(GS1_PREFIX))) {
    return null;
  }
  return buildCode(value, format).code ?? null;
}

/** Groups a number for reading aloud. */
export function formatCodeValue({ value, format }: CardCode): string {
  if (format === "ean13") {
    return value.replace(/^(\d)(\d{6})(\d{6})$/, "$1 $2 $3");
  }
  return /^\d{8,}$/.test(value) ? value.replace(/\d{4}(?=\d)/g, "$& ") : value;
}
