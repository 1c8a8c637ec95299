import { useQuery, useQueryClient } from "@tanstack/react-query";

import { createBundledCatalog } from "@/db/bundledCatalog";
import { prepareJournal, type Journal } from "@/db/Journal";
import { NewerJournalError } from "@/db/migrations/migrateJournal";
import { createFoodService, type FoodService } from "@/foods/FoodService";

import { createRequiredContext } from "./createRequiredContext";
import { JOURNAL_QUERY_KEY } from "./queryClient";
import { useServices } from "./useServices";

interface Storage {
  journal: Journal;
  foodService: FoodService;
}

export const [StorageContext, useStorage] = createRequiredContext<Storage>("StorageContext");

export const STORAGE_QUERY_KEY = "storage";

/** Opens and migrates the databases, once for the life of the app. */
export function useOpenStorage() {
  const { openJournal, openBundledCatalog, foodSource, createId } = useServices();
  const queryClient = useQueryClient();

  const { data, error, refetch } = useQuery({
    queryKey: [STORAGE_QUERY_KEY],
    staleTime: "static",
    structuralSharing: false,
    async queryFn(): Promise<Storage> {
      const journal = await prepareJournal(await openJournal());
      const bundledCatalog = createBundledCatalog(await openBundledCatalog());
      const foodService = createFoodService({ journal, bundledCatalog, foodSource, createId });
      journal.addWriteListener(() =>
        queryClient.invalidateQueries({ queryKey: [JOURNAL_QUERY_KEY] }),
      );
      return { journal, foodService };
    },
  });

  return {
    storage: data,
    hasFailed: error !== null,
    isJournalNewer: error instanceof NewerJournalError,
    retry: refetch,
  };
}
