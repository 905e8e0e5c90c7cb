import fc from "fast-check";

import { expandUpcE, normalizeGtin } from "./gtin";

test.each([
  ["036000291452", "upc_a", "0036000291452"],
  ["036000291452", "ean13", "0036000291452"],
  ["0036000291452", "ean13", "0036000291452"],
  ["04252614", "upc_e", "0042100005264"],
  ["042100005264", "upc_e", "0042100005264"],
  ["96385074", "ean8", "96385074"],
  ["4 006381 333931", "ean13", "4006381333931"],
  ["036000291453", "upc_a", null],
  ["04252615", "upc_e", null],
  ["96385074", "ean13", null],
  ["4006381333931", "code128", null],
  ["", "ean13", null],
])("normalizes %j read as %s to %j", (code, type, expected) => {
  expect(normalizeGtin(code, type)).toBe(expected);
});

test.each([
  ["01234505", "012000003455"],
  ["01234531", "012300000451"],
  ["01234543", "012340000053"],
  ["01234572", "012345000072"],
])("expands the UPC-E %s to %s", (code, expected) => {
  expect(expandUpcE(code)).toBe(expected);
});

test("accepts exactly one check digit for any twelve digits", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{12}$/), (digits) => {
      expect([..."0123456789"].filter((last) => normalizeGtin(digits + last, "ean13"))).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
