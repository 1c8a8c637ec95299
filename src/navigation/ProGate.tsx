import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { createRequiredContext } from "@/hooks/createRequiredContext";
import { useProAccess } from "@/hooks/useProAccess";

interface PendingProAction {
  /** What the user tapped to reach the Paywall. It runs after a purchase. */
  pendingAction: (() => void) | null;
  setPendingAction(action: (() => void) | null): void;
}

const [PendingProActionContext, usePendingProAction] =
  createRequiredContext<PendingProAction>("ProGateProvider");
export { usePendingProAction };

export function ProGateProvider({ children }: { children: ReactNode }) {
  const [pendingAction, setPendingAction] = useState<(() => void) | null>(null);
  const value: PendingProAction = {
    pendingAction,
    setPendingAction: (action) => setPendingAction(() => action),
  };
  return <PendingProActionContext value={value}>{children}</PendingProActionContext>;
}

/** The one gate for every Pro control. */
export function useProGate() {
  const navigation = useNavigation();
  const { isPro } = useProAccess();
  const { setPendingAction } = usePendingProAction();
  return {
    isPro,
    /** Runs `action` with Pro. Without it, opens the Paywall, which runs it after a purchase. */
    requirePro(action?: () => void) {
      if (isPro) return action?.();
      setPendingAction(action ?? null);
      navigation.navigate("Paywall");
    },
  };
}
