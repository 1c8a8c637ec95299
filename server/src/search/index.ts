export { createFoodSearch } from "./createFoodSearch.ts";
export { refreshSearchIndex, SEARCH_INDEX_VERSION } from "./refreshSearchIndex.ts";
