import { isCommonFood } from "./commonFoodLookup.ts";
import { isPrecise } from "./interpretQuery.ts";
import type { RankedCandidate } from "./rankCandidates.ts";

/**
 * Returns whether a larger catalog is unlikely to hold a better answer than `candidate`: the query
 * covers its whole name, or it is a common food whose name the query has only begun.
 */
export function isConfidentMatch({ id, document, match }: RankedCandidate): boolean {
  if (document.fiber === null) return false;
  if (match.extraWordCount === 0) return true;
  const { interpretation, hasHead } = match;
  const isAsTyped = interpretation.cost === 0 || interpretation.prefix !== null;
  return isCommonFood(id) && isAsTyped && !(hasHead && isPrecise(interpretation));
}
