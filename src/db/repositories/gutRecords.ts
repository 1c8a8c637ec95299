import type { LocalDate } from "@/domain/dates";
import type { CheckIn, StoolLog } from "@/domain/gutRecords";

import type { SqlConnection } from "../SqlConnection";

import { selectRecords, upsertRecords } from "./records";

export function listStoolLogs(connection: SqlConnection, date: LocalDate): Promise<StoolLog[]> {
  return selectRecords(connection, "stoolLogs", "WHERE date = ? ORDER BY at, id", [date]);
}

export function saveStoolLog(connection: SqlConnection, stoolLog: StoolLog) {
  return upsertRecords(connection, "stoolLogs", [stoolLog]);
}

export async function deleteStoolLog(connection: SqlConnection, { id }: StoolLog) {
  await connection.runAsync("DELETE FROM stoolLogs WHERE id = ?", [id]);
}

export async function findCheckIn(connection: SqlConnection, date: LocalDate) {
  const [checkIn] = await selectRecords(connection, "checkIns", "WHERE date = ?", [date]);
  return checkIn ?? null;
}

/** Replaces the check-in of the same date. */
export function saveCheckIn(connection: SqlConnection, checkIn: CheckIn) {
  return upsertRecords(connection, "checkIns", [checkIn]);
}

export async function deleteCheckIn(connection: SqlConnection, { date }: CheckIn) {
  await connection.runAsync("DELETE FROM checkIns WHERE date = ?", [date]);
}
