import { z } from "zod";

import { instantSchema } from "./dates";

export const MIN_AGE = 13;
export const MAX_AGE = 120;
export const MAX_BASELINE_G = 100;

export const GENDERS = ["female", "male", "other", "unstated"] as const;
export const DIETS = ["omnivore", "vegetarian", "vegan", "other"] as const;
export const HEALTH_GOALS = ["regularity", "lessBloating", "generalHealth"] as const;
export const CHARACTER_IDS = ["mushroom", "tulip", "pumpkin", "tree"] as const;

export const profileAnswersSchema = z.object({
  age: z.int().min(MIN_AGE).max(MAX_AGE),
  gender: z.enum(GENDERS),
  diet: z.enum(DIETS),
  goals: z.array(z.enum(HEALTH_GOALS)),
  gutSensitive: z.boolean(),
  baselineG: z.number().min(0).max(MAX_BASELINE_G).nullable(),
});

export const profileSchema = profileAnswersSchema.extend({
  characterId: z.enum(CHARACTER_IDS),
  createdAt: instantSchema,
});

export type ProfileAnswers = z.infer<typeof profileAnswersSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Gender = Profile["gender"];
export type Diet = Profile["diet"];
export type HealthGoal = Profile["goals"][number];
export type CharacterId = Profile["characterId"];

export const FREE_CHARACTER_ID: CharacterId = "mushroom";
