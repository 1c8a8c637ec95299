import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { withClient } from "./withClient.ts";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies the pending migrations. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withClient(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: () => {},
    }),
  );
}
