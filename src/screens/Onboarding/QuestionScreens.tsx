import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Character } from "@/components/illustrations/Character";
import { Column } from "@/components/layout/Stack";
import { GoalsField } from "@/components/profile/GoalsField";
import { PaceFields } from "@/components/profile/PaceFields";
import { PersonalFields } from "@/components/profile/PersonalFields";
import { Annotation } from "@/components/typography/Annotation";
import { FREE_CHARACTER_ID, HEALTH_GOALS } from "@/domain/profile";
import { profileFormSchema, type ProfileFormValues } from "@/domain/profileForm";
import { useIsCompact } from "@/theme/useIsCompact";

import { ContinueButton } from "./components/ContinueButton";
import { Step } from "./components/Step";
import type { OnboardingScreenProps } from "./routes";

export function PersonalScreen({ navigation }: OnboardingScreenProps<"Personal">) {
  const openGoals = () => navigation.navigate("Goals");
  return (
    <Step
      stepNumber={1}
      title="A little about you"
      subtitle="Fiber needs vary with age, gender and diet."
      footer={<ContinueButton fieldNames={["age", "gender", "diet"]} onContinue={openGoals} />}
    >
      <PersonalFields />
      <Annotation align="center">your answers never leave this phone</Annotation>
    </Step>
  );
}

export function GoalsScreen({ navigation }: OnboardingScreenProps<"Goals">) {
  const isCompact = useIsCompact();
  const goals = useWatch<ProfileFormValues, "goals">({ name: "goals" });
  const openPace = () => navigation.navigate("Pace");
  return (
    <Step
      stepNumber={2}
      title="What brings you here?"
      subtitle="Pick as many as you like."
      footer={<ContinueButton fieldNames={["goals"]} onContinue={openPace} />}
    >
      <GoalsField />
      <Column align="center" style={styles.illustration}>
        {!isCompact && (
          <Character id={FREE_CHARACTER_ID} size={170} fill={goals.length / HEALTH_GOALS.length} />
        )}
        <Annotation align="center">they shape notes, not numbers</Annotation>
      </Column>
    </Step>
  );
}

export function PaceScreen({ navigation }: OnboardingScreenProps<"Pace">) {
  const openPlan = (values: ProfileFormValues) =>
    navigation.navigate("Plan", { answers: profileFormSchema.parse(values) });
  return (
    <Step
      stepNumber={3}
      title="Find your pace"
      subtitle="A gut likes change to come slowly."
      footer={<ContinueButton fieldNames={["gutSensitive", "baselineG"]} onContinue={openPlan} />}
    >
      <PaceFields />
    </Step>
  );
}

const styles = StyleSheet.create({
  illustration: { marginVertical: "auto" },
});
