import { formatUsdaServingLabel } from "./formatUsdaServingLabel.ts";
import { readSr28Foods } from "./readSr28Foods.ts";

const foods = readSr28Foods();
const getFood = (id) => foods.find((food) => food.id === id);

it("reads all 8,789 foods under their five-digit NDB numbers", () => {
  const ids = foods.map((food) => food.id).filter((id) => /^\d{5}$/.test(id));

  expect(new Set(ids).size).toBe(8789);
});

it("leaves the fiber of 594 foods unknown instead of 0", () => {
  const unknownFoods = foods.filter((food) => food.fiberPer100g === null);

  expect(unknownFoods).toHaveLength(594);
  expect(unknownFoods.flatMap((food) => food.servings).every(({ fiberG }) => fiberG === null)).toBe(
    true,
  );
});

it("gives a common food its plain name and a natural serving first", () => {
  const banana = getFood("09040");

  expect(banana).toMatchObject({ name: "Banana", fiberPer100g: 2.6, publisher: "usda" });
  expect(banana.servings[0]).toEqual({ label: "1 medium", grams: 118, fiberG: 3.07 });
});

it("adds USDA's portions to a common food without repeating one", () => {
  const labels = getFood("09040").servings.map(({ label }) => label);

  expect(labels.filter((label) => label.startsWith("1 cup"))).toEqual([
    "1 cup, sliced",
    "1 cup, mashed",
  ]);
});

it("makes a chain's item a restaurant food with the chain as its brand", () => {
  expect(getFood("21237")).toMatchObject({
    source: "restaurant",
    brand: "McDonald's",
    name: "Big Mac",
    year: 2015,
  });
});

it.each([
  [".25 cup,  (1 NLEA serving)", "1/4 cup"],
  ['1 fruit,  (2" dia)', '1 fruit (2" across)'],
  ["1 patty,  ( yield from 104.1 g raw meat )", "1 patty"],
  ["1 envelope,  (.675 oz)", "1 envelope (0.675 oz)"],
  ["24 Biscuits", "24 biscuits"],
])("formats the portion %j as %j", (portion, expected) => {
  expect(formatUsdaServingLabel(portion)).toBe(expected);
});
