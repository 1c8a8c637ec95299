import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Food } from "@understory/catalog";

import { findFoodRecord } from "@/db/repositories/foods";
import { createFoodRecord } from "@/domain/savedFood";
import type { SearchScope } from "@/foods/FoodService";

import { useJournalQuery } from "./useJournalQuery";
import { useOfferUndo } from "./useOfferUndo";
import { useStorage } from "./useStorage";

const LOCAL_LIST_QUERY_KEY = "localFoodList";
const REMOTE_CACHE_DURATION_MS = 5 * 60_000;

/** The data is `null` when the journal holds no food with `id`. */
export function useSavedFood(id: string | null) {
  return useJournalQuery(["savedFood", id], async (connection) =>
    id === null ? null : findFoodRecord(connection, id),
  );
}

export function useFoodRecord(food: Food) {
  return useJournalQuery(
    ["foodRecord", food.id],
    async (connection) => (await findFoodRecord(connection, food.id)) ?? createFoodRecord(food),
  );
}

/** Returns a function that removes one of the user's foods and offers to restore it. */
export function useRemoveFood() {
  const { foodService } = useStorage();
  const queryClient = useQueryClient();
  const offerUndo = useOfferUndo();
  return async (food: Food) => {
    const { isPinned } = await foodService.getRecord(food);
    await foodService.removeFood(food);
    offerUndo(`Removed ${food.name}`, async () => {
      await foodService.saveFood(food, { isPinned });
      await queryClient.invalidateQueries({ queryKey: [LOCAL_LIST_QUERY_KEY] });
    });
  };
}

// The lists below are read again when `isEnabled` becomes true, and not after each write,
// so that logging a row does not move it.

export function useFoodSuggestions(scope: SearchScope, isEnabled: boolean) {
  const { foodService } = useStorage();
  return useQuery({
    queryKey: [LOCAL_LIST_QUERY_KEY, "suggestions", scope],
    queryFn: () => foodService.listSuggestions(scope),
    enabled: isEnabled,
  });
}

export function useLocalMatches(
  query: string,
  scope: SearchScope,
  { isEnabled, isOffline }: { isEnabled: boolean; isOffline: boolean },
) {
  const { foodService } = useStorage();
  return useQuery({
    queryKey: [LOCAL_LIST_QUERY_KEY, "matches", scope, query, isOffline],
    queryFn: () => foodService.searchLocal(query, scope, isOffline),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

/** The query fails when the lookup is offline. A change of `query` aborts the previous request. */
export function useRemoteMatches(query: string, scope: SearchScope, isEnabled: boolean) {
  const { foodService } = useStorage();
  return useQuery({
    queryKey: ["remoteMatches", scope, query],
    async queryFn({ signal }) {
      const outcome = await foodService.searchRemote(query, scope, signal);
      if (outcome.status === "answered") return outcome.value;
      throw new Error(`remote search ended with status ${outcome.status}`);
    },
    enabled: isEnabled,
    gcTime: REMOTE_CACHE_DURATION_MS,
  });
}
