import { hash } from "node:crypto";
import {
  COMMON_FOODS,
  getSpellingKeys,
  INDEX_ENTRY_VERSION,
  type IndexedFood,
} from "@understory/catalog";
import type pg from "pg";
import { insertRows, selectRows } from "../database/batches.ts";
import { packBlocks } from "./packBlocks.ts";

/** Changes when the same foods would get other index entries. */
export const SEARCH_INDEX_VERSION = `${INDEX_ENTRY_VERSION}-${hash("sha1", JSON.stringify(COMMON_FOODS))}`;

/** A word on fewer labels than this is as likely a misspelling as a correction. */
const MIN_PRODUCT_COUNT_FOR_CORRECTION = 3;

const INDEXED_FOOD_COLUMNS = `id, source, name, brand, fiber_per_100g AS "fiberPer100g", servings,
  publisher, synonyms, popularity, category`;

// A posting is stale when its food has changed or is gone. Only blocks with one are rewritten.
const REMOVE_STALE_POSTINGS = `
  WITH stale AS (
    SELECT block_id, array_agg(line) AS lines
    FROM (
      SELECT ctid AS block_id, unnest(string_to_array(postings, E'\\n')) AS line FROM search_blocks
    ) AS posting
    WHERE NOT EXISTS (SELECT FROM foods WHERE id = split_part(line, E'\\t', 1) AND import_id < $1)
    GROUP BY block_id
  )
  UPDATE search_blocks SET
    posting_count = posting_count - cardinality(stale.lines),
    postings = array_to_string(
      ARRAY(SELECT line FROM string_to_table(postings, E'\\n') AS line WHERE line <> ALL (stale.lines)),
      E'\\n'
    )
  FROM stale WHERE search_blocks.ctid = stale.block_id`;

// A generic term completes a prefix by its best food, and any other term by its frequency.
const RECOUNT_TERMS = `
  WITH counted AS (
    SELECT scope, term, sum(posting_count) AS document_count,
      CASE scope WHEN 'generic' THEN min(rank) ELSE -sum(posting_count) END AS completion_rank
    FROM search_blocks GROUP BY scope, term
  ), removed AS (
    DELETE FROM search_terms AS stored
    WHERE NOT EXISTS (SELECT FROM counted WHERE scope = stored.scope AND term = stored.term)
  )
  INSERT INTO search_terms
  SELECT * FROM counted EXCEPT SELECT * FROM search_terms ORDER BY scope, term
  ON CONFLICT (scope, term) DO UPDATE
  SET document_count = excluded.document_count, completion_rank = excluded.completion_rank`;

// A term's own spelling is one of its keys.
const SELECT_TERMS_WITHOUT_SPELLINGS = `
  SELECT term FROM search_terms
  WHERE scope <> 'product' OR document_count >= ${MIN_PRODUCT_COUNT_FOR_CORRECTION}
  EXCEPT SELECT term FROM search_spellings WHERE key = term`;

async function* createSpellingRows(client: pg.ClientBase) {
  for await (const { term } of selectRows<{ term: string }>(
    client,
    SELECT_TERMS_WITHOUT_SPELLINGS,
  )) {
    yield* getSpellingKeys(term).map((key) => ({ key, term }));
  }
}

/** Records `SEARCH_INDEX_VERSION`, and returns whether it differs from the stored version. */
async function updateIndexVersion(client: pg.ClientBase): Promise<boolean> {
  await client.query("DELETE FROM search_index_version WHERE version <> $1", [
    SEARCH_INDEX_VERSION,
  ]);
  const { rowCount } = await client.query(
    "INSERT INTO search_index_version VALUES ($1) ON CONFLICT DO NOTHING",
    [SEARCH_INDEX_VERSION],
  );
  return rowCount === 1;
}

/**
 * Brings the search index up to date with the foods that the current import inserted, changed or
 * deleted, or with all foods when `SEARCH_INDEX_VERSION` has changed. `client` must be in the
 * import's transaction. It takes row locks only, so searches continue on the previous index.
 */
export async function refreshSearchIndex(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query<{ id: number }>("SELECT max(id) AS id FROM imports");
  const importId = rows[0]?.id ?? 0;
  const needsRebuild = await updateIndexVersion(client);
  if (needsRebuild) {
    await client.query("DELETE FROM search_blocks; DELETE FROM search_spellings");
  } else {
    await client.query(REMOVE_STALE_POSTINGS, [importId]);
    await client.query("DELETE FROM search_blocks WHERE posting_count = 0");
  }

  const foods = selectRows<IndexedFood>(
    client,
    `SELECT ${INDEXED_FOOD_COLUMNS} FROM ${needsRebuild ? "foods" : "changed_foods"}`,
  );
  await insertRows(client, "search_blocks", packBlocks(foods, importId));
  await client.query(RECOUNT_TERMS);
  await insertRows(client, "search_spellings", createSpellingRows(client));
}
