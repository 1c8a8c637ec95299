import { type Food, type SearchOptions, searchStore } from "@understory/catalog";
import type pg from "pg";
import { FOOD_COLUMNS, type FoodRow, mapRowToFood } from "../database/foodRow.ts";
import { createPostgresStore } from "./postgresStore.ts";

interface FoodSearch {
  /** Returns generic foods and packaged products, best first. */
  searchFoods(query: string): Promise<Food[]>;
  /** Returns restaurant items, best first. A chain's name alone lists its menu. */
  searchRestaurants(query: string): Promise<Food[]>;
}

const FOOD_RESULT_COUNT = 25;
const RESTAURANT_RESULT_COUNT = 50;

const FOOD_OPTIONS: SearchOptions = {
  scopes: ["generic", "product"],
  candidateCount: 40,
  allowsPartialMatch: true,
};
const RESTAURANT_OPTIONS: SearchOptions = {
  scopes: ["restaurant"],
  candidateCount: 60,
  allowsPartialMatch: true,
};

const FIND_FOODS = `
  SELECT food.* FROM unnest($1::text[]) WITH ORDINALITY AS ids (id, position), LATERAL (
    SELECT ${FOOD_COLUMNS} FROM foods WHERE foods.id = ids.id LIMIT 1
  ) AS food
  ORDER BY position`;

export function createFoodSearch(pool: pg.Pool): FoodSearch {
  const store = createPostgresStore(pool);

  async function findFoods(query: string, options: SearchOptions, limit: number): Promise<Food[]> {
    const matches = await searchStore(store, query, options);
    if (matches.length === 0) return [];
    const { rows } = await pool.query<FoodRow>({
      name: "find_foods",
      text: FIND_FOODS,
      values: [matches.slice(0, limit).map(({ id }) => id)],
    });
    return rows.map(mapRowToFood);
  }

  return {
    searchFoods: (query) => findFoods(query, FOOD_OPTIONS, FOOD_RESULT_COUNT),
    searchRestaurants: (query) => findFoods(query, RESTAURANT_OPTIONS, RESTAURANT_RESULT_COUNT),
  };
}
