import type { Publisher } from "@understory/catalog";

import { formatGrams } from "@/domain/fiber";
import { getCorrectedFood, type SavedFood } from "@/domain/savedFood";

const PUBLISHER_NAMES: Record<Publisher, string> = {
  usda: "USDA FoodData Central",
  openFoodFacts: "Open Food Facts (ODbL)",
  menuStat: "MenuStat",
};

/** Returns a line such as "6.5 g fiber per 100 g · USDA FoodData Central". */
export function describeFoodSource(savedFood: SavedFood): string {
  const { fiberPer100g, baseUnit, publisher, source, year } = getCorrectedFood(savedFood);
  return [
    fiberPer100g !== null && `${formatGrams(fiberPer100g)} g fiber per 100 ${baseUnit}`,
    source === "manual" && "Your own food",
    publisher && PUBLISHER_NAMES[publisher],
    year !== null && `${year} menu`,
    savedFood.correction && "fiber corrected by you",
  ]
    .filter(Boolean)
    .join(" · ");
}
