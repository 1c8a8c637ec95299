import FaceSmiling from "lucide-react-native/icons/face-slightly-smiling";
import { View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { Circle, Line } from "react-native-svg";

import { IconBadge } from "@/components/illustrations/IconBadge";
import { formatQuantity } from "@/domain/formatQuantity";
import type { Bucket } from "@/domain/insights";
import { useColors } from "@/theme/ThemeProvider";

import { CheckInButton } from "../../GutJournal/CheckInButton";

import { ChartFrame, type ChartProps } from "./ChartFrame";
import { EmptyChart } from "./EmptyChart";
import { getColumnX, getPaddedBox, getValueY, MARKS_ONLY_PROPS, type Plot } from "./plot";

/** The fixed padding of chart-kit's `LineChart` with hidden labels. */
const LINE_CHART_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };
const SCORE_TICKS = [0, 50, 100];

function GridLines({ plot }: { plot: Plot }) {
  const colors = useColors();
  return SCORE_TICKS.map((score) => (
    <Line
      key={score}
      x1={plot.left}
      x2={plot.left + plot.width}
      y1={getValueY(plot, score)}
      y2={getValueY(plot, score)}
      stroke={colors.border}
      strokeDasharray={[3, 4]}
    />
  ));
}

function ScoreLine({ plot, insights, selectedIndex }: ChartProps & { plot: Plot }) {
  const colors = useColors();
  const isDense = plot.columnWidth < 14;
  // The line runs from the center of the first column to the center of the last.
  const linePlot = { ...plot, left: getColumnX(plot, 0), width: plot.width - plot.columnWidth };
  const box = getPaddedBox(linePlot, LINE_CHART_PADDING);
  return (
    <View style={box}>
      <LineChart
        {...MARKS_ONLY_PROPS}
        data={insights.buckets.map(({ end, averageComfort }) => ({ end, averageComfort }))}
        xKey="end"
        series={[
          { yKey: "averageComfort", color: colors.chartComfort, strokeWidth: isDense ? 1.8 : 2.4 },
        ]}
        yDomain={plot.domain}
        width={box.width}
        height={box.height}
        curve="monotone"
        renderDot={({ x, y, dataIndex }) => (
          <Circle
            testID="comfort-dot"
            cx={x}
            cy={y}
            r={(isDense ? 2.4 : 4) + (dataIndex === selectedIndex ? 1.5 : 0)}
            fill={dataIndex === selectedIndex ? colors.chartComfort : colors.surface}
            stroke={colors.chartComfort}
            strokeWidth={isDense ? 1.6 : 2}
          />
        )}
      />
    </View>
  );
}

export function ComfortChart(props: ChartProps) {
  const { period, current } = props.insights;
  if (current.averageComfort === null) {
    return (
      <EmptyChart
        title="Comfort"
        caption="no check-ins"
        picture={<IconBadge icon={FaceSmiling} size={48} />}
        message="A daily check-in draws the line of how your gut feels."
      >
        <CheckInButton date={current.end} />
      </EmptyChart>
    );
  }

  const caption = formatQuantity(current.checkInCount, "check-in");

  function describeBucket({ averageComfort }: Bucket) {
    if (averageComfort === null) return "no check-in";
    return `${period === "year" ? "average" : "comfort"} ${averageComfort}`;
  }

  return (
    <ChartFrame
      {...props}
      title="Comfort"
      caption={caption}
      summary={`${caption}, averaging ${current.averageComfort} out of 100.`}
      describeBucket={describeBucket}
      plotHeight={88}
      domain={[0, 100]}
      ticks={SCORE_TICKS}
      renderBackground={(plot) => <GridLines plot={plot} />}
      renderMarks={(plot) => <ScoreLine {...props} plot={plot} />}
    />
  );
}
