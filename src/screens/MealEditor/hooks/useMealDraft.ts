import type { Food } from "@understory/catalog";
import { useState } from "react";

import { createFoodPortion } from "@/domain/entry";
import { formatGrams, toGrams } from "@/domain/fiber";
import {
  computeMealFiberMg,
  MAX_INGREDIENT_COUNT,
  resolveIngredient,
  type FoodPortion,
} from "@/domain/meal";
import { INGREDIENT_LIMIT_MESSAGE } from "@/domain/mealForm";
import { computePortionFiberG, type Portion } from "@/domain/portion";
import { UserFacingError } from "@/domain/UserFacingError";
import { createRequiredContext } from "@/hooks/createRequiredContext";
import { useIngredientFoods } from "@/hooks/useMeals";
import { useOfferUndo } from "@/hooks/useOfferUndo";
import { useServices } from "@/hooks/useServices";
import { useStorage } from "@/hooks/useStorage";
import type { RootRoutes } from "@/navigation/routes";

export interface DraftRow {
  /** Identifies the row while the editor is open. A meal can hold the same food twice. */
  key: string;
  item: FoodPortion;
}

/** Returns "Added 4 g · 17 g in this meal". */
function describeAddition(item: FoodPortion, earlierItems: readonly FoodPortion[]): string {
  const fiberG = computePortionFiberG(item);
  const amount = fiberG === null ? ", fiber unknown" : ` ${formatGrams(fiberG)} g`;
  const totalG = toGrams(computeMealFiberMg([...earlierItems, item]));
  return `Added${amount} · ${formatGrams(totalG)} g in this meal`;
}

export const [MealDraftContext, useMealDraft] =
  createRequiredContext<ReturnType<typeof useCreateMealDraft>>("MealDraftContext");

/** Holds the unsaved ingredients, which the editor and the food picker's screens share. */
export function useCreateMealDraft(original: RootRoutes["MealFlow"]) {
  const { createId, haptics } = useServices();
  const { foodService } = useStorage();
  const offerUndo = useOfferUndo();
  const [rows, setRows] = useState<DraftRow[]>(() =>
    original.items.map((item) => ({ key: createId(), item })),
  );
  const chosenItems = rows.map((row) => row.item);
  const foods = useIngredientFoods(chosenItems);
  const ingredients = rows.map(({ key, item }) => ({ key, item: resolveIngredient(item, foods) }));
  const items = ingredients.map((row) => row.item);

  const deleteRow = (key: string) => setRows((current) => current.filter((row) => row.key !== key));

  return {
    original,
    ingredients,
    items,
    hasChangedIngredients: JSON.stringify(chosenItems) !== JSON.stringify(original.items),

    async addIngredient(food: Food | null, portion: Portion, onUndone?: () => void) {
      if (rows.length >= MAX_INGREDIENT_COUNT) throw new UserFacingError(INGREDIENT_LIMIT_MESSAGE);
      if (food) await foodService.saveFood(food);
      const row = { key: createId(), item: createFoodPortion(food, portion) };
      setRows((current) => [...current, row]);
      haptics.play("impact");
      offerUndo(describeAddition(row.item, items), async () => {
        deleteRow(row.key);
        onUndone?.();
      });
    },

    changeIngredient(key: string, changes: Partial<Portion>) {
      haptics.play("selection");
      setRows((current) =>
        current.map((row) => (row.key === key ? { key, item: { ...row.item, ...changes } } : row)),
      );
    },

    removeIngredient(key: string) {
      const index = rows.findIndex((row) => row.key === key);
      const row = rows[index];
      if (!row) return;
      deleteRow(key);
      offerUndo(`Removed ${row.item.label}`, async () =>
        setRows((current) => [...current.slice(0, index), row, ...current.slice(index)]),
      );
    },
  };
}
