import { splitWords } from "../text/splitWords.ts";

const MAX_TERM_LENGTH = 24;
const STOP_WORDS = new Set("a an and as by for from in n of on or the to w with".split(" "));
const IRREGULAR_PLURALS = new Map([
  ["halves", "half"],
  ["leaves", "leaf"],
  ["loaves", "loaf"],
]);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/**
 * Returns the index term of a folded `word`, which its singular, its plural and the unfinished
 * forms between them share: "berry", "berrie" and "berries" all give "berri".
 */
export function stemWord(word: string): string {
  const singular =
    IRREGULAR_PLURALS.get(word) ??
    (word.length > 3 && word.endsWith("s") && !word.endsWith("ss") ? word.slice(0, -1) : word);
  if (singular.length > MAX_TERM_LENGTH) return singular.slice(0, MAX_TERM_LENGTH);
  if (singular.endsWith("e")) return singular.replace(/(..i|..o|ch|sh|ss|x)e$/, "$1");
  if (singular.endsWith("y")) return singular.replace(/(.[^aeou])y$/, "$1i");
  return singular;
}

/** Returns the terms of `text` in order, without stop words. */
export function extractTerms(text: string): string[] {
  return splitWords(text)
    .filter((word) => !isStopWord(word))
    .map(stemWord);
}

export function removeDuplicates<Item>(items: Item[]): Item[] {
  return Array.from(new Set(items));
}

/** Returns a function that calls `create` once, on first use, so that module load stays cheap. */
export function createLazy<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

export function createLazyTermSet(words: string): () => Set<string> {
  return createLazy(() => new Set(extractTerms(words)));
}
