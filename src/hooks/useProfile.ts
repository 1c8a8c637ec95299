import { findEntitlement } from "@/db/repositories/entitlement";
import { findProfile, type ProfileWithPlans } from "@/db/repositories/profile";
import type { LocalDate } from "@/domain/dates";
import { computeDailyGoal, getPlanForDate } from "@/domain/plan";

import { createRequiredContext } from "./createRequiredContext";
import { useJournalQuery } from "./useJournalQuery";

export const [ProfileContext, useProfile] =
  createRequiredContext<ProfileWithPlans>("ProfileContext");

/** Reads what decides the first screen: the profile and the cached entitlement. */
export function useLaunchState() {
  return useJournalQuery(["launchState"], async (connection) => ({
    profileWithPlans: await findProfile(connection),
    entitlement: await findEntitlement(connection),
  }));
}

/** Returns the plan in force on `date` and that day's goal. */
export function useDayPlan(date: LocalDate) {
  const plan = getPlanForDate(useProfile().plans, date);
  return { plan, goalG: computeDailyGoal(plan, date) };
}
