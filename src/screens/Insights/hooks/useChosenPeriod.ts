import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { FREE_PERIOD, PERIODS, type Period } from "@/domain/periods";
import { useProGate } from "@/navigation/ProGate";

const PERIOD_KEY = "insightsPeriod";

// The choice is only a convenience, so a storage failure falls back without a message.
async function readStoredPeriod(): Promise<Period> {
  const storedValue = await AsyncStorage.getItem(PERIOD_KEY).catch(() => null);
  return PERIODS.find((period) => period === storedValue) ?? FREE_PERIOD;
}

/** `period` is the last choice, the free period without Pro, and `null` until it has been read. */
export function useChosenPeriod() {
  const queryClient = useQueryClient();
  const { isPro, requirePro } = useProGate();
  const { data: storedPeriod = null } = useQuery({
    queryKey: [PERIOD_KEY],
    queryFn: readStoredPeriod,
  });

  function storePeriod(period: Period) {
    queryClient.setQueryData([PERIOD_KEY], period);
    AsyncStorage.setItem(PERIOD_KEY, period).catch(() => undefined);
  }

  return {
    period: isPro ? storedPeriod : FREE_PERIOD,
    choosePeriod(period: Period) {
      if (period === FREE_PERIOD) storePeriod(period);
      else requirePro(() => storePeriod(period));
    },
  };
}
