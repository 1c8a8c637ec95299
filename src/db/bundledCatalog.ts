import { isConfidentMatch, searchStore, type Food, type SearchOptions } from "@understory/catalog";

import { createBundledCatalogStore } from "./bundledCatalogStore";
import type { SqlConnection } from "./SqlConnection";

export interface BundledCatalog {
  /**
   * Returns up to `limit` foods that match every word of `query`, best first. When even the best
   * is a weak match, it returns none, because local results are listed above the API's better
   * ones. Set `includeWeakMatches` when the API cannot answer.
   */
  search(query: string, limit: number, options?: { includeWeakMatches?: boolean }): Promise<Food[]>;
  /** Returns the foods in the order of `ids`. An unknown id is skipped. */
  findByIds(ids: string[]): Promise<Food[]>;
}

const SEARCH_OPTIONS: SearchOptions = {
  scopes: ["generic"],
  candidateCount: 40,
  allowsPartialMatch: false,
};

/** `connection` is open on the read-only file that `npm run catalog:build` writes. */
export function createBundledCatalog(connection: SqlConnection): BundledCatalog {
  const store = createBundledCatalogStore(connection);

  async function findByIds(ids: string[]): Promise<Food[]> {
    if (ids.length === 0) return [];
    const rows = await connection.getAllAsync<{ json: string }>(
      "SELECT foods.json FROM json_each(?) AS ids JOIN foods ON foods.id = ids.value ORDER BY ids.key",
      [JSON.stringify(ids)],
    );
    // The build script validated each record.
    return rows.map(({ json }) => JSON.parse(json) as Food);
  }

  return {
    findByIds,
    async search(query, limit, { includeWeakMatches = false } = {}) {
      const matches = await searchStore(store, query, SEARCH_OPTIONS);
      const [best] = matches;
      if (best === undefined || !(includeWeakMatches || isConfidentMatch(best))) return [];
      return findByIds(matches.slice(0, limit).map(({ id }) => id));
    },
  };
}
