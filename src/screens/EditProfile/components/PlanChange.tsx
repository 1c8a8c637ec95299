import { View } from "react-native";

import { Text } from "@/components/typography/Text";
import type { LocalDate } from "@/domain/dates";
import { formatGrams } from "@/domain/fiber";
import { computeDailyGoal, formatRange, type FiberPlan } from "@/domain/plan";
import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

/** The footer shares the screen with the keyboard, so its text scales less than body text. */
const MAX_FONT_SCALE = 1.3;

function describePlan(plan: FiberPlan, date: LocalDate): string {
  return `${formatRange(plan)} g · goal ${formatGrams(computeDailyGoal(plan, date))} g`;
}

interface PlanChangeProps {
  currentPlan: FiberPlan;
  newPlan: FiberPlan;
}

/** The new range and goal beside the current ones. Renders nothing while they are equal. */
export function PlanChange({ currentPlan, newPlan }: PlanChangeProps) {
  const styles = useStyles();
  const currentText = describePlan(currentPlan, newPlan.effectiveDate);
  const newText = describePlan(newPlan, newPlan.effectiveDate);
  if (newText === currentText) return null;
  return (
    <View accessible aria-live="polite" style={styles.panel}>
      <Text
        variant="subheading"
        color="primary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        New: {newText}
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        was {currentText}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `0 -8px 12px 4px ${colors.background}`,
  },
}));
