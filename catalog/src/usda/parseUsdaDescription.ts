import type { Food } from "../food.ts";
import { formatFoodName } from "../text/formatFoodName.ts";

/** Maps the start of a USDA description to the chain's own spelling of its name. */
const CHAIN_NAMES: Record<string, string> = {
  "APPLEBEE'S": "Applebee's",
  "ARBY'S": "Arby's",
  "BURGER KING": "Burger King",
  "CARRABBA'S ITALIAN GRILL": "Carrabba's Italian Grill",
  "CHICK-FIL-A": "Chick-fil-A",
  "CRACKER BARREL": "Cracker Barrel",
  "DENNY'S": "Denny's",
  "DOMINO'S": "Domino's",
  KFC: "KFC",
  "LITTLE CAESARS": "Little Caesars",
  "McDONALD'S": "McDonald's",
  "OLIVE GARDEN": "Olive Garden",
  "ON THE BORDER": "On the Border",
  "PAPA JOHN'S": "Papa John's",
  "PIZZA HUT": "Pizza Hut",
  POPEYES: "Popeyes",
  SUBWAY: "Subway",
  "T.G.I. FRIDAY'S": "TGI Fridays",
  "TACO BELL": "Taco Bell",
  "WEND'YS": "Wendy's",
  "WENDY'S": "Wendy's",
};

/** Shelf headings that start a description and say nothing that the rest does not. */
const HEADING =
  /^(?:Alcoholic beverages?|Beverages|Crustaceans|Desserts|Game meat|Leavening agents|Mollusks|Side dishes|Snacks|Spices), /i;
const LABORATORY_NOTE = / ?\(includes foods for USDA's food distribution program\)|, analyzed \d+/i;

/** Returns the name, brand and source for the description of a Standard Reference food. */
export function parseUsdaDescription(description: string): Pick<Food, "name" | "brand" | "source"> {
  const text = description
    .replace(LABORATORY_NOTE, "")
    .replace(HEADING, "")
    .replace(/^Cereals ready-to-eat,/, "Cereal,");
  const chain = Object.entries(CHAIN_NAMES).find(([prefix]) => text.startsWith(prefix));
  if (chain === undefined) return { name: formatFoodName(text), brand: null, source: "catalog" };
  const [prefix, brand] = chain;
  return { name: formatFoodName(text.slice(prefix.length)), brand, source: "restaurant" };
}
