import { useQuery, type UseQueryOptions } from "@tanstack/react-query";

import type { SqlConnection } from "@/db/SqlConnection";

import { JOURNAL_QUERY_KEY } from "./queryClient";
import { useStorage } from "./useStorage";

export type JournalQueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  "enabled" | "placeholderData" | "notifyOnChangeProps"
>;

/** Reads from the journal, and again after each write. `key` names every input of `task`. */
export function useJournalQuery<Data>(
  key: readonly unknown[],
  task: (connection: SqlConnection) => Promise<Data>,
  options?: JournalQueryOptions<Data>,
) {
  const { journal } = useStorage();
  return useQuery<Data>({
    queryKey: [JOURNAL_QUERY_KEY, ...key],
    queryFn: () => journal.read(task),
    ...options,
  });
}
