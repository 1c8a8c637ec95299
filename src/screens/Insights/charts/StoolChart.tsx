import { StyleSheet } from "react-native";
import Svg, { Circle, G, Text as SvgText } from "react-native-svg";

import { BristolDrawing } from "@/components/illustrations/BristolDrawing";
import { formatQuantity } from "@/domain/formatQuantity";
import {
  BRISTOL_TYPES,
  COMFORTABLE_TYPE_RANGE,
  isComfortableType,
  type BristolType,
} from "@/domain/gutRecords";
import type { Bucket, Insights } from "@/domain/insights";
import { useColors } from "@/theme/ThemeProvider";
import { FONTS } from "@/theme/tokens";

import { StoolButton } from "../../GutJournal/StoolButton";

import { Band } from "./Band";
import { ChartFrame, type ChartProps } from "./ChartFrame";
import { EmptyChart } from "./EmptyChart";
import { Legend } from "./Legend";
import { getColumnX, getValueY, type Plot } from "./plot";

const ROW_HEIGHT = 18;
const MAX_RADIUS = 8.5;
const MIN_RADIUS = 2.5;
/** The smallest dot that holds a legible number. */
const MIN_NUMBERED_RADIUS = 6.5;
const MAX_LISTED_TYPE_COUNT = 4;

function countType(bristolTypes: readonly BristolType[], type: BristolType): number {
  return bristolTypes.filter((other) => other === type).length;
}

function describeComfortableShare(bristolTypes: readonly BristolType[]): string {
  return `${bristolTypes.filter(isComfortableType).length} of ${bristolTypes.length} in types 3–5`;
}

/** Returns "Type 3: 1 stool. Type 4: 2 stools." */
function describeTypeCounts(bristolTypes: readonly BristolType[]): string {
  return BRISTOL_TYPES.filter((type) => bristolTypes.includes(type))
    .map((type) => `Type ${type}: ${formatQuantity(countType(bristolTypes, type), "stool")}.`)
    .join(" ");
}

function describeBucket({ bristolTypes }: Bucket): string {
  if (bristolTypes.length === 0) return "none logged";
  if (bristolTypes.length > MAX_LISTED_TYPE_COUNT) return describeComfortableShare(bristolTypes);
  return `${bristolTypes.length === 1 ? "type" : "types"} ${bristolTypes.join(", ")}`;
}

/** Stools of one type in one bucket share a dot: numbered for a day, sized by area for a month. */
function Dots({ plot, insights }: { plot: Plot; insights: Insights }) {
  const colors = useColors();
  const isMonthly = insights.period === "year";
  const dots = insights.buckets
    .flatMap(({ bristolTypes }, index) =>
      BRISTOL_TYPES.map((type) => ({ index, type, count: countType(bristolTypes, type) })),
    )
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  const maxCount = dots[0]?.count ?? 1;
  const columnRadius = plot.columnWidth / 2 - 1;

  function getRadius(count: number): number {
    const fullRadius = Math.min(MAX_RADIUS, columnRadius);
    if (isMonthly) return Math.max(fullRadius * Math.sqrt(count / maxCount), MIN_RADIUS);
    return count === 1 ? Math.min(6, columnRadius) : Math.max(fullRadius, MIN_NUMBERED_RADIUS);
  }

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {dots.map(({ index, type, count }) => {
        const [x, y] = [getColumnX(plot, index), getValueY(plot, type)];
        const isFilled = isComfortableType(type);
        return (
          <G key={`${index}-${type}`}>
            <Circle
              testID={`stool-dot-type-${type}`}
              cx={x}
              cy={y}
              r={getRadius(count) - 0.5}
              fill={isFilled ? colors.chartStool : colors.surface}
              stroke={colors.chartStool}
              strokeWidth={1.6}
            />
            {count > 1 && !isMonthly && (
              <SvgText
                x={x}
                y={y + 3.6}
                textAnchor="middle"
                fontFamily={FONTS.bold}
                fontSize={10}
                fill={isFilled ? colors.surface : colors.text}
              >
                {String(count)}
              </SvgText>
            )}
          </G>
        );
      })}
    </Svg>
  );
}

function SizeLegend() {
  const { chartStool } = useColors();
  return (
    <Legend
      items={[
        { label: "few stools", symbol: <Circle cx={10} cy={6} r={3} fill={chartStool} /> },
        { label: "many", symbol: <Circle cx={8} cy={6} r={6} fill={chartStool} /> },
      ]}
    />
  );
}

export function StoolChart(props: ChartProps) {
  const { period, current, buckets } = props.insights;
  if (current.bristolTypes.length === 0) {
    return (
      <EmptyChart
        title="Stool type"
        caption="none logged"
        picture={<BristolDrawing type={4} width={96} />}
        message="Each stool you log becomes a dot on the scale from 1 to 7."
      >
        <StoolButton date={current.end} />
      </EmptyChart>
    );
  }

  const caption = describeComfortableShare(current.bristolTypes);
  return (
    <ChartFrame
      {...props}
      title="Stool type"
      caption={caption}
      summary={`${caption}. ${describeTypeCounts(current.bristolTypes)}`}
      describeBucket={describeBucket}
      plotHeight={ROW_HEIGHT * BRISTOL_TYPES.length}
      domain={[0.5, 7.5]}
      ticks={BRISTOL_TYPES}
      renderBackground={(plot) => (
        <Band
          plot={plot}
          low={COMFORTABLE_TYPE_RANGE.low - 0.5}
          high={COMFORTABLE_TYPE_RANGE.high + 0.5}
          firstIndex={0}
          columnCount={buckets.length}
        />
      )}
      renderMarks={(plot) => <Dots plot={plot} insights={props.insights} />}
      legend={period === "year" && <SizeLegend />}
    />
  );
}
