// The selection, names and aliases are model-written. Serving weights come from USDA's portion
// tables (Standard Reference and the FNDDS survey, public domain), scaled to the label's amount.
// Fiber values are not stored here: they come from the USDA record of each NDB number. That record
// is one brand's where USDA has no generic one with fiber, as for corn flakes and lentil soup.
import { createCommonFood, type CommonFood } from "./commonFood.ts";
import { BREADS } from "./groups/breads.ts";
import { CEREALS } from "./groups/cereals.ts";
import { CONDIMENTS } from "./groups/condiments.ts";
import { DAIRY_AND_EGGS } from "./groups/dairyAndEggs.ts";
import { DISHES } from "./groups/dishes.ts";
import { DRINKS } from "./groups/drinks.ts";
import { FRUIT } from "./groups/fruit.ts";
import { GRAINS } from "./groups/grains.ts";
import { LEGUMES } from "./groups/legumes.ts";
import { MEAT_AND_FISH } from "./groups/meatAndFish.ts";
import { NUTS_AND_SEEDS } from "./groups/nutsAndSeeds.ts";
import { SNACKS } from "./groups/snacks.ts";
import { SWEETS } from "./groups/sweets.ts";
import { VEGETABLES } from "./groups/vegetables.ts";

export type { CommonFood };

/**
 * Everyday foods, which rank first in search. Within a group, frequently eaten foods come first,
 * and a food's default form precedes its other forms.
 */
export const COMMON_FOODS: readonly CommonFood[] = [
  ...FRUIT,
  ...VEGETABLES,
  ...LEGUMES,
  ...GRAINS,
  ...CEREALS,
  ...BREADS,
  ...NUTS_AND_SEEDS,
  ...DAIRY_AND_EGGS,
  ...MEAT_AND_FISH,
  ...DISHES,
  ...SNACKS,
  ...SWEETS,
  ...CONDIMENTS,
  ...DRINKS,
].map(createCommonFood);
