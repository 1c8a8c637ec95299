import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createStyleHook } from "@/theme/createStyleHook";
import { useColors } from "@/theme/ThemeProvider";

export function DashedDivider() {
  const styles = useStyles();
  // iOS dashes a border only when all four sides have it, so the outer view clips to the top side.
  return (
    <View style={styles.clip}>
      <View style={styles.dashes} />
    </View>
  );
}

/** A hand-drawn line across the width of its parent. */
export function WavyDivider() {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={8} viewBox="0 0 200 8" preserveAspectRatio="none">
      <Path
        d="M1 4.5C14 2.5 26 3 40 4.2S66 5.4 84 3.4 116 3.2 134 4.8 168 4.6 180 3.6 194 3.6 199 4"
        fill="none"
        stroke={colors.textMuted}
        strokeOpacity={0.5}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const useStyles = createStyleHook((colors) => ({
  clip: { height: 1, overflow: "hidden" },
  dashes: { height: 4, borderWidth: 1, borderStyle: "dashed", borderColor: colors.border },
}));
