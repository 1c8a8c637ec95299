import type { Food } from "@understory/catalog";
import {
  createUnknownFiber,
  type Fiber,
  parseFiber,
  rejectContradictedFiber,
} from "../../cleaning/fiber.ts";
import { parseInteger, parseNumber, roundToHundredths } from "../../cleaning/numbers.ts";
import { parseProduct } from "../../cleaning/product.ts";
import { createServingSize } from "../../cleaning/servings.ts";
import type { CsvRow } from "../../files/readCsv.ts";
import type { ParsedRecord } from "../../foodRecord.ts";

export const OFF_COLUMNS = {
  required: ["code", "product_name", "fiber_100g"],
  optional: [
    "generic_name",
    "brands",
    "brand_owner",
    "quantity",
    "serving_size",
    "serving_quantity",
    "last_modified_t",
    "fat_100g",
    "proteins_100g",
    "carbohydrates_100g",
  ],
} as const;

/** A product in the CSV export's columns, plus what only the JSONL export states. */
export interface OffProduct extends CsvRow<typeof OFF_COLUMNS> {
  baseUnit?: Food["baseUnit"];
  /** "~" for an estimate; "<" or ">" for a limit. */
  fiberModifier?: string;
  /** The fiber in one serving, when the product's label states nutrients per serving. */
  servingFiber?: string;
}

/** Open Food Facts' own limit for the nutrients in 100 g, which allows for rounding. */
const MAX_NUTRIENT_SUM_G = 105;
const WEIGHT = /\d ?(?:g|gr|grm|grams?|kg)\b/i;
const VOLUME = /\d ?(?:ml|mlt|cl|dl|l|lit(?:er|re)s?|fl\.? ?oz|oza)\b/i;

function getBaseUnit(product: OffProduct): Food["baseUnit"] {
  if (product.baseUnit !== undefined) return product.baseUnit;
  // In "1 cup, 250 ml (30 g)" the weight is the measure, and `serving_quantity` holds it.
  if (WEIGHT.test(product.serving_size)) return "g";
  return VOLUME.test(product.serving_size || product.quantity) ? "ml" : "g";
}

function parseOffFiber(product: OffProduct, text: string, foodGrams: number): Fiber {
  if (text === "" || !product.fiberModifier) return parseFiber(text, foodGrams);
  const isEstimate = product.fiberModifier === "~";
  return createUnknownFiber(isEstimate ? "estimated" : "stated as a limit or range");
}

function exceedsNutrientSum(product: OffProduct, fiberG: number): boolean {
  const getGrams = (text: string) => parseNumber(text) ?? 0;
  // Carbohydrate includes fiber on some countries' labels and excludes it on others.
  const carbohydrateG = Math.max(getGrams(product.carbohydrates_100g), fiberG);
  const sumG = getGrams(product.fat_100g) + getGrams(product.proteins_100g) + carbohydrateG;
  return sumG > MAX_NUTRIENT_SUM_G;
}

export function parseOffProduct(product: OffProduct): ParsedRecord {
  const baseUnit = getBaseUnit(product);
  const amount = createServingSize(parseNumber(product.serving_quantity), baseUnit)?.amount ?? null;
  const servingFiber =
    amount === null ? null : parseOffFiber(product, product.servingFiber ?? "", amount).grams;

  const derivedText =
    amount === null || servingFiber === null
      ? ""
      : String(roundToHundredths((servingFiber / amount) * 100));
  const fiberPer100g = rejectContradictedFiber(
    parseOffFiber(product, product.fiber_100g || derivedText, 100),
    (grams) => exceedsNutrientSum(product, grams),
  );

  const modifiedSeconds = parseInteger(product.last_modified_t);
  return {
    dataset: "openFoodFacts",
    revisedAt: modifiedSeconds === null ? null : new Date(modifiedSeconds * 1000),
    ...parseProduct({
      publisher: "openFoodFacts",
      externalId: product.code,
      code: product.code,
      name: product.product_name || product.generic_name,
      brands: [...product.brands.split(","), product.brand_owner],
      fiberPer100g,
      baseUnit,
      servingAmount: amount,
      servingLabel: product.serving_size,
      servingFiberG: fiberPer100g.grams === null ? null : servingFiber,
    }),
  };
}
