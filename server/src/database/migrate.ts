import { readdir } from "node:fs/promises";
import { parse } from "node:path";
import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import type pg from "pg";
import { withClient } from "./withClient.ts";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Returns whether a migration has yet to be applied. Unlike the runner, it only reads. */
export async function hasPendingMigrations(client: pg.ClientBase): Promise<boolean> {
  const table = await client.query("SELECT WHERE to_regclass('migrations') IS NOT NULL");
  if (table.rowCount === 0) return true;

  const { rows } = await client.query<{ name: string }>("SELECT name FROM migrations");
  const appliedNames = new Set(rows.map((row) => row.name));
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames.some((fileName) => !appliedNames.has(parse(fileName).name));
}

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
