import { formatGrams } from "@/domain/fiber";
import { TEXT_STYLES } from "@/theme/tokens";

import { Text } from "./Text";

// On Android, the line height of nested text applies to the whole line.
const DISPLAY_LINE = { lineHeight: TEXT_STYLES.display.lineHeight };

interface FiberAmountProps {
  /** `null` when the fiber is unknown. */
  grams: number | null;
  size?: "row" | "display";
}

export function describeFiberAmount(grams: number | null): string {
  return grams === null ? "fiber unknown" : `${formatGrams(grams)} g fiber`;
}

export function FiberAmount({ grams, size = "row" }: FiberAmountProps) {
  const isDisplay = size === "display";
  if (grams === null && isDisplay) {
    return (
      <Text variant="heading" color="textMuted">
        Fiber unknown
      </Text>
    );
  }
  if (grams === null) {
    // Two lines leave the row's width to the food's name.
    return (
      <Text variant="caption" color="textMuted" align="right">
        {"fiber\nunknown"}
      </Text>
    );
  }
  return (
    <Text variant={isDisplay ? "display" : "subheading"}>
      {formatGrams(grams)}
      <Text
        variant={isDisplay ? "body" : "caption"}
        color="textMuted"
        style={isDisplay && DISPLAY_LINE}
      >
        {isDisplay ? " g fiber" : " g"}
      </Text>
    </Text>
  );
}
