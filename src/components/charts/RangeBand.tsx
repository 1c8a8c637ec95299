import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { formatGrams } from "@/domain/fiber";
import type { FiberPlan } from "@/domain/plan";
import { createStyleHook } from "@/theme/createStyleHook";
import { useColors } from "@/theme/ThemeProvider";
import { RADIUS } from "@/theme/tokens";

import { FILL_TIMING } from "../illustrations/Character";
import { Text } from "../typography/Text";

/** The track extends this far past the top of the range. */
const SCALE_TO_RANGE_RATIO = 1.16;

function Bar({ percent, color }: { percent: number; color: string }) {
  const styles = useStyles();
  const shownPercent = useSharedValue(percent);
  useEffect(() => shownPercent.set(withTiming(percent, FILL_TIMING)), [percent, shownPercent]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${shownPercent.get()}%` }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, widthStyle]} />;
}

interface RangeBandProps {
  plan: Pick<FiberPlan, "rangeLowG" | "rangeHighG">;
  goalG: number;
  totalG: number;
  /** The total after a pending entry. */
  previewTotalG?: number;
  /** Shown at the left under the track, such as "start 12 g". */
  caption?: string;
}

/** A track with the day's total, the range as a dashed box and the goal as a tick. */
export function RangeBand({ plan, goalG, totalG, previewTotalG, caption }: RangeBandProps) {
  const styles = useStyles();
  const colors = useColors();
  const toPercent = (grams: number) =>
    Math.min(grams / (plan.rangeHighG * SCALE_TO_RANGE_RATIO), 1) * 100;
  const rangePosition = {
    left: `${toPercent(plan.rangeLowG)}%`,
    right: `${100 - toPercent(plan.rangeHighG)}%`,
  } as const;

  return (
    <View>
      <View aria-hidden style={styles.band}>
        <View style={[styles.bar, styles.track]} />
        <View style={[styles.range, styles.rangeFill, rangePosition]} />
        {previewTotalG !== undefined && (
          <Bar percent={toPercent(previewTotalG)} color={colors.chartPreview} />
        )}
        <Bar percent={toPercent(totalG)} color={colors.primary} />
        <View style={[styles.range, styles.rangeOutline, rangePosition]} />
        <View style={[styles.goal, { left: `${toPercent(goalG)}%` }]} />
      </View>
      <View style={styles.captions}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.rangeCaption}>
          your range {formatGrams(plan.rangeLowG)}–{formatGrams(plan.rangeHighG)} g
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  band: { height: 22 },
  bar: { position: "absolute", top: 6, left: 0, height: 10, borderRadius: RADIUS.round },
  track: { right: 0, backgroundColor: colors.border },
  range: { position: "absolute", top: 0, bottom: 0, borderRadius: 8 },
  rangeFill: { backgroundColor: colors.primaryContainer },
  rangeOutline: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.primary },
  goal: {
    position: "absolute",
    top: 2,
    bottom: 2,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  captions: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginTop: 4 },
  rangeCaption: { marginLeft: "auto", marginRight: "10%" },
}));
