import { splitWords } from "./text/splitWords.ts";

/** Returns an id that is the same across imports: "wendys/large-chili" for Wendy's Large Chili. */
export function createRestaurantFoodId(chain: string, itemName: string): string {
  return `${splitWords(chain).join("-")}/${splitWords(itemName).join("-")}`;
}
