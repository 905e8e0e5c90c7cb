import type { Schemas } from "@mantel/api";
import JsBarcode from "jsbarcode";

export type CardCode = Schemas["CardCode"];
export type CodeFormat = CardCode["format"];
export type LinearFormat = Exclude<CodeFormat, "qr">;

const ENCODER_FORMATS: Record<LinearFormat, string> = {
  ean13: "EAN13",
  ean8: "EAN8",
  upc_e: "UPCE",
  code128: "CODE128",
  code39: "CODE39",
  itf: "ITF",
  codabar: "codabar",
};

/** EAN-13's, which is the widest that any of the formats requires. */
const QUIET_ZONE_MODULE_COUNT = 11;

/** Returns one character per module, "1" for black, or null if `format` cannot hold `value`. */
export function encodeModules(value: string, format: LinearFormat): string | null {
  const target: { encodings?: { data: string }[] } = {};
  try {
    JsBarcode(target, value, { format: ENCODER_FORMATS[format], flat: true });
  } catch {
    return null;
  }
  return target.encodings?.map(({ data }) => data).join("") ?? null;
}

/**
 * Returns the centred bars of `modules` as an SVG path of height 1, in physical pixels. Every module has the
 * same whole number of pixels, because anti-aliased edges change the widths that a scanner measures.
 */
export function buildBarPath(modules: string, pixelWidth: number): string {
  const maxModuleWidth = pixelWidth / (modules.length + 2 * QUIET_ZONE_MODULE_COUNT);
  const moduleWidth = maxModuleWidth < 1 ? maxModuleWidth : Math.floor(maxModuleWidth);
  const left = Math.floor((pixelWidth - modules.length * moduleWidth) / 2);
  return [...modules.matchAll(/1+/g)]
    .map((bar) => {
      const width = bar[0].length * moduleWidth;
      return `M${left + bar.index * moduleWidth} 0h${width}v1h-${width}z`;
    })
    .join("");
}
