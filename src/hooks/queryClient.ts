import { QueryClient } from "@tanstack/react-query";

/** Every query whose key starts with this is read again after each write to the journal. */
export const JOURNAL_QUERY_KEY = "journal";

export function createQueryClient(): QueryClient {
  // The defaults pause queries while offline, SQLite's too, and retry past the lookup timeout.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false, gcTime: 0 },
    },
  });
}
