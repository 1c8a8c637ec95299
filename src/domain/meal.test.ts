import { buildFood, buildFoodPortion, buildMeal } from "@test/helpers/builders";

import { createFoodPortion } from "./entry";
import {
  computeMealFiberG,
  createMealContent,
  describeUnknownIngredients,
  resolveIngredient,
} from "./meal";
import { createMeasuredServing } from "./portion";

function buildItems(fiberValues) {
  return fiberValues.map((fiberG) => buildFoodPortion({ fiberG }));
}

describe("computeMealFiberG", () => {
  it.each([
    ["adds without floating-point error", [6.6, 9.7, 5.7], 22],
    ["adds the rounded ingredients", [0.14, 0.14, 0.14], 0.3],
    ["counts unknown fiber as 0 beside known fiber", [4, null], 4],
    ["keeps a known 0", [0, null], 0],
    ["is unknown when every ingredient is", [null, null], null],
  ])("%s", (_, fiberValues, expected) => {
    expect(computeMealFiberG(buildItems(fiberValues))).toBe(expected);
  });
});

describe("describeUnknownIngredients", () => {
  it.each([
    [[4, 0], null],
    [[4, null], "1 of 2 ingredients unknown"],
    [[null, null], "2 of 2 ingredients unknown"],
  ])("describes %j as %j", (fiberValues, expected) => {
    expect(describeUnknownIngredients(buildItems(fiberValues))).toBe(expected);
  });
});

describe("resolveIngredient", () => {
  const food = buildFood();
  const item = createFoodPortion(food, { serving: food.servings[0], count: 2 });
  const indexFood = (changes) => new Map([[food.id, { ...food, ...changes }]]);

  it("takes the food's current name and fiber and keeps the count", () => {
    const serving = { label: "1 cup", grams: 150, fiberG: 9 };

    const resolved = resolveIngredient(item, indexFood({ name: "Barley", servings: [serving] }));

    expect(resolved).toEqual({ ...item, label: "Barley", serving });
  });

  it("rescales a typed weight", () => {
    const weighed = { ...item, serving: createMeasuredServing(food, 50) };

    expect(resolveIngredient(weighed, indexFood({ fiberPer100g: 10 })).serving.fiberG).toBe(5);
  });

  it("keeps the snapshot of a serving that the food no longer has", () => {
    const foods = indexFood({ fiberPer100g: null, servings: [] });

    expect(resolveIngredient(item, foods)).toEqual(item);
  });

  it("keeps the snapshot of a deleted food", () => {
    expect(resolveIngredient(item, new Map())).toEqual(item);
  });
});

describe("createMealContent", () => {
  it("describes one serving with the meal's ingredients", () => {
    const meal = buildMeal({ items: buildItems([3, 5]) });

    expect(createMealContent(meal)).toMatchObject({
      mealId: meal.id,
      label: meal.name,
      serving: { label: "1 meal", fiberG: 8 },
      count: 1,
      ingredients: meal.items,
    });
  });
});
