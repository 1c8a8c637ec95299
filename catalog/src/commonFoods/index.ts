// The selection, names and aliases are model-written. Serving weights come from USDA's portion
// tables (Standard Reference, public domain), scaled to the label's amount. Fiber values are not
// stored here: they come from the USDA record that each NDB number identifies.
import { createCommonFood, type CommonFood } from "./commonFood.ts";
import { FRUIT } from "./groups/fruit.ts";

export type { CommonFood };

/**
 * Everyday foods, which rank first in search. Within a group, frequently eaten foods come first,
 * and a food's default form precedes its other forms.
 */
export const COMMON_FOODS: readonly CommonFood[] = [...FRUIT].map(createCommonFood);
