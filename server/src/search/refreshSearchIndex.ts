import { hash } from "node:crypto";
import {
  COMMON_FOODS,
  createIndexEntry,
  getSpellingKeys,
  INDEX_ENTRY_VERSION,
  type IndexedFood,
} from "@understory/catalog";
import type pg from "pg";
import { insertRows, selectRows } from "../database/batches.ts";

/** Changes when the same foods would get other index entries. */
export const SEARCH_INDEX_VERSION = `${INDEX_ENTRY_VERSION}-${hash("sha1", JSON.stringify(COMMON_FOODS))}`;

/** A word on fewer labels than this is as likely a misspelling as a correction. */
const MIN_PRODUCT_COUNT_FOR_CORRECTION = 3;

const CREATE_WORK_TABLES = `
  CREATE TEMPORARY TABLE new_entries (LIKE search_entries);
  CREATE TEMPORARY TABLE old_entries (LIKE search_entries);
  CREATE TEMPORARY TABLE new_spellings (LIKE search_spellings)`;

const DROP_WORK_TABLES = "DROP TABLE new_entries, old_entries, new_spellings, affected_terms";

const REPLACE_ENTRIES = `
  ANALYZE new_entries;

  DELETE FROM new_entries AS staged USING search_entries AS stored
  WHERE stored.food_id = staged.food_id AND stored.scope = staged.scope
    AND stored.document = staged.document AND stored.ranks = staged.ranks;

  WITH replaced AS (
    DELETE FROM search_entries WHERE food_id IN (SELECT food_id FROM new_entries) RETURNING *
  )
  INSERT INTO old_entries SELECT * FROM replaced;

  WITH orphaned AS (
    DELETE FROM search_entries WHERE NOT EXISTS (SELECT FROM foods WHERE id = food_id) RETURNING *
  )
  INSERT INTO old_entries SELECT * FROM orphaned;

  ANALYZE old_entries;
  INSERT INTO search_entries SELECT * FROM new_entries ORDER BY food_id`;

// Inserting in key order fills the index sequentially, which is several times faster.
const REPLACE_POSTINGS = `
  DELETE FROM search_postings
  WHERE (term, scope, rank, food_id) IN (
    SELECT unnest(terms), scope, unnest(ranks), food_id FROM old_entries
  );

  INSERT INTO search_postings (term, scope, rank, food_id, document)
  SELECT unnest(terms), scope, unnest(ranks), food_id, document FROM new_entries
  ORDER BY 1, 2, 3, 4`;

// A generic term completes a prefix by its best food, and any other term by its frequency.
const RECOUNT_TERMS = `
  CREATE TEMPORARY TABLE affected_terms AS
  SELECT scope, unnest(terms) AS term FROM old_entries
  UNION SELECT scope, unnest(terms) FROM new_entries;

  ANALYZE affected_terms;
  DELETE FROM search_terms WHERE (scope, term) IN (SELECT scope, term FROM affected_terms);

  INSERT INTO search_terms (scope, term, document_count, completion_rank)
  SELECT scope, term, document_count,
    CASE scope WHEN 'generic' THEN best_rank ELSE -document_count END
  FROM affected_terms AS affected, LATERAL (
    SELECT count(*) AS document_count, min(rank) AS best_rank FROM search_postings
    WHERE term = affected.term AND scope = affected.scope
  ) AS counted
  WHERE document_count > 0
  ORDER BY scope, term`;

const SELECT_TERMS_WITHOUT_SPELLINGS = `
  SELECT DISTINCT term FROM affected_terms JOIN search_terms USING (scope, term)
  WHERE (scope <> 'product' OR document_count >= ${MIN_PRODUCT_COUNT_FOR_CORRECTION})
    AND NOT EXISTS (
      SELECT FROM search_spellings AS stored
      WHERE stored.key = search_terms.term AND stored.term = search_terms.term
    )`;

async function* createEntryRows(client: pg.ClientBase, relation: "foods" | "changed_foods") {
  const foods = selectRows<IndexedFood>(
    client,
    `SELECT id, source, name, brand, fiber_per_100g AS "fiberPer100g", servings, publisher,
       synonyms, popularity, category
     FROM ${relation}`,
  );
  for await (const food of foods) {
    const { scope, encodedDocument, postings } = createIndexEntry(food);
    yield {
      food_id: food.id,
      scope,
      document: encodedDocument,
      terms: postings.map(({ term }) => term),
      ranks: postings.map(({ rank }) => rank),
    };
  }
}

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
  const relation = (await updateIndexVersion(client)) ? "foods" : "changed_foods";
  await client.query(CREATE_WORK_TABLES);
  await insertRows(client, "new_entries", createEntryRows(client, relation));
  await client.query(REPLACE_ENTRIES);
  await client.query(REPLACE_POSTINGS);
  await client.query(RECOUNT_TERMS);
  await insertRows(client, "new_spellings", createSpellingRows(client));
  await client.query("INSERT INTO search_spellings SELECT * FROM new_spellings ORDER BY key, term");
  await client.query(DROP_WORK_TABLES);
}
