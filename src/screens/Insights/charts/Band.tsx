import { Rect } from "react-native-svg";

import { useColors } from "@/theme/ThemeProvider";

import { getValueY, type Plot } from "./plot";

interface BandProps {
  plot: Plot;
  low: number;
  high: number;
  firstIndex: number;
  columnCount: number;
}

/** Shades the values from `low` to `high` behind a run of columns. */
export function Band({ plot, low, high, firstIndex, columnCount }: BandProps) {
  const top = getValueY(plot, high);
  return (
    <Rect
      x={plot.left + plot.columnWidth * firstIndex}
      y={top}
      width={plot.columnWidth * columnCount}
      height={getValueY(plot, low) - top}
      rx={6}
      fill={useColors().primaryContainer}
    />
  );
}
