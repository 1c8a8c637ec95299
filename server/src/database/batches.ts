import type pg from "pg";

/** The number of rows that an import holds in memory at a time. */
const BATCH_SIZE = 2000;

/** Inserts `rows`, whose keys are column names, into `table`. Returns the row count. */
export async function insertRows(
  client: pg.ClientBase,
  table: string,
  rows: AsyncIterable<object> | Iterable<object>,
): Promise<number> {
  const sql = `INSERT INTO ${table} SELECT * FROM jsonb_populate_recordset(NULL::${table}, $1)`;
  let batch: object[] = [];
  let rowCount = 0;
  for await (const row of rows) {
    rowCount += 1;
    if (batch.push(row) === BATCH_SIZE) {
      await client.query(sql, [JSON.stringify(batch)]);
      batch = [];
    }
  }
  await client.query(sql, [JSON.stringify(batch)]);
  return rowCount;
}

/** Yields the rows of the query `sql` through a cursor. `client` must be in a transaction. */
export async function* selectRows<Row extends pg.QueryResultRow>(
  client: pg.ClientBase,
  sql: string,
): AsyncGenerator<Row> {
  await client.query(`DECLARE selected_rows NO SCROLL CURSOR FOR ${sql}`);
  let rows: Row[];
  do {
    ({ rows } = await client.query<Row>(`FETCH ${BATCH_SIZE} FROM selected_rows`));
    yield* rows;
  } while (rows.length === BATCH_SIZE);
  await client.query("CLOSE selected_rows");
}
