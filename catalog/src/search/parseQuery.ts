import { MAX_QUERY_LENGTH } from "../food.ts";
import { splitWords } from "../text/splitWords.ts";
import { isCommonPrefix, isCommonTerm } from "./commonFoodLookup.ts";
import { isCorrectable } from "./spelling.ts";
import { findSynonyms } from "./synonyms.ts";
import { createLazyTermSet, isStopWord, stemWord } from "./terms.ts";

/** One way to index the query's words from `start` up to, but not including, `end`. */
export type Rewrite = { start: number; end: number; terms: string[]; cost: number };

export type Query = {
  words: string[];
  /** The last word, which may be unfinished. */
  prefix: string;
  /** The rewrites that need no vocabulary: each word itself, synonyms, joins and splits. */
  rewrites: Rewrite[];
  /** The words that may be misspelled. */
  suspects: { index: number; term: string }[];
};

const MAX_WORD_COUNT = 12;
const MAX_PHRASE_LENGTH = 4;
const MIN_PART_LENGTH = 2;
const MAX_SPLIT_WORD_LENGTH = 20;

const SYNONYM_COST = 0.6;
const JOIN_COST = 0.6;
const QUANTITY_COST = 1;
const SPLIT_COST = 0.7;
/** "Pineapple" is rarely meant as "pine apple". */
const COMMON_WORD_SPLIT_COST = 2;

const getUnitTerms = createLazyTermSet("bowl cup g gram ounce oz piece serving slice tbsp tsp");

/** Returns the searchable words of `text`, separated by spaces; "" when it has none. */
export function normalizeQuery(text: string): string {
  return splitWords(text.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_WORD_COUNT).join(" ");
}

function stemWords(words: string[]): string[] {
  return words.filter((word) => !isStopWord(word)).map(stemWord);
}

function createSplits(word: string, index: number): Rewrite[] {
  if (!isCorrectable(word) || word.length > MAX_SPLIT_WORD_LENGTH) return [];
  const isCommon = isCommonTerm(stemWord(word));
  const minLength = isCommon ? MIN_PART_LENGTH + 1 : MIN_PART_LENGTH;
  const splits: Rewrite[] = [];
  for (let offset = minLength; offset <= word.length - minLength; offset++) {
    const terms = [word.slice(0, offset), word.slice(offset)].map(stemWord);
    const cost = isCommon ? COMMON_WORD_SPLIT_COST : SPLIT_COST;
    splits.push({ start: index, end: index + 1, terms, cost });
  }
  return splits;
}

/** Leaves out a leading amount, as in "2 eggs" or "1 cup blueberries". */
function createQuantityOmissions([first = "", second = ""]: string[]): Rewrite[] {
  if (!/^\d+$/.test(first)) return [];
  const end = getUnitTerms().has(stemWord(second)) ? 2 : 1;
  return [{ start: 0, end, terms: [], cost: QUANTITY_COST }];
}

function createRewrites(words: string[], start: number): Rewrite[] {
  const word = words[start] ?? "";
  const rewrites = createSplits(word, start);
  // Only a chain such as Chili's is indexed with its "s".
  if (word.endsWith("s")) rewrites.push({ start, end: start + 1, terms: [word], cost: 0 });
  for (let end = start + 1; end <= Math.min(start + MAX_PHRASE_LENGTH, words.length); end++) {
    const phrase = words.slice(start, end);
    if (phrase.length === 1) rewrites.push({ start, end, terms: stemWords(phrase), cost: 0 });
    else rewrites.push({ start, end, terms: [stemWord(phrase.join(""))], cost: JOIN_COST });

    for (const terms of findSynonyms(phrase.map(stemWord))) {
      rewrites.push({ start, end, terms, cost: SYNONYM_COST });
    }
  }
  return rewrites;
}

/** Returns `null` when `text` has no searchable word. */
export function parseQuery(text: string): Query | null {
  const words = normalizeQuery(text).split(" ");
  const prefix = words.at(-1);
  if (!prefix) return null;

  const suspects = words.flatMap((word, index) => {
    const term = stemWord(word);
    const isUnfinished = index === words.length - 1 && isCommonPrefix(word);
    const isSuspect =
      isCorrectable(term) && !isStopWord(word) && !isUnfinished && !isCommonTerm(term);
    return isSuspect ? [{ index, term }] : [];
  });
  const rewrites = words.flatMap((_, start) => createRewrites(words, start));
  rewrites.push(...createQuantityOmissions(words));
  return { words, prefix, rewrites, suspects };
}
