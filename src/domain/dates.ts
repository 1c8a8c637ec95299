import { z } from "zod";

/** A calendar date as `YYYY-MM-DD`, without a time zone. String order is date order. */
export type LocalDate = string;

export const localDateSchema = z.iso.date();
/** An instant as ISO 8601 in UTC. String order is time order. */
export const instantSchema = z.iso.datetime();

const MS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return new Date(utcMidnight).toISOString().slice(0, 10);
}

/** Returns noon of `date` in the device's time zone. No clock change skips noon. */
export function toLocalNoon(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the number of calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}

export function getMsUntilNextDay(now: Date): number {
  const nextMidnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  return nextMidnight.getTime() - now.getTime();
}
