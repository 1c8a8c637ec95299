import { type Fiber, parseFiber } from "../../cleaning/fiber.ts";

/** In order of preference: the classic method, AOAC 2011.25, and the survey files' number. */
export const FIBER_NUTRIENT_IDS = [1079, 2033, 291];
export const CARBOHYDRATE_NUTRIENT_ID = 1005;

/** The columns that all of FoodData Central's data types share. */
export interface FdcFood {
  fdc_id: number;
  description: string;
  publication_date: string;
  /** Amounts per 100 g by nutrient id. */
  nutrients: Record<number, string | undefined>;
}

/** Returns a query for the rows of `table`, each with the columns of `FdcFood`. */
export function createFoodQuery(table: string): string {
  return `
    SELECT ${table}.*, coalesce(description, '') AS description,
      coalesce(publication_date, '') AS publication_date, coalesce(nutrients, '{}') AS nutrients
    FROM ${table}
    LEFT JOIN fdc_food USING (fdc_id)
    LEFT JOIN (
      SELECT fdc_id, json_object_agg(nutrient_id, amount) AS nutrients
      FROM fdc_food_nutrient WHERE amount <> '' GROUP BY fdc_id
    ) AS amounts USING (fdc_id)`;
}

export function parseFdcFiber({ nutrients }: FdcFood): Fiber {
  const amount = FIBER_NUTRIENT_IDS.map((id) => nutrients[id]).find((text) => text !== undefined);
  return parseFiber(amount ?? "", 100);
}

/** Returns the date of a record, which releases write as "2024-10-31" or as "10/31/2024". */
export function parsePublicationDate({ publication_date: text }: FdcFood): Date | null {
  const date = new Date(`${text} UTC`);
  return /^(\d{4}-\d\d?-\d\d?|\d\d?\/\d\d?\/\d{4})$/.test(text) && date.getTime() > 0 ? date : null;
}
