import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

/** The widths of alternating bars and gaps. */
const STRIPE_WIDTHS = [8, 2, 5, 3, 2, 8, 3, 5, 5, 3, 2, 3, 5, 8, 3, 8, 5, 2, 3, 5, 5, 2, 8, 3, 2];

/** What the stand-in camera sees: a label on a dark shelf. */
export function DrawnBarcode({ isTorchOn }: { isTorchOn: boolean }) {
  return (
    <View aria-hidden style={[styles.scene, isTorchOn && styles.litScene]}>
      <Svg width={200} height={116}>
        <Rect width={200} height={116} rx={8} fill={isTorchOn ? "#FFFFFF" : "#E8E2D2"} />
        <Path d="M24 58H176" stroke="#211E17" strokeWidth={76} strokeDasharray={STRIPE_WIDTHS} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: "#211E17",
  },
  litScene: { backgroundColor: "#3B352A" },
});
