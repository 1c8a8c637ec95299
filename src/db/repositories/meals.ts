import { resolveIngredient, type FoodPortion, type FoodsById, type Meal } from "@/domain/meal";
import { getCorrectedFood } from "@/domain/savedFood";

import type { SqlConnection } from "../SqlConnection";

import { selectRecords, upsertRecords } from "./records";

/** Returns the saved foods that `items` refer to. */
export async function findIngredientFoods(
  connection: SqlConnection,
  items: readonly Pick<FoodPortion, "foodId">[],
): Promise<FoodsById> {
  const savedFoods = await selectRecords(
    connection,
    "foods",
    "WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(items.map((item) => item.foodId))],
  );
  return new Map(savedFoods.map((savedFood) => [savedFood.food.id, getCorrectedFood(savedFood)]));
}

/** Returns the meals by name, each ingredient with its food's current name and fiber. */
export async function listMeals(connection: SqlConnection): Promise<Meal[]> {
  const meals = await selectRecords(connection, "meals", "ORDER BY id");
  const items = meals.flatMap((meal) => meal.items);
  const foods = await findIngredientFoods(connection, items);
  return meals
    .map((meal) => ({ ...meal, items: meal.items.map((item) => resolveIngredient(item, foods)) }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function saveMeal(connection: SqlConnection, meal: Meal) {
  return upsertRecords(connection, "meals", [meal]);
}

/** Resolves to the deleted meal as it was stored, or `null` when no meal has `id`. */
export async function deleteMeal(connection: SqlConnection, id: string): Promise<Meal | null> {
  const [meal] = await selectRecords(connection, "meals", "WHERE id = ?", [id]);
  await connection.runAsync("DELETE FROM meals WHERE id = ?", [id]);
  return meal ?? null;
}
