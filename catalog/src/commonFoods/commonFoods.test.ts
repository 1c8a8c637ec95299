import { readSr28Foods } from "../usda/index.ts";
import { COMMON_FOODS } from "./index.ts";

const usdaFoodsByNdbNumber = new Map(readSr28Foods().map((food) => [food.id, food]));

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe("COMMON_FOODS", () => {
  it("holds at least 400 foods", () => {
    expect(COMMON_FOODS.length).toBeGreaterThanOrEqual(400);
  });

  it("uses each NDB number once", () => {
    expect(findDuplicates(COMMON_FOODS.map((food) => food.ndbNumber))).toEqual([]);
  });

  it("uses each name once", () => {
    expect(findDuplicates(COMMON_FOODS.map((food) => food.name.toLowerCase()))).toEqual([]);
  });

  it("refers only to USDA records with known fiber", () => {
    const foodsWithoutFiber = COMMON_FOODS.filter(
      (food) => typeof usdaFoodsByNdbNumber.get(food.ndbNumber)?.fiberPer100g !== "number",
    );

    expect(foodsWithoutFiber).toEqual([]);
  });

  it("includes no restaurant chain's item", () => {
    const restaurantFoods = COMMON_FOODS.filter(
      (food) => usdaFoodsByNdbNumber.get(food.ndbNumber)?.source === "restaurant",
    );

    expect(restaurantFoods).toEqual([]);
  });

  it("gives each food one to four servings", () => {
    const invalidFoods = COMMON_FOODS.filter(
      ({ servings }) => servings.length < 1 || servings.length > 4,
    );

    expect(invalidFoods).toEqual([]);
  });

  it.each([
    ["09040", "Banana", "1 medium", 118],
    ["09252", "Pear", "1 medium", 178],
    ["09302", "Raspberries", "1 cup", 123],
    ["16015", "Black beans, cooked", "½ cup", 86],
  ])("lists %s as %s with the default serving %s", (ndbNumber, name, label, grams) => {
    const food = COMMON_FOODS.find((candidate) => candidate.ndbNumber === ndbNumber);

    expect(food?.name).toBe(name);
    expect(food?.servings[0]).toEqual({ label, grams });
  });
});
