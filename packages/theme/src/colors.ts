export type ColorScheme = "light" | "dark";

/** A foreground color, and the tint on which it reaches a contrast of 4.5:1. */
export interface ColorPair {
  main: string;
  tint: string;
}

const lightColors = {
  background: "#f6eddd",
  surface: "#fffaf2",
  surfaceMuted: "#eadfca",
  border: "#e2d6c0",
  controlBorder: "#8a7e6b",
  text: "#231f1b",
  textMuted: "#645a4c",
  primary: "#9a4718",
  primaryTint: "#fbe0cc",
  onPrimary: "#ffffff",
  secondary: "#4f5f35",
  secondaryTint: "#e2ebcb",
  warning: "#7d5410",
  warningTint: "#fbe9bd",
  danger: "#ab2a22",
  dangerTint: "#fbdcd6",
  inverseSurface: "#231f1b",
  inverseText: "#f7efe3",
  inversePrimary: "#f4a46f",
  clay: "#c6733a",
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

const darkColors: Colors = {
  background: "#191714",
  surface: "#27231e",
  surfaceMuted: "#353029",
  border: "#3b352d",
  controlBorder: "#8f8574",
  text: "#f7efe3",
  textMuted: "#bdb2a0",
  primary: "#f4a46f",
  primaryTint: "#4a2c18",
  onPrimary: "#2b1607",
  secondary: "#c3d3a2",
  secondaryTint: "#313a22",
  warning: "#ebc46e",
  warningTint: "#41330f",
  danger: "#f69a88",
  dangerTint: "#4b211b",
  inverseSurface: "#f7efe3",
  inverseText: "#231f1b",
  inversePrimary: "#9a4718",
  clay: "#c6733a",
};

export const colors: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Colors that must not follow the scheme, such as a barcode's. */
export const fixedColors = {
  black: "#000000",
  white: "#ffffff",
  whiteOverlay: "rgba(255, 255, 255, 0.18)",
  scrim: "rgba(0, 0, 0, 0.5)",
  shadow: "rgba(35, 20, 8, 0.24)",
};

export const accentColors = {
  teal: { light: { main: "#12706b", tint: "#d3ece7" }, dark: { main: "#6fd0c5", tint: "#173a37" } },
  blue: { light: { main: "#2b5cb0", tint: "#dbe6f9" }, dark: { main: "#96b9f5", tint: "#1f2f4d" } },
  plum: { light: { main: "#83399a", tint: "#eedcf3" }, dark: { main: "#d6a3e6", tint: "#3d2547" } },
  rose: { light: { main: "#ad2f5f", tint: "#fadbe5" }, dark: { main: "#f49bbb", tint: "#4a2031" } },
  green: { light: { main: "#416e1d", tint: "#dfeecb" }, dark: { main: "#a5d477", tint: "#283a18" } },
  ochre: { light: { main: "#835a00", tint: "#f8e8b9" }, dark: { main: "#e8c25f", tint: "#40330e" } },
  slate: { light: { main: "#48596b", tint: "#dfe5ea" }, dark: { main: "#aebfd0", tint: "#2a323b" } },
  orange: { light: { main: "#a8430f", tint: "#fcdfca" }, dark: { main: "#f7a877", tint: "#4a2914" } },
} satisfies Record<string, Record<ColorScheme, ColorPair>>;

export type Accent = keyof typeof accentColors;
export const accents = Object.keys(accentColors) as Accent[];

/** A named color pair: a member's or card's accent, or a semantic role. */
export type Tone = Accent | "primary" | "secondary" | "warning" | "danger" | "neutral";

export function getToneColors(tone: Tone, scheme: ColorScheme): ColorPair {
  const roles = colors[scheme];
  switch (tone) {
    case "primary":
    case "secondary":
    case "warning":
    case "danger":
      return { main: roles[tone], tint: roles[`${tone}Tint`] };
    case "neutral":
      return { main: roles.textMuted, tint: roles.surfaceMuted };
    default:
      return accentColors[tone][scheme];
  }
}

/** Returns the value that a record's `color` field stores for `accent`. */
export function getAccentHex(accent: Accent): string {
  return accentColors[accent].light.main;
}

/** Returns the accent of a record's `color` field. A value outside the palette is shown as slate. */
export function findAccent(hex: string): Accent {
  return accents.find((accent) => getAccentHex(accent) === hex) ?? "slate";
}
