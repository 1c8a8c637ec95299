import "@test/native/mockNativeModules";

import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import { version } from "@assets/catalog/version.json";
import { mockCatalogAsset } from "@test/native/mockCatalogAsset";

import { openBundledCatalog } from "./databases";

const CATALOG_NAME = `catalog-${version}.db`;
const directory = new Directory(Paths.document, "SQLite");

afterEach(() => directory.delete());

async function createFiles(names) {
  directory.create();
  for (const name of names) await new File(directory, name).write("existing");
}

it("copies the bundled catalog on the first launch and opens the copy", async () => {
  await mockCatalogAsset("bundled");

  await openBundledCatalog();

  expect(await new File(directory, CATALOG_NAME).text()).toBe("bundled");
  expect(openDatabaseAsync).toHaveBeenLastCalledWith(CATALOG_NAME);
});

it("does not copy an installed catalog again", async () => {
  const downloadAsset = await mockCatalogAsset();
  await createFiles([CATALOG_NAME]);

  await openBundledCatalog();

  expect(downloadAsset).not.toHaveBeenCalled();
});

it("deletes older and interrupted copies, and keeps the journal", async () => {
  await mockCatalogAsset();
  await createFiles(["catalog-old.db", `${CATALOG_NAME}.partial`, "journal.db", "journal.db-wal"]);

  await openBundledCatalog();

  const names = directory.list().map((entry) => entry.name);
  expect(names.sort()).toEqual([CATALOG_NAME, "journal.db", "journal.db-wal"]);
});
