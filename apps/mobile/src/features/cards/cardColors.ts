import { findAccent, fixedColors, getAccentHex } from "@mantel/theme";

/** A card looks the same in both schemes, as the plastic one does. */
export const ON_CARD = { value: fixedColors.white };
export const ON_PANEL = { value: fixedColors.black };

/** Returns a background on which white text is legible, also for a `color` outside the palette. */
export function getCardBackground(color: string): string {
  return getAccentHex(findAccent(color));
}
