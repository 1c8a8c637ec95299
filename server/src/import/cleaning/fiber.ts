import type { UnknownFiberReason } from "../foodRecord.ts";
import { parseNumber, roundToHundredths } from "./numbers.ts";

/** Labels round each nutrient to 1 g a serving, so fiber can exceed carbohydrate by as much. */
export const LABEL_ROUNDING_G = 1;

export type Fiber =
  { grams: number; unknownReason: null } | { grams: null; unknownReason: UnknownFiberReason };

export function createUnknownFiber(unknownReason: UnknownFiberReason): Fiber {
  return { grams: null, unknownReason };
}

/** Returns the fiber that `text` states for an amount of food that weighs `foodGrams`. */
export function parseFiber(text: string, foodGrams: number): Fiber {
  if (text === "") return createUnknownFiber("not stated");
  if (/^[<>]|\d-\d/.test(text)) return createUnknownFiber("stated as a limit or range");
  const grams = parseNumber(text);
  if (grams === null) return createUnknownFiber("not a number");
  if (grams < 0) return createUnknownFiber("negative");
  if (grams > foodGrams) return createUnknownFiber("more than the food's weight");
  return { grams: roundToHundredths(grams), unknownReason: null };
}

/** Returns `fiber`, or unknown fiber when `isContradicted` holds for its positive value. */
export function rejectContradictedFiber(
  fiber: Fiber,
  isContradicted: (grams: number) => boolean,
): Fiber {
  const isRejected = fiber.grams !== null && fiber.grams > 0 && isContradicted(fiber.grams);
  return isRejected ? createUnknownFiber("contradicts the other nutrients") : fiber;
}

/** Returns the fiber in `amount` g or ml of a food. */
export function computeServingFiber(fiberPer100g: number | null, amount: number): number | null {
  return fiberPer100g === null ? null : roundToHundredths((fiberPer100g * amount) / 100);
}
