import { createFood, createRestaurantFoodId, type Food } from "@understory/catalog";

function createCatalogFood(
  id: string,
  name: string,
  fiberPer100g: number | null,
  servings: Food["servings"],
): Food {
  return createFood({ id, source: "catalog", name, fiberPer100g, servings });
}

function createRestaurantFood(brand: string, name: string, serving: Food["servings"][number]) {
  const id = createRestaurantFoodId(brand, name);
  return createFood({ id, source: "restaurant", name, brand, servings: [serving], year: 2022 });
}

/** Generic foods that the bundled catalog lacks, so each shows as a remote result. */
export const SAMPLE_CATALOG_FOODS: Food[] = [
  createCatalogFood("c1", "Rolled oats", 10.1, [{ label: "1 cup", grams: 80, fiberG: 8.1 }]),
  createCatalogFood("c2", "Overnight oats with chia", 3.6, [
    { label: "1 jar", grams: 250, fiberG: 9 },
  ]),
  createCatalogFood("c3", "Banana oat pancakes", 3, [
    { label: "2 pancakes", grams: 120, fiberG: 3.6 },
  ]),
  createCatalogFood("c4", "Three bean salad", 4, [{ label: "1 cup", grams: 150, fiberG: 6 }]),
  createCatalogFood("c5", "Farmhouse vegetable broth", null, [
    { label: "1 cup", grams: 240, fiberG: null },
  ]),
  createCatalogFood(
    "c6",
    "Slow-roasted heirloom vegetable and black lentil casserole with toasted pumpkin seeds and a whole wheat herb crust",
    5.2,
    [{ label: "1 generous restaurant-style portion", grams: 350, fiberG: 18.2 }],
  ),
];

/** Items of invented chains. */
export const SAMPLE_RESTAURANT_FOODS: Food[] = [
  createRestaurantFood("Casa Frijol", "Black bean burrito", {
    label: "1 burrito",
    grams: 320,
    fiberG: 14,
  }),
  createRestaurantFood("Casa Frijol", "Chicken burrito bowl", {
    label: "1 bowl",
    grams: null,
    fiberG: 11,
  }),
  createRestaurantFood("Juniper Grill", "Three bean chili", {
    label: "1 bowl",
    grams: 340,
    fiberG: 9,
  }),
  createRestaurantFood("Juniper Grill", "Garden burger", {
    label: "1 burger",
    grams: null,
    fiberG: 6,
  }),
  createRestaurantFood("Juniper Grill", "Soup of the day", {
    label: "1 cup",
    grams: null,
    fiberG: null,
  }),
];
