import type { LocalDate } from "@/domain/dates";
import type { Entry } from "@/domain/entry";

import type { SqlConnection } from "../SqlConnection";

import { selectRecords, upsertRecords } from "./records";

export function listEntries(connection: SqlConnection, date: LocalDate): Promise<Entry[]> {
  return selectRecords(connection, "entries", "WHERE date = ? ORDER BY createdAt, id", [date]);
}

export function saveEntries(connection: SqlConnection, entries: readonly Entry[]) {
  return upsertRecords(connection, "entries", entries);
}

export async function deleteEntries(connection: SqlConnection, entries: readonly Entry[]) {
  await connection.runAsync("DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(entries.map((entry) => entry.id)),
  ]);
}
