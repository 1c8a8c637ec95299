import type { Scope } from "./document.ts";

export type VocabularyEntry = { scope: Scope; term: string; documentCount: number };

/** The indexed terms that concern one query, with each one's number of documents by scope. */
export type Vocabulary = Map<string, Partial<Record<Scope, number>>>;

export function createVocabulary(entries: VocabularyEntry[]): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  for (const { scope, term, documentCount } of entries) {
    vocabulary.set(term, { ...vocabulary.get(term), [scope]: documentCount });
  }
  return vocabulary;
}

/** Returns the number of documents with `term`, in `scope` or else in all scopes. */
export function countDocuments(vocabulary: Vocabulary, term: string, scope?: Scope): number {
  const counts = vocabulary.get(term);
  if (counts === undefined) return 0;
  if (scope !== undefined) return counts[scope] ?? 0;
  return (counts.generic ?? 0) + (counts.product ?? 0) + (counts.restaurant ?? 0);
}
