import {
  MAX_COMPLETIONS,
  type Posting,
  type SearchStore,
  type VocabularyEntry,
} from "@understory/catalog";

import type { SqlConnection } from "./SqlConnection";

// U+FFFF sorts after every character that a term can hold.
const FIND_TERMS_SQL = `
  SELECT 'generic' AS scope, term, document_count AS documentCount FROM terms
  WHERE term IN (
    SELECT value FROM json_each(?1)
    UNION ALL
    SELECT term FROM spellings WHERE key IN (SELECT value FROM json_each(?2))
    UNION ALL
    SELECT term FROM (
      SELECT term FROM terms WHERE term >= ?3 AND term < ?3 || char(65535)
      ORDER BY best_rank, term LIMIT ${MAX_COMPLETIONS}
    )
  )`;

// CROSS JOIN fixes the join order, so that the rows keep the order of the postings.
function createScanSql(substringCount: number): string {
  return `
    SELECT * FROM (
      SELECT id, 'generic' AS scope, document AS encodedDocument
      FROM (SELECT id FROM postings WHERE term = ? ORDER BY rank LIMIT ?)
      CROSS JOIN documents USING (id)
      WHERE ${Array(substringCount).fill("instr(document, ?)").join(" AND ")}
      LIMIT ?
    )`;
}

/** Returns the search index of the file that `npm run catalog:build` writes. */
export function createBundledCatalogStore(connection: SqlConnection): SearchStore {
  return {
    findTerms: ({ terms, spellingKeys, prefix }) =>
      connection.getAllAsync<VocabularyEntry>(FIND_TERMS_SQL, [
        JSON.stringify(terms),
        JSON.stringify(spellingKeys),
        prefix,
      ]),

    scanPostings: (scans) =>
      connection.getAllAsync<Posting>(
        scans.map(({ substrings }) => createScanSql(substrings.length)).join(" UNION "),
        scans.flatMap(({ term, depth, substrings, limit }) => [term, depth, ...substrings, limit]),
      ),
  };
}
