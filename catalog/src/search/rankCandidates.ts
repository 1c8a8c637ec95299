import type { SearchDocument } from "./document.ts";
import type { Interpretation } from "./interpretQuery.ts";
import { scoreDocument, type Match } from "./scoreDocument.ts";

export type Candidate = { id: string; document: SearchDocument };
export type RankedCandidate = Candidate & { match: Match; score: number };

export function sortByScore(candidates: RankedCandidate[]): RankedCandidate[] {
  return candidates.sort(
    (first, second) => second.score - first.score || (first.id < second.id ? -1 : 1),
  );
}

/** Returns the candidates that match an interpretation, best first. */
export function rankCandidates(
  candidates: Candidate[],
  interpretations: Interpretation[],
): RankedCandidate[] {
  const ranked: RankedCandidate[] = [];
  for (const { id, document } of candidates) {
    const match = scoreDocument(document, interpretations);
    if (match !== null) ranked.push({ id, document, match, score: match.score });
  }
  return sortByScore(ranked);
}
