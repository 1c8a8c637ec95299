import { type Food, getBarcodeForms } from "@understory/catalog";

import { SAMPLE_CATALOG_FOODS, SAMPLE_RESTAURANT_FOODS } from "./sampleFoods";
import { SAMPLE_PRODUCTS } from "./sampleProducts";
import { type NetworkMode, type SimulatedFoodSource, simulateNetwork } from "./simulateNetwork";

function filterFoods(foods: Food[], query: string): Food[] {
  const queryWords = query.toLowerCase().split(/\s+/);
  return foods.filter(({ name, brand }) => {
    const text = `${name} ${brand ?? ""}`.toLowerCase();
    return queryWords.every((word) => text.includes(word));
  });
}

/** Returns a `FoodSource` of fixed records. A food matches when it contains every query word. */
export function createFakeFoodSource(initialMode?: NetworkMode): SimulatedFoodSource {
  return simulateNetwork(
    {
      async search(query) {
        return filterFoods([...SAMPLE_CATALOG_FOODS, ...SAMPLE_PRODUCTS], query);
      },
      async byBarcode(code) {
        const forms = getBarcodeForms(code);
        return SAMPLE_PRODUCTS.find(({ id }) => forms.includes(id)) ?? null;
      },
      async restaurants(query) {
        return filterFoods(SAMPLE_RESTAURANT_FOODS, query);
      },
    },
    initialMode,
  );
}
