import { readFileSync } from "node:fs";
import path from "node:path";

import { parseBackup } from "@/domain/backup";
import { openNodeConnection } from "@dev/node/openNodeConnection";
import { createTestJournal } from "@test/helpers/databases";

import { prepareJournal } from "./Journal";
import { findEntitlement } from "./repositories/entitlement";
import { readBackupTables, replaceBackupTables } from "./repositories/wholeJournal";

// The fixtures stand for files on users' phones. Add one for each new version; never edit one.
function readFixture(name) {
  return readFileSync(path.join(__dirname, "../../test/fixtures", name), "utf8");
}

/** Both fixtures hold these records. A later version may add fields to them. */
const expectedTables = JSON.parse(readFixture("backup-v1.json")).tables;

async function openVersion1Journal() {
  const connection = openNodeConnection();
  await connection.execAsync(readFixture("journal-v1.sql"));
  return prepareJournal(connection);
}

it("restores every record of a version 1 backup", async () => {
  const { journal } = await createTestJournal();
  const { backup } = parseBackup(readFixture("backup-v1.json"));

  await journal.write((connection) => replaceBackupTables(connection, backup.tables));

  expect(await journal.read(readBackupTables)).toMatchObject(expectedTables);
});

it("opens every record of a version 1 journal", async () => {
  const journal = await openVersion1Journal();

  expect(await journal.read(readBackupTables)).toMatchObject(expectedTables);
});

it("keeps the cached entitlement of a version 1 journal", async () => {
  const journal = await openVersion1Journal();

  expect(await journal.read(findEntitlement)).toMatchObject({ isPro: true, productId: "yearly" });
});

it("migrates a version 1 journal to the schema of a new one", async () => {
  const readSchema = (connection) =>
    connection.getAllAsync("SELECT name, sql FROM sqlite_schema ORDER BY name", []);
  const migratedJournal = await openVersion1Journal();
  const { journal: newJournal } = await createTestJournal();

  expect(await migratedJournal.read(readSchema)).toEqual(await newJournal.read(readSchema));
});
