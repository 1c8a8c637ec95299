import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `listener` each time the app returns to the foreground. */
export function useOnResume(listener: () => void) {
  const onResume = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") onResume();
    });
    return () => subscription.remove();
  }, []);
}
