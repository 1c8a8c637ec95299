import { isCommonFood } from "./commonFoodLookup.ts";
import { isPrecise } from "./interpretQuery.ts";
import type { RankedCandidate } from "./rankCandidates.ts";
import { getExtraTerms, hasRelatedTerm } from "./scoreDocument.ts";

/** Returns whether a larger catalog is unlikely to hold a better answer than `candidate`. */
export function isConfidentMatch({ id, document, match }: RankedCandidate): boolean {
  const { interpretation, terms, name } = match;
  if (document.fiber === null || hasRelatedTerm(document, terms)) return false;
  const isWholeName = getExtraTerms(match).length === 0;

  // What looks like a typo may be a brand: "Ruffles" is not truffles.
  const isRewritten = interpretation.cost > 0 && interpretation.prefix === null;
  if (isRewritten) return isWholeName && isCommonFood(id);
  if (isWholeName) return true;

  // One word, or an unfinished one, is too vague for a rarer food to be the better guess.
  const isPartOfName = terms.every((term) => name.includes(term));
  return isPartOfName && isCommonFood(id) && !isPrecise(interpretation);
}
