import { collapseDuplicates } from "./collapseDuplicates.ts";
import { decodeDocument, type Scope } from "./document.ts";
import { interpretPartialQuery, interpretQuery, type Interpretation } from "./interpretQuery.ts";
import { parseQuery } from "./parseQuery.ts";
import { deepenScans, isCompletedInScope, planScans, type Scan } from "./planScans.ts";
import { rankCandidates, type RankedCandidate } from "./rankCandidates.ts";
import { getExtraTerms, type Match } from "./scoreDocument.ts";
import { getSpellingKeys } from "./spelling.ts";
import { removeDuplicates } from "./terms.ts";
import { createVocabulary, type Vocabulary, type VocabularyEntry } from "./vocabulary.ts";

type VocabularyRequest = {
  scopes: Scope[];
  terms: string[];
  /** Asks for the terms that have one of these keys, as `getSpellingKeys` returns them. */
  spellingKeys: string[];
  /** Asks for the `MAX_COMPLETIONS` best terms that start with it, in each of `prefixScopes`. */
  prefix: string;
  prefixScopes: Scope[];
};

export type Posting = { id: string; scope: Scope; encodedDocument: string };

/** An inverted index in a database. It selects candidates and ranks nothing. */
export interface SearchStore {
  findTerms(request: VocabularyRequest): Promise<VocabularyEntry[]>;
  /** Returns each food that the scans select, once. */
  scanPostings(scans: Scan[]): Promise<Posting[]>;
}

export type SearchOptions = {
  scopes: Scope[];
  /** The number of candidates to read for each likely interpretation and scope. */
  candidateCount: number;
  /** Whether one word may be left out when no food has them all. */
  allowsPartialMatch: boolean;
};

const MIN_CANDIDATE_COUNT = 8;

/**
 * Runs `scans`, then deeper ones if they found little. Postings are ordered by the length of the
 * name, so what lies deeper has more extra words than any match found so far.
 */
async function readPostings(
  store: SearchStore,
  scans: Scan[],
  vocabulary: Vocabulary,
): Promise<Posting[]> {
  const postings = scans.length === 0 ? [] : await store.scanPostings(scans);
  const deepScans = postings.length < MIN_CANDIDATE_COUNT ? deepenScans(scans, vocabulary) : [];
  if (deepScans.length === 0) return postings;

  const ids = new Set(postings.map(({ id }) => id));
  return [...postings, ...(await store.scanPostings(deepScans)).filter(({ id }) => !ids.has(id))];
}

/** A query that has lost a word must not return everything of the brand that it still names. */
function coversMostOfName(match: Match): boolean {
  return getExtraTerms(match).length < Math.max(1, match.name.length / 2);
}

/** Returns the foods in `store` that match `text`, best first, without near-identical ones. */
export async function searchStore(
  store: SearchStore,
  text: string,
  { scopes, candidateCount, allowsPartialMatch }: SearchOptions,
): Promise<RankedCandidate[]> {
  const query = parseQuery(text);
  if (query === null) return [];

  const vocabulary = createVocabulary(
    await store.findTerms({
      scopes,
      terms: removeDuplicates(query.rewrites.flatMap(({ terms }) => terms)),
      spellingKeys: query.suspects.flatMap(({ term }) => getSpellingKeys(term)),
      prefix: query.prefix,
      prefixScopes: scopes.filter((scope) => isCompletedInScope(query.prefix, scope)),
    }),
  );

  async function findMatches(interpretations: Interpretation[]): Promise<RankedCandidate[]> {
    const scans = planScans(interpretations, vocabulary, scopes, candidateCount);
    const candidates = (await readPostings(store, scans, vocabulary)).map(
      ({ id, scope, encodedDocument }) => ({
        id,
        document: decodeDocument(scope, encodedDocument),
      }),
    );
    return collapseDuplicates(rankCandidates(candidates, interpretations));
  }

  const matches = await findMatches(interpretQuery(query, vocabulary));
  if (matches.length > 0 || !allowsPartialMatch) return matches;

  const partialMatches = await findMatches(interpretPartialQuery(query, vocabulary));
  return partialMatches.filter(({ match }) => coversMostOfName(match));
}
