import { View } from "react-native";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

export function SkeletonRow() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.row}>
      <View style={[styles.bar, styles.title]} />
      <View style={[styles.bar, styles.subtitle]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { height: 58, justifyContent: "center", gap: SPACING.xs, paddingHorizontal: SPACING.md },
  bar: { borderRadius: RADIUS.round, backgroundColor: colors.surfaceMuted },
  title: { width: "60%", height: 12 },
  subtitle: { width: "35%", height: 10 },
}));
