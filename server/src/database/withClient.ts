import pg from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs `callback` on a dedicated connection. Closing it rolls back any open transaction. */
export async function withClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Lets an import send its next query while PostgreSQL still works on the previous one.
    pipeline: true,
  });
  // A lost connection also rejects the current or next query, which reports it.
  client.on("error", () => {});
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`, { cause });
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
