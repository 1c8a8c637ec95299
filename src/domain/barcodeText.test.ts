import { formatBarcode, parseTypedBarcode } from "./barcodeText";

it.each([
  ["012345678905", "0 12345 67890 5"],
  ["4311501062449", "4 311501 062449"],
  ["0000096385074", "9638 5074"],
])("formats %s as %s", (code, expected) => {
  expect(formatBarcode(code)).toBe(expected);
});

it("accepts a code typed with its printed spaces and hyphens", () => {
  expect(parseTypedBarcode(" 0 12345-67890 5 ")).toEqual({ code: "012345678905" });
});

it.each([
  ["123", /8 to 13 digits/],
  ["4311501062448", /digit is wrong or missing/],
])("rejects %s with a message that names the cause", (text, expected) => {
  expect(parseTypedBarcode(text).error).toMatch(expected);
});
