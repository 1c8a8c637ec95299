import { MAX_NAME_LENGTH } from "@understory/catalog";
import { z } from "zod";

import { instantSchema } from "./dates";
import { computePortionFiberMg, portionSchema } from "./portion";

export const MAX_INGREDIENT_COUNT = 50;

export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

/** A portion of one food, with its name and fiber as they were when it was chosen. */
export const foodPortionSchema = portionSchema.extend({
  /** `null` for an unnamed manual amount. */
  foodId: z.string().nullable(),
  label: nameSchema,
  brand: z.string().nullable(),
});

export const mealSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  items: z.array(foodPortionSchema).min(1).max(MAX_INGREDIENT_COUNT),
  updatedAt: instantSchema,
});

export type FoodPortion = z.infer<typeof foodPortionSchema>;
export type Meal = z.infer<typeof mealSchema>;

/** Returns the sum of the rounded ingredients, so that the rows shown add up to it. */
export function computeMealFiberMg(items: readonly FoodPortion[]): number {
  return items.reduce((totalMg, item) => totalMg + computePortionFiberMg(item), 0);
}
