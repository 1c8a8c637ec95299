import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { G, Rect, Text as SvgText } from "react-native-svg";

import { StepSelector } from "@/components/forms/StepSelector";
import type { Bucket, Insights } from "@/domain/insights";
import { useColors } from "@/theme/ThemeProvider";
import { FONTS, SCREEN_MARGIN, SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

import { InsightCard } from "../components/InsightCard";
import { formatBucketName, listAxisLabels } from "../insightLabels";

import { getColumnX, getValueY, type Plot } from "./plot";

/** The screen's margin, the card's border and its padding. */
const SIDE_INSET = SCREEN_MARGIN + 1 + SPACING.md;
const AXIS_WIDTH = 26;
const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 24;
const GLYPH_WIDTH_RATIO = 0.56;

/** The props of each chart. The charts share one selected bucket. */
export interface ChartProps {
  insights: Insights;
  selectedIndex: number | null;
  onSelect(index: number | null): void;
}

interface ChartFrameProps extends ChartProps {
  title: string;
  /** Shown beside the title while nothing is selected. */
  caption: string;
  /** The spoken equivalent of the chart. */
  summary: string;
  describeBucket(bucket: Bucket): string;
  plotHeight: number;
  domain: Plot["domain"];
  /** The labelled values. Of two that would overlap, the earlier is shown. */
  ticks: readonly number[];
  /** Returns the SVG elements behind the marks. */
  renderBackground(plot: Plot): ReactNode;
  /** Returns absolutely positioned views. */
  renderMarks(plot: Plot): ReactNode;
  legend?: ReactNode;
}

function Axes({ plot, ticks, labels }: { plot: Plot; ticks: readonly number[]; labels: string[] }) {
  const colors = useColors();
  const fontSize = useWindowDimensions().width < 360 ? 11 : 12;
  const separateTicks = ticks.filter((tick, index) =>
    ticks
      .slice(0, index)
      .every((other) => Math.abs(getValueY(plot, tick) - getValueY(plot, other)) >= fontSize),
  );
  const getLabelX = (label: string, index: number) =>
    Math.min(
      getColumnX(plot, index),
      plot.left + plot.width - (label.length * fontSize * GLYPH_WIDTH_RATIO) / 2,
    );
  return (
    <G fill={colors.textMuted} fontFamily={FONTS.regular} fontSize={fontSize}>
      {separateTicks.map((tick) => (
        <SvgText key={tick} x={plot.left - 5} y={getValueY(plot, tick) + 4} textAnchor="end">
          {String(tick)}
        </SvgText>
      ))}
      {labels.map((label, index) =>
        label === "" ? null : (
          <SvgText
            key={index}
            x={getLabelX(label, index)}
            y={plot.top + plot.height + 19}
            textAnchor="middle"
          >
            {label}
          </SvgText>
        ),
      )}
    </G>
  );
}

/** A chart's card, axes and selection. A tap or drag shows that bucket's values by the title. */
export function ChartFrame(props: ChartFrameProps) {
  const { insights, selectedIndex, onSelect, title, plotHeight, domain } = props;
  const { period, buckets } = insights;
  const colors = useColors();
  const isCompact = useIsCompact();
  const width = useWindowDimensions().width - 2 * SIDE_INSET;
  const height = TOP_MARGIN + plotHeight + BOTTOM_MARGIN;
  const columnWidth = (width - AXIS_WIDTH) / buckets.length;
  const plot: Plot = {
    left: AXIS_WIDTH,
    top: TOP_MARGIN,
    width: width - AXIS_WIDTH,
    height: plotHeight,
    columnWidth,
    domain,
  };
  const selected = selectedIndex === null ? undefined : buckets[selectedIndex];
  const selectionText =
    selected && `${formatBucketName(period, selected)} · ${props.describeBucket(selected)}`;

  return (
    <InsightCard
      title={title}
      caption={selectionText ?? props.caption}
      isCaptionEmphasized={selectionText !== undefined}
      isCaptionBelow={isCompact}
    >
      <StepSelector
        label={`${title} chart. ${props.summary}`}
        stepCount={buckets.length}
        index={selectedIndex}
        valueText={selectionText ?? "Nothing selected"}
        insets={{ left: getColumnX(plot, 0), right: columnWidth / 2 }}
        onChange={onSelect}
        onReselect={() => onSelect(null)}
      >
        <View aria-hidden style={[styles.canvas, { width, height }]}>
          <Svg width={width} height={height}>
            {props.renderBackground(plot)}
            {selectedIndex !== null && (
              <Rect
                x={plot.left + columnWidth * selectedIndex}
                width={columnWidth}
                height={TOP_MARGIN + plotHeight + 4}
                rx={Math.min(8, columnWidth / 2)}
                fill={colors.chartOutOfRange}
                fillOpacity={0.22}
              />
            )}
            <Axes plot={plot} ticks={props.ticks} labels={listAxisLabels(period, buckets)} />
          </Svg>
          {props.renderMarks(plot)}
        </View>
      </StepSelector>
      {props.legend}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: "none" },
});
