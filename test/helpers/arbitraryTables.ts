import * as fc from "fast-check";

import { addDays } from "@/domain/dates";
import { createEntry, SLOTS } from "@/domain/entry";
import { createPlan } from "@/domain/plan";
import { CHARACTER_IDS, DIETS, GENDERS, HEALTH_GOALS } from "@/domain/profile";

const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const createInteger = (min, max) => fc.integer({ min, max });
const createTable = (row, selector, minLength = 0) =>
  fc
    .uniqueArray(row, { selector, minLength, maxLength: 6 })
    .map((rows) => rows.sort((a, b) => (selector(a) < selector(b) ? -1 : 1)));

const text = fc.oneof(
  fc.string({ unit: "binary", minLength: 1, maxLength: 30 }),
  fc.constantFrom("=1+1", "'); DROP TABLE entries; --", 'a,"b"\r\nc', "null", "007", "\\u0041"),
);
const id = fc.uuid();
const date = createInteger(0, 3000).map((dayOffset) => addDays("2020-01-01", dayOffset));
const instant = date.map((day) => `${day}T08:15:30.250Z`);
const grams = fc.double({ min: 0.01, max: 100, noNaN: true });
const level = createInteger(0, 4);

const serving = createRecord({ label: text, grams: fc.option(grams), fiberG: fc.option(grams) });
const foodPortion = createRecord({
  foodId: fc.option(id),
  label: text,
  brand: fc.option(text),
  serving,
  count: createInteger(1, 80).map((quarters) => quarters / 4),
});
const ingredients = fc.array(foodPortion, { minLength: 1, maxLength: 3 });

const profile = createRecord({
  age: createInteger(13, 120),
  gender: fc.constantFrom(...GENDERS),
  diet: fc.constantFrom(...DIETS),
  goals: fc.subarray([...HEALTH_GOALS]),
  gutSensitive: fc.boolean(),
  baselineG: fc.option(createInteger(0, 1000).map((tenths) => tenths / 10)),
  characterId: fc.constantFrom(...CHARACTER_IDS),
  createdAt: instant,
});
const plan = fc.tuple(profile, date).map(([answers, day]) => createPlan(answers, day));

const savedFood = createRecord({
  food: createRecord({
    id,
    source: fc.constantFrom("catalog", "barcode", "restaurant", "manual"),
    externalId: fc.option(text),
    barcode: fc.option(fc.constant("0042563008123")),
    name: text,
    brand: fc.option(text),
    fiberPer100g: fc.option(grams),
    baseUnit: fc.constantFrom("g", "ml"),
    servings: fc.array(serving, { maxLength: 3 }),
    publisher: fc.constantFrom(null, "usda", "openFoodFacts", "menuStat"),
    year: fc.option(createInteger(2008, 2030)),
  }),
  correction: fc.option(createRecord({ label: text, grams: fc.option(grams), fiberG: grams })),
  isPinned: fc.boolean(),
});
const meal = createRecord({ id, name: text, items: ingredients, updatedAt: instant });
const entry = fc
  .tuple(
    foodPortion,
    fc.option(createRecord({ mealId: id, ingredients }), { freq: 2 }),
    createRecord({ id, date, slot: fc.constantFrom(...SLOTS), createdAt: instant }),
  )
  .map(([portion, mealFields, identity]) => createEntry({ ...portion, ...mealFields }, identity));
const stoolLog = createRecord({
  id,
  date,
  at: instant,
  utcOffsetMinutes: createInteger(-720, 840),
  bristolType: createInteger(1, 7),
  note: fc.option(text),
});
const note = fc.option(text);
const checkIn = createRecord({ date, gas: level, bloating: level, energy: level, note });

/** The tables of any journal, each in the order in which a backup lists it. */
export const arbitraryTables = createRecord({
  profile: fc.tuple(profile),
  plans: createTable(plan, (row) => row.effectiveDate, 1),
  foods: createTable(savedFood, (row) => row.food.id),
  meals: createTable(meal, (row) => row.id),
  entries: createTable(entry, (row) => row.date),
  stoolLogs: createTable(stoolLog, (row) => row.date),
  checkIns: createTable(checkIn, (row) => row.date),
});
