import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { formatGrams, toGrams } from "@/domain/fiber";
import type { FiberSource } from "@/domain/insights";
import { SPACING } from "@/theme/tokens";

import { formatEatenFood } from "../insightLabels";

import { InsightCard } from "./InsightCard";
import { ShareBar } from "./ShareBar";

/** `sources` is in descending order. Without any, there is no card. */
export function TopSources({ sources }: { sources: readonly FiberSource[] }) {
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
          <Row gap="xs" align="baseline">
            <Text variant="label" numberOfLines={2} style={styles.name}>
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
  name: { flex: 1 },
  percent: { minWidth: 36 },
});
