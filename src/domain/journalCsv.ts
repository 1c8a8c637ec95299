import { unparse } from "papaparse";

import type { LocalDate } from "./dates";
import { SLOTS, type Entry } from "./entry";
import { toGrams } from "./fiber";
import { computeComfortScore, type CheckIn, type StoolLog } from "./gutRecords";
import { isFiberUnknown } from "./portion";
import { getLoggedClockTime } from "./stoolTime";

export const CSV_COLUMNS = [
  "date",
  "type",
  "slot",
  "name",
  "brand",
  "serving",
  "count",
  "fiber_g",
  "time",
  "bristol_type",
  "gas",
  "bloating",
  "energy",
  "comfort_score",
  "note",
] as const;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Papa Parse's default pattern misses a cell that has a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

type CsvRow = { date: LocalDate } & Partial<
  Record<(typeof CSV_COLUMNS)[number], string | number | null>
>;

function toEntryRow(entry: Entry): CsvRow {
  return {
    date: entry.date,
    type: "food",
    slot: entry.slot,
    name: entry.label,
    brand: entry.brand,
    serving: entry.serving.label,
    count: entry.count,
    fiber_g: isFiberUnknown(entry) ? null : toGrams(entry.fiberMg),
  };
}

function toStoolRow(stoolLog: StoolLog): CsvRow {
  const { date, bristolType, note } = stoolLog;
  const time = getLoggedClockTime(stoolLog).toISOString().slice(11, 16);
  return { date, type: "stool", time, bristol_type: bristolType, note };
}

function toCheckInRow(checkIn: CheckIn): CsvRow {
  return { ...checkIn, type: "check-in", comfort_score: computeComfortScore(checkIn) };
}

export interface DailyRecords {
  entries: Entry[];
  stoolLogs: StoolLog[];
  checkIns: CheckIn[];
}

/**
 * Returns one row per record, oldest day first. A day lists its entries by slot, then its stools,
 * then its check-in. Records of one slot, and stools, keep the order in which they are given.
 */
export function formatJournalCsv({ entries, stoolLogs, checkIns }: DailyRecords): string {
  const rows = [
    ...SLOTS.flatMap((slot) => entries.filter((entry) => entry.slot === slot)).map(toEntryRow),
    ...stoolLogs.map(toStoolRow),
    ...checkIns.map(toCheckInRow),
  ].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  const csv = unparse({ fields: [...CSV_COLUMNS], data: rows }, { escapeFormulae: FORMULA_PREFIX });
  return BYTE_ORDER_MARK + csv;
}
