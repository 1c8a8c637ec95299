import { isCommonTerm } from "./commonFoodLookup.ts";
import { DRINKS_SECTION, type SearchDocument } from "./document.ts";
import { isPrecise, type Interpretation } from "./interpretQuery.ts";
import { createLazyTermSet } from "./terms.ts";

export type Match = {
  score: number;
  interpretation: Interpretation;
  /** The interpretation's terms, with its prefix completed. */
  terms: string[];
  /** The name or alias that they match best. */
  name: string[];
};

// The unit of every score is the cost of one extra word.
/** An extra head noun makes it another food: "Banana bread" for "banana". */
const EXTRA_HEAD_COST = 2.4;
/** An extra product type says nothing new about a brand: "Cheerios Cereal" for "cheerios". */
const EXTRA_PRODUCT_TYPE_COST = 0.2;
/** A brand's own name for its product is often a sentence. */
const BRANDED_EXTRA_SHARE = 0.6;
/** "Milk chocolate" for "chocolate milk". */
const WORD_ORDER_COST = 0.8;
const ALIAS_COST = 0.4;
const KEYWORD_COST = 0.4;
const RELATED_TERM_COST = 1.5;
const PARTIAL_BRAND_COST = 1.2;
const BRAND_BONUS = 0.6;
const CHAIN_BONUS = 2;
const MENU_SCORE = 2;
/** Several finished words name a food precisely, so a popular food with more words is not it. */
const MAX_INEXACT_PRIOR = 1.1;

const getProductTypeTerms = createLazyTermSet(`bar beverage breakfast candy cereal chip cookie
  cracker drink snack soda spread yogurt`);

/** Returns the significant terms of the matched name that the query did not ask for. */
export function getExtraTerms({ terms, name }: Match): string[] {
  return name.filter((term) => !terms.includes(term));
}

export function hasRelatedTerm({ relatedTerms }: SearchDocument, terms: string[]): boolean {
  return relatedTerms.some((term) => terms.includes(term));
}

/** Returns the score of a restaurant item in its chain's menu. Every food precedes every drink. */
export function scoreMenuItem({ prior, menuSection, fiber, names }: SearchDocument): number {
  const drinkCost = menuSection === DRINKS_SECTION ? 2 : 0;
  const tieBreaker = (prior - (names[0]?.length ?? 0)) / 100;
  return MENU_SCORE - drinkCost - (fiber === null ? 1 : 0) - menuSection / 4 + tieBreaker;
}

/** Returns the score of `document` for a query that matches none of its words. */
export function scoreUnmatchedDocument({ prior, names }: SearchDocument): number {
  return prior - Math.min(...names.map((name) => name.length));
}

/** Returns the interpretation's terms and its prefix's completion, or `null` if one is missing. */
function resolveTerms({ terms, prefix }: Interpretation, documentTerms: string[]): string[] | null {
  for (const term of terms) if (!documentTerms.includes(term)) return null;
  if (prefix === null) return terms;
  const completion = documentTerms.find((term) => term.startsWith(prefix) && !terms.includes(term));
  return completion === undefined ? null : [...terms, completion];
}

/** Returns the cost of the query's terms that match outside the name, or in another order. */
function computePlacementCost(
  { brands, relatedTerms }: SearchDocument,
  name: string[],
  terms: string[],
  isBrandNamed: boolean,
): number {
  let cost = 0;
  let lastNameTerm: string | undefined;
  for (const term of terms) {
    if (name.includes(term)) lastNameTerm = term;
    else if (relatedTerms.includes(term)) cost += RELATED_TERM_COST;
    else if (!brands.some((brand) => brand.includes(term))) cost += KEYWORD_COST;
    // "Apple" hardly means the brand Apple & Eve, but "Kirkland" does mean Kirkland Signature.
    else if (!isBrandNamed && isCommonTerm(term)) cost += PARTIAL_BRAND_COST;
  }
  const head = name[0] ?? "";
  return terms.includes(head) && lastNameTerm !== head ? cost + WORD_ORDER_COST : cost;
}

function computeExtraCost(name: string[], terms: string[], isBrandedProduct: boolean): number {
  let cost = 0;
  for (const term of name) {
    if (terms.includes(term)) continue;
    if (isBrandedProduct && getProductTypeTerms().has(term)) cost += EXTRA_PRODUCT_TYPE_COST;
    else cost += term === name[0] ? EXTRA_HEAD_COST : 1;
  }
  return isBrandedProduct ? cost * BRANDED_EXTRA_SHARE : cost;
}

function scoreName(
  document: SearchDocument,
  name: string[],
  terms: string[],
  interpretation: Interpretation,
): number {
  const { brands, prior } = document;
  const isRestaurant = document.scope === "restaurant";
  const isBrandNamed = brands.some((brand) => brand.every((term) => terms.includes(term)));
  if (isRestaurant && isBrandNamed) {
    const isChainOnly = terms.every((term) => brands.some((brand) => brand.includes(term)));
    if (isChainOnly) return scoreMenuItem(document);
  }

  const brandBonus = isRestaurant ? CHAIN_BONUS : BRAND_BONUS;
  const extraCost = computeExtraCost(name, terms, isBrandNamed && !isRestaurant);
  const isPriorCapped =
    prior > MAX_INEXACT_PRIOR &&
    ((extraCost > 0 && isPrecise(interpretation)) || hasRelatedTerm(document, terms));
  return (
    // A capped prior keeps a little of its excess, to break ties.
    (isPriorCapped ? MAX_INEXACT_PRIOR + (prior - MAX_INEXACT_PRIOR) / 20 : prior) +
    (isBrandNamed ? brandBonus : 0) -
    extraCost -
    computePlacementCost(document, name, terms, isBrandNamed)
  );
}

/** Returns the best match of any name of `document` with any interpretation, or `null`. */
export function scoreDocument(
  document: SearchDocument,
  interpretations: Interpretation[],
): Match | null {
  let best: Match | null = null;
  for (const name of document.names) {
    const aliasCost = name === document.names[0] ? 0 : ALIAS_COST;
    // A prefix completes to the first of these terms that it starts.
    const documentTerms = name.concat(...document.brands, document.keywords, document.relatedTerms);
    for (const interpretation of interpretations) {
      const terms = resolveTerms(interpretation, documentTerms);
      if (terms === null) continue;
      const score =
        scoreName(document, name, terms, interpretation) - interpretation.cost - aliasCost;
      if (best === null || score > best.score) best = { score, interpretation, terms, name };
    }
  }
  return best;
}
