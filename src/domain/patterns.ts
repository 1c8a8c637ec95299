import { addDays, type LocalDate } from "./dates";
import { rateGutDay, type BristolType, type GutDayRating } from "./gutRecords";
import type { DayRecords, EatenFood, History } from "./history";
import type { Period } from "./periods";
import { computeFisherPValue, type Proportion } from "./statistics";

export const PATTERN_PERIOD: Period = "year";
export const MIN_CHECK_IN_COUNT = 14;
const MIN_FOOD_DAY_COUNT = 3;
const MIN_BETTER_RATIO = 1.5;
const MAX_WORSE_RATIO = 0.67;
const MAX_CLUE_COUNT = 5;
const SIGNIFICANCE_LEVEL = 0.05;
/** Both shares are smoothed by 0.05, which is 1 ÷ this. */
const SMOOTHING_DIVISOR = 20;

export interface Clue {
  food: EatenFood;
  /** The good days that the food preceded, of all good days. */
  goodDays: Proportion;
  badDays: Proportion;
  ratio: number;
  /** Whether the p-value times the number of foods tested is at most 0.05. */
  isSignificant: boolean;
}

export type Patterns =
  | { status: "tooFewCheckIns"; checkInCount: number }
  | { status: "noComparison"; goodDayCount: number; badDayCount: number }
  | { status: "ready"; betterClues: Clue[]; worseClues: Clue[] };

interface RatedDay {
  rating: GutDayRating;
  /** The two days before. */
  precedingDates: LocalDate[];
}

/** Leaves out each day that has no entries on either of the two days before it. */
function listRatedDays({ dayTotals, checkIns, stools }: DayRecords): RatedDay[] {
  const entryDates = new Set(dayTotals.map(({ date }) => date));
  const levelsByDate = new Map(checkIns.map((checkIn) => [checkIn.date, checkIn]));
  const typesByDate = new Map<LocalDate, BristolType[]>();
  for (const { date, bristolType } of stools) {
    typesByDate.set(date, [...(typesByDate.get(date) ?? []), bristolType]);
  }
  return [...new Set([...levelsByDate.keys(), ...typesByDate.keys()])]
    .map((date) => ({
      rating: rateGutDay(levelsByDate.get(date) ?? null, typesByDate.get(date) ?? []),
      precedingDates: [addDays(date, -1), addDays(date, -2)],
    }))
    .filter(({ precedingDates }) => precedingDates.some((date) => entryDates.has(date)));
}

function countPrecededDays(days: readonly RatedDay[], food: EatenFood): Proportion {
  const foodDates = new Set(food.dates);
  const precededDays = days.filter(({ precedingDates }) =>
    precedingDates.some((date) => foodDates.has(date)),
  );
  return { count: precededDays.length, totalCount: days.length };
}

/** Returns (good share + 0.05) ÷ (bad share + 0.05). One division keeps the thresholds exact. */
function computeRatio(good: Proportion, bad: Proportion): number {
  return (
    ((SMOOTHING_DIVISOR * good.count + good.totalCount) * bad.totalCount) /
    ((SMOOTHING_DIVISOR * bad.count + bad.totalCount) * good.totalCount)
  );
}

/** Returns the significant clues first, and within each group the ratio farthest from 1. */
function selectTopClues(clues: readonly Clue[]): Clue[] {
  const getStrength = ({ ratio }: Clue) => Math.max(ratio, 1 / ratio);
  return [...clues]
    .sort(
      (a, b) =>
        Number(b.isSignificant) - Number(a.isSignificant) || getStrength(b) - getStrength(a),
    )
    .slice(0, MAX_CLUE_COUNT);
}

/** Finds the foods that precede good or bad days more often. See docs/patterns.md. */
export function findPatterns(history: History): Patterns {
  const checkInCount = history.checkIns.length;
  if (checkInCount < MIN_CHECK_IN_COUNT) return { status: "tooFewCheckIns", checkInCount };

  const ratedDays = listRatedDays(history);
  const allGoodDays = ratedDays.filter(({ rating }) => rating === "good");
  const allBadDays = ratedDays.filter(({ rating }) => rating === "bad");
  if (allGoodDays.length === 0 || allBadDays.length === 0) {
    return {
      status: "noComparison",
      goodDayCount: allGoodDays.length,
      badDayCount: allBadDays.length,
    };
  }

  const testedFoods = history.foods.filter(({ dates }) => dates.length >= MIN_FOOD_DAY_COUNT);
  const clues = testedFoods.map((food): Clue => {
    const goodDays = countPrecededDays(allGoodDays, food);
    const badDays = countPrecededDays(allBadDays, food);
    const adjustedPValue = computeFisherPValue(goodDays, badDays) * testedFoods.length;
    const isSignificant = adjustedPValue <= SIGNIFICANCE_LEVEL;
    return { food, goodDays, badDays, ratio: computeRatio(goodDays, badDays), isSignificant };
  });
  return {
    status: "ready",
    betterClues: selectTopClues(clues.filter(({ ratio }) => ratio >= MIN_BETTER_RATIO)),
    worseClues: selectTopClues(clues.filter(({ ratio }) => ratio <= MAX_WORSE_RATIO)),
  };
}
