import fc from "fast-check";

import { buildBarPath, encodeModules } from "./bars";
import { guessFormat, parseScannedCode, parseTypedCode } from "./codes";

const LINEAR_FORMATS = ["ean13", "ean8", "upc_e", "code128", "code39", "itf", "codabar"];

test.each([
  ["0 036000 291452", "ean13", "0036000291452"],
  ["0-36000-29145-2", "ean13", "0036000291452"],
  ["9638\u00a05074", "ean8", "96385074"],
  ["0 425261 4", "upc_e", "04252614"],
  [" a123 4567-8 ", "code128", "a1234567-8"],
  ["*np-2291*", "code39", "NP-2291"],
  ["12 34 56", "itf", "123456"],
  ["c 2123 4000 d", "codabar", "C21234000D"],
  ["2 1234 00012 3456", "codabar", "A21234000123456B"],
  ["1234 5678", "qr", "12345678"],
  [" Crème brûlée ", "qr", "Crème brûlée"],
])("reads typed %j in %s as %j", (text, format, value) => {
  expect(parseTypedCode(text, format)).toEqual({ code: { value, format } });
});

test.each([
  ["0036000291453", "ean13", "check digit"],
  ["201234567890", "ean13", "check digit"],
  ["96385075", "ean8", "check digit"],
  ["04252615", "upc_e", "check digit"],
  ["12345", "ean13", "has 12 or 13 digits, and this has 5"],
  ["9638507", "ean8", "has 8 digits, and this has 7"],
  ["425261", "upc_e", "has 8 digits, and this has 6"],
  ["24252614", "upc_e", "starts with 0 or 1"],
  ["O036000291452", "ean13", "can’t hold “O”"],
  ["12345", "itf", "even number of digits, and this has 5"],
  ["A12345", "codabar", "at both ends"],
  ["NP_2291", "code39", "can’t hold “_”"],
  ["Crème", "code128", "can’t hold “è”"],
  ["X".repeat(40), "code39", "too long to scan"],
  ["x".repeat(501), "qr", "1 character too long"],
  ["--", "itf", "Scan or type the number"],
])("refuses typed %j in %s with its cause", (text, format, expected) => {
  expect(parseTypedCode(text, format)).toEqual({ error: expect.stringContaining(expected) });
});

test.each([
  ["2 012345 678903", "ean13"],
  ["2 012345 678904", "ean13"],
  ["036000291452", "ean13"],
  ["96385074", "ean8"],
  ["A1234567", "code128"],
  ["A21234000123456B", "codabar"],
  ["https://example.com/1", "qr"],
  ["Crème", "qr"],
])("guesses that %j is %s", (text, expected) => {
  expect(guessFormat(text)).toBe(expected);
});

test.each([
  ["upc_a", "036000291452", { format: "ean13", value: "0036000291452" }],
  ["ean13", "036000291452", { format: "ean13", value: "0036000291452" }],
  ["upc_e", "04252614", { format: "upc_e", value: "04252614" }],
  ["org.iso.Code39", "NP-2291", { format: "code39", value: "NP-2291" }],
  ["Codabar", "A21234B", { format: "codabar", value: "A21234B" }],
  ["itf14", "123456", { format: "itf", value: "123456" }],
  ["code128", "0036000291452", { format: "code128", value: "0036000291452" }],
  ["code39", "NP 2291", { format: "code39", value: "NP 2291" }],
  ["qr", " 12 34\n", { format: "qr", value: " 12 34\n" }],
])("keeps the symbol of a scanned %s %j", (type, value, expected) => {
  expect(parseScannedCode({ type, value })).toEqual(expected);
});

test.each([
  ["aztec", "123456"],
  ["code39", "lowercase"],
  ["code128", "]C10112345"],
  ["qr", "a\0b"],
])("returns null for a scanned %s %j, which cannot be drawn", (type, value) => {
  expect(parseScannedCode({ type, value })).toBeNull();
});

test("can draw every typed code that it accepts", () => {
  const text = fc.oneof(
    fc.string(),
    fc.stringMatching(/^[0-9]{1,14}$/),
    fc.stringMatching(/^[0-9A-D $*-]{1,12}$/),
  );
  fc.assert(
    fc.property(text, fc.constantFrom(...LINEAR_FORMATS), (value, format) => {
      const { code } = parseTypedCode(value, format);
      fc.pre(code !== undefined);

      expect(encodeModules(code.value, format)).toMatch(/^1[01]+$/);
    }),
    { seed: 7, numRuns: 1_000 },
  );
});

test("accepts exactly one check digit of any EAN-13 number", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9]{12}$/), (digits) => {
      const accepted = [..."0123456789"].filter((digit) => parseTypedCode(digits + digit, "ean13").code);

      expect(accepted).toHaveLength(1);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test("draws whole-pixel bars between quiet zones of at least 11 modules", () => {
  expect(buildBarPath("1011", 100)).toBe("M44 0h3v1h-3zM50 0h6v1h-6z");
});
