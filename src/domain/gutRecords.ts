import { z } from "zod";

import { instantSchema, localDateSchema } from "./dates";

export const MAX_NOTE_LENGTH = 1000;
export const MAX_SYMPTOM_LEVEL = 4;
export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;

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

/** Returns the comfort score as an integer from 0 to 100. */
export function computeComfortScore(levels: Pick<CheckIn, "gas" | "bloating" | "energy">): number {
  const points = 2 * MAX_SYMPTOM_LEVEL - levels.gas - levels.bloating + levels.energy;
  return Math.round((100 * points) / (3 * MAX_SYMPTOM_LEVEL));
}
