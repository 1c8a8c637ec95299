import { COMMON_FOODS } from "../commonFoods/index.ts";
import { createLazy, extractTerms } from "./terms.ts";

const getIndexById = createLazy(
  () => new Map(COMMON_FOODS.map((food, index) => [food.ndbNumber, index])),
);

const getTerms = createLazy(() => {
  const names = COMMON_FOODS.flatMap((food) => [food.name, ...food.aliases]);
  return new Set(extractTerms(names.join(" ")));
});

/** The same terms, each after a space, so that one substring search finds a prefix. */
const getTermList = createLazy(() => ` ${Array.from(getTerms()).join(" ")}`);

/** Returns the food's index in `COMMON_FOODS`, or `undefined` when it is not a common food. */
export function findCommonFoodIndex(id: string): number | undefined {
  return getIndexById().get(id);
}

export function isCommonFood(id: string): boolean {
  return getIndexById().has(id);
}

/** Returns whether `term` is in the name or an alias of a common food. */
export function isCommonTerm(term: string): boolean {
  return getTerms().has(term);
}

export function isCommonPrefix(prefix: string): boolean {
  return getTermList().includes(` ${prefix}`);
}
