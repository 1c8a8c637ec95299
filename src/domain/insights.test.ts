import { buildCheckIn, buildPlan, TODAY } from "@test/helpers/builders";

import { addDays } from "./dates";
import { computeInsights } from "./insights";

const PLAN = buildPlan({ effectiveDate: "2026-01-01" });

/** `totalsG` maps day offsets from today to the day's fiber. */
function computeTestInsights({ totalsG = {}, plans = [PLAN], ...overrides }) {
  const dayTotals = Object.entries(totalsG).map(([offset, totalG]) => ({
    date: addDays(TODAY, Number(offset)),
    fiberMg: Math.round(totalG * 1000),
  }));
  const history = { period: "week", today: TODAY, dayTotals, checkIns: [], stools: [], foods: [] };
  return computeInsights({ ...history, ...overrides }, plans);
}

it("counts days in range among the logged days, with both limits included", () => {
  const { current } = computeTestInsights({ totalsG: { 0: 22, "-1": 32, "-2": 21.9, "-3": 32.1 } });

  expect(current).toMatchObject({ inRangeDayCount: 2, loggedDayCount: 4 });
});

it("averages only the days that have data", () => {
  const { current } = computeTestInsights({
    totalsG: { 0: 10, "-6": 20.5 },
    checkIns: [buildCheckIn(), buildCheckIn({ date: addDays(TODAY, -1), gas: 0, bloating: 0 })],
  });

  expect(current).toMatchObject({ averageFiberG: 15.3, averageComfort: 67 });
});

it("tells a day with 0 g from a day without entries", () => {
  const { buckets } = computeTestInsights({ totalsG: { 0: 0 } });

  expect(buckets.slice(-2).map(({ averageFiberG }) => averageFiberG)).toEqual([null, 0]);
});

it("summarizes the previous period separately", () => {
  const { current, previous } = computeTestInsights({ totalsG: { "-6": 30, "-7": 10, "-14": 99 } });

  expect([current.averageFiberG, previous.averageFiberG]).toEqual([30, 10]);
});

it("judges each day by the plan in force on it", () => {
  const newPlan = buildPlan({ targetG: 38, rangeLowG: 35, rangeHighG: 45 });

  const { buckets } = computeTestInsights({ totalsG: { "-1": 24, 0: 24 }, plans: [PLAN, newPlan] });

  expect(buckets.slice(-2).map(({ inRangeDayCount }) => inRangeDayCount)).toEqual([1, 0]);
});

it("averages the year's days by month", () => {
  const totalsG = { 0: 20, "-8": 30, "-9": 10 };

  const { buckets } = computeTestInsights({ period: "year", totalsG });

  expect(buckets.slice(-3).map(({ averageFiberG }) => averageFiberG)).toEqual([null, 10, 25]);
});

it("ranks the sources by their share of all fiber, without those that gave none", () => {
  const foods = [
    { foodId: "pear", fiberMg: 5000 },
    { foodId: "coffee", fiberMg: 0 },
    { foodId: "beans", fiberMg: 10_000 },
  ];

  expect(computeTestInsights({ totalsG: { 0: 20 }, foods }).topSources).toMatchObject([
    { food: { foodId: "beans" }, percent: 50 },
    { food: { foodId: "pear" }, percent: 25 },
  ]);
});

describe("with a ramp from 12 g", () => {
  function buildRampPlans(dayOffset) {
    const date = addDays(TODAY, dayOffset);
    return [buildPlan({ effectiveDate: date, rampStartDate: date, rampStartG: 12 })];
  }

  it("counts days at each day's goal, and leaves the range as it is", () => {
    const totalsG = { "-1": 12, 0: 12 };

    expect(computeTestInsights({ totalsG, plans: buildRampPlans(-7) })).toMatchObject({
      hasRamp: true,
      current: { atGoalDayCount: 1, inRangeDayCount: 0 },
    });
  });

  it("has no goal before the journal began", () => {
    const { buckets } = computeTestInsights({ plans: buildRampPlans(-1) });

    expect(buckets.slice(-3).map(({ goalG }) => goalG)).toEqual([null, 12, 12]);
  });

  it("reports no ramp in a period after its end", () => {
    expect(computeTestInsights({ plans: buildRampPlans(-60) }).hasRamp).toBe(false);
  });
});
