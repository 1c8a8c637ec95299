import { useQuery } from "@tanstack/react-query";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { hasProAccess } from "@/domain/entitlement";

import { useAction } from "./useAction";
import { useProAccess } from "./useProAccess";
import { useServices } from "./useServices";

/** Reads the plans on offer. The query fails when the store is unreachable or offers none. */
export function useBillingPlans() {
  const { billing } = useServices();
  const { status } = useProAccess();
  return useQuery({
    // Trial eligibility changes with the status.
    queryKey: ["billingPlans", status],
    enabled: status === "free" || status === "lapsed",
    async queryFn() {
      const [first, ...others] = await billing.getPlans();
      if (!first) throw new Error("billing.getPlans() must return at least 1 plan, returned 0");
      return [first, ...others] as const;
    },
  });
}

/** Asks the store for earlier purchases and reports the outcome in the snackbar. */
export function useRestorePurchases() {
  const { billing, clock } = useServices();
  const { applyEntitlement } = useProAccess();
  const showSnackbar = useShowSnackbar();
  return useAction(
    async () => {
      showSnackbar(null);
      const entitlement = await billing.restore();
      applyEntitlement(entitlement);
      showSnackbar(
        hasProAccess(entitlement, clock.getNow())
          ? { text: "Pro is restored. Welcome back." }
          : { text: "This store account has no subscription to restore.", isError: true },
      );
    },
    {
      onError: () =>
        showSnackbar({ text: "The store can't be reached. Try again later.", isError: true }),
    },
  );
}
