import { findCorrections } from "./interpretQuery.ts";
import { parseQuery } from "./parseQuery.ts";
import { extractTerms } from "./terms.ts";
import { createVocabulary } from "./vocabulary.ts";

/** UTF-16 offsets into the text; `end` is exclusive. */
export type MatchRange = { start: number; end: number };

/** A word as displayed, with its accents and apostrophes. */
const DISPLAYED_WORD = /[^\s,;:()/&+"®™!-]+/g;

/** Returns the words of `text` that `query` matches, in order, by the same rules as a search. */
export function findMatchRanges(queryText: string, text: string): MatchRange[] {
  const query = parseQuery(queryText);
  if (query === null) return [];

  const words = Array.from(text.matchAll(DISPLAYED_WORD), ({ 0: word, index }) => ({
    range: { start: index, end: index + word.length },
    terms: extractTerms(word),
  }));
  const vocabulary = createVocabulary(
    words.flatMap(({ terms }) =>
      terms.map((term) => ({ scope: "generic", term, documentCount: 1 })),
    ),
  );
  const matchedTerms = [...query.rewrites, ...findCorrections(query, vocabulary)]
    .filter(({ terms }) => terms.every((term) => vocabulary.has(term)))
    .flatMap(({ terms }) => terms);

  const isMatched = (term: string) => matchedTerms.includes(term) || term.startsWith(query.prefix);
  return words.filter(({ terms }) => terms.some(isMatched)).map(({ range }) => range);
}
