import { findProfile, savePlan, saveProfile } from "@/db/repositories/profile";
import { toLocalDate } from "@/domain/dates";
import { createPlan, getNewestPlan } from "@/domain/plan";
import { FREE_CHARACTER_ID, type CharacterId, type ProfileAnswers } from "@/domain/profile";

import { useServices } from "./useServices";
import { useStorage } from "./useStorage";

/** Returns a function that creates or updates the profile, with the plan in force from today. */
export function useSaveAnswers() {
  const { clock } = useServices();
  const { journal } = useStorage();
  return (answers: ProfileAnswers) =>
    journal.write(async (connection) => {
      const now = clock.getNow();
      const stored = await findProfile(connection);
      const previous = stored
        ? { answers: stored.profile, plan: getNewestPlan(stored.plans) }
        : undefined;
      const defaults = { characterId: FREE_CHARACTER_ID, createdAt: now.toISOString() };
      await saveProfile(connection, { ...defaults, ...stored?.profile, ...answers });
      await savePlan(connection, createPlan(answers, toLocalDate(now), previous));
    });
}

export function useSaveCharacter() {
  const { journal } = useStorage();
  return (characterId: CharacterId) =>
    journal.write(async (connection) => {
      const stored = await findProfile(connection);
      if (stored) await saveProfile(connection, { ...stored.profile, characterId });
    });
}
