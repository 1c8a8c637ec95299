import { splitWords } from "@understory/catalog";

import type { Meal } from "@/domain/meal";

/** Returns the meals whose name or ingredients have a word that starts with each of `query`'s. */
export function filterMeals(meals: readonly Meal[], query: string): readonly Meal[] {
  const prefixes = splitWords(query);
  if (prefixes.length === 0) return meals;
  return meals.filter(({ name, items }) => {
    const words = splitWords([name, ...items.map((item) => item.label)].join(" "));
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}
