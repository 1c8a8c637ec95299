import { servingSchema, type Food, type Serving } from "@understory/catalog";
import { z } from "zod";

import { formatGrams, roundToMilligrams, toGrams } from "./fiber";

export const COUNT_STEP = 0.25;
export const MIN_COUNT = 0.25;
export const MAX_COUNT = 20;

export const portionSchema = z.object({
  serving: servingSchema,
  count: z.number().min(MIN_COUNT).max(MAX_COUNT).multipleOf(COUNT_STEP),
});

export type Portion = z.infer<typeof portionSchema>;

export function roundToValidCount(count: number): number {
  return Math.min(Math.max(Math.round(count / COUNT_STEP) * COUNT_STEP, MIN_COUNT), MAX_COUNT);
}

/** The serving of a food whose source names none. */
export function createPlainServing(fiberG: number | null): Serving {
  return { label: "1 serving", grams: null, fiberG };
}

function computeFiberForAmount(food: Food, amount: number | null): number | null {
  return amount === null || food.fiberPer100g === null ? null : (amount * food.fiberPer100g) / 100;
}

/** Returns a serving of `amount` grams or millilitres, by `food.baseUnit`. */
export function createMeasuredServing(food: Food, amount: number): Serving {
  return {
    label: `${formatGrams(amount)} ${food.baseUnit}`,
    grams: food.baseUnit === "g" ? amount : null,
    fiberG: computeFiberForAmount(food, amount),
  };
}

export function isMeasuredServing(serving: Serving): boolean {
  return /^[\d.]+ (g|ml)$/.test(serving.label);
}

/** Returns the size of `serving` in `food.baseUnit`, or `null` when the source gives none. */
export function getServingAmount(food: Food, serving: Serving): number | null {
  if (food.baseUnit === "g") return serving.grams;
  const millilitres = /(\d+(?:\.\d+)?) ml\)?$/.exec(serving.label)?.[1];
  return millilitres === undefined ? null : Number(millilitres);
}

/** Returns the servings to offer for `food`, the default first. A stated fiber value wins. */
export function listServings(food: Food): [Serving, ...Serving[]] {
  const servings = food.servings.map((serving) => ({
    ...serving,
    fiberG: serving.fiberG ?? computeFiberForAmount(food, getServingAmount(food, serving)),
  }));
  const per100 = createMeasuredServing(food, 100);
  if (per100.fiberG !== null && !servings.some(({ label }) => label === per100.label)) {
    servings.push(per100);
  }
  const [first = createPlainServing(null), ...others] = servings;
  return [first, ...others];
}

/** Returns `servings` with `serving` in place of the one that has its label, else first. */
export function includeServing(servings: readonly Serving[], serving: Serving): Serving[] {
  const hasSameLabel = ({ label }: Serving) => label === serving.label;
  if (!servings.some(hasSameLabel)) return [serving, ...servings];
  return servings.map((other) => (hasSameLabel(other) ? serving : other));
}

/** Returns `serving` with the current fiber value of `food`, or `null` when it has no such size. */
export function resolveServing(food: Food, serving: Serving): Serving | null {
  const listedServing = listServings(food).find(({ label }) => label === serving.label);
  if (listedServing) return listedServing;
  const fiberG = computeFiberForAmount(food, getServingAmount(food, serving));
  return fiberG === null ? null : { ...serving, fiberG };
}

/** Returns the fiber of `portion`, rounded to 0.1 g. Unknown fiber counts as 0. */
export function computePortionFiberMg({ serving, count }: Portion): number {
  return roundToMilligrams((serving.fiberG ?? 0) * count);
}

export function isFiberUnknown({ serving }: Pick<Portion, "serving">): boolean {
  return serving.fiberG === null;
}

/** Returns the fiber of `portion` in grams, or `null` when it is unknown. */
export function computePortionFiberG(portion: Portion): number | null {
  return isFiberUnknown(portion) ? null : toGrams(computePortionFiberMg(portion));
}

const QUARTER_GLYPHS = ["", "¼", "½", "¾"];

/** Returns a multiple of 0.25 as "¼", "1" or "1½". */
export function formatCount(count: number): string {
  const wholePart = Math.floor(count);
  return `${wholePart || ""}${QUARTER_GLYPHS[(count - wholePart) / COUNT_STEP]}`;
}

const PLURALIZED_UNITS = /^(cup|slice|piece|serving|meal|bar|container|packet|bowl|cookie)$/;
const INVARIANT_UNITS = /^(oz|fl oz|tbsp|tsp|small|medium|large)$/;

/** Returns "1 cup", "½ cup" or "2 cups", and "2 × ½ cup" where the label has no simple plural. */
export function formatPortion({ serving, count }: Portion): string {
  if (count === 1) return serving.label;
  const countText = formatCount(count);
  const unit = /^1 (\D+)$/.exec(serving.label)?.[1] ?? "";
  if (count > 1 && PLURALIZED_UNITS.test(unit)) return `${countText} ${unit}s`;
  if ((count < 1 && unit !== "") || INVARIANT_UNITS.test(unit)) return `${countText} ${unit}`;
  return `${countText} × ${serving.label}`;
}
