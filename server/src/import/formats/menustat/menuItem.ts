import { createRestaurantFoodId, splitWords } from "@understory/catalog";
import {
  type Fiber,
  LABEL_ROUNDING_G,
  parseFiber,
  rejectContradictedFiber,
} from "../../cleaning/fiber.ts";
import { cleanText, formatName } from "../../cleaning/names.ts";
import { parseInteger, parseNumber, roundToHundredths } from "../../cleaning/numbers.ts";
import { createServing, createServingSize, type ServingSize } from "../../cleaning/servings.ts";
import type { CsvRow } from "../../files/readCsv.ts";
import type { ParsedRecord } from "../../foodRecord.ts";
import { formatChainName } from "./chainNames.ts";

export const MENUSTAT_COLUMNS = {
  required: ["restaurant", "item_name", "year", "dietary_fiber"],
  optional: [
    "menu_item_id",
    "food_category",
    "serving_size",
    "serving_size_unit",
    "serving_size_household",
    "dietary_fiber_text",
    "carbohydrates",
    "sugar",
  ],
} as const;

type MenuItem = CsvRow<typeof MENUSTAT_COLUMNS>;

const GRAMS_PER_OUNCE = 28.35;
const MILLILITERS_PER_FLUID_OUNCE = 29.57;
/** From this amount, fiber that is nearly all of an item's carbohydrate is a misplaced column. */
const HIGH_FIBER_G = 15;
const MAX_FIBER_SHARE = 0.8;

/** Returns the unit of `serving_size`. Menus write "oz" for a drink's fluid ounces. */
function getUnit(item: MenuItem): string {
  const unit = item.serving_size_unit.toLowerCase();
  return unit === "oz" && /^beverages$/i.test(item.food_category) ? "fl oz" : unit;
}

function parseServingSize(item: MenuItem): ServingSize | null {
  const amount = parseNumber(item.serving_size) ?? 0;
  switch (getUnit(item)) {
    case "g":
      return createServingSize(amount, "g");
    case "oz":
      return createServingSize(Math.round(amount * GRAMS_PER_OUNCE), "g");
    case "ml":
      return createServingSize(amount, "ml");
    case "fl oz":
      return createServingSize(amount * MILLILITERS_PER_FLUID_OUNCE, "ml");
    default:
      return null;
  }
}

/** Returns the household measure with a count ("Small" is "1 Small"), else the size in ounces. */
function getLabelText(item: MenuItem): string {
  const household = item.serving_size_household;
  if (/^kids?$/i.test(household)) return "1 kids' serving";
  if (household !== "") return /^[\d.]/.test(household) ? household : `1 ${household}`;
  return `${parseNumber(item.serving_size) ?? ""} ${getUnit(item)}`;
}

function contradictsCarbohydrate(item: MenuItem, fiberG: number): boolean {
  const carbohydrateG = parseNumber(item.carbohydrates);
  if (carbohydrateG === null) return false;
  if (fiberG >= HIGH_FIBER_G && fiberG > carbohydrateG * MAX_FIBER_SHARE) return true;
  if (fiberG > carbohydrateG + LABEL_ROUNDING_G) return true;

  // Sugar above carbohydrate is itself the wrong value, and says nothing about fiber.
  const sugarG = parseNumber(item.sugar) ?? 0;
  return sugarG <= carbohydrateG && fiberG + sugarG > carbohydrateG * 1.1 + 2 * LABEL_ROUNDING_G;
}

function parseItemFiber(item: MenuItem, size: ServingSize | null): Fiber {
  return rejectContradictedFiber(
    parseFiber(item.dietary_fiber || item.dietary_fiber_text, size?.amount ?? Infinity),
    (grams) => contradictsCarbohydrate(item, grams),
  );
}

function formatItemName(text: string): string {
  // The published file has lost its non-ASCII characters.
  const repaired = text.replace(/(?<=\d)\ufffd/g, "°").replace(/Entr\ufffde/g, "Entrée");
  return formatName(repaired);
}

export function parseMenuItem(item: MenuItem): ParsedRecord {
  const chain = formatChainName(item.restaurant);
  const name = formatItemName(item.item_name);
  const year = parseInteger(item.year);
  if (splitWords(chain).length === 0) return { skipReason: "no restaurant" };
  if (splitWords(name).length === 0) return { skipReason: "no name" };
  if (year === null || year < 1900 || year > 2999) return { skipReason: "invalid year" };

  const size = parseServingSize(item);
  const fiber = parseItemFiber(item, size);
  const hasDensity = fiber.grams !== null && size !== null;
  return {
    dataset: "menuStat",
    revisedAt: new Date(Date.UTC(year, 0)),
    unknownFiberReason: fiber.unknownReason,
    category: cleanText(item.food_category) || null,
    food: {
      id: createRestaurantFoodId(chain, name),
      source: "restaurant",
      externalId: cleanText(item.menu_item_id) || null,
      barcode: null,
      name,
      brand: chain,
      fiberPer100g: hasDensity ? roundToHundredths((fiber.grams / size.amount) * 100) : null,
      baseUnit: size?.unit ?? "g",
      servings: [createServing(getLabelText(item), size, fiber.grams)],
      publisher: "menuStat",
      year,
    },
  };
}
