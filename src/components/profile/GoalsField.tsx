import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Heart from "lucide-react-native/icons/heart";
import Wind from "lucide-react-native/icons/wind";

import { HEALTH_GOALS, type HealthGoal } from "@/domain/profile";

import { OptionCard } from "../forms/OptionCard";
import { Column } from "../layout/Stack";

import { useProfileField } from "./useProfileForm";

const GOAL_OPTIONS = {
  regularity: {
    icon: CalendarCheck,
    title: "Regularity",
    description: "A steady, comfortable rhythm",
  },
  lessBloating: { icon: Wind, title: "Less bloating", description: "Feel lighter after meals" },
  generalHealth: { icon: Heart, title: "General health", description: "Eat well for the long run" },
};

export function GoalsField() {
  const { value: goals, setValue } = useProfileField("goals");
  // The order is fixed, so that the same choices are always the same value.
  const toggleGoal = (toggled: HealthGoal) =>
    setValue(
      HEALTH_GOALS.filter((goal) =>
        goal === toggled ? !goals.includes(goal) : goals.includes(goal),
      ),
    );
  return (
    <Column role="group" aria-label="Goals" gap="sm">
      {HEALTH_GOALS.map((goal) => (
        <OptionCard
          key={goal}
          role="checkbox"
          {...GOAL_OPTIONS[goal]}
          isSelected={goals.includes(goal)}
          onPress={() => toggleGoal(goal)}
        />
      ))}
    </Column>
  );
}
