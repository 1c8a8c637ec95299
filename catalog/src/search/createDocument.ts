import { COMMON_FOODS, type CommonFood } from "../commonFoods/index.ts";
import type { Food } from "../food.ts";
import {
  analyzeCommonName,
  analyzeGenericName,
  analyzeMenuItemName,
  analyzeProductName,
  type NameAnalysis,
} from "./analyzeName.ts";
import { getBrandForms, getChainForms, removeBrand } from "./brands.ts";
import { findCommonFoodIndex } from "./commonFoodLookup.ts";
import { DRINKS_SECTION, type SearchDocument } from "./document.ts";
import { createLazyTermSet, extractTerms, removeDuplicates, stemWord } from "./terms.ts";

/** A food with the ranking signals that only some publishers supply. */
export type IndexedFood = Pick<
  Food,
  "id" | "source" | "name" | "brand" | "fiberPer100g" | "servings" | "publisher"
> & {
  synonyms?: string[];
  /** How often survey participants reported eating the food. */
  popularity?: number;
  /** The menu category of a restaurant item. */
  category?: string | null;
};

type Description = Omit<SearchDocument, "fiber" | "relatedTerms"> & { relatedTerms?: string[] };

// Priors are in the ranker's unit: 1 is the cost of one word that the query did not ask for.
const COMMON_PRIOR = 3.5;
const COMMON_PRIOR_STEP = 0.0004;
const GENERIC_PRIOR = 1;
const POPULARITY_WEIGHT = 0.1;
const UNKNOWN_FIBER_COST = 3;
const MINOR_TERM_COST = 0.04;
const PRODUCT_MINOR_TERM_COST = 0.08;
const CROWDSOURCED_COST = 0.5;
const PRESERVED_FORM_COST = 0.3;
const MENU_SECTION_COST = 0.1;
const COMPONENT_COST = 2;

const MAX_RELATED_TERMS = 24;

const TOPPINGS_CATEGORY = "Toppings & Ingredients";
/** Main dishes are section 0. An item without a category is listed with the sides. */
const MENU_SECTIONS = new Map([
  ["Burgers", 0],
  ["Entrees", 0],
  ["Pizza", 0],
  ["Salads", 0],
  ["Sandwiches", 0],
  ["Baked Goods", 2],
  ["Desserts", 2],
  [TOPPINGS_CATEGORY, 3],
  ["Beverages", DRINKS_SECTION],
]);
const SIDES_SECTION = 1;

const getPreservedTerms = createLazyTermSet("canned dried dry frozen uncooked unprepared");
const getCookedTerms = createLazyTermSet("baked boiled cooked fried grilled roasted steamed");
const getSizeTerms = createLazyTermSet("large medium small");

function computeFormCost(minorTerms: string[]): number {
  const isPreserved = minorTerms.some((term) => getPreservedTerms().has(term));
  return minorTerms.length * MINOR_TERM_COST + (isPreserved ? PRESERVED_FORM_COST : 0);
}

/** Returns the words that are true of a common food although its short name omits them. */
function getImpliedTerms(food: CommonFood): string[] {
  const nameTerms = extractTerms(food.name);
  const servingTerms = extractTerms(food.servings.map(({ label }) => label).join(" "));
  const sizeTerms = servingTerms.filter((term) => getSizeTerms().has(term));
  const isCooked = nameTerms.some((term) => getCookedTerms().has(term));

  if (nameTerms.includes("cooked")) return [...sizeTerms, "plain", "boiled", "steamed"];
  if (isCooked) return [...sizeTerms, "plain", "cooked"];
  if (nameTerms.includes(stemWord("dry"))) return [...sizeTerms, "plain", "raw", "uncooked"];
  if (food.name.includes(",") && !nameTerms.includes("raw")) return [...sizeTerms, "plain"];
  return [...sizeTerms, "plain", "raw", "fresh"];
}

function describeCommonFood(food: CommonFood, index: number): Description {
  const ownName = analyzeCommonName(food.name);
  // A phrase from within the name, as "bean burrito" is in "Bean and cheese burrito", matches
  // anyway. As a name of its own it would outrank the food that has exactly that name.
  const isPhraseOfName = ({ significantTerms }: NameAnalysis) =>
    significantTerms.length > 1 &&
    significantTerms.every((term) => ownName.significantTerms.includes(term));
  const aliases = food.aliases.map(analyzeCommonName);
  const names = [ownName, ...aliases.filter((alias) => !isPhraseOfName(alias))];
  return {
    scope: "generic",
    prior: COMMON_PRIOR - index * COMMON_PRIOR_STEP,
    menuSection: 0,
    names: names.map((name) => name.significantTerms),
    brands: [],
    keywords: [
      ...[ownName, ...aliases].flatMap((name) => name.minorTerms),
      ...getImpliedTerms(food),
    ],
    relatedTerms: extractTerms(food.relatedNames.join(" ")),
  };
}

function describeGenericFood({ name, synonyms = [], popularity = 0 }: IndexedFood): Description {
  const { significantTerms, minorTerms } = analyzeGenericName(name);
  return {
    scope: "generic",
    prior: GENERIC_PRIOR + POPULARITY_WEIGHT * Math.log1p(popularity) - computeFormCost(minorTerms),
    menuSection: 0,
    names: [significantTerms],
    brands: [],
    keywords: minorTerms,
    relatedTerms: extractTerms(synonyms.join(" ")),
  };
}

function describeProduct(food: IndexedFood): Description {
  const { significantTerms, minorTerms } = analyzeProductName(food.name);
  const brands = getBrandForms(food.brand ?? "");
  const quality =
    (brands.length > 0 ? 0.15 : 0) +
    (food.servings.length > 0 ? 0.1 : 0) +
    (food.publisher === "openFoodFacts" ? -CROWDSOURCED_COST : 0);
  return {
    scope: "product",
    prior: quality - minorTerms.length * PRODUCT_MINOR_TERM_COST,
    menuSection: 0,
    names: [removeBrand(significantTerms, brands)],
    brands,
    keywords: minorTerms,
  };
}

function describeRestaurantItem(food: IndexedFood): Description {
  // "Extra Cheese, for Large Pizza" is a topping that only relates to pizza.
  const [itemName = "", ...dishNames] =
    food.category === TOPPINGS_CATEGORY ? food.name.split(/,? for /i) : [food.name];
  const { significantTerms, minorTerms } = analyzeMenuItemName(itemName);
  const brands = getChainForms(food.brand ?? "");
  const isStandardSize = minorTerms.includes("medium") || minorTerms.includes("regular");
  const formCost = (minorTerms.length - (isStandardSize ? 1 : 0)) * MINOR_TERM_COST;
  const menuSection = MENU_SECTIONS.get(food.category ?? "") ?? SIDES_SECTION;
  // USDA's chain items are older than MenuStat's.
  const ageCost = food.publisher === "usda" ? 0.3 : 0;
  return {
    scope: "restaurant",
    prior:
      -menuSection * MENU_SECTION_COST - formCost - ageCost - dishNames.length * COMPONENT_COST,
    menuSection,
    names: [removeBrand(significantTerms, brands)],
    brands,
    keywords: minorTerms,
    relatedTerms: extractTerms(dishNames.join(" ")),
  };
}

function describeFood(food: IndexedFood): Description {
  if (food.source === "restaurant") return describeRestaurantItem(food);
  if (food.source === "barcode" || food.brand !== null) return describeProduct(food);
  const commonIndex = findCommonFoodIndex(food.id) ?? -1;
  const commonFood = COMMON_FOODS[commonIndex];
  return commonFood ? describeCommonFood(commonFood, commonIndex) : describeGenericFood(food);
}

/** Restaurant items compare by serving, because most have no weight. */
function getComparableFiber({ source, fiberPer100g, servings }: IndexedFood): number | null {
  const servingFiber = servings.find(({ fiberG }) => fiberG !== null)?.fiberG ?? null;
  return source === "restaurant" ? (servingFiber ?? fiberPer100g) : (fiberPer100g ?? servingFiber);
}

export function createDocument(food: IndexedFood): SearchDocument {
  const {
    scope,
    prior,
    menuSection,
    names,
    brands,
    keywords,
    relatedTerms = [],
  } = describeFood(food);
  const fiber = getComparableFiber(food);
  return {
    scope,
    prior: prior - (fiber === null ? UNKNOWN_FIBER_COST : 0),
    menuSection,
    fiber,
    names,
    brands,
    keywords: removeDuplicates(keywords),
    relatedTerms: removeDuplicates(relatedTerms)
      .filter((term) => !keywords.includes(term) && !names.some((name) => name.includes(term)))
      .slice(0, MAX_RELATED_TERMS),
  };
}
