import type pg from "pg";
import { insertRows } from "../../../database/batches.ts";
import { parseInteger } from "../../cleaning/numbers.ts";
import type { ZipArchive } from "../../files/openZip.ts";
import { type CsvLayout, readCsv } from "../../files/readCsv.ts";
import { CARBOHYDRATE_NUTRIENT_ID, FIBER_NUTRIENT_IDS } from "./fdcFood.ts";

// A download's CSV files are in no common order and can exceed memory, so PostgreSQL joins them.

interface FdcTable extends CsvLayout<string> {
  /** Returns whether the import needs `row`. */
  filter?: (row: Record<string, string>) => boolean;
}

const NUTRIENT_IDS = new Set([...FIBER_NUTRIENT_IDS, CARBOHYDRATE_NUTRIENT_ID]);
const SYNONYM_ATTRIBUTE_TYPE_ID = 1001;

const FDC_TABLES = {
  branded_food: {
    required: ["fdc_id", "gtin_upc", "serving_size", "serving_size_unit"],
    optional: ["brand_name", "brand_owner", "household_serving_fulltext"],
  },
  sr_legacy_food: { required: ["fdc_id", "ndb_number"] },
  foundation_food: { required: ["fdc_id", "ndb_number"] },
  survey_fndds_food: { required: ["fdc_id", "food_code"] },
  food: { required: ["fdc_id", "description"], optional: ["publication_date"] },
  food_nutrient: {
    required: ["fdc_id", "nutrient_id", "amount"],
    filter: (row) => NUTRIENT_IDS.has(Number(row.nutrient_id)),
  },
  food_portion: {
    required: ["fdc_id", "gram_weight"],
    optional: ["seq_num", "amount", "measure_unit_id", "portion_description", "modifier"],
  },
  food_attribute: {
    required: ["fdc_id", "food_attribute_type_id", "value"],
    filter: (row) => Number(row.food_attribute_type_id) === SYNONYM_ATTRIBUTE_TYPE_ID,
  },
  measure_unit: { required: ["id", "name"] },
} satisfies Record<string, FdcTable>;

export type FdcTableName = keyof typeof FDC_TABLES;

function isIdColumn(column: string): boolean {
  return column === "id" || column === "seq_num" || column.endsWith("_id");
}

async function* readRows(archive: ZipArchive, name: FdcTableName, idColumns: string[]) {
  const table: FdcTable = FDC_TABLES[name];
  for await (const row of readCsv(archive.openEntry(`${name}.csv`), table)) {
    // Releases hold a few rows that belong to no food.
    if (row.fdc_id === "" || table.filter?.(row) === false) continue;
    const values: Record<string, string | number | null> = { ...row };
    for (const column of idColumns) values[column] = parseInteger(row[column] ?? "");
    if (values.fdc_id === null) {
      throw new Error(`${name}.csv has the fdc_id "${row.fdc_id}", which is not an integer`);
    }
    yield values;
  }
}

/**
 * Copies the file `<name>.csv` to the temporary table `fdc_<name>`, with ids as integers and other
 * columns as text. The table stays empty when the archive lacks an optional file. Returns the row count.
 */
export async function loadTable(
  client: pg.ClientBase,
  archive: ZipArchive,
  name: FdcTableName,
  { isOptional = false } = {},
): Promise<number> {
  const { required, optional = [] }: FdcTable = FDC_TABLES[name];
  const columns = [...required, ...optional];
  const definitions = columns.map(
    (column) => `${column} ${isIdColumn(column) ? "integer" : "text"}`,
  );
  await client.query(`CREATE TEMPORARY TABLE fdc_${name} (${definitions.join(", ")})`);
  if (isOptional && !archive.hasEntry(`${name}.csv`)) return 0;

  const rows = readRows(archive, name, columns.filter(isIdColumn));
  const rowCount = await insertRows(client, `fdc_${name}`, rows);
  await client.query(`ANALYZE fdc_${name}`);
  return rowCount;
}
