import { isCommonTerm } from "./commonFoodLookup.ts";
import type { Query, Rewrite } from "./parseQuery.ts";
import { countTypos } from "./spelling.ts";
import { removeDuplicates, stemWord } from "./terms.ts";
import { countDocuments, type Vocabulary } from "./vocabulary.ts";

/** One meaning of a query. A document matches when it has all `terms` and, if set, `prefix`. */
export type Interpretation = {
  terms: string[];
  prefix: string | null;
  /** How far this meaning is from the text as typed. */
  cost: number;
};

const MAX_INTERPRETATIONS = 6;
const MAX_CORRECTIONS_PER_WORD = 3;

const PREFIX_COST = 0.9;
/** "Egg" is a finished word more often than the start of "eggnog". */
const FINISHED_WORD_PREFIX_COST = 2.7;
const TYPO_COST = 0.9;
const UNCOMMON_CORRECTION_COST = 0.4;
/** Labels have typos too, so an indexed word is corrected when a neighbor is this much commoner. */
const MIN_CORRECTION_RATIO = 10;
/** A word this short is corrected only to a common food's. */
const MAX_SHORT_WORD_LENGTH = 4;
const OMITTED_WORD_COST = 2;

/** Returns the likeliest corrections in `vocabulary` for each of the query's suspect words. */
export function findCorrections(query: Query, vocabulary: Vocabulary): Rewrite[] {
  return query.suspects.flatMap(({ index, term: typed }) => {
    if (countDocuments(vocabulary, typed, "generic") > 0) return [];
    const minCount = countDocuments(vocabulary, typed) * MIN_CORRECTION_RATIO;
    const corrections: Rewrite[] = [];
    for (const term of vocabulary.keys()) {
      if (typed.length <= MAX_SHORT_WORD_LENGTH && !isCommonTerm(term)) continue;
      const count = countDocuments(vocabulary, term);
      const typoCount = count >= minCount ? countTypos(typed, term, query.words.length > 1) : null;
      if (typoCount === null) continue;
      const rarityCost =
        (isCommonTerm(term) ? 0 : UNCOMMON_CORRECTION_COST) + 0.3 / Math.sqrt(count);
      const cost = typoCount * TYPO_COST + rarityCost + minCount / count;
      corrections.push({ start: index, end: index + 1, terms: [term], cost });
    }
    return selectCheapest(corrections, MAX_CORRECTIONS_PER_WORD);
  });
}

function selectCheapest<Item extends { cost: number }>(items: Item[], limit: number): Item[] {
  return items.sort((first, second) => first.cost - second.cost).slice(0, limit);
}

function removeRepeats(interpretations: Interpretation[]): Interpretation[] {
  const keys = interpretations.map(({ terms, prefix }) => `${terms.join(" ")}|${prefix}`);
  return interpretations.filter((_, index) => keys.indexOf(keys[index] ?? "") === index);
}

/** Returns, for each word count from 0, the cheapest ways to cover that many leading words. */
function combineRewrites(wordCount: number, rewrites: Rewrite[]): Interpretation[][] {
  const paths: Interpretation[][] = [[{ terms: [], prefix: null, cost: 0 }]];
  for (let end = 1; end <= wordCount; end++) {
    const extended = rewrites
      .filter((rewrite) => rewrite.end === end)
      .flatMap((rewrite) =>
        (paths[rewrite.start] ?? []).map((path) => ({
          terms: removeDuplicates([...path.terms, ...rewrite.terms]),
          prefix: null,
          cost: path.cost + rewrite.cost,
        })),
      );
    paths.push(removeRepeats(selectCheapest(extended, 2 * MAX_INTERPRETATIONS)));
  }
  return paths;
}

function getPrefixCost(prefix: string, vocabulary: Vocabulary): number {
  const term = stemWord(prefix);
  const isFinished =
    prefix.length > 2 && (isCommonTerm(term) || countDocuments(vocabulary, term, "generic") > 0);
  return isFinished ? FINISHED_WORD_PREFIX_COST : PREFIX_COST;
}

/** Returns the likeliest meanings of `query` whose terms are all in `vocabulary`, best first. */
export function interpretQuery(query: Query, vocabulary: Vocabulary): Interpretation[] {
  const { words, prefix } = query;
  const rewrites = query.rewrites.filter(({ terms }) =>
    terms.every((term) => vocabulary.has(term)),
  );
  const paths = combineRewrites(words.length, [...rewrites, ...findCorrections(query, vocabulary)]);

  const prefixCost = getPrefixCost(prefix, vocabulary);
  const finished = (paths[words.length] ?? []).filter(({ terms }) => terms.length > 0);
  const unfinished = (paths[words.length - 1] ?? []).map(({ terms, cost }) => ({
    terms,
    prefix,
    cost: cost + prefixCost,
  }));
  return selectCheapest([...finished, ...unfinished], MAX_INTERPRETATIONS);
}

/** Returns the meanings of `query` without one of its words. A rare word costs more to omit. */
export function interpretPartialQuery(query: Query, vocabulary: Vocabulary): Interpretation[] {
  const rewrites = [
    ...query.rewrites.filter(({ terms }) => terms.every((term) => vocabulary.has(term))),
    ...findCorrections(query, vocabulary),
  ];
  const interpretations = query.words.flatMap((word, index) => {
    const documentCount = countDocuments(vocabulary, stemWord(word));
    const cost = OMITTED_WORD_COST / Math.log10(10 + documentCount);
    const omission = { start: index, end: index + 1, terms: [], cost };
    const others = rewrites.filter(({ start, end }) => end <= index || start > index);
    return (
      combineRewrites(query.words.length, [...others, omission])
        .at(-1)
        ?.slice(0, 1) ?? []
    );
  });
  const searchable = interpretations.filter(({ terms }) => terms.length > 0);
  return selectCheapest(searchable, MAX_INTERPRETATIONS);
}

/** Returns whether `interpretation` has several words, all finished. */
export function isPrecise({ terms, prefix }: Interpretation): boolean {
  return terms.length > 1 && prefix === null;
}

/** Returns the substrings that an encoded document has when it matches `interpretation`. */
export function getSubstrings({ terms, prefix }: Interpretation): string[] {
  return [...terms.map((term) => ` ${term} `), ...(prefix === null ? [] : [` ${prefix}`])];
}
