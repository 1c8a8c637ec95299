import { View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { SkeletonRow } from "@/components/feedback/SkeletonRow";
import { getCardStyle } from "@/components/layout/Card";
import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import type { BillingPlan } from "@/services/Billing";
import { createStyleHook } from "@/theme/createStyleHook";
import { SPACING } from "@/theme/tokens";

import {
  computeMonthlyPrice,
  computeSavingPercent,
  formatPrice,
  formatRecurringPrice,
  PLAN_NAMES,
} from "../pricing";

interface PlanPickerProps {
  plans: readonly BillingPlan[];
  selectedId: string;
  isDisabled: boolean;
  onSelect(planId: string): void;
}

export function PlanPicker({ plans, selectedId, isDisabled, onSelect }: PlanPickerProps) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label="Plan" gap="xs">
      {plans.map((plan) => {
        const name = PLAN_NAMES[plan.period];
        const savingPercent = computeSavingPercent(plan, plans);
        const saving = savingPercent > 0 ? `Save ${savingPercent}%` : null;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            label={[name, formatRecurringPrice(plan), saving].filter(Boolean).join(", ")}
            aria-checked={plan.id === selectedId}
            disabled={isDisabled}
            onPress={() => onSelect(plan.id)}
            style={[styles.card, styles.plan, plan.id === selectedId && styles.selectedPlan]}
          >
            <Column isFlexible>
              <Row gap="xs" isWrapping>
                <Text weight="semibold">{name}</Text>
                {saving !== null && <Badge text={saving} tone="pro" />}
              </Row>
              {plan.period === "year" && (
                <Text variant="caption" color="textMuted">
                  {formatPrice(plan, computeMonthlyPrice(plan))} a month
                </Text>
              )}
            </Column>
            <Text variant="subheading">{formatPrice(plan)}</Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

export function PlanPickerSkeleton() {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <View style={styles.card}>
        <SkeletonRow />
      </View>
      <View style={styles.card}>
        <SkeletonRow />
      </View>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: getCardStyle(colors),
  plan: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // The padding gives up the point that the border gains, so that selection moves no text.
  selectedPlan: {
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: SPACING.xs - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
