import type { CartesianChartTheme } from "react-native-chart-kit/v2";

/** The rectangle that holds a chart's marks. Every chart has the same columns, one per bucket. */
export interface Plot {
  left: number;
  top: number;
  width: number;
  height: number;
  columnWidth: number;
  /** The values at the bottom and top edges. */
  domain: [number, number];
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Returns the center of the column at `index`. */
export function getColumnX(plot: Plot, index: number): number {
  return plot.left + plot.columnWidth * (index + 0.5);
}

export function getValueY({ top, height, domain: [min, max] }: Plot, value: number): number {
  return top + (height * (max - value)) / (max - min);
}

/** chart-kit draws only the marks. `ChartFrame` draws the axes and bands, which it cannot. */
export const MARKS_ONLY_PROPS = {
  theme: { background: "transparent", plotBackground: "transparent" } satisfies CartesianChartTheme,
  showHorizontalGridLines: false,
  labelStrategy: "hide",
  formatXLabel: () => "",
  formatYLabel: () => "",
} as const;

/** Returns the box in which a chart-kit chart with `padding` covers exactly `plot`. */
export function getPaddedBox(plot: Plot, padding: Insets) {
  return {
    position: "absolute",
    left: plot.left - padding.left,
    top: plot.top - padding.top,
    width: plot.width + padding.left + padding.right,
    height: plot.height + padding.top + padding.bottom,
  } as const;
}
