import type { SearchDocument } from "./document.ts";
import { isPrecise, type Interpretation } from "./interpretQuery.ts";
import { createLazyTermSet } from "./terms.ts";

export type Match = {
  score: number;
  /** The number of significant words in the name that the query did not ask for. */
  extraWordCount: number;
  /** Whether the query asked for the name's head noun. */
  hasHead: boolean;
  interpretation: Interpretation;
};

// The unit of every score is the cost of one extra word.
/** An extra head noun makes it another food: "Banana bread" for "banana". */
const EXTRA_HEAD_COST = 2.4;
/** An extra product type says nothing new about a brand: "Cheerios Cereal" for "cheerios". */
const EXTRA_PRODUCT_TYPE_COST = 0.2;
/** "Milk chocolate" for "chocolate milk". */
const WORD_ORDER_COST = 0.8;
const ALIAS_COST = 0.4;
const KEYWORD_COST = 0.4;
const PARTIAL_BRAND_COST = 1.2;
const BRAND_BONUS = 0.6;
const CHAIN_BONUS = 2;
/** Several finished words name a food precisely, so a popular food with more words is not it. */
const MAX_INEXACT_PRIOR = 1.4;

const getProductTypeTerms = createLazyTermSet(`bar beverage breakfast candy cereal chip cookie
  cracker drink snack soda spread yogurt`);

function computeExtraWordCost(term: string, index: number, isBrandMatched: boolean): number {
  if (isBrandMatched && getProductTypeTerms().has(term)) return EXTRA_PRODUCT_TYPE_COST;
  return index === 0 ? EXTRA_HEAD_COST : 1;
}

/** Returns the score of a restaurant item in its chain's menu. The section outweighs the rest. */
export function scoreMenuItem({ prior, menuSection, names }: SearchDocument): number {
  const tieBreaker = (prior - (names[0]?.length ?? 0)) / 100;
  return CHAIN_BONUS - 1 - menuSection / 2 + tieBreaker;
}

/** Returns the score of `document` for a query that matches none of its words. */
export function scoreUnmatchedDocument({ prior, names }: SearchDocument): number {
  return prior - Math.min(...names.map((name) => name.length));
}

/** Returns the interpretation's terms and the term that completes its prefix, if `terms` has all. */
function resolveTerms({ terms, prefix }: Interpretation, documentTerms: string[]): string[] | null {
  if (!terms.every((term) => documentTerms.includes(term))) return null;
  if (prefix === null) return terms;
  const completion = documentTerms.find((term) => term.startsWith(prefix) && !terms.includes(term));
  return completion === undefined ? null : [...terms, completion];
}

function scoreName(document: SearchDocument, name: string[], terms: string[]): number {
  const isInBrand = (term: string) => document.brands.some((brand) => brand.includes(term));
  const isBrandNamed = document.brands.some((brand) => brand.every((term) => terms.includes(term)));
  const isRestaurant = document.scope === "restaurant";
  if (isRestaurant && isBrandNamed && terms.every(isInBrand)) return scoreMenuItem(document);

  let score = document.prior;
  if (isBrandNamed) score += isRestaurant ? CHAIN_BONUS : BRAND_BONUS;
  for (const term of terms) {
    if (name.includes(term)) continue;
    if (!isInBrand(term)) score -= KEYWORD_COST;
    else if (!isBrandNamed) score -= PARTIAL_BRAND_COST;
  }
  name.forEach((term, index) => {
    if (terms.includes(term)) return;
    score -= computeExtraWordCost(term, index, isBrandNamed && !isRestaurant);
  });

  const [head = ""] = name;
  const lastNameTerm = terms.filter((term) => name.includes(term)).at(-1);
  return terms.includes(head) && lastNameTerm !== head ? score - WORD_ORDER_COST : score;
}

/** Returns the best match of any name of `document` with any interpretation, or `null`. */
export function scoreDocument(
  document: SearchDocument,
  interpretations: Interpretation[],
): Match | null {
  const allTerms = document.keywords.concat(...document.brands, ...document.names);
  let best: Match | null = null;
  for (const [nameIndex, name] of document.names.entries()) {
    // A prefix completes to a term of this name before any other.
    const documentTerms = name.concat(allTerms);
    for (const interpretation of interpretations) {
      const terms = resolveTerms(interpretation, documentTerms);
      if (terms === null) continue;

      const extraWordCount = name.filter((term) => !terms.includes(term)).length;
      let score = scoreName(document, name, terms) - interpretation.cost;
      if (nameIndex > 0) score -= ALIAS_COST;
      if (extraWordCount > 0 && isPrecise(interpretation)) {
        // What remains of the excess breaks ties.
        score -= 0.95 * Math.max(0, document.prior - MAX_INEXACT_PRIOR);
      }
      if (best === null || score > best.score) {
        best = { score, extraWordCount, hasHead: terms.includes(name[0] ?? ""), interpretation };
      }
    }
  }
  return best;
}
