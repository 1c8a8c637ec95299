import { splitWords } from "@understory/catalog";
import { cleanText } from "../../cleaning/names.ts";

/** The chains' own spellings where MenuStat's differ. The USDA foods use the same ones. */
const CHAIN_NAMES = [
  "7-Eleven",
  "Baskin-Robbins",
  "Chick-fil-A",
  "Cicis Pizza",
  "Domino's",
  "Einstein Bros.",
  "McDonald's",
  "P.F. Chang's",
  "Papa John's",
  "Steak 'n Shake",
  "TGI Fridays",
];

function getChainKey(name: string): string {
  return splitWords(name).join("");
}

const CHAIN_NAMES_BY_KEY = new Map([
  ...CHAIN_NAMES.map((name) => [getChainKey(name), name] as const),
  [getChainKey("Checker's Drive-In/Rallys"), "Checkers & Rally's"],
]);

export function formatChainName(text: string): string {
  const name = cleanText(text);
  return CHAIN_NAMES_BY_KEY.get(getChainKey(name)) ?? name;
}
