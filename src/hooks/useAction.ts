import { useRef, useState } from "react";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { UserFacingError } from "@/domain/UserFacingError";

export const SAVE_FAILED_MESSAGE = "That didn't save. Nothing was lost, so please try again.";

function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : SAVE_FAILED_MESSAGE;
}

interface ActionOptions {
  /** Ignores calls after the first success. For a form that closes when it saves. */
  isSingleUse?: boolean;
  /** Replaces the default, an error snackbar. */
  onError?(error: unknown): void;
}

/** Wraps a write so that a double tap runs it once and a failure is shown. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { isSingleUse = false, onError }: ActionOptions = {},
) {
  const showSnackbar = useShowSnackbar();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the control, so state is too late.
  const isLocked = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsPending(true);
    try {
      await action(...args);
      isLocked.current = isSingleUse;
    } catch (error) {
      isLocked.current = false;
      if (onError) onError(error);
      else showSnackbar({ text: getErrorMessage(error), isError: true });
    }
    setIsPending(false);
  }

  return { run, isPending };
}
