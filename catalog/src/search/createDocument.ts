import { COMMON_FOODS, type CommonFood } from "../commonFoods/index.ts";
import type { Food } from "../food.ts";
import { splitWords } from "../text/foldText.ts";
import {
  analyzeCommonName,
  analyzeGenericName,
  analyzeMenuItemName,
  analyzeProductName,
  type NameAnalysis,
} from "./analyzeName.ts";
import { findCommonFoodIndex } from "./commonFoodLookup.ts";
import type { SearchDocument } from "./document.ts";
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

type Description = Omit<SearchDocument, "fiber">;

// Priors are in the ranker's unit: 1 is the cost of one word that the query did not ask for.
const COMMON_PRIOR = 3.5;
const COMMON_PRIOR_STEP = 0.0004;
const GENERIC_PRIOR = 1;
const POPULARITY_WEIGHT = 0.1;
const UNKNOWN_FIBER_COST = 3;
const MINOR_TERM_COST = 0.04;
const PRESERVED_FORM_COST = 0.3;
const MENU_SECTION_COST = 0.1;

const MAX_BRAND_TERMS = 8;
const MAX_KEYWORDS = 24;

/** Main dishes are section 0. An item without a category is listed with the sides. */
const MENU_SECTIONS = new Map([
  ["Burgers", 0],
  ["Entrees", 0],
  ["Pizza", 0],
  ["Salads", 0],
  ["Sandwiches", 0],
  ["Baked Goods", 2],
  ["Desserts", 2],
  ["Toppings & Ingredients", 3],
  ["Beverages", 4],
]);
const SIDES_SECTION = 1;

const getPreservedTerms = createLazyTermSet("canned dried dry frozen uncooked unprepared");
const getCookedTerms = createLazyTermSet("baked boiled cooked fried grilled roasted steamed");
const getSizeTerms = createLazyTermSet("large medium small");
/** Words that people leave off the end of a brand: "Panera" is Panera Bread. */
const getBrandSuffixTerms = createLazyTermSet(`bakery barbecue barbeque best brand bread brewhouse
  bros burger chicken co company corp corporation deli donuts express food general grill inc italian
  juice llc ltd organic pit pizza restaurant sandwich shop southwest steakhouse store subs usa`);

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
    keywords: [...minorTerms, ...extractTerms(synonyms.join(" "))],
  };
}

/** Returns the terms of `brand`, then the same without its suffix words when it has any. */
function getBrandForms(brand: string): string[][] {
  const terms = removeDuplicates(extractTerms(brand)).slice(0, MAX_BRAND_TERMS);
  const shortTerms = terms.filter((term, index) => index === 0 || !getBrandSuffixTerms().has(term));
  if (terms.length === 0) return [];
  return shortTerms.length < terms.length ? [terms, shortTerms] : [terms];
}

/** Removes the brand from a name that repeats it, so that it does not count as extra words. */
function removeBrand(nameTerms: string[], brands: string[][]): string[] {
  const repeated = brands.at(-1) ?? [];
  const isRepeated = repeated.every((term) => nameTerms.includes(term));
  return isRepeated ? nameTerms.filter((term) => !repeated.includes(term)) : nameTerms;
}

function describeProduct(food: IndexedFood): Description {
  const { significantTerms, minorTerms } = analyzeProductName(food.name);
  const brands = getBrandForms(food.brand ?? "");
  const completeness =
    (brands.length > 0 ? 0.15 : 0) +
    (food.servings.length > 0 ? 0.1 : 0) +
    (food.publisher === "usda" ? 0.1 : 0);
  return {
    scope: "product",
    prior: completeness - minorTerms.length * MINOR_TERM_COST,
    menuSection: 0,
    names: [removeBrand(significantTerms, brands)],
    brands,
    keywords: minorTerms,
  };
}

function describeRestaurantItem(food: IndexedFood): Description {
  const { significantTerms, minorTerms } = analyzeMenuItemName(food.name);
  const brands = getBrandForms(food.brand ?? "");
  const chainWords = splitWords(food.brand ?? "");
  const joinedForms = chainWords.length > 1 ? [[stemWord(chainWords.join(""))]] : [];
  const menuSection = MENU_SECTIONS.get(food.category ?? "") ?? SIDES_SECTION;
  // USDA's chain items are older than MenuStat's.
  const ageCost = food.publisher === "usda" ? 0.3 : 0;
  return {
    scope: "restaurant",
    prior: -menuSection * MENU_SECTION_COST - minorTerms.length * MINOR_TERM_COST - ageCost,
    menuSection,
    names: [removeBrand(significantTerms, brands)],
    brands: [...brands, ...joinedForms],
    keywords: minorTerms,
  };
}

function describeFood(food: IndexedFood): Description {
  if (food.source === "restaurant") return describeRestaurantItem(food);
  if (food.source === "barcode" || food.brand !== null) return describeProduct(food);
  const commonIndex = findCommonFoodIndex(food.id) ?? -1;
  const commonFood = COMMON_FOODS[commonIndex];
  return commonFood ? describeCommonFood(commonFood, commonIndex) : describeGenericFood(food);
}

export function createDocument(food: IndexedFood): SearchDocument {
  const { scope, prior, menuSection, names, brands, keywords } = describeFood(food);
  const fiber =
    food.fiberPer100g ?? food.servings.find(({ fiberG }) => fiberG !== null)?.fiberG ?? null;
  return {
    scope,
    prior: prior - (fiber === null ? UNKNOWN_FIBER_COST : 0),
    menuSection,
    fiber,
    names,
    brands,
    keywords: removeDuplicates(keywords).slice(0, MAX_KEYWORDS),
  };
}
