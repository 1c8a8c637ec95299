import { DatabaseSync } from "node:sqlite";

import type { SqlConnection, SqlValue } from "@/db/SqlConnection";

/** Opens a real SQLite database under Node, for tests and benchmarks. */
export function openNodeConnection(path = ":memory:", { readOnly = false } = {}): SqlConnection {
  const database = new DatabaseSync(path, { readOnly });
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, params) {
      return database.prepare(sql).run(...params);
    },
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      // node:sqlite returns rows without a prototype; expo-sqlite returns plain objects.
      const rows = database.prepare(sql).all(...params);
      return Array.from(rows, (row) => ({ ...row }) as Row);
    },
    async closeAsync() {
      database.close();
    },
  };
}
