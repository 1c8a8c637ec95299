import { useState, type ReactNode } from "react";
import { View, type AccessibilityActionEvent, type ViewProps } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface StepSelectorProps {
  /** The accessible name. */
  label: string;
  stepCount: number;
  /** With `null`, a screen reader's first adjustment selects the last step. */
  index: number | null;
  /** What a screen reader says for the current step. */
  valueText: string;
  /** The distances from the left edge to the first step and from the right edge to the last. */
  insets: { left: number; right: number };
  onChange(index: number): void;
  /** Called for a tap on the current step. */
  onReselect?(): void;
  style?: ViewProps["style"];
  children: ReactNode;
}

/** Selects one of evenly spaced steps by tap, horizontal drag or a screen reader's adjustment. */
export function StepSelector(props: StepSelectorProps) {
  const { label, stepCount, index, valueText, insets, onChange, onReselect, style } = props;
  const [width, setWidth] = useState(0);
  const lastIndex = stepCount - 1;
  const clampIndex = (value: number) => Math.min(Math.max(Math.round(value), 0), lastIndex);
  const getIndexAt = (x: number) =>
    clampIndex((lastIndex * (x - insets.left)) / (width - insets.left - insets.right));

  function selectIndex(nextIndex: number) {
    if (nextIndex !== index) onChange(nextIndex);
  }

  function adjustIndex({ nativeEvent }: AccessibilityActionEvent) {
    const delta = nativeEvent.actionName === "increment" ? 1 : -1;
    selectIndex(index === null ? lastIndex : clampIndex(index + delta));
  }

  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 10,
    onActivate: ({ x }) => (getIndexAt(x) === index ? onReselect?.() : onChange(getIndexAt(x))),
  });
  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-8, 8],
    onUpdate: ({ x }) => selectIndex(getIndexAt(x)),
  });
  const gesture = useCompetingGestures(drag, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        focusable
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={index ?? lastIndex}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustIndex}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={style}
      >
        {props.children}
      </View>
    </GestureDetector>
  );
}
