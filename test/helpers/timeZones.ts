import { runInThisContext } from "node:vm";

import * as fc from "fast-check";

/** Daylight saving in both hemispheres, at midnight and by 30 minutes, and the extreme offsets. */
export const TIME_ZONES = [
  "UTC",
  "America/New_York",
  "America/Santiago",
  "Europe/Berlin",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };

export const arbitraryInstant = fc
  .integer({ min: Date.UTC(2020, 0, 1), max: Date.UTC(2035, 0, 1) })
  .map((milliseconds) => new Date(milliseconds));
export const arbitraryDate = arbitraryInstant.map((instant) => instant.toISOString().slice(0, 10));

// A test gets a copy of `process.env`, and only the original changes the time zone of `Date`.
const environment = runInThisContext("process.env");
const originalTimeZone = environment.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete environment.TZ;
  else environment.TZ = originalTimeZone;
});

/** Sets the device's time zone until the test ends. */
export function setTimeZone(timeZone) {
  environment.TZ = timeZone;
}
