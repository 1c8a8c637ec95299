import pg from "pg";

// Both functions keep one query in flight, so that Node and PostgreSQL work at the same time.
// That needs a client in pipeline mode, as `withClient` provides.

/** The number of rows in one query, which bounds an import's memory. */
const BATCH_SIZE = 1000;
const IN_FAILED_TRANSACTION = "25P02";

/** Sends a query whose result is awaited later, so its failure is not an unhandled rejection. */
function sendQuery<Row extends pg.QueryResultRow>(
  client: pg.ClientBase,
  sql: string,
  values?: unknown[],
): Promise<pg.QueryResult<Row>> {
  const result = client.query<Row>(sql, values);
  result.catch(() => {});
  return result;
}

/** Inserts `rows`, whose keys are column names, into `table`. Returns the row count. */
export async function insertRows(
  client: pg.ClientBase,
  table: string,
  rows: AsyncIterable<object> | Iterable<object>,
): Promise<number> {
  const sql = `INSERT INTO ${table} SELECT * FROM jsonb_populate_recordset(NULL::${table}, $1)`;
  let pendingInsert: Promise<unknown> | undefined;
  let batch: object[] = [];
  let rowCount = 0;

  async function flushBatch() {
    const previousInsert = pendingInsert;
    pendingInsert = sendQuery(client, sql, [JSON.stringify(batch)]);
    batch = [];
    await previousInsert;
  }

  try {
    for await (const row of rows) {
      rowCount += 1;
      if (batch.push(row) === BATCH_SIZE) await flushBatch();
    }
  } catch (error) {
    // A cursor behind `rows` fails too after an insert has failed. The insert has the cause.
    if (error instanceof pg.DatabaseError && error.code === IN_FAILED_TRANSACTION) {
      await pendingInsert;
    }
    throw error;
  }
  await flushBatch();
  await pendingInsert;
  return rowCount;
}

/** Yields the rows of the query `sql` through a cursor. `client` must be in a transaction. */
export async function* selectRows<Row extends pg.QueryResultRow>(
  client: pg.ClientBase,
  sql: string,
): AsyncGenerator<Row> {
  await client.query(`DECLARE selected_rows NO SCROLL CURSOR FOR ${sql}`);
  const fetchBatch = () => sendQuery<Row>(client, `FETCH ${BATCH_SIZE} FROM selected_rows`);
  let pendingFetch = fetchBatch();
  for (;;) {
    const { rows } = await pendingFetch;
    if (rows.length === 0) break;
    pendingFetch = fetchBatch();
    for (const row of rows) yield row;
  }
  await client.query("CLOSE selected_rows");
}
