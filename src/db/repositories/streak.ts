import type { LocalDate } from "@/domain/dates";

import type { SqlConnection } from "../SqlConnection";

/**
 * Returns the number of consecutive days with an entry, stool log or check-in, counted back
 * from `today`, or from the day before while `today` is empty.
 */
export async function countStreakDays(connection: SqlConnection, today: LocalDate) {
  // The smallest index comes first, so a long streak reads the fewest pages.
  const createActivityTest = (day: string) => `(
    EXISTS (SELECT 1 FROM checkIns WHERE date = ${day})
    OR EXISTS (SELECT 1 FROM stoolLogs WHERE date = ${day})
    OR EXISTS (SELECT 1 FROM entries WHERE date = ${day})
  )`;
  // `days` runs back from yesterday and ends with the first empty day, which is not counted.
  const [row] = await connection.getAllAsync<{ dayCount: number }>(
    `WITH RECURSIVE days(day) AS (
       SELECT date(?, '-1 day')
       UNION ALL
       SELECT date(day, '-1 day') FROM days WHERE ${createActivityTest("day")}
     )
     SELECT (SELECT count(*) - 1 FROM days) + ${createActivityTest("today")} AS dayCount
     FROM (SELECT ? AS today)`,
    [today, today],
  );
  return row?.dayCount ?? 0;
}
