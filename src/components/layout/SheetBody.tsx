import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/theme/ThemeProvider";
import { SCREEN_MARGIN, SPACING } from "@/theme/tokens";

import { Column } from "./Stack";

interface SheetBodyProps {
  /** Docks at the bottom and stays above the keyboard. Text fields belong here. */
  footer: ReactNode;
  children: ReactNode;
}

/** The content of a `Sheet`. `children` scroll when the sheet is too short for them. */
export function SheetBody({ footer, children }: SheetBodyProps) {
  const { paper } = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The sheet takes its height from the scroll content, which therefore reserves the footer's.
  return (
    <>
      <BottomSheetScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="sm">{children}</Column>
        <View style={{ height: footerHeight }} />
      </BottomSheetScrollView>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
      >
        <LinearGradient
          colors={[`${paper}00`, paper]}
          locations={[0, 0.1]}
          style={StyleSheet.absoluteFill}
        />
        {footer}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  footer: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
