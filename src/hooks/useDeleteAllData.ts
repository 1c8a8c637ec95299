import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQueryClient } from "@tanstack/react-query";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { clearTables } from "@/db/repositories/records";
import { TABLE_NAMES } from "@/db/schemas/tables";

import { useServices } from "./useServices";
import { STORAGE_QUERY_KEY, useStorage } from "./useStorage";

const CLEANUP_FAILED_MESSAGE =
  "Your journal is deleted, but some traces may remain. Reinstalling the app removes them.";

/** Returns a function that deletes all data. It rejects only when nothing was deleted. */
export function useDeleteAllData() {
  const { files } = useServices();
  const { journal } = useStorage();
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();

  /** A mounted query is reset instead of removed, because it must keep following writes. */
  function clearQueryCache() {
    queryClient.removeQueries({ type: "inactive" });
    return queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey[0] !== STORAGE_QUERY_KEY,
    });
  }

  return async () => {
    // A pending Undo would write a deleted record back.
    showSnackbar(null);
    await journal.write((connection) => clearTables(connection, TABLE_NAMES));
    await Promise.all([
      clearQueryCache(),
      AsyncStorage.clear(),
      files.deleteTemporaryFiles(),
      journal.compact(),
    ]).then(
      () => showSnackbar({ text: "All your data is deleted" }),
      () => showSnackbar({ text: CLEANUP_FAILED_MESSAGE, isError: true }),
    );
  };
}
