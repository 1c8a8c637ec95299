import { useState } from "react";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { hasProAccess } from "@/domain/entitlement";
import { useAction } from "@/hooks/useAction";
import { useProAccess } from "@/hooks/useProAccess";
import { useServices } from "@/hooks/useServices";

const ERROR_MESSAGES = {
  failed: "The purchase didn't go through. Try again.",
  unconfirmed: "The store hasn't confirmed your purchase yet. Try Restore in a moment.",
  unreachable: "The store can't be reached. If you were charged, try Restore later.",
};

export function usePurchase() {
  const { billing, clock, haptics } = useServices();
  const { applyEntitlement } = useProAccess();
  const showSnackbar = useShowSnackbar();
  const [error, setError] = useState<string>();

  const { run, isPending } = useAction(
    async (planId: string) => {
      setError(undefined);
      showSnackbar(null);
      const outcome = await billing.purchase(planId);
      if (outcome.status === "failed") return setError(ERROR_MESSAGES.failed);
      if (outcome.status === "cancelled") {
        return showSnackbar({ text: "Purchase cancelled. You weren't charged." });
      }

      const { entitlement } = outcome;
      applyEntitlement(entitlement);
      if (!hasProAccess(entitlement, clock.getNow())) return setError(ERROR_MESSAGES.unconfirmed);
      haptics.play("success");
      showSnackbar({
        text: entitlement.inTrial ? "Your free trial has started." : "Welcome to Pro. Thank you!",
      });
    },
    { onError: () => setError(ERROR_MESSAGES.unreachable) },
  );

  return { purchase: run, isPurchasing: isPending, error };
}
