import { useEffect, useState } from "react";

import { getMsUntilNextDay, toLocalDate, type LocalDate } from "@/domain/dates";

import { useOnResume } from "./useOnResume";
import { useServices } from "./useServices";

/**
 * Returns the time, which is read again on resume, at midnight, and at `deadline` when given.
 * It does not tick in between: a write takes its time from the clock.
 */
export function useNow(deadline: string | null = null): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useOnResume(() => setNow(clock.getNow()));

  useEffect(() => {
    const deadlineMs = deadline === null ? 0 : Date.parse(deadline);
    const midnightMs = now.getTime() + getMsUntilNextDay(now);
    const nextReadMs = deadlineMs > now.getTime() ? Math.min(deadlineMs, midnightMs) : midnightMs;
    const timer = setTimeout(() => setNow(clock.getNow()), nextReadMs - clock.getNow().getTime());
    return () => clearTimeout(timer);
  }, [clock, deadline, now]);

  return now;
}

export function useToday(): LocalDate {
  return toLocalDate(useNow());
}
