import { useEffect, type ReactNode } from "react";
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

import { Text } from "../typography/Text";

interface DialogProps {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A card over the screen, native modals included. It is open while mounted. Holds no text field. */
export function Dialog({ title, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  // The modal itself does not animate: iOS ignores a screen's dismissal during a modal's transition.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <Animated.View
        entering={FadeIn.duration(160)}
        style={[
          styles.scrim,
          { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SPACING.sm) },
        ]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView bounces={false} style={styles.card} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: "flex-end",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.scrim,
  },
  card: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 400,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { padding: SPACING.lg, gap: SPACING.sm },
}));
