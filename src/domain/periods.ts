import { addDays, countDaysBetween, type LocalDate } from "./dates";

export const PERIODS = ["week", "month", "year"] as const;
export type Period = (typeof PERIODS)[number];

export const FREE_PERIOD: Period = "week";
export const PERIOD_DAY_COUNTS: Record<Period, number> = { week: 7, month: 30, year: 365 };

/** Both ends are included. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** Returns the days of `period` that end with `end`. */
export function getPeriodRange(period: Period, end: LocalDate): DateRange {
  return { start: addDays(end, 1 - PERIOD_DAY_COUNTS[period]), end };
}

/** Returns the days of `period` just before the ones that end with `end`. */
export function getPreviousPeriodRange(period: Period, end: LocalDate): DateRange {
  return getPeriodRange(period, addDays(end, -PERIOD_DAY_COUNTS[period]));
}

export function listDates({ start, end }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(start, end) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}

export function filterByRange<Item extends { date: LocalDate }>(
  items: readonly Item[],
  { start, end }: DateRange,
): Item[] {
  return items.filter(({ date }) => date >= start && date <= end);
}

/** Returns the columns of the period's charts: calendar months for the year, otherwise days. */
export function listBucketRanges(period: Period, end: LocalDate): DateRange[] {
  const rangesByKey = new Map<string, DateRange>();
  for (const date of listDates(getPeriodRange(period, end))) {
    const key = period === "year" ? date.slice(0, "YYYY-MM".length) : date;
    rangesByKey.set(key, { start: rangesByKey.get(key)?.start ?? date, end: date });
  }
  return [...rangesByKey.values()];
}
