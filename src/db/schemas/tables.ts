import { entitlementSchema } from "@/domain/entitlement";
import { entrySchema } from "@/domain/entry";
import { checkInSchema, stoolLogSchema } from "@/domain/gutRecords";
import { mealSchema } from "@/domain/meal";
import { fiberPlanSchema } from "@/domain/plan";
import { profileSchema } from "@/domain/profile";
import { savedFoodSchema } from "@/domain/savedFood";

import { booleanColumn, createJsonColumn } from "./columns";

/** The row codec of each table, by table name. Decoding gives the domain record. */
export const TABLES = {
  profile: profileSchema.extend({
    goals: createJsonColumn(profileSchema.shape.goals),
    gutSensitive: booleanColumn,
  }),
  plans: fiberPlanSchema,
  foods: savedFoodSchema.extend({
    food: createJsonColumn(savedFoodSchema.shape.food),
    correction: createJsonColumn(savedFoodSchema.shape.correction.unwrap()).nullable(),
    isPinned: booleanColumn,
  }),
  meals: mealSchema.extend({ items: createJsonColumn(mealSchema.shape.items) }),
  entries: entrySchema.extend({
    serving: createJsonColumn(entrySchema.shape.serving),
    ingredients: createJsonColumn(entrySchema.shape.ingredients),
  }),
  stoolLogs: stoolLogSchema,
  checkIns: checkInSchema,
  entitlement: entitlementSchema.extend({ isPro: booleanColumn, inTrial: booleanColumn }),
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
