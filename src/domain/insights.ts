import type { LocalDate } from "./dates";
import { roundToMilligrams, toGrams } from "./fiber";
import { computeComfortScore, type BristolType } from "./gutRecords";
import type { DayRecords, EatenFood, History } from "./history";
import {
  filterByRange,
  getPeriodRange,
  getPreviousPeriodRange,
  listBucketRanges,
  type DateRange,
  type Period,
} from "./periods";
import {
  computeDailyGoal,
  getPlanForDate,
  isInRange,
  type FiberPlan,
  type PlanHistory,
} from "./plan";
import { computeMean, computePercent, computeSum } from "./statistics";

const MAX_SOURCE_COUNT = 5;

/** At least the days of a period and of the one before it, with the foods of the period alone. */
export interface PeriodHistory extends History {
  period: Period;
  today: LocalDate;
}

/** The figures of a range of days. An average is `null` when no day has data for it. */
export interface Summary extends DateRange {
  /** Days with any entry. */
  loggedDayCount: number;
  inRangeDayCount: number;
  atGoalDayCount: number;
  /** Rounded to 0.1 g. */
  averageFiberG: number | null;
  checkInCount: number;
  averageComfort: number | null;
  bristolTypes: BristolType[];
}

/** One column of the charts. */
export interface Bucket extends Summary {
  /** The plan in force on the last day. */
  plan: FiberPlan;
  /** The average goal of the logged days, else the last day's; `null` before the journal began. */
  goalG: number | null;
}

export interface FiberSource {
  food: EatenFood;
  /** The food's share of all fiber in the period. */
  percent: number;
}

export interface Insights {
  period: Period;
  current: Summary;
  previous: Summary;
  buckets: Bucket[];
  /** Whether the goal was below the target during the period. */
  hasRamp: boolean;
  topSources: FiberSource[];
}

function getGoalG(plans: PlanHistory, date: LocalDate): number {
  return computeDailyGoal(getPlanForDate(plans, date), date);
}

/** Judges each day by the plan in force on it. */
function summarizeRange(records: DayRecords, plans: PlanHistory, range: DateRange): Summary {
  const days = filterByRange(records.dayTotals, range).map(({ date, fiberMg }) => ({
    date,
    totalG: toGrams(fiberMg),
  }));
  const scores = filterByRange(records.checkIns, range).map(computeComfortScore);
  const meanFiberG = computeMean(days.map(({ totalG }) => totalG));
  const meanScore = computeMean(scores);
  return {
    ...range,
    loggedDayCount: days.length,
    inRangeDayCount: days.filter(({ date, totalG }) =>
      isInRange(getPlanForDate(plans, date), totalG),
    ).length,
    atGoalDayCount: days.filter(({ date, totalG }) => totalG >= getGoalG(plans, date)).length,
    averageFiberG: meanFiberG === null ? null : toGrams(roundToMilligrams(meanFiberG)),
    checkInCount: scores.length,
    averageComfort: meanScore === null ? null : Math.round(meanScore),
    bristolTypes: filterByRange(records.stools, range).map(({ bristolType }) => bristolType),
  };
}

function createBucket(records: DayRecords, plans: PlanHistory, range: DateRange): Bucket {
  const loggedGoals = filterByRange(records.dayTotals, range).map(({ date }) =>
    getGoalG(plans, date),
  );
  const lastGoalG = range.end < plans[0].effectiveDate ? null : getGoalG(plans, range.end);
  return {
    ...summarizeRange(records, plans, range),
    plan: getPlanForDate(plans, range.end),
    goalG: computeMean(loggedGoals) ?? lastGoalG,
  };
}

function listTopSources({ foods, dayTotals }: History, range: DateRange): FiberSource[] {
  const totalMg = computeSum(filterByRange(dayTotals, range).map(({ fiberMg }) => fiberMg));
  return foods
    .filter(({ fiberMg }) => fiberMg > 0)
    .sort((a, b) => b.fiberMg - a.fiberMg)
    .slice(0, MAX_SOURCE_COUNT)
    .map((food) => ({ food, percent: computePercent(food.fiberMg, totalMg) ?? 0 }));
}

export function computeInsights(history: PeriodHistory, plans: PlanHistory): Insights {
  const { period, today } = history;
  const range = getPeriodRange(period, today);
  const buckets = listBucketRanges(period, today).map((bucketRange) =>
    createBucket(history, plans, bucketRange),
  );
  return {
    period,
    current: summarizeRange(history, plans, range),
    previous: summarizeRange(history, plans, getPreviousPeriodRange(period, today)),
    buckets,
    hasRamp: buckets.some(
      ({ plan, goalG }) => plan.rampStartG !== null && goalG !== null && goalG < plan.targetG,
    ),
    topSources: listTopSources(history, range),
  };
}
