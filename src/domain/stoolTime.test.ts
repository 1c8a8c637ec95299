import * as fc from "fast-check";

import {
  arbitraryInstant,
  PROPERTY_OPTIONS,
  setTimeZone,
  TIME_ZONES,
} from "@test/helpers/timeZones";

import { toLocalDate } from "./dates";
import {
  changeStoolTime,
  createStoolTime,
  formatStoolTime,
  isFutureTime,
  toPickerValue,
} from "./stoolTime";

/** 00:30 on 2 May in Berlin, which is still 1 May in Los Angeles. */
const BERLIN_TIME = { date: "2026-05-02", at: "2026-05-01T22:30:00.000Z", utcOffsetMinutes: 120 };

it("stores the local date, the instant and the UTC offset", () => {
  setTimeZone("Europe/Berlin");

  expect(createStoolTime("2026-05-02", new Date(2026, 4, 2, 0, 30))).toEqual(BERLIN_TIME);
});

it("uses the offset in force on an earlier date", () => {
  setTimeZone("Europe/Berlin");

  expect(createStoolTime("2026-03-28", new Date(2026, 2, 30, 9, 0))).toEqual({
    date: "2026-03-28",
    at: "2026-03-28T08:00:00.000Z",
    utcOffsetMinutes: 60,
  });
});

it("takes the new offset when a change crosses a clock change", () => {
  setTimeZone("Europe/Berlin");
  const time = createStoolTime("2026-03-29", new Date(2026, 2, 29, 1, 0));

  expect(changeStoolTime(time, new Date(2026, 2, 29, 9, 0)).utcOffsetMinutes).toBe(120);
});

describe("after travel from Berlin to Los Angeles", () => {
  beforeEach(() => setTimeZone("America/Los_Angeles"));

  it("shows the time as it was logged", () => {
    expect(formatStoolTime(BERLIN_TIME)).toMatch(/^(12|0?0):30/);
  });

  it("opens the picker on the logged date and time", () => {
    expect(toPickerValue(BERLIN_TIME)).toEqual(new Date(2026, 4, 2, 0, 30));
  });

  it("keeps the date and the offset when the time changes", () => {
    expect(changeStoolTime(BERLIN_TIME, new Date(2026, 4, 2, 8, 0))).toEqual({
      ...BERLIN_TIME,
      at: "2026-05-02T06:00:00.000Z",
    });
  });
});

it.each(TIME_ZONES)("never places the current time in the future in %s", (timeZone) => {
  setTimeZone(timeZone);

  fc.assert(
    fc.property(arbitraryInstant, (now) => {
      expect(isFutureTime(createStoolTime(toLocalDate(now), now), now)).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});
