import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { FormProvider } from "react-hook-form";

import { useProfileForm } from "@/components/profile/useProfileForm";
import { BLANK_PROFILE_FORM } from "@/domain/profileForm";

import { PlanScreen } from "./PlanScreen";
import { GoalsScreen, PaceScreen, PersonalScreen } from "./QuestionScreens";
import { RestoreScreen } from "./RestoreScreen";
import type { OnboardingRoutes } from "./routes";
import { WelcomeScreen } from "./WelcomeScreen";

const Stack = createNativeStackNavigator<OnboardingRoutes>();

/** One form spans the steps, so that going back loses no answer. Saving a profile ends the flow. */
export function OnboardingFlow() {
  const form = useProfileForm(BLANK_PROFILE_FORM);
  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Personal" component={PersonalScreen} />
        <Stack.Screen name="Goals" component={GoalsScreen} />
        <Stack.Screen name="Pace" component={PaceScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
      </Stack.Navigator>
    </FormProvider>
  );
}
