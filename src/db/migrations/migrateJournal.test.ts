import { openNodeConnection } from "@dev/node/openNodeConnection";

import { migrateJournal, NewerJournalError } from "./migrateJournal";

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
const ADD_COLUMN = "ALTER TABLE notes ADD COLUMN tag TEXT";
const FAIL_HALFWAY = `DELETE FROM notes; ${ADD_COLUMN}; SELECT * FROM missingTable`;

async function openMigratedConnection(migrations) {
  const connection = openNodeConnection();
  await migrateJournal(connection, migrations);
  return connection;
}

async function readState(connection) {
  const [{ user_version: version }] = await connection.getAllAsync("PRAGMA user_version", []);
  return { version, notes: await connection.getAllAsync("SELECT * FROM notes", []) };
}

it("applies only the pending migrations", async () => {
  const connection = await openMigratedConnection([CREATE_NOTES]);

  await migrateJournal(connection, [CREATE_NOTES, ADD_COLUMN]);

  expect(await readState(connection)).toEqual({ version: 2, notes: [{ text: "kept", tag: null }] });
});

it("leaves the data, schema and version whole when a migration fails halfway", async () => {
  const connection = await openMigratedConnection([CREATE_NOTES]);

  const migration = migrateJournal(connection, [CREATE_NOTES, FAIL_HALFWAY]);

  await expect(migration).rejects.toMatchObject({ message: "no such table: missingTable" });
  expect(await readState(connection)).toEqual({ version: 1, notes: [{ text: "kept" }] });
});

it("refuses a journal of a later schema version", async () => {
  const connection = await openMigratedConnection([CREATE_NOTES, ADD_COLUMN]);

  await expect(migrateJournal(connection, [CREATE_NOTES])).rejects.toThrow(NewerJournalError);
});
