import { type Food, getBarcodeForms, hasKnownFiber } from "@understory/catalog";
import type pg from "pg";
import { FOOD_COLUMNS, type FoodRow, mapRowToFood } from "./foodRow.ts";

/** Returns the product stored under a form of `code`. Known fiber wins, then the form as given. */
export async function findFoodByBarcode(pool: pg.Pool, code: string): Promise<Food | null> {
  const { rows } = await pool.query<FoodRow>({
    name: "find-food-by-barcode",
    text: `SELECT ${FOOD_COLUMNS} FROM foods
           WHERE id = ANY($1) AND barcode IS NOT NULL
           ORDER BY array_position($1, id)`,
    values: [getBarcodeForms(code)],
  });
  const foods = rows.map(mapRowToFood);
  return foods.find(hasKnownFiber) ?? foods[0] ?? null;
}
