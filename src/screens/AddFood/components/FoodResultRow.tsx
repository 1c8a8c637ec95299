import { findMatchRanges, type Food } from "@understory/catalog";
import type { ReactNode } from "react";

import { QuickAddButton } from "@/components/buttons/QuickAddButton";
import { PortionRow } from "@/components/food/PortionRow";
import { Text } from "@/components/typography/Text";
import { createFoodPortion } from "@/domain/entry";
import type { Portion } from "@/domain/portion";
import { getDefaultPortion, type FoodRecord } from "@/domain/savedFood";
import { useQuickAdd } from "@/hooks/useQuickAdd";

function emphasizeMatches(name: string, query: string): ReactNode[] {
  const parts: ReactNode[] = [];
  let index = 0;
  for (const { start, end } of findMatchRanges(query, name)) {
    parts.push(
      name.slice(index, start),
      <Text key={start} weight="bold">
        {name.slice(start, end)}
      </Text>,
    );
    index = end;
  }
  return [...parts, name.slice(index)];
}

interface FoodResultRowProps {
  record: FoodRecord;
  query?: string;
  onAdd(food: Food, portion: Portion, onUndone: () => void): Promise<void>;
  onOpen(food: Food): void;
}

/** A food with its default portion. The plus button adds that portion; the row opens the food. */
export function FoodResultRow({ record, query, onAdd, onOpen }: FoodResultRowProps) {
  const { food } = record;
  const portion = getDefaultPortion(record);
  const { isAdded, add } = useQuickAdd((onUndone) => onAdd(food, portion, onUndone));
  return (
    <PortionRow
      portion={createFoodPortion(food, portion)}
      title={query ? emphasizeMatches(food.name, query) : food.name}
      note={food.year?.toString()}
      onPress={() => onOpen(food)}
      action={<QuickAddButton label={`Add ${food.name}`} isAdded={isAdded} onPress={add} />}
    />
  );
}
