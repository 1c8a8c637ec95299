export * from "./barcode.ts";
export * from "./food.ts";
export { COMMON_FOODS, type CommonFood } from "./commonFoods/index.ts";
export { createRestaurantFoodId } from "./restaurants.ts";
export { formatFoodName } from "./text/formatFoodName.ts";
export { isCommonFood } from "./search/commonFoodLookup.ts";
export type { IndexedFood } from "./search/createDocument.ts";
export { createFoodIndex, type FoodIndex } from "./search/createFoodIndex.ts";
export { createIndexEntry, INDEX_ENTRY_VERSION } from "./search/createIndexEntry.ts";
export { findMatchRanges, type MatchRange } from "./search/findMatchRanges.ts";
export { isConfidentMatch } from "./search/isConfidentMatch.ts";
export { normalizeQuery } from "./search/parseQuery.ts";
export { MAX_COMPLETIONS } from "./search/planScans.ts";
export {
  searchStore,
  type Posting,
  type SearchOptions,
  type SearchStore,
} from "./search/searchStore.ts";
export { getSpellingKeys } from "./search/spelling.ts";
export type { VocabularyEntry } from "./search/vocabulary.ts";
export { splitWords } from "./text/splitWords.ts";
