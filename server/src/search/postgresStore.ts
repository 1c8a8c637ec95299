import {
  MAX_COMPLETIONS,
  type Posting,
  type SearchStore,
  type VocabularyEntry,
} from "@understory/catalog";
import type pg from "pg";

// With each scan's depth, these limits bound the work of a search whatever the size of the catalog.
const MAX_TERMS_PER_PREFIX = 1000;
const MAX_TERMS_PER_SPELLING_KEY = 50;

// Each subquery ends in LIMIT, which also keeps the planner from flattening it into a join that
// reads a whole table. With array parameters, PostgreSQL would plan this again for each search.
// U+FFFF sorts after every character that a term can hold.
const FIND_TERMS = `
  SELECT entry.*
  FROM json_to_record($1) AS request (
    scopes text[], terms text[], "spellingKeys" text[], prefix text, "prefixScopes" text[]
  ), LATERAL (
    SELECT unnest(request.terms) COLLATE "C"
    UNION
    SELECT term FROM unnest(request."spellingKeys") AS keys (key), LATERAL (
      SELECT term FROM search_spellings WHERE key = keys.key LIMIT ${MAX_TERMS_PER_SPELLING_KEY}
    ) AS spelling
    UNION
    SELECT term FROM unnest(request."prefixScopes") AS scopes (scope), LATERAL (
      SELECT term FROM (
        SELECT term, completion_rank FROM search_terms
        WHERE scope = scopes.scope AND term >= request.prefix AND term < request.prefix || U&'\\FFFF'
        ORDER BY term LIMIT ${MAX_TERMS_PER_PREFIX}
      ) AS completion
      ORDER BY completion_rank, term LIMIT ${MAX_COMPLETIONS}
    ) AS best_completion
  ) AS terms (term), unnest(request.scopes) AS scopes (scope), LATERAL (
    SELECT scope, term, document_count AS "documentCount" FROM search_terms
    WHERE scope = scopes.scope AND term = terms.term LIMIT 1
  ) AS entry`;

const SCAN_POSTINGS = `
  SELECT DISTINCT ON (1)
    split_part(line, E'\\t', 1) AS id, scan.scope, split_part(line, E'\\t', 2) AS "encodedDocument"
  FROM json_to_recordset($1) AS scan (scope text, term text, patterns text[], depth integer, "limit" integer),
  LATERAL (
    SELECT line FROM (
      SELECT unnest(string_to_array(postings, E'\\n')) AS line FROM search_blocks
      WHERE term = scan.term AND scope = scan.scope
      ORDER BY rank, import_id, block_number LIMIT scan.depth
    ) AS posting
    WHERE line LIKE ALL (scan.patterns) LIMIT scan."limit"
  ) AS candidate`;

export function createPostgresStore(pool: pg.Pool): SearchStore {
  return {
    async findTerms(request) {
      const { rows } = await pool.query<VocabularyEntry>({
        name: "find_terms",
        text: FIND_TERMS,
        values: [JSON.stringify(request)],
      });
      return rows;
    },

    async scanPostings(scans) {
      // Terms hold only letters and digits, so a substring needs no escaping in a pattern.
      const records = scans.map(({ substrings, ...scan }) => ({
        ...scan,
        patterns: substrings.map((substring) => `%${substring}%`),
      }));
      const { rows } = await pool.query<Posting>({
        name: "scan_postings",
        text: SCAN_POSTINGS,
        values: [JSON.stringify(records)],
      });
      return rows;
    },
  };
}
