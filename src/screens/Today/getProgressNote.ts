import { formatGrams } from "@/domain/fiber";
import type { FiberPlan } from "@/domain/plan";
import type { HealthGoal } from "@/domain/profile";

const ENCOURAGEMENTS: Record<HealthGoal, string> = {
  regularity: "steady does it",
  lessBloating: "gently does it",
  generalHealth: "growing nicely",
};

interface DayProgress {
  totalG: number;
  goalG: number;
  plan: FiberPlan;
  goals: readonly HealthGoal[];
  isToday: boolean;
}

/** Returns the handwritten note beside the character. Health goals select only its wording. */
export function getProgressNote({ totalG, goalG, plan, goals, isToday }: DayProgress) {
  if (totalG > plan.rangeHighG) {
    return { text: isToday ? "plenty today,\nwater helps" : "plenty that day", isGoalMet: true };
  }
  if (totalG >= goalG) return { text: "goal reached,\nfully grown!", isGoalMet: true };
  if (totalG === 0) return { text: isToday ? "a fresh page" : "a quiet page", isGoalMet: false };
  if (!isToday) {
    return {
      text: totalG >= plan.rangeLowG ? "inside your range" : "every gram counts",
      isGoalMet: false,
    };
  }
  const encouragement = ENCOURAGEMENTS[goals[0] ?? "generalHealth"];
  return { text: `${formatGrams(goalG - totalG)} g to go,\n${encouragement}`, isGoalMet: false };
}
