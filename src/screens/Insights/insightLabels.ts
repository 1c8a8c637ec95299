import { format } from "date-fns/format";

import { toLocalNoon, type LocalDate } from "@/domain/dates";
import { formatMonthDay, formatShortDate } from "@/domain/formatDate";
import type { EatenFood } from "@/domain/history";
import type { DateRange, Period } from "@/domain/periods";

export const PERIOD_LABELS: Record<Period, string> = {
  week: "7 days",
  month: "1 month",
  year: "1 year",
};

/** Every `interval`th column has a label, counted back from the last. */
const AXIS_LABELS: Record<Period, { pattern: string; interval: number }> = {
  week: { pattern: "EEE", interval: 1 },
  month: { pattern: "MMM d", interval: 7 },
  year: { pattern: "MMM", interval: 2 },
};

function formatMonthYear(date: LocalDate): string {
  return format(toLocalNoon(date), "MMM yyyy");
}

/** Returns "Jan 3 – 9", "Dec 11 – Jan 9" or "since Jan 2026". */
export function formatPeriodRange(period: Period, { start, end }: DateRange): string {
  if (period === "year") return `since ${formatMonthYear(start)}`;
  const isOneMonth = formatMonthYear(start) === formatMonthYear(end);
  return `${formatMonthDay(start)} – ${isOneMonth ? toLocalNoon(end).getDate() : formatMonthDay(end)}`;
}

/** Returns "Sat, Jan 9" for a day and "Jan 2027" for a month. */
export function formatBucketName(period: Period, { end }: DateRange): string {
  return period === "year" ? formatMonthYear(end) : formatShortDate(end);
}

/** Returns one label for each bucket; most are empty when the columns are narrow. */
export function listAxisLabels(period: Period, buckets: readonly DateRange[]): string[] {
  const { pattern, interval } = AXIS_LABELS[period];
  return buckets.map(({ end }, index) =>
    (buckets.length - 1 - index) % interval === 0 ? format(toLocalNoon(end), pattern) : "",
  );
}

export function formatEatenFood({ label, brand }: EatenFood): string {
  return brand === null ? label : `${label} (${brand})`;
}
