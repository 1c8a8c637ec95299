import { z } from "zod";

export interface NumberFieldRules {
  min: number;
  max: number;
  allowsDecimal: boolean;
  /** Shown in messages, and accepted after the number. */
  unit: string;
  blankMessage: string;
}

/** Returns the number that the user typed, or a message for the user that names the fault. */
export function parseNumberField(
  text: string,
  { min, max, allowsDecimal, unit, blankMessage }: NumberFieldRules,
): { value: number } | { error: string } {
  const input = text.normalize("NFKC").trim().toLowerCase();
  if (input === "") return { error: blankMessage };

  const digits = input.endsWith(unit) ? input.slice(0, -unit.length).trim() : input;
  const match = /^([-−]?)(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/.exec(digits);
  if (!match) return { error: `Use digits only, like ${allowsDecimal ? "6.5" : "30"}.` };

  const [, sign, wholePart, fractionPart = ""] = match;
  if (sign) return { error: "The number can't be negative." };
  // "6.50" is 6.5, but "1,000" is refused: its separator may mark thousands.
  if (allowsDecimal && !/^(\d0?)?$/.test(fractionPart)) {
    return { error: "Use one decimal place at most." };
  }
  if (!allowsDecimal && !/^0?$/.test(fractionPart)) return { error: "Use a whole number." };

  const value = Number(`0${wholePart}.${fractionPart}`);
  if (value < min || value > max) return { error: `Enter ${min} to ${max} ${unit}.` };
  return { value };
}

/** Returns a schema that turns a field's text into its number, for forms. */
export function createNumberFieldSchema(rules: NumberFieldRules) {
  return z.string().transform((text, context) => {
    const result = parseNumberField(text, rules);
    if ("value" in result) return result.value;
    context.addIssue(result.error);
    return z.NEVER;
  });
}

export const FIBER_FIELD_RULES: NumberFieldRules = {
  min: 0,
  max: 100,
  allowsDecimal: true,
  unit: "g",
  blankMessage: "Enter the grams of fiber.",
};
