import { useNavigation } from "@react-navigation/native";

import { PortionRow } from "@/components/food/PortionRow";
import { getDeleteActionProps, SwipeToDelete } from "@/components/layout/SwipeToDelete";
import type { Entry } from "@/domain/entry";
import { isFiberUnknown } from "@/domain/portion";
import { useAction } from "@/hooks/useAction";
import { useDeleteEntry } from "@/hooks/useEntries";

export function EntryRow({ entry }: { entry: Entry }) {
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry();
  const { run: onDelete } = useAction(() => deleteEntry(entry));
  const unknownCount = entry.ingredients.filter(isFiberUnknown).length;
  return (
    <SwipeToDelete onDelete={onDelete}>
      <PortionRow
        portion={entry}
        note={
          unknownCount > 0
            ? `${unknownCount} of ${entry.ingredients.length} ingredients unknown`
            : null
        }
        onPress={() =>
          navigation.navigate("LogFlow", {
            date: entry.date,
            screen: "EditEntry",
            params: { entry },
          })
        }
        {...getDeleteActionProps(onDelete)}
      />
    </SwipeToDelete>
  );
}
