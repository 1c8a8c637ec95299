import { addDays, type LocalDate } from "@/domain/dates";

import type { SqlConnection } from "../SqlConnection";

import { listEntries } from "./entries";
import { countStreakDays } from "./streak";

export type DayOverview = Awaited<ReturnType<typeof loadDayOverview>>;

export async function loadDayOverview(
  connection: SqlConnection,
  date: LocalDate,
  today: LocalDate,
) {
  const [entries, previousDayEntries, streakDayCount] = await Promise.all([
    listEntries(connection, date),
    listEntries(connection, addDays(date, -1)),
    countStreakDays(connection, today),
  ]);
  return { date, entries, previousDayEntries, streakDayCount };
}
