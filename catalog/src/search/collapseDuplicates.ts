import type { SearchDocument } from "./document.ts";
import { sortByScore, type RankedCandidate } from "./rankCandidates.ts";
import { createLazyTermSet } from "./terms.ts";

const MAX_OUTLIER_COST = 0.8;
/** A name with fewer products than this is compared with the best matches of any name. */
const MIN_SAMPLE_SIZE = 5;
const FALLBACK_SAMPLE_SIZE = 15;
const AGREEMENT_BONUS = 0.08;
/** Each further brand of the same product drops by this much, which lets other foods through. */
const REPEATED_NAME_COST = 0.3;
/** Two fiber values further apart than this belong to different foods, such as dry and canned. */
const MAX_DUPLICATE_DEVIATION = 0.35;

const getImplicitTerms = createLazyTermSet("fresh nfs plain raw");

function getNameKey({ scope, names }: SearchDocument): string {
  return `${scope} ${[...(names[0] ?? [])].sort().join(" ")}`;
}

/** Returns what tells foods of one name apart. A product's package and slogans do not. */
function getVariantKey({ scope, brands, keywords, menuSection }: SearchDocument): string {
  const brand = brands.at(-1)?.join("") ?? "";
  if (scope === "product") return brand;
  const formTerms = keywords.filter((term) => !getImplicitTerms().has(term));
  return `${brand} ${menuSection} ${formTerms.join(" ")}`;
}

/** Returns the relative difference of two fiber values, damped near 0 g. */
function computeDeviation(fiber: number, reference: number): number {
  return Math.abs(fiber - reference) / (reference + 1);
}

function isDuplicate(document: SearchDocument, kept: SearchDocument): boolean {
  if (document.fiber === null || kept.fiber === null) return true;
  return computeDeviation(document.fiber, kept.fiber) <= MAX_DUPLICATE_DEVIATION;
}

function getFibers(products: RankedCandidate[]): number[] {
  return products.flatMap(({ document }) => document.fiber ?? []);
}

/** Favors the products whose fiber agrees with similar products', as labels have errors. */
function scoreAgreement(group: RankedCandidate[], fallbackFibers: number[]): RankedCandidate[] {
  const fibers = getFibers(group);
  const sample = fibers.length < MIN_SAMPLE_SIZE ? [...fibers, ...fallbackFibers] : fibers;
  const median = sample.sort((first, second) => first - second)[Math.floor(sample.length / 2)] ?? 0;

  const bonus = AGREEMENT_BONUS * Math.log(group.length);
  const rescored = group.map((product) => {
    const deviation = computeDeviation(product.document.fiber ?? median, median);
    return { ...product, score: product.score + bonus - Math.min(deviation, MAX_OUTLIER_COST) };
  });
  return sortByScore(rescored);
}

function collapseGroup(group: RankedCandidate[], fallbackFibers: number[]): RankedCandidate[] {
  const isProduct = group[0]?.document.scope === "product";
  if (!isProduct && group.length === 1) return group;
  const keptByVariant = new Map<string, SearchDocument[]>();
  const rows: RankedCandidate[] = [];
  for (const candidate of isProduct ? scoreAgreement(group, fallbackFibers) : group) {
    const variantKey = getVariantKey(candidate.document);
    const kept = keptByVariant.get(variantKey) ?? [];
    if (kept.some((document) => isDuplicate(candidate.document, document))) continue;
    keptByVariant.set(variantKey, [...kept, candidate.document]);
    const repeatCost = isProduct ? rows.length * REPEATED_NAME_COST : 0;
    rows.push({ ...candidate, score: candidate.score - repeatCost });
  }
  return rows;
}

/** Returns `ranked` with one row for each set of near-identical foods, best first. */
export function collapseDuplicates(ranked: RankedCandidate[]): RankedCandidate[] {
  const groups = new Map<string, RankedCandidate[]>();
  for (const candidate of ranked) {
    const nameKey = getNameKey(candidate.document);
    const group = groups.get(nameKey);
    if (group === undefined) groups.set(nameKey, [candidate]);
    else group.push(candidate);
  }
  const products = ranked.filter(({ document }) => document.scope === "product");
  const fallbackFibers = getFibers(products.slice(0, FALLBACK_SAMPLE_SIZE));
  return sortByScore(
    Array.from(groups.values()).flatMap((group) => collapseGroup(group, fallbackFibers)),
  );
}
