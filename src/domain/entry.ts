import type { Food } from "@understory/catalog";
import { z } from "zod";

import { instantSchema, localDateSchema } from "./dates";
import { toGrams } from "./fiber";
import { foodPortionSchema, MAX_INGREDIENT_COUNT, type FoodPortion } from "./meal";
import { computePortionFiberMg, roundToValidCount, type Portion } from "./portion";

export const SLOTS = ["breakfast", "lunch", "dinner", "snack"] as const;
export const SLOT_NAMES: Record<Slot, string> = {
  breakfast: "Breakfast",
  lunch: "Lunch",
  dinner: "Dinner",
  snack: "Snack",
};
const UNNAMED_ENTRY_LABEL = "Manual entry";

/** A snapshot: later changes to its food or meal do not reach it. */
export const entrySchema = foodPortionSchema.extend({
  id: z.string().min(1),
  date: localDateSchema,
  slot: z.enum(SLOTS),
  mealId: z.string().nullable(),
  /** The ingredients of one serving of a meal; empty for a single food. */
  ingredients: z.array(foodPortionSchema).max(MAX_INGREDIENT_COUNT),
  /** 0 when `serving.fiberG` is unknown. */
  fiberMg: z.int().nonnegative(),
  createdAt: instantSchema,
});

export type Entry = z.infer<typeof entrySchema>;
export type Slot = Entry["slot"];

/** What was eaten: a food portion, with `mealId` and `ingredients` when it is a meal. */
export type EntryContent = FoodPortion & Partial<Pick<Entry, "mealId" | "ingredients">>;

/** Returns a snapshot of `portion` of `food`. Pass `null` for an unnamed manual amount. */
export function createFoodPortion(food: Food | null, portion: Portion): FoodPortion {
  return {
    foodId: food?.id ?? null,
    label: food?.name ?? UNNAMED_ENTRY_LABEL,
    brand: food?.brand ?? null,
    serving: portion.serving,
    count: portion.count,
  };
}

export function createEntry(
  content: EntryContent,
  identity: Pick<Entry, "id" | "date" | "slot" | "createdAt">,
): Entry {
  return {
    mealId: null,
    ingredients: [],
    ...content,
    ...identity,
    fiberMg: computePortionFiberMg(content),
  };
}

export function reviseEntry(entry: Entry, changes: Portion & Pick<Entry, "slot">): Entry {
  return { ...entry, ...changes, fiberMg: computePortionFiberMg(changes) };
}

/** Returns the foods in `entry`: itself, or a meal's ingredients scaled by the entry's count. */
export function listEntryFoods(entry: Entry): FoodPortion[] {
  const { foodId, label, brand, serving, count, ingredients } = entry;
  if (ingredients.length === 0) return [{ foodId, label, brand, serving, count }];
  return ingredients.map((item) => ({ ...item, count: roundToValidCount(item.count * count) }));
}

export function computeTotalG(entries: readonly Pick<Entry, "fiberMg">[]): number {
  return toGrams(entries.reduce((totalMg, entry) => totalMg + entry.fiberMg, 0));
}

export function getDefaultSlot(now: Date): Slot {
  const hours = now.getHours() + now.getMinutes() / 60;
  if (hours >= 4 && hours < 10.5) return "breakfast";
  if (hours >= 10.5 && hours < 14.5) return "lunch";
  if (hours >= 17 && hours < 21) return "dinner";
  return "snack";
}
