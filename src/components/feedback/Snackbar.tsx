import { useIsFocused } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING, TOUCH_TARGET } from "@/theme/tokens";

import { Touchable } from "../buttons/Touchable";
import { Icon } from "../illustrations/Icon";
import { Text } from "../typography/Text";

const VISIBLE_DURATION_MS = 6000;

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  onUndo?(): void;
}

const MessageContext = createContext<SnackbarMessage | null>(null);
const SetMessageContext = createContext<Dispatch<SetStateAction<SnackbarMessage | null>>>(
  () => undefined,
);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SetMessageContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </SetMessageContext>
  );
}

/** Returns a function that replaces the current message; `null` dismisses it. */
export function useShowSnackbar() {
  return use(SetMessageContext);
}

/** Each screen hosts the snackbar, because on iOS one hosted at the root appears behind modals. */
export function SnackbarHost() {
  const styles = useStyles();
  const message = use(MessageContext);
  const setMessage = use(SetMessageContext);
  const isFocused = useIsFocused();
  // An offer to undo does not follow the user to a newly opened screen.
  useEffect(() => setMessage((current) => (current?.onUndo ? null : current)), [setMessage]);

  if (message === null || !isFocused) return null;

  const { text, isError, onUndo } = message;
  return (
    <Animated.View entering={FadeInDown.duration(180)} style={styles.snackbar}>
      <Icon icon={isError ? CircleAlert : Check} color="background" size={18} />
      <Text variant="label" color="background" style={styles.text}>
        {text}
      </Text>
      {onUndo && (
        <Touchable
          label="Undo"
          style={styles.undo}
          onPress={() => {
            setMessage(null);
            onUndo();
          }}
        >
          <Text weight="bold" color="inverseAccent">
            Undo
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  snackbar: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: 54,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
  undo: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: "flex-end",
    justifyContent: "center",
  },
}));
