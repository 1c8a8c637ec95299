import { ListCard } from "../layout/ListCard";

import { SkeletonRow } from "./SkeletonRow";

export function SkeletonCard() {
  return (
    <ListCard>
      <SkeletonRow />
      <SkeletonRow />
      <SkeletonRow />
    </ListCard>
  );
}
