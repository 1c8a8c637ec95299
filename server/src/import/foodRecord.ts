import type { Food } from "@understory/catalog";

/** The data sets, in the order of precedence that applies when several supply one food id. */
export const DATASETS = [
  "sr28",
  "srLegacy",
  "foundation",
  "survey",
  "branded",
  "openFoodFacts",
  "menuStat",
  "custom",
] as const;

type Dataset = (typeof DATASETS)[number];

/** Why a record's fiber is unknown. The values are printed in the import report. */
export type UnknownFiberReason =
  | "not stated"
  | "not a number"
  | "estimated"
  | "stated as a limit or range"
  | "negative"
  | "more than the food's weight"
  | "contradicts the other nutrients";

/** A publisher's record, cleaned and ready to compete for its food id. */
export interface FoodRecord {
  food: Food;
  dataset: Dataset;
  /** FoodData Central's `fdc_id`. */
  recordNumber?: number;
  revisedAt?: Date | null;
  unknownFiberReason?: UnknownFiberReason | null;
  category?: string | null;
  synonyms?: string[];
}

export interface SkippedRecord {
  skipReason: string;
}

export type ParsedRecord = FoodRecord | SkippedRecord;
