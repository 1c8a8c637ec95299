import { MAX_NAME_LENGTH } from "../food.ts";

const WORD = /[A-Za-zÀ-ÖØ-öø-ÿŒœ]+(?:['’][A-Za-zÀ-ÖØ-öø-ÿ]+)*/g;
const ACRONYMS = new Set(
  "ARA BBQ BK BLT DHA GMO II III IHOP IPA KFC MCT MSG NFS NS PB TGI TLC UHT US USA USDA XL".split(
    " ",
  ),
);
const LOWER_CASE_WORDS = new Set("and de fl for in lb ml of on or oz the to with".split(" "));

function formatWord(word: string, offset: number): string {
  const upperCase = word.toUpperCase();
  const lowerCase = word.toLowerCase();
  if (ACRONYMS.has(upperCase) && word !== lowerCase) return upperCase;
  if (word.length === 1) return word;
  if (/^M[cC][A-Z]{3}/.test(word)) return `Mc${upperCase.charAt(2)}${lowerCase.slice(3)}`;
  if (word !== upperCase) return word;
  if (offset > 0 && LOWER_CASE_WORDS.has(lowerCase)) return lowerCase;
  return upperCase.charAt(0) + lowerCase.slice(1);
}

function normalizeSpacing(text: string): string {
  return text
    .replace(/[\s\u0000-\u001f]+/g, " ")
    .replace(/ ?,(?: ?,)*/g, ",")
    .replace(/,(?=[^\d ])/g, ", ")
    .replace(/\( /g, "(")
    .replace(/ \)/g, ")")
    .replace(/^[ ,]+|[ ,]+$/g, "");
}

function truncateName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  // The second pattern drops a surrogate pair that the cut has split.
  const start = name.slice(0, MAX_NAME_LENGTH - 1);
  return `${start.replace(/[ ,]+[^ ,]*$|[\ud800-\udbff]$/, "")}…`;
}

/**
 * Returns a publisher's name or brand fit for display: words in capitals become capitalized words,
 * spacing is regular, and the length is at most `MAX_NAME_LENGTH`. Blank `text` gives "".
 */
export function formatFoodName(text: string): string {
  const name = normalizeSpacing(text).replace(WORD, formatWord);
  return truncateName(name.charAt(0).toUpperCase() + name.slice(1));
}
