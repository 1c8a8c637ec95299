import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, TOUCH_TARGET } from "@/theme/tokens";

import { StepSelector } from "./StepSelector";

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 8;
const TICK_SIZE = 4;
const THUMB_INSETS = { left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 };
const MOVE_TIMING = { duration: 120 };

interface StepSliderProps {
  label: string;
  /** One for each step, which screen readers say. */
  stepNames: readonly string[];
  /** An index of `stepNames`. */
  value: number;
  onChange(value: number): void;
}

export function StepSlider({ label, stepNames, value, onChange }: StepSliderProps) {
  const styles = useStyles();
  const percent = (100 * value) / (stepNames.length - 1);
  const shownPercent = useSharedValue(percent);
  useEffect(() => shownPercent.set(withTiming(percent, MOVE_TIMING)), [percent, shownPercent]);
  const fillStyle = useAnimatedStyle(() => ({ width: `${shownPercent.get()}%` }));
  const thumbStyle = useAnimatedStyle(() => ({ left: `${shownPercent.get()}%` }));

  return (
    <StepSelector
      label={label}
      stepCount={stepNames.length}
      index={value}
      valueText={stepNames[value] ?? ""}
      insets={THUMB_INSETS}
      onChange={onChange}
      style={styles.slider}
    >
      <View style={styles.span}>
        <View style={[styles.bar, styles.track]} />
        <Animated.View style={[styles.bar, styles.fill, fillStyle]} />
        {stepNames.map((name, index) => (
          <View key={name} style={[styles.tick, index < value && styles.filledTick]} />
        ))}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </StepSelector>
  );
}

const useStyles = createStyleHook((colors) => ({
  slider: { height: TOUCH_TARGET, paddingHorizontal: THUMB_SIZE / 2 },
  span: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  bar: {
    position: "absolute",
    left: -TRACK_HEIGHT / 2,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.round,
  },
  track: { right: -TRACK_HEIGHT / 2, backgroundColor: colors.border },
  fill: { backgroundColor: colors.chartComfort },
  tick: {
    width: TICK_SIZE,
    height: TICK_SIZE,
    marginHorizontal: -TICK_SIZE / 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.textMuted,
  },
  filledTick: { backgroundColor: colors.surface },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.round,
    borderColor: colors.chartComfort,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
