import { distance } from "fastest-levenshtein";

import { removeDuplicates } from "./terms.ts";

const MEDIUM_WORD_LENGTH = 5;
const LONG_WORD_LENGTH = 7;

export function isCorrectable(term: string): boolean {
  return /^[a-z]{3,}$/.test(term);
}

/** Returns the consonant sounds of `term`: "cantelope" and "cantaloupe" both give "~kntlp". */
function getPhoneticKey(term: string): string {
  const sounds = term
    .replace(/ph/g, "f")
    .replace(/c(?=[eiy])|z/g, "s")
    .replace(/[cq]/g, "k");
  const consonants = sounds.charAt(0) + sounds.slice(1).replace(/[aeiouyhw]/g, "");
  return `~${consonants.replace(/(.)\1+/g, "$1")}`;
}

/**
 * Returns the keys under which an index finds `term` from a misspelling. Terms that are one edit
 * apart, or that sound alike, share a key (the symmetric delete method, plus a phonetic key).
 */
export function getSpellingKeys(term: string): string[] {
  if (!isCorrectable(term)) return [];
  const deletions = Array.from(term, (_, index) => term.slice(0, index) + term.slice(index + 1));
  const keys = [term, ...deletions.filter(isCorrectable)];
  if (term.length >= MEDIUM_WORD_LENGTH) keys.push(getPhoneticKey(term));
  return removeDuplicates(keys);
}

function isTransposition(typed: string, term: string): boolean {
  const index = Array.from(typed).findIndex((letter, offset) => letter !== term[offset]);
  const swapped = typed.charAt(index + 1) + typed.charAt(index);
  return typed.slice(0, index) + swapped + typed.slice(index + 2) === term;
}

/**
 * Returns the number of edits that turn `typed` into `term`, or `null` when `typed` is not a
 * plausible misspelling of it. A short word has many real neighbors, so it gets fewer edits, unless
 * `hasContext` says that other words of the query must match as well.
 */
export function countTypos(typed: string, term: string, hasContext: boolean): number | null {
  if (typed === term || Math.abs(typed.length - term.length) > 2) return null;
  const editCount = distance(typed, term);
  if (editCount > 3) return null;
  if (editCount === 2 && isTransposition(typed, term)) return 1;

  const length = Math.max(typed.length, term.length);
  if (typed[0] !== term[0]) return editCount === 1 && length >= LONG_WORD_LENGTH ? 1 : null;
  if (editCount === 1) {
    return hasContext || length >= MEDIUM_WORD_LENGTH || term.length > typed.length ? 1 : null;
  }
  if (editCount === 2 && length > LONG_WORD_LENGTH && Math.abs(typed.length - term.length) < 2)
    return 2;

  // Otherwise several edits must leave the word's sound unchanged.
  const minLength = editCount === 2 ? MEDIUM_WORD_LENGTH + 1 : LONG_WORD_LENGTH + 1;
  return length >= minLength && getPhoneticKey(typed) === getPhoneticKey(term) ? editCount : null;
}
