import type { Food, Serving } from "@understory/catalog";
import { roundToHundredths } from "./numbers.ts";
import { formatServingLabel } from "./servingLabel.ts";

const MIN_SERVING_AMOUNT = 0.1;
const MAX_SERVING_AMOUNT = 10_000;

export interface ServingSize {
  amount: number;
  unit: Food["baseUnit"];
}

/** Returns the size of a serving, or `null` when `amount` is missing or implausible. */
export function createServingSize(
  amount: number | null,
  unit: ServingSize["unit"],
): ServingSize | null {
  if (amount === null || amount < MIN_SERVING_AMOUNT || amount > MAX_SERVING_AMOUNT) return null;
  return { amount: roundToHundredths(amount), unit };
}

/** Returns a serving. A volume goes in the label, because it is not a weight. */
export function createServing(
  labelText: string,
  size: ServingSize | null,
  fiberG: number | null,
): Serving {
  const label = formatServingLabel(labelText, size?.amount ?? null) ?? "1 serving";
  if (size?.unit !== "ml") return { label, grams: size?.amount ?? null, fiberG };
  const milliliters = size.amount < 10 ? size.amount : Math.round(size.amount);
  const liquidLabel = label.replace(/^([\d.]+) oz$/, "$1 fl oz");
  return { label: `${liquidLabel} (${milliliters} ml)`, grams: null, fiberG };
}
