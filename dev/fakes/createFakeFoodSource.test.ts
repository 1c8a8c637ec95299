import { hasValidCheckDigit } from "@understory/catalog";

import { createFakeFoodSource } from "./createFakeFoodSource";
import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "./sampleProducts";

it("finds foods by every query word, in any order", async () => {
  const foods = await createFakeFoodSource().search("Oats rolled");

  expect(foods.map((food) => food.name)).toEqual(["Rolled oats"]);
});

it("finds nothing for zzz", async () => {
  expect(await createFakeFoodSource().search("zzz")).toEqual([]);
});

it.each(Object.values(SAMPLE_BARCODES))("has a product for the valid code %s", async (code) => {
  expect(hasValidCheckDigit(code)).toBe(true);
  expect(await createFakeFoodSource().byBarcode(code)).toMatchObject({ source: "barcode" });
});

it("has no product for the unknown code", async () => {
  expect(await createFakeFoodSource().byBarcode(UNKNOWN_BARCODE)).toBeNull();
});

it.each([
  ["offline", "Network request failed"],
  ["error", "status 500"],
])("rejects in %s mode", async (mode, message) => {
  await expect(createFakeFoodSource(mode).restaurants("chili")).rejects.toThrow(message);
});

it("stays pending in timeout mode until the signal aborts", async () => {
  const controller = new AbortController();
  const lookup = createFakeFoodSource("timeout").search("oats", controller.signal);

  controller.abort();

  await expect(lookup).rejects.toMatchObject({ name: "AbortError" });
});
