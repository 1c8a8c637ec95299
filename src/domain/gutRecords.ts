import { z } from "zod";

import { instantSchema, localDateSchema } from "./dates";

export const MAX_NOTE_LENGTH = 1000;
const MAX_SYMPTOM_LEVEL = 4;
export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;
export const COMFORTABLE_TYPE_RANGE = { low: 3, high: 5 } as const;
/** The levels of a new check-in. They give a day that is neither good nor bad. */
export const NEUTRAL_LEVELS: SymptomLevels = { gas: 2, bloating: 2, energy: 2 };

const MIN_GOOD_SCORE = 67;
const MAX_BAD_SCORE = 33;

const noteSchema = z.string().max(MAX_NOTE_LENGTH).nullable();
const levelSchema = z.int().min(0).max(MAX_SYMPTOM_LEVEL);

export const stoolLogSchema = z.object({
  id: z.string().min(1),
  /** The local date that the stool was logged for. Travel does not change it. */
  date: localDateSchema,
  at: instantSchema,
  /** Minutes east of UTC at `at`, where the stool was logged. */
  utcOffsetMinutes: z.int().min(-1440).max(1440),
  bristolType: z.literal(BRISTOL_TYPES),
  note: noteSchema,
});

export const checkInSchema = z.object({
  date: localDateSchema,
  gas: levelSchema,
  bloating: levelSchema,
  energy: levelSchema,
  note: noteSchema,
});

export type StoolLog = z.infer<typeof stoolLogSchema>;
export type BristolType = StoolLog["bristolType"];
export type CheckIn = z.infer<typeof checkInSchema>;
export type SymptomLevels = Pick<CheckIn, "gas" | "bloating" | "energy">;
export type GutDayRating = "good" | "bad" | "neutral";

/** Returns the comfort score as an integer from 0 to 100. */
export function computeComfortScore(levels: SymptomLevels): number {
  const points = 2 * MAX_SYMPTOM_LEVEL - levels.gas - levels.bloating + levels.energy;
  return Math.round((100 * points) / (3 * MAX_SYMPTOM_LEVEL));
}

export function isComfortableType(bristolType: BristolType): boolean {
  return bristolType >= COMFORTABLE_TYPE_RANGE.low && bristolType <= COMFORTABLE_TYPE_RANGE.high;
}

export function rateComfortScore(score: number): GutDayRating {
  if (score >= MIN_GOOD_SCORE) return "good";
  return score <= MAX_BAD_SCORE ? "bad" : "neutral";
}

/** Rates by the majority, which is more than half. Types 1–2 and 6–7 are pooled. */
function rateStools(bristolTypes: readonly BristolType[]): GutDayRating {
  const comfortableCount = bristolTypes.filter(isComfortableType).length;
  if (2 * comfortableCount === bristolTypes.length) return "neutral";
  return 2 * comfortableCount > bristolTypes.length ? "good" : "bad";
}

/** Pass `null` for a day without a check-in. A day that is both good and bad is bad. */
export function rateGutDay(
  levels: SymptomLevels | null,
  bristolTypes: readonly BristolType[],
): GutDayRating {
  const ratings = [
    levels && rateComfortScore(computeComfortScore(levels)),
    rateStools(bristolTypes),
  ];
  if (ratings.includes("bad")) return "bad";
  return ratings.includes("good") ? "good" : "neutral";
}

/** Returns the stored form of typed text: trimmed, and `null` when blank. */
export function normalizeNote(text: string): string | null {
  return text.trim() || null;
}
