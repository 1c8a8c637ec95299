/** The part of the index that holds a food. Each is searched for its own candidates. */
export type Scope = "generic" | "product" | "restaurant";

/** The last `menuSection`. */
export const DRINKS_SECTION = 4;

/** What the ranker knows about a food. */
export type SearchDocument = {
  scope: Scope;
  /** The food's score for a query that matches its name exactly. */
  prior: number;
  /** Where a restaurant item comes in its chain's menu, from 0 for a main dish; otherwise 0. */
  menuSection: number;
  /** Grams of fiber, per serving for a restaurant item, else per 100 g; `null` when unknown. */
  fiber: number | null;
  /** The significant terms of the name, then of each alias. Each list starts with its head noun. */
  names: string[][];
  /** The term lists that each name the brand or chain in full. */
  brands: string[][];
  /** Terms that a query may match, and that cost nothing when it does not. */
  keywords: string[];
  /** Terms of other foods that this one stands in for. A match on one is a last resort. */
  relatedTerms: string[];
};

/** Returns every term by which a query can find `document`. A term may repeat. */
export function getDocumentTerms({
  names,
  brands,
  keywords,
  relatedTerms,
}: SearchDocument): string[] {
  return keywords.concat(...names, ...brands, relatedTerms);
}

function encodeTerms(terms: string[]): string {
  return terms.length === 0 ? "" : ` ${terms.join(" ")} `;
}

function encodeGroups(groups: string[][]): string {
  return groups.map(encodeTerms).join("/");
}

function decodeTerms(text: string): string[] {
  return text === "" ? [] : text.slice(1, -1).split(" ");
}

function decodeGroups(text: string): string[][] {
  return text.split("/").map(decodeTerms);
}

/**
 * Returns `document` without its scope as text in which every term, and nothing else, has a space
 * on both sides, so that a database can test for a term or a prefix with a substring search:
 * "0.4|0|6.2| bean black | bush best | canned |".
 */
export function encodeDocument(document: SearchDocument): string {
  return [
    Math.round(document.prior * 10_000) / 10_000,
    document.menuSection,
    document.fiber === null ? "" : Math.round(document.fiber * 10) / 10,
    encodeGroups(document.names),
    encodeGroups(document.brands),
    encodeTerms(document.keywords),
    encodeTerms(document.relatedTerms),
  ].join("|");
}

export function decodeDocument(scope: Scope, text: string): SearchDocument {
  const [prior, menuSection, fiber, names = "", brands = "", keywords = "", relatedTerms = ""] =
    text.split("|");
  return {
    scope,
    prior: Number(prior),
    menuSection: Number(menuSection),
    fiber: fiber ? Number(fiber) : null,
    names: decodeGroups(names),
    brands: brands === "" ? [] : decodeGroups(brands),
    keywords: decodeTerms(keywords),
    relatedTerms: decodeTerms(relatedTerms),
  };
}
