import { z } from "zod";
import type { OffProduct } from "./offProduct.ts";

/** The export writes one field as a string in some records, and as a number or null in others. */
const textSchema = z
  .union([z.string().trim(), z.number().transform(String)])
  .nullish()
  .transform((text) => text ?? "")
  .catch("");

function createTextFields<Name extends string>(...names: Name[]) {
  const entries = names.map((name) => [name, textSchema]);
  return Object.fromEntries(entries) as Record<Name, typeof textSchema>;
}

const nutrientSchema = z.object(createTextFields("value", "source", "modifier")).optional();

const productSchema = z.object({
  ...createTextFields("code", "product_name", "product_name_en", "generic_name", "brands"),
  ...createTextFields("brand_owner", "quantity", "last_modified_t", "nutrition_data_per"),
  ...createTextFields("serving_size", "serving_quantity", "serving_quantity_unit"),
  nutriments: z
    .object({
      ...createTextFields("fiber_100g", "fiber_serving", "fiber_modifier"),
      ...createTextFields("fat_100g", "proteins_100g", "carbohydrates_100g"),
    })
    .optional()
    .catch(undefined),
  nutrition: z
    .object({
      aggregated_set: z.object({
        ...createTextFields("per", "preparation"),
        nutrients: z.object({
          fiber: nutrientSchema,
          fat: nutrientSchema,
          proteins: nutrientSchema,
          carbohydrates: nutrientSchema,
        }),
      }),
    })
    .optional()
    .catch(undefined),
});

type JsonProduct = z.infer<typeof productSchema>;

/** Returns the nutrients from the newer `nutrition` field when it has fiber, else the older one. */
function getNutrients({ nutrition, nutriments, nutrition_data_per }: JsonProduct) {
  const set = nutrition?.aggregated_set;
  // Values for the prepared food do not describe the serving of the product as sold.
  if (set?.nutrients.fiber !== undefined && set.preparation !== "prepared") {
    const { fiber, fat, proteins, carbohydrates } = set.nutrients;
    const isPerServing = set.per === "serving";
    const getPer100g = (nutrient?: { value: string }) =>
      isPerServing ? "" : (nutrient?.value ?? "");
    return {
      fiber_100g: getPer100g(fiber),
      fat_100g: getPer100g(fat),
      proteins_100g: getPer100g(proteins),
      carbohydrates_100g: getPer100g(carbohydrates),
      fiberModifier: fiber.source === "estimate" ? "~" : fiber.modifier,
      servingFiber: isPerServing ? fiber.value : "",
    };
  }
  const isPerServing = nutrition_data_per === "serving" || !nutriments?.fiber_100g;
  return {
    fiber_100g: nutriments?.fiber_100g ?? "",
    fat_100g: nutriments?.fat_100g ?? "",
    proteins_100g: nutriments?.proteins_100g ?? "",
    carbohydrates_100g: nutriments?.carbohydrates_100g ?? "",
    fiberModifier: nutriments?.fiber_modifier,
    servingFiber: isPerServing ? nutriments?.fiber_serving : "",
  };
}

function getBaseUnit({ serving_quantity_unit: unit, nutrition }: JsonProduct) {
  if (unit === "g" || unit === "ml") return unit;
  return nutrition?.aggregated_set.per === "100ml" ? "ml" : undefined;
}

/** Returns the product on a line of the JSONL export, or `null` when `value` is not an object. */
export function parseOffJson(value: unknown): OffProduct | null {
  const { data: product } = productSchema.safeParse(value);
  if (product === undefined) return null;
  return {
    ...product,
    ...getNutrients(product),
    product_name: product.product_name_en || product.product_name,
    baseUnit: getBaseUnit(product),
  };
}
