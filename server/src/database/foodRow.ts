import type { Food } from "@understory/catalog";

/** A row of the `foods` table, without the columns that only search and imports read. */
export interface FoodRow {
  id: string;
  source: Food["source"];
  external_id: string | null;
  barcode: string | null;
  name: string;
  brand: string | null;
  fiber_per_100g: number | null;
  base_unit: Food["baseUnit"];
  servings: Food["servings"];
  publisher: Food["publisher"];
  year: number | null;
}

/** The select list of a `FoodRow`, qualified so that it can be used in a join. */
export const FOOD_COLUMNS = `foods.id, foods.source, foods.external_id, foods.barcode, foods.name,
  foods.brand, foods.fiber_per_100g, foods.base_unit, foods.servings, foods.publisher, foods.year`;

export function mapRowToFood(row: FoodRow): Food {
  return {
    id: row.id,
    source: row.source,
    externalId: row.external_id,
    barcode: row.barcode,
    name: row.name,
    brand: row.brand,
    fiberPer100g: row.fiber_per_100g,
    baseUnit: row.base_unit,
    servings: row.servings,
    publisher: row.publisher,
    year: row.year,
  };
}

export function mapFoodToRow(food: Food): FoodRow {
  return {
    id: food.id,
    source: food.source,
    external_id: food.externalId,
    barcode: food.barcode,
    name: food.name,
    brand: food.brand,
    fiber_per_100g: food.fiberPer100g,
    base_unit: food.baseUnit,
    servings: food.servings,
    publisher: food.publisher,
    year: food.year,
  };
}
