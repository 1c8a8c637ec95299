import { z } from "zod";

export const MAX_NAME_LENGTH = 120;
export const MAX_QUERY_LENGTH = 100;

export const servingSchema = z.object({
  label: z.string().min(1),
  /** `null` when the source gives no weight, which includes servings measured in ml. */
  grams: z.number().positive().nullable().default(null),
  /** `null` when the fiber is unknown. Unknown is not 0. */
  fiberG: z.number().nonnegative().nullable().default(null),
});

export const foodSchema = z.object({
  /** The NDB number, the survey food code, the normalized barcode, or the chain and item name. */
  id: z.string().min(1),
  source: z.enum(["catalog", "barcode", "restaurant", "manual"]),
  externalId: z.string().nullable().default(null),
  barcode: z.string().nullable().default(null),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  /** The brand of a product, or the chain of a restaurant item. */
  brand: z.string().nullable().default(null),
  /** Fiber per 100 units of `baseUnit`; `null` when unknown. */
  fiberPer100g: z.number().min(0).max(100).nullable().default(null),
  baseUnit: z.enum(["g", "ml"]).default("g"),
  /** The first serving is the default. The app adds the 100 g serving itself. */
  servings: z.array(servingSchema).default([]),
  /** The data set to credit; `null` for the user's own foods. */
  publisher: z.enum(["usda", "openFoodFacts", "menuStat"]).nullable().default(null),
  /** The year of a restaurant item's data. */
  year: z.int().nullable().default(null),
});

export type Serving = z.infer<typeof servingSchema>;
export type Food = z.infer<typeof foodSchema>;
export type Publisher = NonNullable<Food["publisher"]>;

/** Returns a food with the schema's default for each omitted field. Throws for invalid fields. */
export function createFood(fields: z.input<typeof foodSchema>): Food {
  return foodSchema.parse(fields);
}

export function hasKnownFiber(food: Food): boolean {
  return food.fiberPer100g !== null || food.servings.some((serving) => serving.fiberG !== null);
}
