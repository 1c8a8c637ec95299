import { foodSchema, servingSchema, type Food } from "@understory/catalog";
import { z } from "zod";

import {
  getServingAmount,
  includeServing,
  listServings,
  resolveServing,
  type Portion,
} from "./portion";

/** A food that the journal keeps: pinned, logged, scanned, corrected or the user's own. */
export const savedFoodSchema = z.object({
  /** The record as its source gave it. A later lookup replaces it. */
  food: foodSchema,
  /** One serving with the fiber value that the user supplied. */
  correction: servingSchema.extend({ fiberG: z.number().nonnegative() }).nullable(),
  isPinned: z.boolean(),
});

export type SavedFood = z.infer<typeof savedFoodSchema>;
export type FiberCorrection = NonNullable<SavedFood["correction"]>;

/** A food with everything that the journal knows about it. */
export interface FoodRecord extends SavedFood {
  /** Taken from the newest entry of the food; `null` when it has none. */
  lastUse: { usedAt: string; portion: Portion } | null;
}

/** Returns the record of a food that the journal does not hold. */
export function createFoodRecord(food: Food): FoodRecord {
  return { food, correction: null, isPinned: false, lastUse: null };
}

/** Returns the food with the user's correction scaled to every serving whose size is known. */
export function getCorrectedFood({ food, correction }: SavedFood): Food {
  if (correction === null) return food;
  const amount = getServingAmount(food, correction);
  if (amount === null) return { ...food, servings: includeServing(food.servings, correction) };
  return {
    ...food,
    fiberPer100g: (correction.fiberG / amount) * 100,
    servings: food.servings.map((serving) =>
      getServingAmount(food, serving) === null ? serving : { ...serving, fiberG: null },
    ),
  };
}

/** Returns the portion last logged, with current fiber values, else one default serving. */
export function getDefaultPortion(record: FoodRecord): Portion {
  const food = getCorrectedFood(record);
  const lastPortion = record.lastUse?.portion;
  const lastServing = lastPortion && resolveServing(food, lastPortion.serving);
  if (lastServing) return { serving: lastServing, count: lastPortion.count };
  return { serving: listServings(food)[0], count: 1 };
}
