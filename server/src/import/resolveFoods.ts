import type pg from "pg";
import { DATASETS } from "./foodRecord.ts";

/** The columns that `food_records` and `foods` share, apart from `id` and `servings`. */
const SHARED_COLUMNS = `source, external_id, barcode, name, brand, fiber_per_100g, base_unit,
  publisher, year, category, synonyms`;
const RECORD_COLUMNS = `${SHARED_COLUMNS}, servings, revised_at, has_fiber`;
const FOOD_COLUMNS = `${SHARED_COLUMNS}, servings, popularity`;

const IMPORT_ID = "(SELECT max(id) FROM imports)";

/** Returns the comma-separated `columns`, each prefixed with `alias`. */
function qualifyColumns(alias: string, columns: string): string {
  return columns.replace(/\w+/g, `${alias}.$&`);
}

/**
 * Of two revisions of one record, known fiber wins, then the later date. An equal revision
 * replaces the stored one, so that a corrected file takes effect.
 */
const MERGE_RECORDS = `
  MERGE INTO food_records AS stored
  USING (
    SELECT DISTINCT ON (id, dataset, record_number) * FROM staged_records
    ORDER BY id, dataset, record_number, has_fiber DESC, revised_at DESC NULLS LAST,
      ${SHARED_COLUMNS}, servings
  ) AS staged
  ON (stored.id, stored.dataset, stored.record_number)
    = (staged.id, staged.dataset, staged.record_number)
  WHEN NOT MATCHED THEN
    INSERT (id, dataset, record_number, ${RECORD_COLUMNS})
    VALUES (id, dataset, record_number, ${RECORD_COLUMNS})
  WHEN MATCHED
    AND (staged.has_fiber, coalesce(staged.revised_at, '-infinity'))
      >= (stored.has_fiber, coalesce(stored.revised_at, '-infinity'))
    AND (${qualifyColumns("stored", RECORD_COLUMNS)})
      IS DISTINCT FROM (${qualifyColumns("staged", RECORD_COLUMNS)})
  THEN UPDATE SET (${RECORD_COLUMNS}) = (${qualifyColumns("staged", RECORD_COLUMNS)})`;

const DELETE_FOODS_WITHOUT_RECORDS = `
  DELETE FROM foods WHERE id IN (
    SELECT id FROM affected_foods
    WHERE NOT EXISTS (SELECT FROM food_records WHERE id = affected_foods.id)
  )`;

/**
 * The record that supplies each affected food. For a barcode, known fiber outranks the data set;
 * for an NDB number it does not, so the value that the phone bundles stays. Dates decide only
 * when all the competing records have one.
 */
const PREFERRED_RECORDS = `
  SELECT DISTINCT ON (id) * FROM food_records
  WHERE id IN (SELECT id FROM affected_foods)
  WINDOW peers AS (PARTITION BY id, dataset, has_fiber)
  ORDER BY
    id,
    has_fiber AND barcode IS NOT NULL DESC,
    array_position($1::text[], dataset),
    has_fiber DESC,
    CASE WHEN bool_and(revised_at IS NOT NULL) OVER peers THEN revised_at END DESC,
    record_number DESC`;

/** SR Legacy's portions that the food lacks, with fiber computed from the food's own value. */
const ADDED_SERVINGS = `
  SELECT coalesce(jsonb_agg(
    serving || jsonb_build_object(
      'fiberG', round((serving ->> 'grams')::numeric * preferred.fiber_per_100g::numeric / 100, 2)
    ) ORDER BY legacy.record_number, position
  ), '[]')
  FROM food_records AS legacy,
    jsonb_array_elements(legacy.servings) WITH ORDINALITY AS portion (serving, position)
  WHERE legacy.id = preferred.id AND legacy.dataset = 'srLegacy'
    AND NOT EXISTS (
      SELECT FROM jsonb_array_elements(preferred.servings) AS own
      WHERE own -> 'label' = serving -> 'label' OR own -> 'grams' = serving -> 'grams'
    )`;

const MERGE_FOODS = `
  MERGE INTO foods
  USING (
    SELECT id, ${SHARED_COLUMNS}, coalesce(report_count, 0) AS popularity,
      CASE dataset WHEN 'sr28' THEN servings || (${ADDED_SERVINGS}) ELSE servings END AS servings
    FROM (${PREFERRED_RECORDS}) AS preferred LEFT JOIN report_counts USING (id)
  ) AS resolved
  ON foods.id = resolved.id
  WHEN NOT MATCHED THEN
    INSERT (id, ${FOOD_COLUMNS}, import_id) VALUES (id, ${FOOD_COLUMNS}, ${IMPORT_ID})
  WHEN MATCHED
    AND (${qualifyColumns("foods", FOOD_COLUMNS)})
      IS DISTINCT FROM (${qualifyColumns("resolved", FOOD_COLUMNS)})
  THEN UPDATE SET (${FOOD_COLUMNS}, import_id) = (${qualifyColumns("resolved", FOOD_COLUMNS)}, ${IMPORT_ID})`;

/** Merges `staged_records` into `food_records`, then derives each affected row of `foods` anew. */
export async function resolveFoods(client: pg.ClientBase) {
  await client.query("ANALYZE staged_records (id, dataset, record_number)");
  await client.query(MERGE_RECORDS);
  await client.query("ANALYZE food_records (id, dataset, record_number), affected_foods");
  const removed = await client.query(DELETE_FOODS_WITHOUT_RECORDS);

  await client.query("INSERT INTO affected_foods SELECT id FROM staged_records");
  await client.query("ANALYZE affected_foods");
  const changed = await client.query(MERGE_FOODS, [DATASETS]);
  await client.query("ANALYZE foods (id, import_id)");
  return { changedFoodCount: changed.rowCount ?? 0, removedFoodCount: removed.rowCount ?? 0 };
}
