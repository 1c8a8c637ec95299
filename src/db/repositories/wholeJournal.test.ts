import * as fc from "fast-check";

import { parseBackup, serializeBackup } from "@/domain/backup";
import { arbitraryTables } from "@test/helpers/arbitraryTables";
import { buildBackup } from "@test/helpers/backups";
import { buildCheckIn, buildEntry, NOW } from "@test/helpers/builders";
import { createTestJournal, failNextWrite } from "@test/helpers/databases";

import { TABLE_NAMES } from "../schemas/tables";

import { clearTables } from "./records";
import { readBackupTables, replaceBackupTables } from "./wholeJournal";

const replaceTables = (journal, tables) =>
  journal.write((connection) => replaceBackupTables(connection, tables));

it("returns every record unchanged after a backup, delete all and restore", async () => {
  const { journal } = await createTestJournal();

  await fc.assert(
    fc.asyncProperty(arbitraryTables, async (tables) => {
      await replaceTables(journal, tables);

      const storedTables = await journal.read(readBackupTables);
      const text = serializeBackup({ createdAt: NOW.toISOString(), tables: storedTables });
      await journal.write((connection) => clearTables(connection, TABLE_NAMES));
      await replaceTables(journal, parseBackup(text).backup.tables);

      expect(await journal.read(readBackupTables)).toEqual(tables);
    }),
    { seed: 5, numRuns: 100 },
  );
});

it("backs up every table but the entitlement", async () => {
  const { journal } = await createTestJournal();

  const tables = await journal.read(readBackupTables);

  expect([...Object.keys(tables), "entitlement"].sort()).toEqual([...TABLE_NAMES].sort());
});

it("restores more records than one statement holds", async () => {
  const { journal } = await createTestJournal();
  const { tables } = buildBackup({ entries: Array.from({ length: 1001 }, () => buildEntry()) });

  await replaceTables(journal, tables);

  expect(await journal.read(readBackupTables)).toEqual(tables);
});

it("leaves the old journal whole when a restore fails at its last table", async () => {
  const { journal, connection } = await createTestJournal();
  const oldTables = buildBackup().tables;
  await replaceTables(journal, oldTables);
  failNextWrite(connection, "INTO checkIns");

  const restore = replaceTables(journal, buildBackup({ checkIns: [buildCheckIn()] }).tables);

  await expect(restore).rejects.toThrow("disk is full");
  expect(await journal.read(readBackupTables)).toEqual(oldTables);
});
