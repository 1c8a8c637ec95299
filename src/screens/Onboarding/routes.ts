import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ProfileAnswers } from "@/domain/profile";

export type OnboardingRoutes = {
  Welcome: undefined;
  Restore: undefined;
  Personal: undefined;
  Goals: undefined;
  Pace: undefined;
  Plan: { answers: ProfileAnswers };
};

export type OnboardingScreenProps<Name extends keyof OnboardingRoutes> = NativeStackScreenProps<
  OnboardingRoutes,
  Name
>;
