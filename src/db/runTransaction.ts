import type { SqlConnection } from "./SqlConnection";

/** Runs `task` in a transaction, which is rolled back when `task` or the commit fails. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await task(connection);
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
