import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Annotation } from "@/components/typography/Annotation";
import { useColors } from "@/theme/ThemeProvider";
import { SPACING } from "@/theme/tokens";

/** Corner marks at the centre of the camera's picture. */
export function ScanFrame({ hint }: { hint: string }) {
  const colors = useColors();
  return (
    <View style={styles.overlay}>
      <View style={styles.side} />
      <Svg aria-hidden width={280} height={176} viewBox="0 0 280 176">
        <Path
          d="M2 44V22Q2 2 22 2H46M234 2H258Q278 2 278 22V44M278 132V154Q278 174 258 174H234M46 174H22Q2 174 2 154V132"
          fill="none"
          stroke={colors.text}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.side}>
        <View style={[styles.hint, { backgroundColor: colors.scrim }]}>
          <Annotation color="text" rotationDegrees={0} align="center">
            {hint}
          </Annotation>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, alignItems: "center", pointerEvents: "none" },
  side: { flex: 1 },
  hint: {
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: 18,
  },
});
