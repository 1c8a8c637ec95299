import { hash } from "node:crypto";
import { readSr28Foods } from "@understory/catalog/usda";
import type pg from "pg";
import { hasPendingMigrations, migrateDatabase } from "../database/migrate.ts";
import { withClient } from "../database/withClient.ts";
import { SEARCH_INDEX_VERSION } from "../search/index.ts";
import { runImport } from "./runImport.ts";
import { stageRecords } from "./stageRecords.ts";

async function isReadOnly(client: pg.ClientBase): Promise<boolean> {
  const { rowCount } = await client.query(
    "SELECT WHERE current_setting('transaction_read_only')::boolean",
  );
  return rowCount === 1;
}

/** Imports the foods that the phone bundles, unless they and the search index are current. */
async function importBaseFoods(client: pg.ClientBase, databaseUrl: string): Promise<void> {
  const foods = readSr28Foods();
  const label = `sr28 ${hash("sha256", JSON.stringify([SEARCH_INDEX_VERSION, foods]))}`;
  const { rows } = await client.query<{ label: string }>(
    "SELECT label FROM imports WHERE label LIKE 'sr28 %' ORDER BY id DESC LIMIT 1",
  );
  if (rows[0]?.label === label) return;

  const records = foods.map((food) => ({ food, dataset: "sr28" as const }));
  await runImport({ databaseUrl, label, load: (context) => stageRecords(context, records) });
}

/**
 * Migrates the database and loads the base USDA foods. It writes nothing to a database that is
 * current or read-only, and several processes may call it at once.
 */
export function prepareCatalog(databaseUrl: string): Promise<void> {
  return withClient(databaseUrl, async (client) => {
    const needsMigration = await hasPendingMigrations(client);
    if (await isReadOnly(client)) {
      if (!needsMigration) return;
      throw new Error(
        "The database at DATABASE_URL is read-only and has pending migrations. " +
          "Start an instance on the primary first.",
      );
    }
    if (needsMigration) await migrateDatabase(databaseUrl);
    await importBaseFoods(client, databaseUrl);
  });
}
