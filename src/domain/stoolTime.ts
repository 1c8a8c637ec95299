import { toLocalNoon, type LocalDate } from "./dates";
import type { StoolLog } from "./gutRecords";

const MS_PER_MINUTE = 60_000;

export type StoolTime = Pick<StoolLog, "date" | "at" | "utcOffsetMinutes">;

function getUtcOffsetMinutes(instant: Date): number {
  // Subtraction avoids the -0 that negation gives in UTC.
  return 0 - instant.getTimezoneOffset();
}

/** Returns a date whose UTC fields are the clock time where the stool was logged. */
export function getLoggedClockTime({ at, utcOffsetMinutes }: StoolTime): Date {
  return new Date(Date.parse(at) + utcOffsetMinutes * MS_PER_MINUTE);
}

function createLocalInstant(date: LocalDate, hours: number, minutes: number): Date {
  const instant = toLocalNoon(date);
  instant.setHours(hours, minutes);
  return instant;
}

/** Returns the hour and minute of `clockTime` on `date`, in the device's time zone. */
export function createStoolTime(date: LocalDate, clockTime: Date): StoolTime {
  const instant = createLocalInstant(date, clockTime.getHours(), clockTime.getMinutes());
  return { date, at: instant.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(instant) };
}

/** Moves `time` to the hour and minute of `clockTime`. A stool logged elsewhere keeps its offset. */
export function changeStoolTime(time: StoolTime, clockTime: Date): StoolTime {
  const { date, utcOffsetMinutes } = time;
  if (utcOffsetMinutes === getUtcOffsetMinutes(new Date(time.at))) {
    return createStoolTime(date, clockTime);
  }
  const utcMinutes = clockTime.getHours() * 60 + clockTime.getMinutes() - utcOffsetMinutes;
  const at = new Date(Date.parse(date) + utcMinutes * MS_PER_MINUTE).toISOString();
  return { date, at, utcOffsetMinutes };
}

/** Returns the logged date and clock time in the device's time zone, for a time picker. */
export function toPickerValue(time: StoolTime): Date {
  const clockTime = getLoggedClockTime(time);
  return createLocalInstant(time.date, clockTime.getUTCHours(), clockTime.getUTCMinutes());
}

export function isFutureTime({ at }: StoolTime, now: Date): boolean {
  return Date.parse(at) > now.getTime();
}

/** Returns the clock time where the stool was logged, in the device's locale: "8:10 AM". */
export function formatStoolTime(time: StoolTime): string {
  return getLoggedClockTime(time).toLocaleTimeString(undefined, {
    hour: "numeric",
    minute: "2-digit",
    timeZone: "UTC",
  });
}
