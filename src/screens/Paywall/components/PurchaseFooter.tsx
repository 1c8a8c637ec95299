import { Button } from "@/components/buttons/Button";
import { ErrorText } from "@/components/forms/Field";
import { Text } from "@/components/typography/Text";
import type { BillingPlan } from "@/services/Billing";

import { formatRecurringPrice } from "../pricing";

interface PurchaseFooterProps {
  plan: BillingPlan;
  error?: string;
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase(): void;
}

export function PurchaseFooter({
  plan,
  error,
  isPurchasing,
  isDisabled,
  onPurchase,
}: PurchaseFooterProps) {
  const hasTrial = plan.trialDays > 0;
  const offer = hasTrial ? `Start ${plan.trialDays}-day free trial` : "Subscribe";
  return (
    <>
      <ErrorText message={error} align="center" />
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
