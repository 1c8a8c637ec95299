import { MAX_NAME_LENGTH, type Food } from "@understory/catalog";
import { z } from "zod";

import { instantSchema } from "./dates";
import type { EntryContent } from "./entry";
import { toGrams } from "./fiber";
import { formatQuantity } from "./formatQuantity";
import { computePortionFiberMg, isFiberUnknown, portionSchema, resolveServing } from "./portion";

export const MAX_INGREDIENT_COUNT = 50;

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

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

/** The user's foods with their corrections applied, by id. */
export type FoodsById = ReadonlyMap<string, Food>;

/** Returns the sum of the rounded ingredients, so that the rows shown add up to it. */
export function computeMealFiberMg(items: readonly FoodPortion[]): number {
  return items.reduce((totalMg, item) => totalMg + computePortionFiberMg(item), 0);
}

/** Returns the fiber of `items` in grams, or `null` when every ingredient's fiber is unknown. */
export function computeMealFiberG(items: readonly FoodPortion[]): number | null {
  const isUnknown = items.length > 0 && items.every(isFiberUnknown);
  return isUnknown ? null : toGrams(computeMealFiberMg(items));
}

/** Returns "2 of 5 ingredients unknown", or `null` when every ingredient's fiber is known. */
export function describeUnknownIngredients(items: readonly FoodPortion[]): string | null {
  const unknownCount = items.filter(isFiberUnknown).length;
  if (unknownCount === 0) return null;
  return `${unknownCount} of ${formatQuantity(items.length, "ingredient")} unknown`;
}

/** Returns `item` with its food's current name and fiber. What `foods` lacks stays as it was. */
export function resolveIngredient(item: FoodPortion, foods: FoodsById): FoodPortion {
  const food = item.foodId === null ? undefined : foods.get(item.foodId);
  if (!food) return item;
  const serving = resolveServing(food, item.serving) ?? item.serving;
  return { ...item, label: food.name, brand: food.brand, serving };
}

/** Returns a snapshot of one serving of `meal`. */
export function createMealContent(meal: Meal): EntryContent {
  return {
    foodId: null,
    mealId: meal.id,
    label: meal.name,
    brand: null,
    serving: { label: "1 meal", grams: null, fiberG: computeMealFiberG(meal.items) },
    count: 1,
    ingredients: meal.items,
  };
}
