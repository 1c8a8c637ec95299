import { buildFoodPortion, buildMeal } from "@test/helpers/builders";

import { filterMeals } from "./filterMeals";

const MEALS = [
  buildMeal({ name: "Crème of lentil soup", items: [buildFoodPortion({ label: "Carrot" })] }),
  buildMeal({ name: "Overnight oats", items: [buildFoodPortion({ label: "Chia seeds" })] }),
];

it.each([
  [" ", ["Crème of lentil soup", "Overnight oats"]],
  ["CREME", ["Crème of lentil soup"]],
  ["oats over", ["Overnight oats"]],
  ["chia", ["Overnight oats"]],
  ["chia soup", []],
])("filters by %j", (query, expectedNames) => {
  expect(filterMeals(MEALS, query).map((meal) => meal.name)).toEqual(expectedNames);
});
