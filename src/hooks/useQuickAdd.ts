import { useEffect, useState } from "react";

import { useAction } from "./useAction";

const CHECK_MARK_DURATION_MS = 1500;

/** Drives a plus button. While its check mark shows, taps are ignored, so a double tap adds once. */
export function useQuickAdd(addItem: (onUndone: () => void) => Promise<void>) {
  const [isAdded, setIsAdded] = useState(false);
  const { run } = useAction(async () => {
    if (isAdded) return;
    await addItem(() => setIsAdded(false));
    setIsAdded(true);
  });

  useEffect(() => {
    if (!isAdded) return;
    const timer = setTimeout(() => setIsAdded(false), CHECK_MARK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isAdded]);

  return { isAdded, add: () => run() };
}
