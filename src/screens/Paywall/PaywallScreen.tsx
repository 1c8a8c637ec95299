import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useBillingPlans, useRestorePurchases } from "@/hooks/useBilling";
import { useProAccess } from "@/hooks/useProAccess";
import { useServices } from "@/hooks/useServices";
import { useContinueWithPro } from "@/navigation/ProGate";
import type { RootScreenProps } from "@/navigation/routes";
import { SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

import { LegalLinks } from "./components/LegalLinks";
import { PlanPicker, PlanPickerSkeleton } from "./components/PlanPicker";
import { FeatureList, ProHeading } from "./components/ProPitch";
import { PurchaseFooter } from "./components/PurchaseFooter";
import { StoreUnreachable } from "./components/StoreUnreachable";
import { usePurchase } from "./hooks/usePurchase";

export function PaywallScreen({ navigation }: RootScreenProps<"Paywall">) {
  const isCompact = useIsCompact();
  const { haptics } = useServices();
  const { status } = useProAccess();
  const plansQuery = useBillingPlans();
  const restore = useRestorePurchases();
  const { purchase, isPurchasing, error } = usePurchase();
  const [chosenPlanId, setChosenPlanId] = useState<string | null>(null);
  useContinueWithPro();

  const plans = plansQuery.isError ? undefined : plansQuery.data;
  const plan = plans?.find(({ id }) => id === chosenPlanId) ?? plans?.[0];

  function selectPlan(planId: string) {
    haptics.play("selection");
    setChosenPlanId(planId);
  }

  function renderFooter() {
    if (plansQuery.isError) {
      return (
        <StoreUnreachable isRetrying={plansQuery.isFetching} onRetry={() => plansQuery.refetch()} />
      );
    }
    if (!plan) return <Button label="Loading plans" isBusy />;
    return (
      <PurchaseFooter
        plan={plan}
        error={error}
        isPurchasing={isPurchasing}
        isDisabled={restore.isPending}
        onPurchase={() => purchase(plan.id)}
      />
    );
  }

  const restoreButton = (
    <Button
      variant="plain"
      size="small"
      label="Restore purchases"
      text="Restore"
      isBusy={restore.isPending}
      disabled={isPurchasing}
      onPress={() => restore.run()}
      style={styles.restore}
    />
  );

  return (
    <Screen
      header={<ScreenHeader exit="close" onExit={navigation.goBack} trailing={restoreButton} />}
      footer={renderFooter()}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ProHeading isLapsed={status === "lapsed"} />
        {!isCompact && <FeatureList />}
        {plansQuery.isPending && <PlanPickerSkeleton />}
        {plans && plan && (
          <PlanPicker
            plans={plans}
            selectedId={plan.id}
            isDisabled={isPurchasing}
            onSelect={selectPlan}
          />
        )}
        {/* On a small screen the features would push the choice of plan out of sight. */}
        {isCompact && <FeatureList />}
        <LegalLinks />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  restore: { paddingHorizontal: 0 },
});
