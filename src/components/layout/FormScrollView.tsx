import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/tokens";

import { ScreenScrollView } from "./Screen";

/** A `ScreenScrollView` with the spacing of a form. */
export function FormScrollView({ children }: { children: ReactNode }) {
  return <ScreenScrollView contentContainerStyle={styles.content}>{children}</ScreenScrollView>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
});
