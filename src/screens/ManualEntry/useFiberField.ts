import { useState } from "react";

import { formatGrams } from "@/domain/fiber";
import { FIBER_FIELD_RULES, parseNumberField } from "@/domain/numberField";

/** Holds a lone field for grams of fiber. Its error shows after the first submit. */
export function useFiberField(initialG: number | null, maxG = FIBER_FIELD_RULES.max) {
  const initialText = initialG === null ? "" : formatGrams(initialG);
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = parseNumberField(text, { ...FIBER_FIELD_RULES, max: maxG });
  return {
    isDirty: text !== initialText,
    inputProps: {
      value: text,
      onChangeText: setText,
      error: wasSubmitted && "error" in result ? result.error : undefined,
    },
    /** Calls `onValid` with the grams, or shows why the text is not valid. */
    submit(onValid: (fiberG: number) => void) {
      setWasSubmitted(true);
      if ("value" in result) onValid(result.value);
    },
  };
}
