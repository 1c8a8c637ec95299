import type { Food } from "@understory/catalog";
import type pg from "pg";
import { selectRows } from "../../../database/batches.ts";
import { LABEL_ROUNDING_G, rejectContradictedFiber } from "../../cleaning/fiber.ts";
import { parseNumber } from "../../cleaning/numbers.ts";
import { parseProduct } from "../../cleaning/product.ts";
import { createServingSize } from "../../cleaning/servings.ts";
import type { ParsedRecord } from "../../foodRecord.ts";
import {
  CARBOHYDRATE_NUTRIENT_ID,
  createFoodQuery,
  type FdcFood,
  parseFdcFiber,
  parsePublicationDate,
} from "./fdcFood.ts";

interface BrandedFood extends FdcFood {
  gtin_upc: string;
  brand_name: string;
  brand_owner: string;
  serving_size: string;
  serving_size_unit: string;
  household_serving_fulltext: string;
}

/** A size in any other unit, such as MG, IU or none, is unreliable and gives no serving. */
const BASE_UNITS = new Map<string, Food["baseUnit"]>([
  ["g", "g"],
  ["gm", "g"],
  ["grm", "g"],
  ["ml", "ml"],
  ["mlt", "ml"],
]);

function parseBrandedFood(row: BrandedFood): ParsedRecord {
  const baseUnit = BASE_UNITS.get(row.serving_size_unit.toLowerCase().replace(/\.$/, ""));
  const size = baseUnit ? createServingSize(parseNumber(row.serving_size), baseUnit) : null;

  // On a US label, carbohydrate includes fiber.
  const carbohydrate = parseNumber(row.nutrients[CARBOHYDRATE_NUTRIENT_ID] ?? "") ?? Infinity;
  const tolerance = Math.max(1, 100 / (size?.amount ?? 100)) * LABEL_ROUNDING_G;
  const fiberPer100g = rejectContradictedFiber(
    parseFdcFiber(row),
    (grams) => grams > carbohydrate + tolerance,
  );

  return {
    dataset: "branded",
    recordNumber: row.fdc_id,
    revisedAt: parsePublicationDate(row),
    ...parseProduct({
      publisher: "usda",
      externalId: String(row.fdc_id),
      code: row.gtin_upc,
      name: row.description,
      brands: [row.brand_name, row.brand_owner],
      fiberPer100g,
      baseUnit: baseUnit ?? "g",
      servingAmount: size?.amount ?? null,
      servingLabel: row.household_serving_fulltext,
    }),
  };
}

export async function* readBrandedFoods(client: pg.ClientBase): AsyncGenerator<ParsedRecord> {
  for await (const row of selectRows<BrandedFood>(client, createFoodQuery("fdc_branded_food"))) {
    yield parseBrandedFood(row);
  }
}
