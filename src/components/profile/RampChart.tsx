import { View } from "react-native";

import { formatGrams } from "@/domain/fiber";
import { createStyleHook } from "@/theme/createStyleHook";
import { useIsCompact } from "@/theme/useIsCompact";

import { Column, Row } from "../layout/Stack";
import { Text } from "../typography/Text";

const MAX_BAR_HEIGHT = 86;
const MAX_LABEL_SCALE = 1.3;

/** Returns at most `maxCount` evenly spaced indexes below `length`, the first and last included. */
function sampleIndexes(length: number, maxCount: number): number[] {
  const count = Math.min(length, maxCount);
  return Array.from({ length: count }, (_, index) =>
    Math.round((index * (length - 1)) / (count - 1)),
  );
}

/** `weeklyGoalsG` starts with this week's goal and has at least two values. */
export function RampChart({ weeklyGoalsG }: { weeklyGoalsG: number[] }) {
  const styles = useStyles();
  // The label of a two-digit week needs a wider column.
  const regularBarCount = weeklyGoalsG.length < 10 ? 8 : 6;
  const weekIndexes = sampleIndexes(weeklyGoalsG.length, useIsCompact() ? 5 : regularBarCount);
  const targetG = Math.max(...weeklyGoalsG);
  return (
    <Row
      accessible
      role="img"
      aria-label={`The goal reaches ${formatGrams(targetG)} g in week ${weeklyGoalsG.length}`}
      align="flex-end"
      justify="center"
    >
      {weeklyGoalsG.map(
        (goalG, index) =>
          weekIndexes.includes(index) && (
            <Column key={goalG} align="center" gap="xxs" style={styles.column}>
              <Text variant="caption" weight="bold" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {formatGrams(goalG)}
              </Text>
              <View
                style={[
                  styles.bar,
                  index === 0 && styles.currentBar,
                  { height: (MAX_BAR_HEIGHT * goalG) / targetG },
                ]}
              />
              <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {index === 0 ? "now" : `wk ${index + 1}`}
              </Text>
            </Column>
          ),
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  column: { flex: 1, maxWidth: 64 },
  bar: { width: "76%", borderRadius: 8, backgroundColor: colors.primaryContainer },
  currentBar: { backgroundColor: colors.primary },
}));
