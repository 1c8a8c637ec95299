import { useNavigation } from "@react-navigation/native";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { PortionRow } from "@/components/food/PortionRow";
import { getDeleteActionProps, SwipeToDelete } from "@/components/layout/SwipeToDelete";
import type { Entry } from "@/domain/entry";
import { describeUnknownIngredients } from "@/domain/meal";
import { useAction } from "@/hooks/useAction";
import { useDeleteEntry } from "@/hooks/useEntries";

export function EntryRow({ entry }: { entry: Entry }) {
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const deleteEntry = useDeleteEntry();
  const { run: onDelete } = useAction(() => deleteEntry(entry));

  function openEditor() {
    // A pending Undo could remove the entry while it is being edited.
    showSnackbar(null);
    navigation.navigate("LogFlow", { date: entry.date, screen: "EditEntry", params: { entry } });
  }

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
