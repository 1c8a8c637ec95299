import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";

import { readPatternHistory, readPeriodHistory } from "@/db/repositories/history";
import type { LocalDate } from "@/domain/dates";
import { computeInsights } from "@/domain/insights";
import { findPatterns } from "@/domain/patterns";
import type { Period } from "@/domain/periods";

import { useJournalQuery } from "./useJournalQuery";
import { useProfile } from "./useProfile";

// A tab stays mounted. These queries wait for its focus, so that they do not slow each write.

/** `insights` keeps the last period's until the new one is read. A `null` period reads nothing. */
export function useInsights(period: Period | null, today: LocalDate) {
  const { plans } = useProfile();
  const isFocused = useIsFocused();
  const { data, isError, refetch } = useJournalQuery(
    ["periodHistory", period, today],
    async (connection) => period && readPeriodHistory(connection, period, today),
    { enabled: isFocused, placeholderData: keepPreviousData },
  );
  return { insights: data ? computeInsights(data, plans) : null, isError, refetch };
}

export function usePatterns(today: LocalDate) {
  const isFocused = useIsFocused();
  return useJournalQuery(
    ["patterns", today],
    async (connection) => findPatterns(await readPatternHistory(connection, today)),
    { enabled: isFocused },
  );
}
