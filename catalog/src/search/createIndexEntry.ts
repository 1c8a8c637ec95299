import { createDocument, type IndexedFood } from "./createDocument.ts";
import { encodeDocument, type Scope } from "./document.ts";
import { scoreMenuItem, scoreUnmatchedDocument } from "./scoreDocument.ts";
import { removeDuplicates } from "./terms.ts";

/** What a store keeps for one food. It lists the postings of a term by ascending `rank`. */
export type IndexEntry = {
  scope: Scope;
  encodedDocument: string;
  postings: { term: string; rank: number }[];
};

/** Increase this when a change gives the same food another entry, so that servers reindex. */
export const INDEX_ENTRY_VERSION = 1;

/** Keeps the order of the common foods, and every rank within a 32-bit integer. */
const RANKS_PER_SCORE_UNIT = 2500;

export function createIndexEntry(food: IndexedFood): IndexEntry {
  const document = createDocument(food);
  const { scope, names, brands, keywords } = document;
  const chainTerms = scope === "restaurant" ? brands.flat() : [];
  const score = scoreUnmatchedDocument(document);

  const postings = removeDuplicates(keywords.concat(...names, ...brands)).map((term) => {
    // A term outside the name, such as "water" in "Tuna, canned in water", is a weaker match.
    const keywordCost = keywords.includes(term) ? 1 : 0;
    const termScore = chainTerms.includes(term) ? scoreMenuItem(document) : score - keywordCost;
    return { term, rank: Math.round(-termScore * RANKS_PER_SCORE_UNIT) };
  });
  return { scope, encodedDocument: encodeDocument(document), postings };
}
