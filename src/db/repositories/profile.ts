import type { FiberPlan, PlanHistory } from "@/domain/plan";
import type { Profile } from "@/domain/profile";

import type { SqlConnection } from "../SqlConnection";

import { selectRecords, upsertRecords } from "./records";

export interface ProfileWithPlans {
  profile: Profile;
  plans: PlanHistory;
}

/** Resolves to `null` before onboarding. */
export async function findProfile(connection: SqlConnection): Promise<ProfileWithPlans | null> {
  const [profile] = await selectRecords(connection, "profile");
  if (!profile) return null;
  const [first, ...later] = await selectRecords(connection, "plans", "ORDER BY effectiveDate");
  if (!first) throw new Error("plans must hold at least 1 row when a profile exists, found 0");
  return { profile, plans: [first, ...later] };
}

export function saveProfile(connection: SqlConnection, profile: Profile) {
  return upsertRecords(connection, "profile", [profile]);
}

/** Stores `plan` as the newest, also when travel has moved the date back past a stored one. */
export async function savePlan(connection: SqlConnection, plan: FiberPlan) {
  await connection.runAsync("DELETE FROM plans WHERE effectiveDate > ?", [plan.effectiveDate]);
  await upsertRecords(connection, "plans", [plan]);
}
