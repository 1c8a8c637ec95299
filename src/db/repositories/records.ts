import type { z } from "zod";

import { TABLES, type TableName } from "../schemas/tables";
import type { SqlConnection, SqlValue } from "../SqlConnection";

export type TableRecord<Name extends TableName> = z.output<(typeof TABLES)[Name]>;

/** Keeps the parameters of one statement below SQLite's limit of 32,766. */
const ROWS_PER_STATEMENT = 500;

/** Returns the validated records of `table`. `clauses` is SQL; values belong in `params`. */
export async function selectRecords<Name extends TableName>(
  connection: SqlConnection,
  table: Name,
  clauses = "",
  params: SqlValue[] = [],
): Promise<TableRecord<Name>[]> {
  const rows = await connection.getAllAsync(`SELECT * FROM ${table} ${clauses}`, params);
  return rows.map((row) => TABLES[table].parse(row) as TableRecord<Name>);
}

/** Validates and stores `records`. A record replaces the row that has its key. */
export async function upsertRecords<Name extends TableName>(
  connection: SqlConnection,
  table: Name,
  records: readonly TableRecord<Name>[],
): Promise<void> {
  const codec: z.ZodType = TABLES[table];
  const columns = Object.keys(TABLES[table].shape);
  const rowPlaceholders = `(${columns.map(() => "?").join(",")})`;

  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const rows = records
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((record) => codec.encode(record) as Record<string, SqlValue>);
    await connection.runAsync(
      `INSERT OR REPLACE INTO ${table} (${columns.join(",")})
       VALUES ${rows.map(() => rowPlaceholders).join(",")}`,
      rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

export async function clearTables(connection: SqlConnection, tables: readonly TableName[]) {
  await connection.execAsync(tables.map((table) => `DELETE FROM ${table};`).join(""));
}
