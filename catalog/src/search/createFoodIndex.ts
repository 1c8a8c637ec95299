import type { Food } from "../food.ts";
import { createDocument } from "./createDocument.ts";
import { encodeDocument, getDocumentTerms } from "./document.ts";
import { getSubstrings, interpretQuery } from "./interpretQuery.ts";
import { parseQuery } from "./parseQuery.ts";
import { rankCandidates } from "./rankCandidates.ts";
import { scoreUnmatchedDocument } from "./scoreDocument.ts";
import { createLazy } from "./terms.ts";
import type { Vocabulary } from "./vocabulary.ts";

export type FoodIndex = {
  /** Returns the foods that match every word of `query`, best first. */
  search(query: string): Food[];
};

/** Bounds the ranking work for a short prefix that most foods match. */
const MAX_CANDIDATES_PER_INTERPRETATION = 100;

function buildIndex(foods: Food[]) {
  const vocabulary: Vocabulary = new Map();
  const entries = foods.map((food) => {
    const document = createDocument(food);
    for (const term of getDocumentTerms(document)) {
      vocabulary.set(term, { generic: (vocabulary.get(term)?.generic ?? 0) + 1 });
    }
    const score = scoreUnmatchedDocument(document);
    return { id: food.id, document, score, encodedDocument: encodeDocument(document) };
  });
  entries.sort((first, second) => second.score - first.score);
  return { entries, vocabulary, foodsById: new Map(foods.map((food) => [food.id, food])) };
}

/** Returns an in-memory index of up to a few thousand `foods`, built on its first search. */
export function createFoodIndex(foods: Food[]): FoodIndex {
  const getIndex = createLazy(() => buildIndex(foods));
  return {
    search(text) {
      const query = parseQuery(text);
      if (query === null) return [];
      const { entries, vocabulary, foodsById } = getIndex();
      const interpretations = interpretQuery(query, vocabulary);
      const candidates = interpretations.flatMap((interpretation) =>
        getSubstrings(interpretation)
          .reduce(
            (matches, substring) =>
              matches.filter((entry) => entry.encodedDocument.includes(substring)),
            entries,
          )
          .slice(0, MAX_CANDIDATES_PER_INTERPRETATION),
      );
      const ranked = rankCandidates(Array.from(new Set(candidates)), interpretations);
      return ranked.flatMap(({ id }) => foodsById.get(id) ?? []);
    },
  };
}
