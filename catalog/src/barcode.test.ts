import { getBarcodeForms, hasValidCheckDigit, isBarcode, normalizeBarcode } from "./barcode.ts";

it.each(["42563008123", "042563008123", "0042563008123", "00042563008123"])(
  "normalizes %s to one form whatever its zero padding",
  (code) => {
    expect(normalizeBarcode(code)).toBe("0042563008123");
  },
);

it("tries a UPC-E code both short and expanded", () => {
  expect(getBarcodeForms("04252614")).toEqual(["0000004252614", "0042100005264"]);
});

it("tries an expanded UPC-E code in its short form too", () => {
  expect(getBarcodeForms("0042100005264")).toEqual(["0042100005264", "0000004252614"]);
});

it("tries an EAN-13 code in one form only", () => {
  expect(getBarcodeForms("4311501062449")).toEqual(["4311501062449"]);
});

it.each([
  ["4311501062449", true],
  ["4311501062448", false],
  ["012345678905", true],
  ["96385074", true],
  ["04252614", true],
  ["04252615", false],
  ["https://example.com", false],
])("validates the check digit of %s as %s", (code, expected) => {
  expect(hasValidCheckDigit(code)).toBe(expected);
});

it.each(["12345", "123456789012345", "12345a", ""])("rejects %j as a barcode", (text) => {
  expect(isBarcode(text)).toBe(false);
});
