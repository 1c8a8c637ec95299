import Trash from "lucide-react-native/icons/trash";
import { useRef, useState, type ReactNode } from "react";
import { View, type AccessibilityActionEvent } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { createStyleHook } from "@/theme/createStyleHook";
import { SPACING } from "@/theme/tokens";

import { IsPressBlockedContext } from "../buttons/Touchable";
import { Icon } from "../illustrations/Icon";
import { Text } from "../typography/Text";

const DELETE_DISTANCE = 96;

/** Returns the props that offer deletion to screen readers. Spread them on the swiped row. */
export function getDeleteActionProps(onDelete: () => void) {
  return {
    accessibilityActions: [{ name: "delete", label: "Delete" }],
    onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
      if (nativeEvent.actionName === "delete") onDelete();
    },
  };
}

function DeleteBackground() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.background}>
      <Icon icon={Trash} color="surface" />
      <Text variant="label" weight="bold" color="surface">
        Delete
      </Text>
    </View>
  );
}

interface SwipeToDeleteProps {
  /** When it settles and the row still exists, the row slides back. */
  onDelete(): unknown;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSliding, setIsSliding] = useState(false);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => setIsSliding(true)}
      onSwipeableClose={() => setIsSliding(false)}
      onSwipeableWillOpen={async () => {
        await onDelete();
        swipeable.current?.close();
      }}
    >
      {/* A sliding row takes no press, so that the end of a drag does not open it. */}
      <IsPressBlockedContext value={isSliding}>{children}</IsPressBlockedContext>
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
    paddingRight: SPACING.lg,
    backgroundColor: colors.destructive,
  },
}));
