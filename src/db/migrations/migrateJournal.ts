import { runTransaction } from "../runTransaction";
import type { SqlConnection } from "../SqlConnection";

import { MIGRATIONS } from ".";

export class NewerJournalError extends Error {}

/** Applies each pending migration in its own transaction. */
export async function migrateJournal(connection: SqlConnection, migrations = MIGRATIONS) {
  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerJournalError(
      `journal schema version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, () =>
      connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
