import { splitWords } from "../text/splitWords.ts";
import { isCommonTerm } from "./commonFoodLookup.ts";
import { createLazyTermSet, extractTerms, removeDuplicates, stemWord } from "./terms.ts";

const MAX_BRAND_TERMS = 8;

/** Words that people leave off the end of a brand: "Panera" is Panera Bread. */
const getBrandSuffixTerms = createLazyTermSet(`bakery barbecue barbeque best brand bread brewhouse
  bros burger chicken co company corp corporation deli donuts express food general grill inc italian
  juice llc ltd organic pit pizza restaurant sandwich shop southwest steakhouse store subs usa`);

/** Returns the terms of `brand`, then the same without its suffix words when it has any. */
export function getBrandForms(brand: string): string[][] {
  const terms = removeDuplicates(extractTerms(brand)).slice(0, MAX_BRAND_TERMS);
  const shortTerms = terms.filter((term, index) => index === 0 || !getBrandSuffixTerms().has(term));
  if (terms.length === 0) return [];
  return shortTerms.length < terms.length ? [terms, shortTerms] : [terms];
}

/** Returns the forms of a chain's name, first as one word: "chickfila". */
export function getChainForms(chain: string): string[][] {
  const words = splitWords(chain);
  const joined = words.join("");
  if (words.length > 1) return [[stemWord(joined)], ...getBrandForms(chain)];
  // The "s" is all that tells Chili's from chili.
  return isCommonTerm(stemWord(joined)) && joined.endsWith("s") ? [[joined]] : getBrandForms(chain);
}

/** Removes the brand from a name that repeats it, so that it does not count as extra words. */
export function removeBrand(nameTerms: string[], brands: string[][]): string[] {
  const repeated = brands.at(-1) ?? [];
  const isRepeated = repeated.every((term) => nameTerms.includes(term));
  return isRepeated ? nameTerms.filter((term) => !repeated.includes(term)) : nameTerms;
}
