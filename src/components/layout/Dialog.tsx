import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View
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
      </View>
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
