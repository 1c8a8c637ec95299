import { format } from "date-fns/format";

import { addDays, toLocalNoon, type LocalDate } from "./dates";

function createFormatter(pattern: string) {
  return (date: LocalDate) => format(toLocalNoon(date), pattern);
}

/** "Sat, Jan 9" */
export const formatShortDate = createFormatter("EEE, MMM d");
/** "Saturday, January 9" */
export const formatLongDate = createFormatter("EEEE, MMMM d");
/** "Jan 9" */
export const formatMonthDay = createFormatter("MMM d");
/** "Jan 9, 2027" */
export const formatDateWithYear = createFormatter("MMM d, yyyy");

/** Returns "Today", "Yesterday" or the weekday. */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return "Today";
  return date === addDays(today, -1) ? "Yesterday" : format(toLocalNoon(date), "EEEE");
}
