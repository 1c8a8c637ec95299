import { isCommonFood } from "./commonFoodLookup.ts";
import type { RankedCandidate } from "./rankCandidates.ts";

/**
 * Returns whether a larger catalog is unlikely to hold a better answer than `candidate`: the query
 * covers its whole name, or it is a common food whose name the query has only begun.
 */
export function isConfidentMatch({ id, document, match }: RankedCandidate): boolean {
  if (document.fiber === null) return false;
  if (match.extraWordCount === 0) return true;
  const { prefix, cost } = match.interpretation;
  return isCommonFood(id) && (cost === 0 || prefix !== null);
}
