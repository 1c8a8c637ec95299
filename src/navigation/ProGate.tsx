import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { createRequiredContext } from "@/hooks/createRequiredContext";
import { useProAccess } from "@/hooks/useProAccess";

interface PendingProAction {
  /** What the user tapped to reach the Paywall. It runs after a purchase. */
  pendingAction: (() => void) | null;
  setPendingAction(action: (() => void) | null): void;
}

const [PendingProActionContext, usePendingProAction] =
  createRequiredContext<PendingProAction>("ProGateProvider");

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
      Keyboard.dismiss();
      setPendingAction(action ?? null);
      navigation.navigate("Paywall");
    },
  };
}

/** Closes the Paywall and runs the pending action once Pro is granted, by any route. */
export function useContinueWithPro() {
  const navigation = useNavigation();
  const { pendingAction, setPendingAction } = usePendingProAction();
  const { isPro } = useProAccess();
  const isFocused = useIsFocused();

  const onGranted = useEffectEvent(() => {
    navigation.goBack();
    setPendingAction(null);
    pendingAction?.();
  });
  useEffect(() => {
    if (isPro && isFocused) onGranted();
  }, [isPro, isFocused]);
}
