import type pg from "pg";
import { DATASETS } from "./foodRecord.ts";

/**
 * Of two revisions of one record, known fiber wins, then the later date. An equal revision
 * replaces the stored one, so that a corrected file takes effect.
 */
const MERGE_RECORDS = `
  WITH merged AS (
    INSERT INTO food_records AS stored
    SELECT DISTINCT ON (food_id, dataset, record_number)
      food_id, dataset, record_number, revised_at, has_fiber, food, category, synonyms
    FROM staged_records
    ORDER BY food_id, dataset, record_number, has_fiber DESC, revised_at DESC NULLS LAST, food
    ON CONFLICT (food_id, dataset, record_number) DO UPDATE
    SET (revised_at, has_fiber, food, category, synonyms) =
      (excluded.revised_at, excluded.has_fiber, excluded.food, excluded.category, excluded.synonyms)
    WHERE excluded IS DISTINCT FROM stored
      AND (excluded.has_fiber, coalesce(excluded.revised_at, '-infinity'))
        >= (stored.has_fiber, coalesce(stored.revised_at, '-infinity'))
    RETURNING food_id
  )
  INSERT INTO affected_foods SELECT food_id FROM merged`;

/**
 * The record that supplies each affected food. For a barcode, known fiber outranks the data set;
 * for an NDB number it does not, so the value that the phone bundles stays. Dates decide only
 * when all the competing records have one.
 */
const PREFERRED_RECORDS = `
  SELECT DISTINCT ON (food_id) food_id, dataset, food, category, synonyms
  FROM food_records
  WHERE food_id IN (SELECT food_id FROM affected_foods)
  WINDOW peers AS (PARTITION BY food_id, dataset, has_fiber)
  ORDER BY
    food_id,
    has_fiber AND food ->> 'barcode' IS NOT NULL DESC,
    array_position($1::text[], dataset),
    has_fiber DESC,
    CASE WHEN bool_and(revised_at IS NOT NULL) OVER peers THEN revised_at END DESC,
    record_number DESC`;

/** SR Legacy's portions that the food lacks, with fiber computed from the food's own value. */
const ADDED_SERVINGS = `
  SELECT coalesce(jsonb_agg(
    serving || jsonb_build_object(
      'fiberG', round((serving ->> 'grams')::numeric * food."fiberPer100g" / 100, 2)
    ) ORDER BY legacy.record_number, position
  ), '[]')
  FROM food_records AS legacy,
    jsonb_array_elements(legacy.food -> 'servings') WITH ORDINALITY AS portion (serving, position)
  WHERE legacy.food_id = preferred.food_id AND legacy.dataset = 'srLegacy'
    AND NOT food.servings @> jsonb_build_array(jsonb_build_object('label', serving -> 'label'))
    AND NOT food.servings @> jsonb_build_array(jsonb_build_object('grams', serving -> 'grams'))`;

const RESOLVED_COLUMNS = [
  "source",
  "external_id",
  "barcode",
  "name",
  "brand",
  "fiber_per_100g",
  "base_unit",
  "servings",
  "publisher",
  "year",
  "category",
  "synonyms",
  "popularity",
];
const STORED_VALUES = RESOLVED_COLUMNS.map((column) => `foods.${column}`).join(", ");
const NEW_VALUES = RESOLVED_COLUMNS.map((column) => `excluded.${column}`).join(", ");

const UPSERT_FOODS = `
  INSERT INTO foods (id, ${RESOLVED_COLUMNS.join(", ")}, import_id)
  SELECT food_id, source, "externalId", barcode, name, brand, "fiberPer100g", "baseUnit",
    CASE dataset WHEN 'sr28' THEN servings || (${ADDED_SERVINGS}) ELSE servings END,
    publisher, year, category, synonyms, coalesce(report_count, 0), (SELECT max(id) FROM imports)
  FROM (${PREFERRED_RECORDS}) AS preferred
  LEFT JOIN report_counts USING (food_id),
  jsonb_to_record(preferred.food) AS food (
    source text, "externalId" text, barcode text, name text, brand text, "fiberPer100g" numeric,
    "baseUnit" text, servings jsonb, publisher text, year integer
  )
  ON CONFLICT (id) DO UPDATE
  SET (${RESOLVED_COLUMNS.join(", ")}, import_id) = (${NEW_VALUES}, excluded.import_id)
  WHERE (${STORED_VALUES}) IS DISTINCT FROM (${NEW_VALUES})`;

const DELETE_FOODS_WITHOUT_RECORDS = `
  DELETE FROM foods WHERE id IN (
    SELECT food_id FROM affected_foods
    WHERE NOT EXISTS (SELECT FROM food_records WHERE food_id = affected_foods.food_id)
  )`;

/** Merges `staged_records` into `food_records`, then derives each affected row of `foods` anew. */
export async function resolveFoods(client: pg.ClientBase) {
  await client.query(MERGE_RECORDS);
  await client.query("ANALYZE affected_foods, food_records");
  const removed = await client.query(DELETE_FOODS_WITHOUT_RECORDS);
  const changed = await client.query(UPSERT_FOODS, [DATASETS]);
  await client.query("ANALYZE foods");
  return { changedFoodCount: changed.rowCount ?? 0, removedFoodCount: removed.rowCount ?? 0 };
}
