import { COMMON_FOODS } from "../commonFoods/index.ts";
import { createLazy, extractTerms, removeDuplicates } from "./terms.ts";

const getIndexById = createLazy(
  () => new Map(COMMON_FOODS.map((food, index) => [food.ndbNumber, index])),
);

/** Every term of a common food's name or aliases, each with a space on both sides. */
const getTermList = createLazy(() => {
  const text = COMMON_FOODS.map((food) => `${food.name} ${food.aliases.join(" ")}`).join(" ");
  return ` ${removeDuplicates(extractTerms(text)).join(" ")} `;
});

/** Returns the food's index in `COMMON_FOODS`, or `undefined` when it is not a common food. */
export function findCommonFoodIndex(id: string): number | undefined {
  return getIndexById().get(id);
}

export function isCommonFood(id: string): boolean {
  return getIndexById().has(id);
}

export function isCommonTerm(term: string): boolean {
  return getTermList().includes(` ${term} `);
}

export function isCommonPrefix(prefix: string): boolean {
  return getTermList().includes(` ${prefix}`);
}
