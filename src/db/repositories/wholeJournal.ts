import { BACKUP_TABLE_NAMES, type BackupTables, type RecordCounts } from "@/domain/backup";
import type { DailyRecords } from "@/domain/journalCsv";

import type { SqlConnection } from "../SqlConnection";

import { clearTables, selectRecords, upsertRecords } from "./records";

/** Returns every entry, stool log and check-in, each in the order of time. */
export async function listDailyRecords(connection: SqlConnection): Promise<DailyRecords> {
  return {
    entries: await selectRecords(connection, "entries", "ORDER BY date, createdAt, id"),
    stoolLogs: await selectRecords(connection, "stoolLogs", "ORDER BY date, at, id"),
    checkIns: await selectRecords(connection, "checkIns", "ORDER BY date"),
  };
}

export async function readBackupTables(connection: SqlConnection): Promise<BackupTables> {
  return {
    profile: await selectRecords(connection, "profile"),
    plans: await selectRecords(connection, "plans", "ORDER BY effectiveDate"),
    foods: await selectRecords(connection, "foods", "ORDER BY id"),
    meals: await selectRecords(connection, "meals", "ORDER BY id"),
    ...(await listDailyRecords(connection)),
  };
}

/** Replaces every table but the entitlement. Run it in one transaction. */
export async function replaceBackupTables(connection: SqlConnection, tables: BackupTables) {
  await clearTables(connection, BACKUP_TABLE_NAMES);
  for (const name of BACKUP_TABLE_NAMES) await upsertRecords(connection, name, tables[name]);
}

export async function countRecords(connection: SqlConnection): Promise<RecordCounts> {
  const columns = BACKUP_TABLE_NAMES.map((name) => `(SELECT count(*) FROM ${name}) AS ${name}`);
  const [counts] = await connection.getAllAsync<RecordCounts>(`SELECT ${columns.join(",")}`, []);
  if (!counts) throw new Error("the count query must return 1 row, returned 0");
  return counts;
}
