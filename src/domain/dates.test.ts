import * as fc from "fast-check";

import {
  arbitraryDate,
  arbitraryInstant,
  PROPERTY_OPTIONS,
  setTimeZone,
  TIME_ZONES,
} from "@test/helpers/timeZones";

import { addDays, countDaysBetween, getMsUntilNextDay, toLocalDate, toLocalNoon } from "./dates";

const arbitraryDayCount = fc.integer({ min: -2000, max: 2000 });

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it("gives the calendar date that Intl gives", () => {
    const isoFormat = new Intl.DateTimeFormat("sv-SE", { timeZone });

    fc.assert(
      fc.property(arbitraryInstant, (instant) => {
        expect(toLocalDate(instant)).toBe(isoFormat.format(instant));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("keeps a date through its local noon", () => {
    fc.assert(
      fc.property(arbitraryDate, (date) => {
        expect(toLocalDate(toLocalNoon(date))).toBe(date);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("adds days as the local calendar does", () => {
    fc.assert(
      fc.property(arbitraryDate, arbitraryDayCount, (date, dayCount) => {
        const expectedNoon = toLocalNoon(date);
        expectedNoon.setDate(expectedNoon.getDate() + dayCount);

        expect(addDays(date, dayCount)).toBe(toLocalDate(expectedNoon));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("counts the days that were added", () => {
    fc.assert(
      fc.property(arbitraryDate, arbitraryDayCount, (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("finds the first millisecond of the next day", () => {
    fc.assert(
      fc.property(arbitraryInstant, (now) => {
        const nextDayMs = now.getTime() + getMsUntilNextDay(now);

        expect(toLocalDate(new Date(nextDayMs - 1))).toBe(toLocalDate(now));
        expect(toLocalDate(new Date(nextDayMs))).toBe(addDays(toLocalDate(now), 1));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  ["America/New_York", "2027-03-14T00:00:00", 23],
  ["America/New_York", "2027-11-07T00:00:00", 25],
  ["Australia/Lord_Howe", "2026-10-04T00:00:00", 23.5],
  ["America/Santiago", "2026-09-05T12:00:00", 12],
])("follows the clock change in %s after %s", (timeZone, localTime, expectedHours) => {
  setTimeZone(timeZone);

  expect(getMsUntilNextDay(new Date(localTime))).toBe(expectedHours * 3_600_000);
});

it("counts calendar days across a clock change", () => {
  setTimeZone("America/New_York");

  expect(countDaysBetween("2027-03-07", "2027-03-21")).toBe(14);
});
