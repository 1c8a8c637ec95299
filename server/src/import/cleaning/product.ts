import { type Food, isBarcode, normalizeBarcode, type Publisher } from "@understory/catalog";
import type { FoodRecord, SkippedRecord } from "../foodRecord.ts";
import { computeServingFiber, type Fiber } from "./fiber.ts";
import { formatBrand, formatProductName } from "./names.ts";
import { createServing, type ServingSize } from "./servings.ts";

/** A packaged product as its publisher wrote it. */
export interface Product {
  publisher: Publisher;
  externalId: string;
  code: string;
  name: string;
  /** The publisher's brand fields, best first. */
  brands: string[];
  fiberPer100g: Fiber;
  baseUnit: Food["baseUnit"];
  servingAmount: ServingSize["amount"] | null;
  servingLabel: string;
  /** The label's own value for the serving, which wins over the one computed per 100 g. */
  servingFiberG?: number | null;
}

export function parseProduct(
  product: Product,
): Pick<FoodRecord, "food" | "unknownFiberReason"> | SkippedRecord {
  const code = product.code.replace(/[ -]|\.0$/g, "");
  if (!isBarcode(code) || Number(code) === 0) return { skipReason: "invalid barcode" };

  const brand = product.brands.map(formatBrand).find((text) => text !== null) ?? null;
  const name = formatProductName(product.name, brand);
  if (name === "") return { skipReason: "no name" };

  const { fiberPer100g, baseUnit, servingAmount: amount } = product;
  const servings = [];
  if (amount !== null) {
    const fiberG = product.servingFiberG ?? computeServingFiber(fiberPer100g.grams, amount);
    servings.push(createServing(product.servingLabel, { amount, unit: baseUnit }, fiberG));
  }

  const barcode = normalizeBarcode(code);
  return {
    food: {
      id: barcode,
      source: "barcode",
      externalId: product.externalId,
      barcode,
      name,
      brand,
      fiberPer100g: fiberPer100g.grams,
      baseUnit,
      servings,
      publisher: product.publisher,
      year: null,
    },
    unknownFiberReason: fiberPer100g.unknownReason,
  };
}
