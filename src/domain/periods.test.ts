import * as fc from "fast-check";

import { arbitraryDate, PROPERTY_OPTIONS, setTimeZone, TIME_ZONES } from "@test/helpers/timeZones";

import { addDays } from "./dates";
import {
  getPeriodRange,
  getPreviousPeriodRange,
  listBucketRanges,
  listDates,
  PERIODS,
} from "./periods";

it("lists 25 to 31 March once each across Berlin's clock change", () => {
  setTimeZone("Europe/Berlin");

  expect(listDates(getPeriodRange("week", "2026-03-31"))).toEqual(
    [25, 26, 27, 28, 29, 30, 31].map((day) => `2026-03-${day}`),
  );
});

it.each([
  ["week", "2027-01-03"],
  ["month", "2026-12-11"],
  ["year", "2026-01-10"],
])("starts the %s that ends on 2027-01-09 on %s", (period, start) => {
  expect(getPeriodRange(period, "2027-01-09")).toEqual({ start, end: "2027-01-09" });
});

it("ends the previous period on the day before the period starts", () => {
  expect(getPreviousPeriodRange("week", "2027-01-09")).toEqual({
    start: "2026-12-27",
    end: "2027-01-02",
  });
});

it("splits the year into calendar months", () => {
  const ranges = listBucketRanges("year", "2027-01-09");

  expect(ranges).toHaveLength(13);
  expect(ranges.slice(0, 2)).toEqual([
    { start: "2026-01-10", end: "2026-01-31" },
    { start: "2026-02-01", end: "2026-02-28" },
  ]);
});

it.each(TIME_ZONES)("puts each day of a period in exactly one bucket in %s", (timeZone) => {
  setTimeZone(timeZone);
  const dayCounts = { week: 7, month: 30, year: 365 };

  fc.assert(
    fc.property(fc.constantFrom(...PERIODS), arbitraryDate, (period, today) => {
      const expectedDates = Array.from({ length: dayCounts[period] }, (_, index) =>
        addDays(today, -index),
      ).reverse();

      expect(listBucketRanges(period, today).flatMap(listDates)).toEqual(expectedDates);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
});
