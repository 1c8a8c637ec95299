import type { ComponentProps } from "react";

import { Button } from "@/components/buttons/Button";
import { SkeletonRow } from "@/components/feedback/SkeletonRow";
import { ListCardSegment } from "@/components/layout/ListCard";
import { SectionHeader } from "@/components/layout/SectionHeader";

import type { FoodListItem } from "../foodListItems";

import { FoodResultRow } from "./FoodResultRow";

interface FoodListRowProps extends Omit<ComponentProps<typeof FoodResultRow>, "record"> {
  item: FoodListItem;
  onShowMore(): void;
}

export function FoodListRow({ item, onShowMore, ...foodRowProps }: FoodListRowProps) {
  if (item.kind === "header") return <SectionHeader title={item.title} />;
  return (
    <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
      {item.kind === "food" && <FoodResultRow record={item.record} {...foodRowProps} />}
      {item.kind === "skeleton" && <SkeletonRow />}
      {item.kind === "showMore" && (
        <Button
          variant="plain"
          size="small"
          label={`Show ${item.hiddenCount} more`}
          onPress={onShowMore}
        />
      )}
    </ListCardSegment>
  );
}
