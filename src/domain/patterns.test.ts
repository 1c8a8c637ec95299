import { addDays } from "./dates";
import { findPatterns } from "./patterns";

const GOOD_LEVELS = { gas: 0, bloating: 0, energy: 4 };
const BAD_LEVELS = { gas: 4, bloating: 4, energy: 0 };

/** Rated days are three days apart, so that no two share a preceding day. */
const getGoodDate = (index) => addDays("2026-01-10", 3 * index);
const getBadDate = (index) => addDays("2026-07-10", 3 * index);
const createRange = (length) => Array.from({ length }, (_, index) => index);

function buildFood(foodId, dates) {
  return { foodId, label: foodId, brand: null, fiberMg: 0, dates };
}

/** Returns a food eaten on the day before the first `goodCount` good and `badCount` bad days. */
function buildPrecedingFood(foodId, goodCount, badCount) {
  const dates = [
    ...createRange(goodCount).map(getGoodDate),
    ...createRange(badCount).map(getBadDate),
  ];
  return buildFood(
    foodId,
    dates.map((date) => addDays(date, -1)),
  );
}

/** Each rated day has entries on the day before it. */
function buildHistory({ goodDayCount = 20, badDayCount = 20, ...overrides } = {}) {
  const checkIns = [
    ...createRange(goodDayCount).map((index) => ({ date: getGoodDate(index), ...GOOD_LEVELS })),
    ...createRange(badDayCount).map((index) => ({ date: getBadDate(index), ...BAD_LEVELS })),
  ];
  const dayTotals = checkIns.map(({ date }) => ({ date: addDays(date, -1), fiberMg: 0 }));
  return { checkIns, dayTotals, stools: [], foods: [], ...overrides };
}

const getIds = (clues) => clues.map(({ food }) => food.foodId);

it("tests the check-in threshold before anything else", () => {
  expect(findPatterns(buildHistory({ goodDayCount: 13, badDayCount: 0 }))).toEqual({
    status: "tooFewCheckIns",
    checkInCount: 13,
  });
});

it.each([
  [14, 0],
  [0, 14],
])("has no ratio with %d good and %d bad days", (goodDayCount, badDayCount) => {
  expect(findPatterns(buildHistory({ goodDayCount, badDayCount }))).toEqual({
    status: "noComparison",
    goodDayCount,
    badDayCount,
  });
});

it("rates a day by its stools alone", () => {
  const history = buildHistory({ badDayCount: 0 });
  history.stools = [{ date: addDays(getGoodDate(0), 1), bristolType: 1 }];

  expect(findPatterns(history).status).toBe("ready");
});

it("leaves out a day without entries on either earlier day", () => {
  const history = buildHistory({ foods: [buildPrecedingFood("oats", 10, 0)] });
  history.dayTotals.pop();

  expect(findPatterns(history).betterClues[0].badDays).toEqual({ count: 0, totalCount: 19 });
});

it.each([
  ["the day before", [-1], 10],
  ["two days before", [-2], 10],
  ["both days before", [-1, -2], 10],
])("counts a food eaten on %s once for each day", (_, offsets, expectedCount) => {
  const dates = createRange(10).flatMap((index) =>
    offsets.map((offset) => addDays(getGoodDate(index), offset)),
  );

  const { betterClues } = findPatterns(buildHistory({ foods: [buildFood("oats", dates)] }));

  expect(betterClues[0].goodDays).toEqual({ count: expectedCount, totalCount: 20 });
});

it("does not count a food eaten on the same day or three days before", () => {
  const foods = [buildFood("oats", createRange(10).map(getGoodDate))];

  expect(findPatterns(buildHistory({ foods })).betterClues).toEqual([]);
});

it("adds 0.05 to both shares of the ratio", () => {
  const foods = [buildPrecedingFood("oats", 10, 2)];

  expect(findPatterns(buildHistory({ foods })).betterClues[0].ratio).toBeCloseTo(0.55 / 0.15);
});

it("lists ratios from 1.5 as better and up to 0.67 as worse", () => {
  const foods = [
    buildPrecedingFood("1.5", 5, 3),
    buildPrecedingFood("1.4", 6, 4),
    buildPrecedingFood("0.71", 4, 6),
    buildPrecedingFood("0.667", 3, 5),
  ];

  const { betterClues, worseClues } = findPatterns(buildHistory({ foods }));

  expect([getIds(betterClues), getIds(worseClues)]).toEqual([["1.5"], ["0.667"]]);
});

it("needs a food on at least 3 days", () => {
  const foods = [buildPrecedingFood("twice", 2, 0), buildPrecedingFood("three times", 3, 0)];

  expect(getIds(findPatterns(buildHistory({ foods })).betterClues)).toEqual(["three times"]);
});

it("keeps the 5 strongest foods of a list", () => {
  const foods = [3, 4, 5, 6, 7, 8].map((count) => buildPrecedingFood(count, 0, count));

  expect(getIds(findPatterns(buildHistory({ foods })).worseClues)).toEqual([8, 7, 6, 5, 4]);
});

it("puts a significant clue before a higher ratio that is not", () => {
  const foods = [buildPrecedingFood("rare", 4, 0), buildPrecedingFood("frequent", 20, 8)];

  expect(findPatterns(buildHistory({ foods })).betterClues).toMatchObject([
    { food: { foodId: "frequent" }, isSignificant: true },
    { food: { foodId: "rare" }, isSignificant: false },
  ]);
});

// 6 of 20 against 0 of 20 has a p-value of 0.0202.
it.each([
  [2, true],
  [3, false],
])("with %d foods tested, marks a p-value of 0.02 as significant: %s", (foodCount, expected) => {
  const otherFoods = createRange(foodCount - 1).map((index) => buildPrecedingFood(index, 5, 5));
  const foods = [buildPrecedingFood("oats", 6, 0), ...otherFoods, buildPrecedingFood("once", 1, 0)];

  expect(findPatterns(buildHistory({ foods })).betterClues[0].isSignificant).toBe(expected);
});
