import type { CardCode, CodeFormat } from "./bars";
import { type CodeResult, guessFormat, parseTypedCode } from "./codes";

/** The editor's code fields. */
export interface CodeInput {
  text: string;
  /** Null follows the text. */
  format: CodeFormat | null;
  /** The scanned or stored code, whose spaces and letter case are content. */
  exactCode: CardCode | null;
}

export function createCodeInput(code: CardCode | null): CodeInput {
  return { text: code?.value ?? "", format: code?.format ?? null, exactCode: code };
}

/** Returns null for blank input. */
export function readCodeInput({ text, format, exactCode }: CodeInput): CodeResult | null {
  if (exactCode?.value === text && exactCode.format === format) {
    return { code: exactCode };
  }
  return text.trim() === "" ? null : parseTypedCode(text, format ?? guessFormat(text));
}
