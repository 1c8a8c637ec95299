import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import Wheat from "lucide-react-native/icons/wheat";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import Svg, { G, Path, Rect } from "react-native-svg";

import { Button } from "@/components/buttons/Button";
import { IconBadge } from "@/components/illustrations/IconBadge";
import { formatGrams } from "@/domain/fiber";
import { formatQuantity } from "@/domain/formatQuantity";
import type { Bucket, Insights } from "@/domain/insights";
import { isInRange } from "@/domain/plan";
import { useColors } from "@/theme/ThemeProvider";

import { Band } from "./Band";
import { ChartFrame, type ChartProps } from "./ChartFrame";
import { EmptyChart } from "./EmptyChart";
import { Legend } from "./Legend";
import { getPaddedBox, getValueY, MARKS_ONLY_PROPS, type Plot } from "./plot";

/** The fixed padding of chart-kit's `BarChart` with empty labels. */
const BAR_CHART_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };
/** A logged day with 0 g must differ from a gap. */
const MIN_BAR_HEIGHT = 3;
const HEADROOM_RATIO = 1.1;

/** During a ramp, meeting the goal counts too. */
function isOnTrack({ plan, goalG }: Bucket, fiberG: number): boolean {
  return isInRange(plan, fiberG) || (goalG !== null && fiberG >= goalG && fiberG < plan.rangeLowG);
}

function Bars({ plot, buckets }: { plot: Plot; buckets: Bucket[] }) {
  const colors = useColors();
  const box = getPaddedBox(plot, BAR_CHART_PADDING);
  return (
    <View style={box}>
      <BarChart
        {...MARKS_ONLY_PROPS}
        data={buckets.map((bucket) => ({ date: bucket.end, fiberG: bucket.averageFiberG, bucket }))}
        xKey="date"
        yKey="fiberG"
        yDomain={plot.domain}
        width={box.width}
        height={box.height}
        showYAxisLabels={false}
        barWidthRatio={plot.columnWidth > 30 ? 0.62 : 0.76}
        renderBar={({ bar }) => {
          const height = Math.max(bar.height, MIN_BAR_HEIGHT);
          const isGreen = bar.raw !== undefined && isOnTrack(bar.raw.bucket, bar.value);
          return (
            <Rect
              testID="fiber-bar"
              x={bar.x}
              y={bar.baselineY - height}
              width={bar.width}
              height={height}
              rx={Math.min(6, bar.width / 2, height / 2)}
              fill={isGreen ? colors.primary : colors.chartOutOfRange}
            />
          );
        }}
      />
    </View>
  );
}

/** Draws one band for each run of buckets with the same range. */
function RangeBands({ plot, buckets }: { plot: Plot; buckets: Bucket[] }) {
  const runStarts = buckets
    .map(({ plan }, index) => ({ plan, index }))
    .filter(({ plan, index }) => plan.targetG !== buckets[index - 1]?.plan.targetG);
  return runStarts.map(({ plan, index }, runIndex) => (
    <Band
      key={index}
      plot={plot}
      low={plan.rangeLowG}
      high={plan.rangeHighG}
      firstIndex={index}
      columnCount={(runStarts[runIndex + 1]?.index ?? buckets.length) - index}
    />
  ));
}

/** A stroke in the card's color keeps the line visible where it crosses a bar. */
function GoalPath({ d }: { d: string }) {
  const colors = useColors();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={d} stroke={colors.surface} strokeWidth={4} />
      <Path d={d} stroke={colors.accent} strokeWidth={2} />
    </G>
  );
}

function getGoalPathData(plot: Plot, buckets: Bucket[]): string {
  const steps = buckets.flatMap(({ goalG }, index) =>
    goalG === null
      ? []
      : `${plot.left + plot.columnWidth * index} ${getValueY(plot, goalG)}h${plot.columnWidth}`,
  );
  return `M${steps.join("L")}`;
}

function FiberLegend({ hasRamp, period }: Insights) {
  const colors = useColors();
  const items = [
    {
      label: period === "year" ? "daily average" : hasRamp ? "at goal" : "in range",
      symbol: <Rect x={5} width={7} height={12} rx={2.5} fill={colors.primary} />,
    },
    {
      label: "your range",
      symbol: <Rect width={16} height={12} rx={3} fill={colors.primaryContainer} />,
    },
  ];
  if (hasRamp) items.push({ label: "goal", symbol: <GoalPath d="M1 6h14" /> });
  return <Legend items={items} />;
}

function NoFiber() {
  const navigation = useNavigation();
  return (
    <EmptyChart
      title="Fiber"
      caption="no days logged"
      picture={<IconBadge icon={Wheat} size={48} />}
      message="Each day you log grows a bar here, next to your range."
    >
      <Button
        variant="secondary"
        label="Add food"
        icon={Plus}
        onPress={() => navigation.navigate("LogFlow", {})}
      />
    </EmptyChart>
  );
}

export function FiberChart(props: ChartProps) {
  const { period, current, buckets, hasRamp } = props.insights;
  const latest = buckets[buckets.length - 1];
  if (!latest || current.averageFiberG === null) return <NoFiber />;

  const { rangeLowG, rangeHighG } = latest.plan;
  const maxFiberG = Math.max(...buckets.map(({ averageFiberG }) => averageFiberG ?? 0));
  const maxRangeG = Math.max(...buckets.map(({ plan }) => plan.rangeHighG));
  const topG = Math.max(maxFiberG, maxRangeG * HEADROOM_RATIO);
  const loggedDays = formatQuantity(current.loggedDayCount, "day");
  const inRangeText = `${current.inRangeDayCount} of ${loggedDays} in range`;
  const caption = hasRamp ? `${current.atGoalDayCount} of ${loggedDays} at goal` : inRangeText;
  const goalTicks = hasRamp && latest.goalG !== null ? [Math.round(latest.goalG)] : [];
  const peakTicks = maxFiberG > 1.5 * maxRangeG ? [Math.round(maxFiberG)] : [];

  function describeBucket({ averageFiberG, goalG }: Bucket) {
    if (averageFiberG === null) return "nothing logged";
    const amount = formatGrams(averageFiberG);
    if (period === "year") return `${amount} g a day`;
    return hasRamp && goalG !== null ? `${amount} of ${formatGrams(goalG)} g` : `${amount} g`;
  }

  return (
    <ChartFrame
      {...props}
      title="Fiber"
      caption={caption}
      summary={`${caption}, averaging ${formatGrams(current.averageFiberG)} g a day. Your range is ${rangeLowG} to ${rangeHighG} g.`}
      describeBucket={describeBucket}
      plotHeight={120}
      domain={[0, topG]}
      ticks={[0, rangeHighG, rangeLowG, ...goalTicks, ...peakTicks]}
      renderBackground={(plot) => <RangeBands plot={plot} buckets={buckets} />}
      renderMarks={(plot) => (
        <>
          <Bars plot={plot} buckets={buckets} />
          {hasRamp && (
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <GoalPath d={getGoalPathData(plot, buckets)} />
            </Svg>
          )}
        </>
      )}
      legend={(hasRamp || period === "year") && <FiberLegend {...props.insights} />}
    />
  );
}
