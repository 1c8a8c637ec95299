import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState } from "react";

import { ConfirmDialog } from "@/components/feedback/ConfirmDialog";

/**
 * Asks before a screen with unsaved changes closes, by button, gesture or Android's back.
 * Render `discardDialog`, and call `allowExit` before leaving after a save.
 */
export function useConfirmDiscard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A save navigates in the same event, before a state change would render.
  const isExitAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowExit() {
      isExitAllowed.current = true;
    },
    discardDialog: blockedAction && (
      <ConfirmDialog
        title="Discard your changes?"
        message="What you entered here hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
