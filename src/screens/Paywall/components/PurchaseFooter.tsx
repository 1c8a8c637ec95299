import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Text } from "@/components/typography/Text";
import type { BillingPlan } from "@/services/Billing";

import type { PurchaseProblem } from "../hooks/usePurchase";
import { formatRecurringPrice } from "../pricing";

const PROBLEM_MESSAGES: Record<PurchaseProblem, string> = {
  cancelled: "Purchase cancelled. You weren't charged.",
  failed: "The purchase didn't go through. Try again.",
  unconfirmed: "The store hasn't confirmed your purchase yet. Try Restore in a moment.",
  unreachable: "The store can't be reached. If you were charged, try Restore later.",
};

function ProblemText({ problem }: { problem: PurchaseProblem }) {
  const message = PROBLEM_MESSAGES[problem];
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  const color = problem === "cancelled" ? "textMuted" : "destructive";
  return (
    <Text role="alert" variant="label" color={color} align="center">
      {message}
    </Text>
  );
}

interface PurchaseFooterProps {
  plan: BillingPlan;
  problem: PurchaseProblem | null;
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase(): void;
}

export function PurchaseFooter({
  plan,
  problem,
  isPurchasing,
  isDisabled,
  onPurchase,
}: PurchaseFooterProps) {
  const hasTrial = plan.trialDays > 0;
  const offer = hasTrial ? `Start ${plan.trialDays}-day free trial` : "Subscribe";
  return (
    <>
      {problem !== null && <ProblemText problem={problem} />}
      <Button
        label={isPurchasing ? "Waiting for the store" : offer}
        isBusy={isPurchasing}
        disabled={isDisabled}
        onPress={onPurchase}
      />
      <Text variant="caption" color="textMuted" align="center">
        {`${hasTrial ? "Then " : ""}${formatRecurringPrice(plan)}. Renews until you cancel.`}
      </Text>
    </>
  );
}
