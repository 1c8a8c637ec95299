import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import catalogInfo from "@assets/catalog/version.json";

import type { SqlConnection } from "@/db/SqlConnection";

const CATALOG_PREFIX = "catalog-";
const CATALOG_NAME = `${CATALOG_PREFIX}${catalogInfo.version}.db`;

/** expo-sqlite's default directory, which plugins/withBackupExclusion.ts keeps out of backups. */
const databaseDirectory = new Directory(Paths.document, "SQLite");

/** Copies the bundled catalog out of the app, and deletes the copies of earlier versions. */
async function installCatalog(): Promise<void> {
  databaseDirectory.create({ idempotent: true });
  for (const entry of databaseDirectory.list()) {
    if (entry.name.startsWith(CATALOG_PREFIX)) entry.delete();
  }

  const asset = await Asset.fromModule(require("@assets/catalog/catalog.db")).downloadAsync();
  if (asset.localUri === null) throw new Error("The catalog asset has no local file");
  // The final name appears only after the copy completes, so an interrupted one is repeated.
  const partialCopy = new File(databaseDirectory, `${CATALOG_NAME}.partial`);
  await new File(asset.localUri).copy(partialCopy);
  partialCopy.rename(CATALOG_NAME);
}

export async function openBundledCatalog(): Promise<SqlConnection> {
  if (!new File(databaseDirectory, CATALOG_NAME).exists) await installCatalog();
  return openDatabaseAsync(CATALOG_NAME);
}

export function openJournal(): Promise<SqlConnection> {
  return openDatabaseAsync("journal.db");
}
