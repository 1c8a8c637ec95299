import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";

import { COMMON_FOODS, type CommonFood } from "../commonFoods/index.ts";
import { createFood, type Food, type Serving } from "../food.ts";
import { DESCRIPTIONS_PATH, NUTRIENTS_PATH } from "./dataPaths.cjs";
import { formatUsdaServingLabel } from "./formatUsdaServingLabel.ts";
import { parseUsdaDescription } from "./parseUsdaDescription.ts";

type Portion = CommonFood["servings"][number];

const RELEASE_YEAR = 2015;
const DESCRIPTION_COLUMN = 2;
const FIBER_COLUMN = 8;
/** Each portion is a weight column followed by a label column. */
const PORTION_COLUMNS = [48, 50];

/** Returns the rows of an SR28 table by NDB number. */
function readTable(path: string): Map<string, string[]> {
  const rows = parse(readFileSync(path, "latin1"), { delimiter: "^", quote: "~", escape: null });
  return new Map(rows.map((row) => [row[0] ?? "", row]));
}

function parsePortions(nutrientRow: string[]): Portion[] {
  return PORTION_COLUMNS.map((column) => ({
    label: formatUsdaServingLabel(nutrientRow[column + 1] ?? ""),
    grams: Number(nutrientRow[column]),
  })).filter(({ label, grams }) => label !== "" && grams > 0);
}

/** Returns a serving for each portion that repeats no earlier label or weight. */
function createServings(portions: Portion[], fiberPer100g: number | null): Serving[] {
  return portions
    .filter(
      ({ label, grams }, index) =>
        portions.findIndex((other) => other.label === label || other.grams === grams) === index,
    )
    .map(({ label, grams }) => ({
      label,
      grams,
      fiberG: fiberPer100g === null ? null : Math.round(grams * fiberPer100g) / 100,
    }));
}

/** Returns every food of USDA Standard Reference 28, with the common foods' names and servings. */
export function readSr28Foods(): Food[] {
  const nutrientRows = readTable(NUTRIENTS_PATH);
  const commonFoods = new Map(COMMON_FOODS.map((food) => [food.ndbNumber, food]));

  return Array.from(readTable(DESCRIPTIONS_PATH), ([ndbNumber, descriptionRow]) => {
    const nutrientRow = nutrientRows.get(ndbNumber) ?? [];
    const fiberPer100g = nutrientRow[FIBER_COLUMN] ? Number(nutrientRow[FIBER_COLUMN]) : null;
    const commonFood = commonFoods.get(ndbNumber);
    const portions = [...(commonFood?.servings ?? []), ...parsePortions(nutrientRow)];
    const { name, brand, source } = parseUsdaDescription(descriptionRow[DESCRIPTION_COLUMN] ?? "");
    return createFood({
      id: ndbNumber,
      source,
      externalId: ndbNumber,
      name: commonFood?.name ?? name,
      brand,
      fiberPer100g,
      servings: createServings(portions, fiberPer100g),
      publisher: "usda",
      year: source === "restaurant" ? RELEASE_YEAR : null,
    });
  });
}
