import { useState } from "react";

import type { Insights } from "@/domain/insights";
import { useProAccess } from "@/hooks/useProAccess";
import { useServices } from "@/hooks/useServices";

import { ComfortChart } from "../charts/ComfortChart";
import { FiberChart } from "../charts/FiberChart";
import { StoolChart } from "../charts/StoolChart";

import { StatTiles } from "./StatTiles";
import { TopSources } from "./TopSources";

/** The figures and charts of one period. A day selected in one chart is selected in all. */
export function PeriodReport({ insights }: { insights: Insights }) {
  const { haptics } = useServices();
  const { isPro } = useProAccess();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function onSelect(index: number | null) {
    haptics.play("selection");
    setSelectedIndex(index);
  }

  const chartProps = { insights, selectedIndex, onSelect };
  return (
    <>
      <StatTiles insights={insights} hasChanges={isPro} />
      <FiberChart {...chartProps} />
      <ComfortChart {...chartProps} />
      <StoolChart {...chartProps} />
      <TopSources sources={insights.topSources} />
    </>
  );
}
