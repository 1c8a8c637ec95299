import { z } from "zod";

import { formatGrams } from "./fiber";
import { createNumberFieldSchema, FIBER_FIELD_RULES } from "./numberField";
import {
  MAX_AGE,
  MAX_BASELINE_G,
  MIN_AGE,
  profileAnswersSchema,
  type ProfileAnswers,
} from "./profile";

/** Returns a schema for a choice that is `null` until the user makes it. */
function createRequiredChoiceSchema<Value>(schema: z.ZodType<Value, Value>, message: string) {
  return schema.nullable().transform((value, context) => {
    if (value !== null) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}

const { gender, diet, goals, gutSensitive } = profileAnswersSchema.shape;

/** Turns the form of Onboarding and of the profile editor into `ProfileAnswers`. */
export const profileFormSchema = z.object({
  age: createNumberFieldSchema({
    min: MIN_AGE,
    max: MAX_AGE,
    allowsDecimal: false,
    unit: "years",
    blankMessage: "Enter your age.",
  }),
  gender: createRequiredChoiceSchema(gender, "Choose the answer that fits best."),
  diet: createRequiredChoiceSchema(diet, "Choose the closest diet."),
  goals,
  gutSensitive: createRequiredChoiceSchema(gutSensitive, "Choose the closer answer."),
  baselineG: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createNumberFieldSchema({ ...FIBER_FIELD_RULES, max: MAX_BASELINE_G }).nullable()),
});

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileFieldName = keyof ProfileFormValues;

export const BLANK_PROFILE_FORM: ProfileFormValues = {
  age: "",
  gender: null,
  diet: null,
  goals: [],
  gutSensitive: null,
  baselineG: "",
};

export function toProfileFormValues(answers: ProfileAnswers): ProfileFormValues {
  return {
    age: String(answers.age),
    gender: answers.gender,
    diet: answers.diet,
    goals: answers.goals,
    gutSensitive: answers.gutSensitive,
    baselineG: answers.baselineG === null ? "" : formatGrams(answers.baselineG),
  };
}
