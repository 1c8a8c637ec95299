import { createFood } from "@understory/catalog";

import { createEntry } from "@/domain/entry";
import { createPlan } from "@/domain/plan";

/** Saturday, 9 January 2027, at lunchtime in the test's time zone. */
export const NOW = new Date(2027, 0, 9, 12, 30);
export const TODAY = "2027-01-09";

let idCount = 0;

/** Returns unique ids that sort in the order of their creation. */
export function createTestId() {
  idCount += 1;
  return `id-${String(idCount).padStart(6, "0")}`;
}

/** Defaults give a 25 g target, a 22–32 g range and no ramp. */
export function buildAnswers(overrides = {}) {
  return {
    age: 30,
    gender: "female",
    diet: "omnivore",
    goals: [],
    gutSensitive: false,
    baselineG: null,
    ...overrides,
  };
}

export function buildProfile(overrides = {}) {
  return { ...buildAnswers(), characterId: "mushroom", createdAt: NOW.toISOString(), ...overrides };
}

export function buildPlan(overrides = {}) {
  return { ...createPlan(buildAnswers(), TODAY), ...overrides };
}

export function buildFood(overrides = {}) {
  return createFood({
    id: createTestId(),
    source: "catalog",
    name: "Barley salad",
    fiberPer100g: 4,
    servings: [{ label: "1 cup", grams: 150, fiberG: 6 }],
    ...overrides,
  });
}

export function buildFoodPortion({ fiberG = 6, ...overrides } = {}) {
  const serving = { label: "1 cup", grams: null, fiberG };
  return { foodId: null, label: "Barley salad", brand: null, serving, count: 1, ...overrides };
}

/** `fiberG` is the fiber of one serving. */
export function buildEntry({
  id = createTestId(),
  date = TODAY,
  slot = "lunch",
  createdAt = NOW.toISOString(),
  ...content
} = {}) {
  return createEntry(buildFoodPortion(content), { id, date, slot, createdAt });
}

export function buildMeal(overrides = {}) {
  return {
    id: createTestId(),
    name: "Lunch bowl",
    items: [buildFoodPortion()],
    updatedAt: NOW.toISOString(),
    ...overrides,
  };
}

export function buildCheckIn(overrides = {}) {
  return { date: TODAY, gas: 2, bloating: 2, energy: 2, note: null, ...overrides };
}

export function buildStoolLog({ date = TODAY, ...overrides } = {}) {
  return {
    id: createTestId(),
    date,
    at: `${date}T08:10:00.000Z`,
    utcOffsetMinutes: 0,
    bristolType: 4,
    note: null,
    ...overrides,
  };
}
