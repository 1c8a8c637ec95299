import { useState } from "react";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { hasProAccess } from "@/domain/entitlement";
import { useAction } from "@/hooks/useAction";
import { useProAccess } from "@/hooks/useProAccess";
import { useServices } from "@/hooks/useServices";

/** Why the last purchase did not grant Pro. */
export type PurchaseProblem = "cancelled" | "failed" | "unconfirmed" | "unreachable";

export function usePurchase() {
  const { billing, clock, haptics } = useServices();
  const { applyEntitlement } = useProAccess();
  const showSnackbar = useShowSnackbar();
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);

  const { run, isPending } = useAction(
    async (planId: string) => {
      setProblem(null);
      showSnackbar(null);
      const outcome = await billing.purchase(planId);
      if (outcome.status !== "purchased") return setProblem(outcome.status);

      const { entitlement } = outcome;
      applyEntitlement(entitlement);
      if (!hasProAccess(entitlement, clock.getNow())) return setProblem("unconfirmed");
      haptics.play("success");
      showSnackbar({
        text: entitlement.inTrial ? "Your free trial has started." : "Welcome to Pro. Thank you!",
      });
    },
    { onError: () => setProblem("unreachable") },
  );

  return { purchase: run, isPurchasing: isPending, problem };
}
