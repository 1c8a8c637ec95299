import { StyleSheet, useWindowDimensions } from "react-native";

import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { formatGrams, toGrams } from "@/domain/fiber";
import type { FiberSource } from "@/domain/insights";
import { SPACING } from "@/theme/tokens";

import { formatEatenFood } from "../insightLabels";

import { InsightCard } from "./InsightCard";
import { ShareBar } from "./ShareBar";

/** With large text, the name takes a line of its own. */
const MIN_NAME_WIDTH = 120;

/** `sources` is in descending order. Without any, there is no card. */
export function TopSources({ sources }: { sources: readonly FiberSource[] }) {
  const { fontScale } = useWindowDimensions();
  const [largest] = sources;
  if (!largest) return null;
  return (
    <InsightCard title="Top sources" caption="share of your fiber">
      {sources.map(({ food, percent }) => (
        <Column
          key={food.foodId}
          accessible
          role="group"
          aria-label={`${formatEatenFood(food)}: ${formatGrams(toGrams(food.fiberMg))} g, ${percent}% of your fiber`}
          gap="xxs"
          style={styles.source}
        >
          <Row align="baseline" isWrapping style={styles.row}>
            <Text
              variant="label"
              numberOfLines={2}
              style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
            >
              {formatEatenFood(food)}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatGrams(toGrams(food.fiberMg))} g
            </Text>
            <Text variant="subheading" align="right" style={styles.percent}>
              {percent}%
            </Text>
          </Row>
          <ShareBar share={food.fiberMg / largest.food.fiberMg} color="primary" />
        </Column>
      ))}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  source: { paddingTop: 2, paddingBottom: SPACING.xxs },
  row: { columnGap: SPACING.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  percent: { minWidth: 36 },
});
