import { MAX_NAME_LENGTH } from "@understory/catalog";
import { z } from "zod";

import { foodPortionSchema, MAX_INGREDIENT_COUNT } from "./meal";

export const INGREDIENT_LIMIT_MESSAGE = `A meal holds up to ${MAX_INGREDIENT_COUNT} ingredients.`;

/** Returns what to do about `ingredientCount`, or `undefined` when it is within the limit. */
export function describeExcessIngredients(ingredientCount: number): string | undefined {
  const excessCount = ingredientCount - MAX_INGREDIENT_COUNT;
  return excessCount > 0 ? `${INGREDIENT_LIMIT_MESSAGE} Remove ${excessCount} to save.` : undefined;
}

/** Turns the meal editor's input into a meal's name and items. */
export const mealFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Give this meal a name.")
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters at most.`),
  items: z
    .array(foodPortionSchema)
    .min(1, "Add at least one ingredient.")
    .max(MAX_INGREDIENT_COUNT, INGREDIENT_LIMIT_MESSAGE),
});
