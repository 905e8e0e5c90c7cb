import { commonStrings } from "./strings";

/** Returns why `text` exceeds a limit from the generated `limits`, or undefined. The server counts code points. */
export function checkLength(text: string, { maxLength }: { maxLength: number }): string | undefined {
  const length = text.length > maxLength ? Array.from(text).length : text.length;
  return length > maxLength ? commonStrings.tooLong(length - maxLength, maxLength) : undefined;
}

/** As checkLength, but returns `requiredMessage` for blank text. */
export function checkRequiredText(
  text: string,
  limit: { maxLength: number },
  requiredMessage: string,
): string | undefined {
  return text.trim() === "" ? requiredMessage : checkLength(text, limit);
}
