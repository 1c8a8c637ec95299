import { formatFoodName, splitWords } from "@understory/catalog";
import { decodeHTMLStrict } from "entities";
import { memoize } from "./memoize.ts";

/** Trademark signs, emoji, invisible characters, and the remains of a wrong encoding. */
const DECORATION = /[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Cf}\p{Cs}\ufe0f\ufffd]/gu;
const HTML_TAG = /<\/?[a-z]+ ?\/?>/gi;
const LEGAL_SUFFIX =
  /(?:,? +(?:inc|incorporated|l\.?l\.?c|ltd|limited|l\.?p|corp|corporation|gmbh|s\.?p\.?a|s\.?r\.?l|s\.?a\.?(?: de c\.?v)?)\.?)+$/i;
const PLACEHOLDER = /^(?:n\/a|none|null|undefined|unknown|not a branded item|no brand)$/i;
const MINOR_WORD = /(?<=[^,:-] )(?:And|For|From|In|Of|On|Or|The|With)(?: An?)?(?= )/g;
const UNIT_AFTER_NUMBER = /(?<=\d ?)(?:Fl\.? Oz|Oz|Lbs?|Ml|Ct|Pk|Pcs?|Th)\b/g;
/** A short word without a vowel is an initialism, unless it is an abbreviation such as "Dr". */
const INITIALISM =
  /(?<=^|[ (-])(?!Mc|(?:Dr|Jr|Mrs?|Ms|Mtn?|St|Wm)\b)[B-DF-HJ-NP-TV-XZ][b-df-hj-np-tv-xz]{1,3}(?![\p{L}])/gu;

/** Returns `text` without markup, decoration and the characters that PostgreSQL refuses. */
export function cleanText(text: string): string {
  return decodeHTMLStrict(text)
    .replaceAll('""', '"')
    .replace(HTML_TAG, " ")
    .replace(DECORATION, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** Returns a name fit for display, or "" when `text` holds none. */
export function formatName(text: string): string {
  const cleaned = cleanText(text).replace(/^[-*.,:;|_ ]+(?!\d)|[-*,:;|_>& ]+$/g, "");
  if (PLACEHOLDER.test(cleaned) || !/[\p{L}\d]/u.test(cleaned)) return "";
  return formatFoodName(cleaned.replace(/\bw\/o\b/gi, "without").replace(/\bw\/ ?/gi, "with "))
    .replace(/\bMc[a-z](?=[a-z]{2})/g, (start) => `Mc${start.charAt(2).toUpperCase()}`)
    .replace(MINOR_WORD, (word) => word.toLowerCase())
    .replace(UNIT_AFTER_NUMBER, (unit) => unit.toLowerCase());
}

/** Returns a brand or company name without its legal form, or `null` when `text` holds none. */
export const formatBrand = memoize((text: string): string | null => {
  const brand = formatName(cleanText(text).replace(LEGAL_SUFFIX, ""));
  return brand.replace(INITIALISM, (word) => word.toUpperCase()) || null;
});

function getStems(text: string): string[] {
  return splitWords(text)
    .filter((word) => word !== "and" && word !== "with")
    .map((word) => word.replace(/ies$/, "y").replace(/e?s$|e$/, ""));
}

/** Returns whether `part` only repeats words of `name`. The publisher may have cut its last word. */
function isRepetition(part: string, name: string): boolean {
  const nameStems = getStems(name);
  const partStems = getStems(part);
  const lastStem = partStems.pop() ?? "";
  const canBeCut = partStems.length > 0 || name.length > 60;
  return (
    partStems.every((stem) => nameStems.includes(stem)) &&
    nameStems.some((stem) => (canBeCut ? stem.startsWith(lastStem) : stem === lastStem))
  );
}

/**
 * Returns a product's name without a repeated flavor or a leading brand:
 * "ACME, RASPBERRY JAM, RASPBERRY" of the brand Acme is "Raspberry Jam".
 */
export function formatProductName(text: string, brand: string | null): string {
  const parts = cleanText(text).split(/,(?!\d) ?/);
  while (parts.length > 1 && isRepetition(parts.at(-1) ?? "", parts.slice(0, -1).join(" "))) {
    parts.pop();
  }

  const [firstPart = "", ...otherParts] = parts;
  // "Cheerios, Cereal" needs its brand to be recognized.
  const isSelfExplanatory = splitWords(otherParts.join(" ")).length > 1;
  const canDropFirstPart =
    isSelfExplanatory && brand !== null && getStems(firstPart).join() === getStems(brand).join();
  return formatName((canDropFirstPart ? otherParts : parts).join(", "));
}
