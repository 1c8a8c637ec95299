import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { COUNT_STEP, formatCount, MAX_COUNT, MIN_COUNT, roundToValidCount } from "@/domain/portion";
import { createStyleHook } from "@/theme/createStyleHook";
import { RADIUS, SPACING } from "@/theme/tokens";

import { IconButton } from "../buttons/IconButton";
import { Text } from "../typography/Text";

interface CountStepperProps {
  /** What is counted, for the buttons' labels: "servings", "Chia seeds". */
  subject: string;
  count: number;
  size?: "regular" | "small";
  onChange(count: number): void;
}

/** A press changes the count by 0.25, and a long press by 1. */
export function CountStepper({ subject, count, size = "regular", onChange }: CountStepperProps) {
  const styles = useStyles();
  const isSmall = size === "small";
  const variant = isSmall ? "plain" : "muted";
  const changeCount = (delta: number) => onChange(roundToValidCount(count + delta));
  return (
    <View style={[styles.stepper, isSmall ? styles.small : styles.regular]}>
      <IconButton
        icon={Minus}
        label={`Decrease ${subject}`}
        variant={variant}
        disabled={count <= MIN_COUNT}
        onPress={() => changeCount(-COUNT_STEP)}
        onLongPress={() => changeCount(-1)}
      />
      <Text
        variant={isSmall ? "label" : "title"}
        align="center"
        aria-live="polite"
        style={styles.count}
      >
        {formatCount(count)}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${subject}`}
        variant={variant}
        disabled={count >= MAX_COUNT}
        onPress={() => changeCount(COUNT_STEP)}
        onLongPress={() => changeCount(1)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  regular: { padding: SPACING.xs, borderRadius: RADIUS.card },
  small: { borderRadius: RADIUS.round },
  count: { minWidth: 22 },
}));
