import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Icon } from "@/components/illustrations/Icon";
import { Card } from "@/components/layout/Card";
import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { formatGrams } from "@/domain/fiber";
import { formatQuantity } from "@/domain/formatQuantity";
import type { Insights, Summary } from "@/domain/insights";
import { PERIOD_DAY_COUNTS } from "@/domain/periods";
import { computePercent } from "@/domain/statistics";
import { SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

const MIN_TILE_WIDTH = 84;

interface Stat {
  label: string;
  getValue(summary: Summary): number | null;
  formatValue(value: number): string;
  /** Formats the absolute difference between two values. */
  formatChange(change: number): string;
}

const formatPoints = (points: number) => formatQuantity(points, "pt");
const formatWeight = (grams: number) => `${formatGrams(grams)} g`;

function createDayShareStat(label: string, key: "atGoalDayCount" | "inRangeDayCount"): Stat {
  return {
    label,
    getValue: (summary) => computePercent(summary[key], summary.loggedDayCount),
    formatValue: (percent) => `${percent}%`,
    formatChange: formatPoints,
  };
}

const STATS: Stat[] = [
  createDayShareStat("days in range", "inRangeDayCount"),
  {
    label: "daily average",
    getValue: ({ averageFiberG }) => averageFiberG,
    formatValue: formatWeight,
    formatChange: formatWeight,
  },
  {
    label: "avg. comfort",
    getValue: ({ averageComfort }) => averageComfort,
    formatValue: String,
    formatChange: formatPoints,
  },
];
const RAMP_STATS = [createDayShareStat("days at goal", "atGoalDayCount"), ...STATS];

function computeChange({ getValue }: Stat, { current, previous }: Insights): number | null {
  const [value, previousValue] = [getValue(current), getValue(previous)];
  return value === null || previousValue === null ? null : value - previousValue;
}

interface StatTileProps {
  stat: Stat;
  value: number | null;
  change: number | null;
  flexBasis: number | "40%";
}

/** A change has one color in both directions: less is not a failure, and more not always better. */
function StatTile({ stat, value, change, flexBasis }: StatTileProps) {
  const isCompact = useIsCompact();
  const valueText = value === null ? null : stat.formatValue(value);
  const changeText = change ? stat.formatChange(Math.abs(change)) : "no change";
  const direction = change ? (change > 0 ? "up " : "down ") : "";
  const spokenChange = change === null ? "" : `, ${direction}${changeText}`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${stat.label}: ${valueText ?? "no data"}${spokenChange}`}
      style={[styles.tile, { flexBasis }]}
    >
      <Text variant="heading" color={valueText === null ? "textMuted" : "text"}>
        {valueText ?? "–"}
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        style={isCompact && styles.compactLabel}
      >
        {stat.label}
      </Text>
      {change !== null && (
        <Row style={styles.change}>
          {change !== 0 && (
            <Icon icon={change > 0 ? ArrowUp : ArrowDown} color="chartComfort" size={13} />
          )}
          <Text variant="caption" weight="bold" color="chartComfort">
            {changeText}
          </Text>
        </Row>
      )}
    </Card>
  );
}

export function StatTiles({ insights, hasChanges }: { insights: Insights; hasChanges: boolean }) {
  const { fontScale } = useWindowDimensions();
  const tiles = (insights.hasRamp ? RAMP_STATS : STATS).map((stat) => ({
    stat,
    value: stat.getValue(insights.current),
    change: hasChanges ? computeChange(stat, insights) : null,
  }));
  const flexBasis = insights.hasRamp ? "40%" : MIN_TILE_WIDTH * fontScale;
  return (
    <Column gap="xxs">
      <Row gap="xs" align="stretch" isWrapping>
        {tiles.map((tile) => (
          <StatTile key={tile.stat.label} {...tile} flexBasis={flexBasis} />
        ))}
      </Row>
      {tiles.some(({ change }) => change !== null) && (
        <Text variant="caption" color="textMuted" align="center">
          compared with the {PERIOD_DAY_COUNTS[insights.period]} days before
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: "center", paddingVertical: SPACING.sm, paddingHorizontal: 2 },
  compactLabel: { fontSize: 12 },
  change: { gap: 2, marginTop: 2 },
});
