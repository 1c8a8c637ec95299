import { createBundledCatalog } from "@/db/bundledCatalog";
import { prepareJournal } from "@/db/Journal";
import { clearTables, upsertRecords } from "@/db/repositories/records";
import { TABLE_NAMES } from "@/db/schemas/tables";
import type { SqlConnection } from "@/db/SqlConnection";
import { addDays, countDaysBetween, toLocalDate, toLocalNoon } from "@/domain/dates";
import { createFoodPortion } from "@/domain/entry";
import { computeDailyGoal, createPlan } from "@/domain/plan";
import { listServings } from "@/domain/portion";
import type { ProfileAnswers } from "@/domain/profile";

import { generateHistory, type HistoryOptions } from "./generateHistory";
import { DISHES, FOOD_IDS, type Dish, type FoodKey } from "./menu";

export const SCENARIO_NAMES = ["fresh", "empty", "typical", "ramp", "five-years"] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

interface Scenario extends Omit<HistoryOptions, "now" | "getFood" | "getIntakeG"> {
  answers: ProfileAnswers;
}

const ANSWERS: ProfileAnswers = {
  age: 30,
  gender: "female",
  diet: "omnivore",
  goals: ["generalHealth"],
  gutSensitive: false,
  baselineG: null,
};

const SCENARIOS: Record<Exclude<ScenarioName, "fresh">, Scenario> = {
  empty: { answers: ANSWERS, seed: 0, dayCount: 0 },
  typical: { answers: ANSWERS, seed: 21, dayCount: 90, skippedDayOffsets: [12, 33, 34, 61] },
  ramp: {
    answers: { ...ANSWERS, goals: ["lessBloating"], gutSensitive: true, baselineG: 12 },
    seed: 5,
    dayCount: 25,
    skippedDayOffsets: [9],
  },
  "five-years": { answers: ANSWERS, seed: 3, dayCount: 1826, extraSnackProbability: 0.71 },
};

const PINNED_FOOD_IDS = [FOOD_IDS.chia, FOOD_IDS.pear, FOOD_IDS.blackBeans];
const MEALS: Record<string, Dish> = {
  "Overnight oats": { oats: 1, chia: 0.5, raspberries: 1 },
  "Quinoa bowl": { ...DISHES.lunch[1] },
};

/** Returns intake as a share of the goal. It drifts over months and is highest today. */
function getIntakeRatio(dayOffset: number): number {
  return 0.96 + 0.12 * Math.cos(dayOffset / 35);
}

async function insertScenario(
  connection: SqlConnection,
  catalogConnection: SqlConnection,
  { answers, ...options }: Scenario,
  now: Date,
) {
  const { dayCount } = options;
  const startDate = addDays(toLocalDate(now), -Math.max(dayCount - 1, 0));
  const createdAt = toLocalNoon(startDate).toISOString();
  const plan = createPlan(answers, startDate);
  await upsertRecords(connection, "profile", [{ ...answers, characterId: "mushroom", createdAt }]);
  await upsertRecords(connection, "plans", [plan]);
  if (dayCount === 0) return;

  const foods = await createBundledCatalog(catalogConnection).findByIds(Object.values(FOOD_IDS));
  const getFood = (key: FoodKey) => {
    const food = foods.find(({ id }) => id === FOOD_IDS[key]);
    if (!food) throw new Error(`bundled catalog has no food with id ${FOOD_IDS[key]} (${key})`);
    return food;
  };
  const getIntakeG = (date: string) =>
    computeDailyGoal(plan, date) * getIntakeRatio(countDaysBetween(date, toLocalDate(now)));
  const history = generateHistory({ ...options, now, getFood, getIntakeG });
  const savedFoods = foods.map((food) => ({
    food,
    correction: null,
    isPinned: PINNED_FOOD_IDS.includes(food.id),
  }));
  const meals = Object.entries(MEALS).map(([name, dish], index) => ({
    id: `meal-${index}`,
    name,
    updatedAt: createdAt,
    items: Object.entries(dish).map(([key, count]) => {
      const food = getFood(key as FoodKey);
      return createFoodPortion(food, { serving: listServings(food)[0], count });
    }),
  }));

  await upsertRecords(connection, "foods", savedFoods);
  await upsertRecords(connection, "meals", meals);
  await upsertRecords(connection, "entries", history.entries);
  await upsertRecords(connection, "stoolLogs", history.stoolLogs);
  await upsertRecords(connection, "checkIns", history.checkIns);
}

/** Migrates the journal on `connection` and replaces its contents with the scenario's. */
export async function applyScenario(
  connection: SqlConnection,
  catalogConnection: SqlConnection,
  name: ScenarioName,
  now: Date,
): Promise<void> {
  const journal = await prepareJournal(connection);
  await journal.write(async () => {
    await clearTables(connection, TABLE_NAMES);
    if (name !== "fresh") await insertScenario(connection, catalogConnection, SCENARIOS[name], now);
  });
}
