import type { Colors } from "@/theme/tokens";

/** Marks the chosen card. A shadow thickens the border, so that the content does not move. */
export function getSelectedCardStyle(colors: Colors) {
  return {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  };
}
