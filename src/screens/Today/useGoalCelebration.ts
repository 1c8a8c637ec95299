import { useEffect, useRef } from "react";
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { FILL_TIMING } from "@/components/illustrations/Character";
import type { LocalDate } from "@/domain/dates";
import { useServices } from "@/hooks/useServices";

/** Returns a style that bounces once, with a haptic, when an entry completes the goal of `date`. */
export function useGoalCelebration(date: LocalDate, isGoalMet: boolean) {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const previous = useRef({ date, isGoalMet });

  useEffect(() => {
    if (isGoalMet && !previous.current.isGoalMet && previous.current.date === date) {
      haptics.play("success");
      const bounce = withSequence(withTiming(1.07, { duration: 140 }), withSpring(1));
      scale.set(withDelay(FILL_TIMING.duration, bounce));
    }
    previous.current = { date, isGoalMet };
  }, [date, haptics, isGoalMet, scale]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
