import type { Food } from "@understory/catalog";
import { useState } from "react";

import { createFoodPortion } from "@/domain/entry";
import { MAX_INGREDIENT_COUNT, resolveIngredient, type FoodPortion } from "@/domain/meal";
import { INGREDIENT_LIMIT_MESSAGE } from "@/domain/mealForm";
import type { Portion } from "@/domain/portion";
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
  const items = rows.map((row) => row.item);
  const foods = useIngredientFoods(items);

  const deleteRow = (key: string) => setRows((current) => current.filter((row) => row.key !== key));

  return {
    original,
    ingredients: rows.map(({ key, item }) => ({ key, item: resolveIngredient(item, foods) })),
    hasChangedIngredients: JSON.stringify(items) !== JSON.stringify(original.items),

    async addIngredient(food: Food | null, portion: Portion, onUndone?: () => void) {
      if (rows.length >= MAX_INGREDIENT_COUNT) throw new UserFacingError(INGREDIENT_LIMIT_MESSAGE);
      if (food) await foodService.saveFood(food);
      const row = { key: createId(), item: createFoodPortion(food, portion) };
      setRows((current) => [...current, row]);
      haptics.play("impact");
      offerUndo(`Added ${row.item.label} to the meal`, async () => {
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
