/** Returns whether the last digit of an EAN or UPC number matches the others. */
export function hasValidCheckDigit(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return sum % 10 === 0;
}

/** Restores the zeros that an 8-digit UPC-E leaves out of its UPC-A number. */
export function expandUpcE(digits: string): string {
  const mode = Number(digits[6]);
  const body =
    mode <= 2
      ? `${digits.slice(1, 3)}${mode}0000${digits.slice(3, 6)}`
      : mode <= 4
        ? `${digits.slice(1, mode + 1)}00000${digits.slice(mode + 1, 6)}`
        : `${digits.slice(1, 6)}0000${mode}`;
  return `${digits[0]}${body}${digits[7]}`;
}

function convertToGtin(digits: string, type: string): string | null {
  if (type === "ean8") {
    return /^\d{8}$/.test(digits) ? digits : null;
  }
  if (type === "upc_e" && /^[01]\d{7}$/.test(digits)) {
    return `0${expandUpcE(digits)}`;
  }
  return ["ean13", "upc_a", "upc_e"].includes(type) && /^\d{12,13}$/.test(digits)
    ? digits.padStart(13, "0")
    : null;
}

/**
 * Returns a product's code as 13 digits, or 8 for EAN-8, since Android and iOS report UPC differently.
 * Returns null for another `type`, a wrong length or a wrong check digit.
 */
export function normalizeGtin(code: string, type: string): string | null {
  const gtin = convertToGtin(code.replace(/[\s-]/g, ""), type);
  return gtin !== null && hasValidCheckDigit(gtin) ? gtin : null;
}
