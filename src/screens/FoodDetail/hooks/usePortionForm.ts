import type { Food, Serving } from "@understory/catalog";
import { useState } from "react";

import { parseNumberField } from "@/domain/numberField";
import { createMeasuredServing, type Portion } from "@/domain/portion";

const MAX_TYPED_AMOUNT = 5000;

export type PortionForm = ReturnType<typeof usePortionForm>;

function parseTypedPortion(food: Food, text: string): { portion: Portion | null; error?: string } {
  const result = parseNumberField(text, {
    min: 0.1,
    max: MAX_TYPED_AMOUNT,
    allowsDecimal: true,
    unit: food.baseUnit,
    blankMessage: "Enter how much you had.",
  });
  if ("error" in result) return { portion: null, error: result.error };
  return { portion: { serving: createMeasuredServing(food, result.value), count: 1 } };
}

/** Holds the choice of a count of one of `servings`, or of a typed weight of `food`. */
export function usePortionForm(
  food: Food | null,
  servings: readonly Serving[],
  initialPortion: Portion,
) {
  const [servingLabel, setServingLabel] = useState(initialPortion.serving.label);
  const [count, setCount] = useState(initialPortion.count);
  /** `null` while a serving is selected. */
  const [amountText, setAmountText] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const serving = servings.find(({ label }) => label === servingLabel) ?? initialPortion.serving;
  const { portion, error } =
    food && amountText !== null
      ? parseTypedPortion(food, amountText)
      : { portion: { serving, count }, error: undefined };

  return {
    servings,
    serving,
    count,
    setCount,
    amountText,
    setAmountText,
    /** `null` when the food has no value per 100 g to scale. */
    amountUnit: food && food.fiberPer100g !== null ? food.baseUnit : null,
    amountError: wasSubmitted ? error : undefined,
    /** `null` while the typed weight is invalid. */
    portion,
    selectServing({ label }: Serving) {
      setServingLabel(label);
      setAmountText(null);
    },
    /** Calls `onValid` with the portion, or shows why there is none. */
    submit(onValid: (portion: Portion) => void) {
      setWasSubmitted(true);
      if (portion) onValid(portion);
    },
  };
}
