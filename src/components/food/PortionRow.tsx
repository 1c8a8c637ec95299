import type { ReactNode } from "react";

import type { FoodPortion } from "@/domain/meal";
import { computePortionFiberG, formatPortion } from "@/domain/portion";

import { ListRow, type ListRowProps } from "../layout/ListRow";
import { describeFiberAmount, FiberAmount } from "../typography/FiberAmount";

interface PortionRowProps extends Omit<ListRowProps, "label" | "title" | "subtitle" | "trailing"> {
  portion: FoodPortion;
  /** Replaces the plain name, for emphasis. */
  title?: ReactNode;
  /** Follows the serving: a year, or a count of unknown ingredients. */
  note?: string | null;
}

/** A food with its serving and fiber. */
export function PortionRow({ portion, title = portion.label, note, ...props }: PortionRowProps) {
  const fiberG = computePortionFiberG(portion);
  const details = [portion.brand, formatPortion(portion), note].filter(Boolean);
  return (
    <ListRow
      label={[portion.label, ...details, describeFiberAmount(fiberG)].join(", ")}
      title={title}
      subtitle={details.join(" · ")}
      trailing={<FiberAmount grams={fiberG} />}
      {...props}
    />
  );
}
