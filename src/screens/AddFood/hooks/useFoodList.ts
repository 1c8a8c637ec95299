import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import type { SearchScope } from "@/foods/FoodService";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useFoodSuggestions, useLocalMatches, useRemoteMatches } from "@/hooks/useFoods";

import { listResultItems, listSuggestionItems, type FoodListItem } from "../foodListItems";

const REMOTE_SEARCH_DELAY_MS = 150;

/** Returns the rows for `query`: suggestions when it is blank, else local and remote matches. */
export function useFoodList(query: string, scope: SearchScope) {
  const isFocused = useIsFocused();
  const isSearching = query !== "";
  const hasStoppedTyping = useDebouncedValue(query, REMOTE_SEARCH_DELAY_MS) === query;
  const suggestions = useFoodSuggestions(scope, isFocused && !isSearching);
  const remote = useRemoteMatches(query, scope, isFocused && isSearching && hasStoppedTyping);
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);

  // The last settled lookup decides, so that the offline notice does not blink on each keystroke.
  const [isOffline, setIsOffline] = useState(false);
  if (!remote.isPending && remote.isError !== isOffline) setIsOffline(remote.isError);
  const local = useLocalMatches(query, scope, { isEnabled: isFocused && isSearching, isOffline });

  function listItems(): FoodListItem[] | undefined {
    if (!isSearching) return suggestions.data && listSuggestionItems(suggestions.data);
    if (!local.data) return undefined;
    const remoteRecords = local.isPlaceholderData ? undefined : remote.data;
    return listResultItems({
      scope,
      local: local.data,
      isExpanded: expandedQuery === query,
      remote: remoteRecords ?? (isOffline ? [] : "loading"),
    });
  }

  const localQuery = isSearching ? local : suggestions;
  return {
    /** `undefined` until the phone's own foods are read. */
    items: listItems(),
    hasLocalError: localQuery.isError,
    retryLocal: () => localQuery.refetch(),
    isOffline: isSearching && isOffline,
    isRetryingRemote: remote.isFetching,
    retryRemote: () => remote.refetch(),
    expandLocalMatches: () => setExpandedQuery(query),
  };
}
