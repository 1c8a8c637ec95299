import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";

import { readHistories } from "@/db/repositories/history";
import type { LocalDate } from "@/domain/dates";
import { computeInsights } from "@/domain/insights";
import { findPatterns } from "@/domain/patterns";
import type { Period } from "@/domain/periods";

import { useJournalQuery } from "./useJournalQuery";
import { useProAccess } from "./useProAccess";
import { useProfile } from "./useProfile";

/**
 * Both results are `null` until the first read, which waits for a `period`, and keep their value
 * during later ones. `patterns` is also `null` without Pro.
 */
export function useInsights(period: Period | null, today: LocalDate) {
  const { plans } = useProfile();
  const { isPro } = useProAccess();
  const { data, isError, refetch } = useJournalQuery(
    ["histories", period, today, isPro],
    async (connection) =>
      period && readHistories(connection, { period, today, hasPatterns: isPro }),
    // A tab stays mounted. The query waits for its focus, so that it does not slow each write.
    { enabled: useIsFocused(), placeholderData: keepPreviousData },
  );
  const { periodHistory = null, patternHistory = null } = data ?? {};
  return {
    insights: periodHistory && computeInsights(periodHistory, plans),
    patterns: patternHistory && findPatterns(patternHistory),
    isError,
    refetch,
  };
}
