import { NavigationContext } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { createContext, use, useState, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyleHook } from "@/theme/createStyleHook";
import { useColors } from "@/theme/ThemeProvider";
import { SCREEN_MARGIN, SPACING } from "@/theme/tokens";

import { SnackbarHost } from "../feedback/Snackbar";
import { PaperTexture } from "../illustrations/PaperTexture";

const FooterHeightContext = createContext(0);

/**
 * The scrolling body of a `Screen`. It keeps its content and the focused field clear of the
 * footer and the keyboard. A virtualized list passes it as `renderScrollComponent`.
 */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  const styles = useStyles();
  const clearance = use(FooterHeightContext) + SPACING.md;
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={clearance}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.scrollContent,
        { paddingBottom: clearance },
        contentContainerStyle,
      ]}
    />
  );
}

interface ScreenProps {
  header?: ReactNode;
  /** Docks at the bottom and stays above the keyboard. */
  footer?: ReactNode;
  /** Covers the paper, under the header: the camera's picture. */
  backdrop?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  children: ReactNode;
}

/** Owns the paper background, the safe areas, the keyboard and the snackbar's position. */
export function Screen({ header, footer, backdrop, isTab = false, children }: ScreenProps) {
  const styles = useStyles();
  const { paper } = useColors();
  const insets = useSafeAreaInsets();
  const isInNavigator = use(NavigationContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(isTab ? 0 : insets.bottom, SPACING.sm);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={StyleSheet.absoluteFill}>
        <PaperTexture />
        {backdrop}
      </View>
      {header ? <View style={styles.header}>{header}</View> : null}
      <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
      <KeyboardStickyView
        enabled={!isTab}
        offset={{ opened: bottomPadding - SPACING.sm }}
        style={styles.dock}
      >
        {isInNavigator && <SnackbarHost />}
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomPadding }]}
        >
          {footer ? (
            <LinearGradient
              colors={[`${paper}00`, `${paper}FA`, paper]}
              locations={[0, 0.25, 1]}
              style={styles.shading}
            />
          ) : null}
          {footer}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xxs },
  scrollContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  dock: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  footer: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.xs, pointerEvents: "box-none" },
  shading: {
    position: "absolute",
    top: -SPACING.xl,
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: "none",
  },
}));
