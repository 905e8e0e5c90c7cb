export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { card: 22, field: 16, tile: 12, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, row: 56 } as const;

/** Animation durations in milliseconds. */
export const durations = { short: 120, medium: 220, long: 320 } as const;

export const fontFamilies = {
  serif: "Alegreya_800ExtraBold",
  regular: "NunitoSans_400Regular",
  semibold: "NunitoSans_600SemiBold",
  bold: "NunitoSans_700Bold",
} as const;

export const textSizes = {
  display: { fontSize: 44, lineHeight: 48 },
  title: { fontSize: 32, lineHeight: 36 },
  heading: { fontSize: 22, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  bodySmall: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof textSizes;
