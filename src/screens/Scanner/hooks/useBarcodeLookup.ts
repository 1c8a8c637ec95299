import { useFocusEffect } from "@react-navigation/native";
import { hasValidCheckDigit, normalizeBarcode, type Food } from "@understory/catalog";
import { useCallback, useRef, useState } from "react";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { SAVE_FAILED_MESSAGE } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import { useStorage } from "@/hooks/useStorage";

export type LookupState =
  { status: "scanning" | "typing" } | { status: "loading" | "notFound" | "offline"; code: string };

/** Turns camera reads and typed codes into one lookup at a time. Re-arms on each focus. */
export function useBarcodeLookup(onFound: (food: Food) => void) {
  const { foodService } = useStorage();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const [state, setState] = useState<LookupState>({ status: "scanning" });
  // Frames arrive faster than renders, so these cannot be state.
  const previousRead = useRef<string | null>(null);
  const lookupController = useRef<AbortController | null>(null);

  const resetLookup = useCallback((status: "scanning" | "typing") => {
    lookupController.current?.abort();
    lookupController.current = null;
    previousRead.current = null;
    setState({ status });
  }, []);

  useFocusEffect(
    useCallback(() => {
      resetLookup("scanning");
      return () => lookupController.current?.abort();
    }, [resetLookup]),
  );

  async function lookUpCode(code: string) {
    lookupController.current?.abort();
    const controller = new AbortController();
    lookupController.current = controller;
    setState({ status: "loading", code });

    const outcome = await foodService.findByBarcode(code, controller.signal).catch(() => null);
    if (controller.signal.aborted) return;
    if (outcome === null) {
      showSnackbar({ text: SAVE_FAILED_MESSAGE, isError: true });
      resetLookup("typing");
    } else if (outcome.status !== "answered") setState({ status: "offline", code });
    else if (outcome.value === null) setState({ status: "notFound", code });
    else onFound(outcome.value.food);
  }

  /** A single frame can misread, so a code counts once two reads in a row match. */
  function handleRead(code: string) {
    if (lookupController.current !== null || !hasValidCheckDigit(code)) return;
    const normalizedCode = normalizeBarcode(code);
    if (previousRead.current === normalizedCode) {
      haptics.play("success");
      void lookUpCode(code);
    }
    previousRead.current = normalizedCode;
  }

  return { state, handleRead, lookUpCode, resetLookup };
}
