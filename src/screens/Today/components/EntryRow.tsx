import { useNavigation } from "@react-navigation/native";

import { PortionRow } from "@/components/food/PortionRow";
import { getDeleteActionProps, SwipeToDelete } from "@/components/layout/SwipeToDelete";
import type { Entry } from "@/domain/entry";
import { describeUnknownIngredients } from "@/domain/meal";
import { useAction } from "@/hooks/useAction";
import { useDeleteEntry } from "@/hooks/useEntries";

export function EntryRow({ entry }: { entry: Entry }) {
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry();
  const { run: onDelete } = useAction(() => deleteEntry(entry));

  const openEditor = () =>
    navigation.navigate("LogFlow", { date: entry.date, screen: "EditEntry", params: { entry } });

  return (
    <SwipeToDelete onDelete={onDelete}>
      <PortionRow
        portion={entry}
        note={describeUnknownIngredients(entry.ingredients)}
        onPress={openEditor}
        {...getDeleteActionProps(onDelete)}
      />
    </SwipeToDelete>
  );
}
