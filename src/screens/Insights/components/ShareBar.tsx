import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme/ThemeProvider";
import { RADIUS, type ColorName } from "@/theme/tokens";

/** A decorative track across its parent, filled to `share`, which runs from 0 to 1. */
export function ShareBar({ share, color }: { share: number; color: ColorName }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.background }]}>
      <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: RADIUS.round, overflow: "hidden" },
});
