import type { z } from "zod";

import type { LocalDate } from "@/domain/dates";
import {
  datedLevelsSchema,
  datedStoolSchema,
  dayTotalSchema,
  eatenFoodSchema,
  type DayRecords,
  type History,
} from "@/domain/history";
import type { PeriodHistory } from "@/domain/insights";
import { PATTERN_PERIOD } from "@/domain/patterns";
import {
  filterByRange,
  getPeriodRange,
  getPreviousPeriodRange,
  type DateRange,
  type Period,
} from "@/domain/periods";

import { createJsonColumn } from "../schemas/columns";
import type { SqlConnection } from "../SqlConnection";

const eatenFoodRowSchema = eatenFoodSchema.extend({
  dates: createJsonColumn(eatenFoodSchema.shape.dates),
});

const DAY_TOTALS_SQL = `
  SELECT date, sum(fiberMg) AS fiberMg FROM entries WHERE date BETWEEN ? AND ? GROUP BY date`;
const CHECK_INS_SQL = "SELECT date, gas, bloating, energy FROM checkIns WHERE date BETWEEN ? AND ?";
const STOOLS_SQL = "SELECT date, bristolType FROM stoolLogs WHERE date BETWEEN ? AND ? ORDER BY at";

// With max(), SQLite takes `label` and `brand` from the row that has the maximum.
const EATEN_FOODS_SQL = `
  WITH rangeEntries AS NOT MATERIALIZED (SELECT * FROM entries WHERE date BETWEEN ? AND ?),
  portions AS (
    SELECT date, createdAt, foodId, label, brand, fiberMg FROM rangeEntries WHERE mealId IS NULL
    UNION ALL
    SELECT date, createdAt, value ->> 'foodId', value ->> 'label', value ->> 'brand',
      count * (value ->> 'count') * ifnull(value ->> '$.serving.fiberG', 0) * 1000
    FROM rangeEntries, json_each(ingredients) WHERE mealId IS NOT NULL
  )
  SELECT foodId, label, brand, max(createdAt), sum(fiberMg) AS fiberMg,
    json_group_array(DISTINCT date) AS dates
  FROM portions WHERE foodId IS NOT NULL GROUP BY foodId`;

async function selectInRange<Schema extends z.ZodType>(
  connection: SqlConnection,
  sql: string,
  { start, end }: DateRange,
  rowSchema: Schema,
) {
  const rows = await connection.getAllAsync(sql, [start, end]);
  return rows.map((row) => rowSchema.parse(row));
}

async function readDayRecords(connection: SqlConnection, range: DateRange): Promise<DayRecords> {
  return {
    dayTotals: await selectInRange(connection, DAY_TOTALS_SQL, range, dayTotalSchema),
    checkIns: await selectInRange(connection, CHECK_INS_SQL, range, datedLevelsSchema),
    stools: await selectInRange(connection, STOOLS_SQL, range, datedStoolSchema),
  };
}

function listEatenFoods(connection: SqlConnection, range: DateRange) {
  return selectInRange(connection, EATEN_FOODS_SQL, range, eatenFoodRowSchema);
}

export interface HistoryRequest {
  period: Period;
  today: LocalDate;
  hasPatterns: boolean;
}

/** Reads each row once for both analyses. Without `hasPatterns`, `patternHistory` is `null`. */
export async function readHistories(
  connection: SqlConnection,
  { period, today, hasPatterns }: HistoryRequest,
): Promise<{ periodHistory: PeriodHistory; patternHistory: History | null }> {
  const patternRange = getPeriodRange(PATTERN_PERIOD, today);
  const { start: previousStart } = getPreviousPeriodRange(period, today);
  const start =
    hasPatterns && patternRange.start < previousStart ? patternRange.start : previousStart;
  const records = await readDayRecords(connection, { start, end: today });
  const foods = await listEatenFoods(connection, getPeriodRange(period, today));
  const periodHistory = { ...records, foods, period, today };
  if (!hasPatterns) return { periodHistory, patternHistory: null };

  const patternHistory = {
    dayTotals: filterByRange(records.dayTotals, patternRange),
    checkIns: filterByRange(records.checkIns, patternRange),
    stools: filterByRange(records.stools, patternRange),
    foods: period === PATTERN_PERIOD ? foods : await listEatenFoods(connection, patternRange),
  };
  return { periodHistory, patternHistory };
}
