import { addDays } from "@/domain/dates";
import {
  buildCheckIn,
  buildEntry,
  buildFoodPortion,
  buildStoolLog,
  TODAY,
} from "@test/helpers/builders";
import { createTestJournal } from "@test/helpers/databases";

import { readHistories } from "./history";
import { upsertRecords } from "./records";

const YESTERDAY = addDays(TODAY, -1);

async function readTestHistories(records, request = {}) {
  const { connection } = await createTestJournal();
  for (const [table, tableRecords] of Object.entries(records)) {
    await upsertRecords(connection, table, tableRecords);
  }
  return readHistories(connection, { period: "week", today: TODAY, hasPatterns: true, ...request });
}

it("totals each day's entries", async () => {
  const entries = [6.6, 9.7, 5.7].map((fiberG) => buildEntry({ fiberG }));

  const { periodHistory } = await readTestHistories({ entries });

  expect(periodHistory.dayTotals).toEqual([{ date: TODAY, fiberMg: 22_000 }]);
});

it("lists a food once, under its latest name, with each of its days once", async () => {
  const entries = [
    buildEntry({
      foodId: "oats",
      label: "Oats",
      date: YESTERDAY,
      createdAt: "2026-01-01T00:00:00Z",
    }),
    buildEntry({ foodId: "oats", label: "Rolled oats" }),
    buildEntry({ foodId: "oats", label: "Rolled oats" }),
  ];

  const { periodHistory } = await readTestHistories({ entries });

  expect(periodHistory.foods).toEqual([
    {
      foodId: "oats",
      label: "Rolled oats",
      brand: null,
      fiberMg: 18_000,
      dates: [YESTERDAY, TODAY],
    },
  ]);
});

it("counts a meal's ingredients as foods, scaled by its servings", async () => {
  const ingredients = [
    buildFoodPortion({ foodId: "chia", fiberG: 10, count: 0.5 }),
    buildFoodPortion({ foodId: "syrup", fiberG: null }),
  ];
  const entries = [buildEntry({ mealId: "meal", ingredients, fiberG: 5, count: 2 })];

  const { patternHistory } = await readTestHistories({ entries });

  expect(patternHistory.foods).toMatchObject([
    { foodId: "chia", fiberMg: 10_000, dates: [TODAY] },
    { foodId: "syrup", fiberMg: 0, dates: [TODAY] },
  ]);
});

it("does not count an unnamed manual entry as a food", async () => {
  const { patternHistory } = await readTestHistories({ entries: [buildEntry({ foodId: null })] });

  expect(patternHistory.foods).toEqual([]);
});

it("limits the period's foods to the period", async () => {
  const entries = [-6, -7].map((offset) =>
    buildEntry({ foodId: String(offset), date: addDays(TODAY, offset) }),
  );

  const { periodHistory } = await readTestHistories({ entries });

  expect(periodHistory.foods).toMatchObject([{ foodId: "-6" }]);
});

it.each(["week", "month", "year"])(
  "gives Patterns the last 365 days with the %s",
  async (period) => {
    const dates = [-365, -364, 1].map((offset) => addDays(TODAY, offset));
    const records = {
      entries: dates.map((date) => buildEntry({ date, foodId: "oats" })),
      checkIns: dates.map((date) => buildCheckIn({ date })),
      stoolLogs: dates.map((date) => buildStoolLog({ date })),
    };

    const { patternHistory } = await readTestHistories(records, { period });

    const date = dates[1];
    expect(patternHistory).toMatchObject({
      dayTotals: [{ date }],
      checkIns: [{ date }],
      stools: [{ date }],
      foods: [{ dates: [date] }],
    });
  },
);

it("reads nothing for Patterns unless asked", async () => {
  expect((await readTestHistories({}, { hasPatterns: false })).patternHistory).toBeNull();
});
