import { keepPreviousData } from "@tanstack/react-query";

import { deleteMeal, findIngredientFoods, listMeals, saveMeal } from "@/db/repositories/meals";
import type { FoodPortion, FoodsById, Meal } from "@/domain/meal";

import { useJournalQuery } from "./useJournalQuery";
import { useOfferUndo } from "./useOfferUndo";
import { useServices } from "./useServices";
import { useStorage } from "./useStorage";

const NO_FOODS: FoodsById = new Map();

export function useMeals() {
  return useJournalQuery(["meals"], listMeals);
}

/** Returns the saved foods of `items`; none until they are read. */
export function useIngredientFoods(items: readonly FoodPortion[]): FoodsById {
  const { data } = useJournalQuery<FoodsById>(
    ["ingredientFoods", items.map((item) => item.foodId)],
    (connection) => findIngredientFoods(connection, items),
    { placeholderData: keepPreviousData },
  );
  return data ?? NO_FOODS;
}

/** Returns a function that replaces the meal that has `id`, or creates one without `id`. */
export function useSaveMeal() {
  const { clock, createId, haptics } = useServices();
  const { journal } = useStorage();
  return async (fields: Pick<Meal, "name" | "items">, id = createId()) => {
    const meal = { ...fields, id, updatedAt: clock.getNow().toISOString() };
    await journal.write((connection) => saveMeal(connection, meal));
    haptics.play("impact");
  };
}

/** Returns a function that deletes a meal at once and offers to restore the same row. */
export function useDeleteMeal() {
  const { journal } = useStorage();
  const offerUndo = useOfferUndo();
  return async (id: string) => {
    const meal = await journal.write((connection) => deleteMeal(connection, id));
    if (meal === null) return;
    offerUndo(`Deleted ${meal.name}`, () =>
      journal.write((connection) => saveMeal(connection, meal)),
    );
  };
}
