import { accents, colors, findAccent, getAccentHex, getToneColors } from "./colors";

function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"])("%s scheme", (scheme) => {
  const roles = colors[scheme];

  test.each([...accents, "primary", "secondary", "warning", "danger", "neutral"])(
    "the %s tone reaches 4.5:1 in every text pair",
    (tone) => {
      const { main, tint } = getToneColors(tone, scheme);
      const pairs = [
        [main, tint],
        [main, roles.surface],
        [main, roles.background],
        [roles.onPrimary, main],
        [roles.text, tint],
        [roles.textMuted, tint],
      ];

      expect(pairs.filter(([text, ground]) => calculateContrast(text, ground) < 4.5)).toEqual([]);
    },
  );

  test.each(["inverseText", "inversePrimary"])("%s reaches 4.5:1 on inverseSurface", (role) => {
    expect(calculateContrast(roles[role], roles.inverseSurface)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["background", "surface"])("controlBorder reaches 3:1 on %s", (role) => {
    expect(calculateContrast(roles.controlBorder, roles[role])).toBeGreaterThanOrEqual(3);
  });
});

test("finds an accent from its stored value", () => {
  expect(findAccent(getAccentHex("plum"))).toBe("plum");
});

test("maps a value outside the palette to slate", () => {
  expect(findAccent("#123456")).toBe("slate");
});
