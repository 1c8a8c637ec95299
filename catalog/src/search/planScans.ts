import type { Scope } from "./document.ts";
import { getSubstrings, type Interpretation } from "./interpretQuery.ts";
import { stemWord } from "./terms.ts";
import { countDocuments, type Vocabulary } from "./vocabulary.ts";

/** A read of one term's best `depth` postings, for the first `limit` that have all `substrings`. */
export type Scan = {
  scope: Scope;
  term: string;
  substrings: string[];
  depth: number;
  limit: number;
};

/** The number of completions of a prefix that a store returns for each scope. */
export const MAX_COMPLETIONS = 8;

/** One or two letters start too many product terms for their completions to mean anything. */
const MIN_PRODUCT_PREFIX_LENGTH = 3;
const MIN_SCAN_LIMIT = 4;
/** An interpretation that costs this much more than the best one gets a smaller scan. */
const UNLIKELY_COST_MARGIN = 1;
const UNLIKELY_SHARE = 0.25;
const SCAN_DEPTH = 1000;
const DEEP_SCAN_FACTOR = 10;

export function isCompletedInScope(prefix: string, scope: Scope): boolean {
  return scope !== "product" || prefix.length >= MIN_PRODUCT_PREFIX_LENGTH;
}

/** Returns the terms whose postings hold the matches of `interpretation` in the fewest rows. */
function selectScanTerms(
  { terms, prefix }: Interpretation,
  scope: Scope,
  vocabulary: Vocabulary,
): string[] {
  const count = (term: string) => countDocuments(vocabulary, term, scope);
  const [rarestTerm] = [...terms].sort((first, second) => count(first) - count(second));
  if (rarestTerm !== undefined && count(rarestTerm) === 0) return [];
  const rarestTerms = rarestTerm === undefined ? [] : [rarestTerm];
  if (prefix === null || !isCompletedInScope(prefix, scope)) return rarestTerms;

  const completions = Array.from(vocabulary.keys()).filter(
    (term) => term.startsWith(prefix) && count(term) > 0,
  );
  // Another interpretation reads the prefix as a finished word.
  const finishedTerm = stemWord(prefix);
  const longerTerms = completions.filter((term) => term !== finishedTerm);
  if (rarestTerm === undefined) return longerTerms;

  const hasAllCompletions = completions.length < MAX_COMPLETIONS;
  const postingCount = longerTerms.reduce((sum, term) => sum + count(term), 0);
  return hasAllCompletions && postingCount < count(rarestTerm) ? longerTerms : rarestTerms;
}

/** Returns the scans that find about `candidateCount` matches per interpretation and scope. */
export function planScans(
  interpretations: Interpretation[],
  vocabulary: Vocabulary,
  scopes: Scope[],
  candidateCount: number,
): Scan[] {
  const bestCost = interpretations[0]?.cost ?? 0;
  return interpretations.flatMap((interpretation) => {
    const isLikely = interpretation.cost < bestCost + UNLIKELY_COST_MARGIN;
    const share = isLikely ? 1 : UNLIKELY_SHARE;
    return scopes.flatMap((scope) => {
      const terms = selectScanTerms(interpretation, scope, vocabulary);
      const limit = Math.max(MIN_SCAN_LIMIT, Math.ceil((share * candidateCount) / terms.length));
      return terms.map((term) => ({
        scope,
        term,
        substrings: getSubstrings(interpretation),
        depth: share * SCAN_DEPTH,
        limit,
      }));
    });
  });
}

/** Returns a deeper version of each scan that may have stopped before its term's last match. */
export function deepenScans(scans: Scan[], vocabulary: Vocabulary): Scan[] {
  return scans
    .filter(({ scope, term, depth }) => countDocuments(vocabulary, term, scope) > depth)
    .map((scan) => ({ ...scan, depth: scan.depth * DEEP_SCAN_FACTOR }));
}
