import { buildEntry, buildFoodPortion, buildPlan } from "@test/helpers/builders";

import { computeTotalG, getDefaultSlot, listEntryFoods } from "./entry";
import { isInRange } from "./plan";

it("totals 6.6, 9.7 and 5.7 g as exactly 22 g, inside a 22–32 g range", () => {
  const totalG = computeTotalG([6.6, 9.7, 5.7].map((fiberG) => buildEntry({ fiberG })));

  expect(totalG).toBe(22);
  expect(isInRange(buildPlan(), totalG)).toBe(true);
});

it.each([
  ["03:59", "snack"],
  ["04:00", "breakfast"],
  ["10:29", "breakfast"],
  ["10:30", "lunch"],
  ["14:29", "lunch"],
  ["14:30", "snack"],
  ["17:00", "dinner"],
  ["20:59", "dinner"],
  ["21:00", "snack"],
])("defaults the slot at %s to %s", (time, expected) => {
  expect(getDefaultSlot(new Date(`2027-01-09T${time}:00`))).toBe(expected);
});

it("scales a meal's ingredients by the entry's count", () => {
  const entry = buildEntry({
    count: 2,
    mealId: "meal",
    ingredients: [buildFoodPortion({ count: 0.5 })],
  });

  expect(listEntryFoods(entry).map(({ count }) => count)).toEqual([1]);
});
