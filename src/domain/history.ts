import { z } from "zod";

import { localDateSchema } from "./dates";
import { checkInSchema, stoolLogSchema } from "./gutRecords";
import { foodPortionSchema } from "./meal";

export const dayTotalSchema = z.object({ date: localDateSchema, fiberMg: z.int().nonnegative() });
export const datedLevelsSchema = checkInSchema.omit({ note: true });
export const datedStoolSchema = stoolLogSchema.pick({ date: true, bristolType: true });

/** A food under its most recent name, with its total fiber and the days on which it was eaten. */
export const eatenFoodSchema = foodPortionSchema.pick({ label: true, brand: true }).extend({
  foodId: z.string(),
  fiberMg: z.number().nonnegative(),
  dates: z.array(localDateSchema),
});

export type EatenFood = z.infer<typeof eatenFoodSchema>;

/** What the analyses read of a range of days. A day without entries has no total. */
export interface DayRecords {
  dayTotals: z.infer<typeof dayTotalSchema>[];
  checkIns: z.infer<typeof datedLevelsSchema>[];
  stools: z.infer<typeof datedStoolSchema>[];
}

export interface History extends DayRecords {
  /** Meal ingredients count as foods; unnamed manual entries do not. */
  foods: EatenFood[];
}
