import { createDocument, type IndexedFood } from "./createDocument.ts";
import { encodeDocument, getDocumentTerms, type Scope } from "./document.ts";
import { scoreMenuItem, scoreUnmatchedDocument } from "./scoreDocument.ts";
import { removeDuplicates } from "./terms.ts";

/** What a store keeps for one food. It lists the postings of a term by ascending `rank`. */
type IndexEntry = {
  scope: Scope;
  encodedDocument: string;
  postings: { term: string; rank: number }[];
};

/** Increase this when a change gives the same food another entry, so that servers reindex. */
export const INDEX_ENTRY_VERSION = 2;

/**
 * Generic ranks are fine enough to keep the order of the common foods. Product ranks are coarse,
 * so that a store can pack the many postings of one rank together.
 */
const RANKS_PER_SCORE_UNIT: Record<Scope, number> = { generic: 2500, product: 2, restaurant: 20 };

export function createIndexEntry(food: IndexedFood): IndexEntry {
  const document = createDocument(food);
  const { scope, brands, keywords, relatedTerms } = document;
  const chainTerms = scope === "restaurant" ? brands.flat() : [];
  const score = scoreUnmatchedDocument(document);

  const postings = removeDuplicates(getDocumentTerms(document)).map((term) => {
    // A term outside the name, such as "water" in "Tuna, canned in water", is a weaker match.
    const keywordCost = keywords.includes(term) || relatedTerms.includes(term) ? 1 : 0;
    const termScore = chainTerms.includes(term) ? scoreMenuItem(document) : score - keywordCost;
    return { term, rank: Math.round(-termScore * RANKS_PER_SCORE_UNIT[scope]) };
  });
  return { scope, encodedDocument: encodeDocument(document), postings };
}
