import { buildFood } from "@test/helpers/builders";

import {
  computePortionFiberG,
  computePortionFiberMg,
  formatPortion,
  listServings,
  resolveServing,
} from "./portion";

const buildPortion = (fiberG, count, label = "1 cup") => ({
  serving: { label, grams: null, fiberG },
  count,
});

describe("listServings", () => {
  it("computes a serving's fiber from the value per 100 g", () => {
    const food = buildFood({ fiberPer100g: 10, servings: [{ label: "1 bar", grams: 30 }] });

    expect(listServings(food)[0].fiberG).toBe(3);
  });

  it("prefers a stated serving value to the value per 100 g", () => {
    const food = buildFood({
      fiberPer100g: 10,
      servings: [{ label: "1 bar", grams: 30, fiberG: 4 }],
    });

    expect(listServings(food)[0].fiberG).toBe(4);
  });

  it("labels the servings of a liquid in ml", () => {
    const food = buildFood({ fiberPer100g: 0.8, baseUnit: "ml", servings: [{ label: "250 ml" }] });

    expect(listServings(food)).toEqual([
      { label: "250 ml", grams: null, fiberG: 2 },
      { label: "100 ml", grams: null, fiberG: 0.8 },
    ]);
  });

  it("offers 100 g once when the source lists it too", () => {
    const food = buildFood({ servings: [{ label: "100 g", grams: 100 }] });

    expect(listServings(food)).toHaveLength(1);
  });

  it("offers one serving of unknown fiber for a food without data", () => {
    const food = buildFood({ fiberPer100g: null, servings: [] });

    expect(listServings(food)).toEqual([{ label: "1 serving", grams: null, fiberG: null }]);
  });
});

it("resolves a typed weight against the food's current value", () => {
  const serving = { label: "50 g", grams: 50, fiberG: 1 };

  expect(resolveServing(buildFood({ fiberPer100g: 8 }), serving).fiberG).toBe(4);
});

it.each([
  [8.1, 0.5, 4100],
  [2.3, 0.5, 1200],
  [3.068, 1, 3100],
  [0.04, 1, 0],
  [null, 2, 0],
])("rounds %s g × %d to %d mg", (fiberG, count, expected) => {
  expect(computePortionFiberMg(buildPortion(fiberG, count))).toBe(expected);
});

it("keeps unknown fiber distinct from 0 g", () => {
  expect(computePortionFiberG(buildPortion(null, 1))).toBeNull();
});

it.each([
  ["1 cup", 1, "1 cup"],
  ["1 cup", 0.5, "½ cup"],
  ["1 slice", 2, "2 slices"],
  ["1 oz", 1.5, "1½ oz"],
  ["1 peach", 2, "2 × 1 peach"],
  ["½ cup", 1.5, "1½ × ½ cup"],
  ["1 cup (240 ml)", 0.25, "¼ × 1 cup (240 ml)"],
])("formats %s counted %d times as %s", (label, count, expected) => {
  expect(formatPortion(buildPortion(1, count, label))).toBe(expected);
});
