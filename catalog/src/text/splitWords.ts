const NON_ASCII = /[^\x20-\x7e]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´ʼ‘’]/g;
/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = { æ: "ae", ł: "l", ø: "o", œ: "oe", ß: "ss" };

/** Returns `text` in lower case without accents and apostrophes: "Wendy’s Crème" is "wendys creme". */
function foldText(text: string): string {
  const lowerCase = text.toLowerCase().replace(APOSTROPHES, "");
  if (!NON_ASCII.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .replace(/[æłøœß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/**
 * Matches a run of digits or of letters. The ranges after a-z are the alphabets of other scripts;
 * they leave out punctuation, symbols and the surrogates that encode emoji.
 */
const WORD_PATTERN = /[0-9]+|[a-z\u0100-\u02af\u0370-\u1fff\u3040-\ud7a3]+/g;

/** Returns the folded words of `text`, in order. */
export function splitWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}
