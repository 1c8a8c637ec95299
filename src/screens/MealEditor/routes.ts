import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { MealFlowRoutes } from "@/navigation/routes";

import type { DraftRow } from "./hooks/useMealDraft";

export type MealEditorRoutes = MealFlowRoutes & { EditIngredient: { row: DraftRow } };

export type MealEditorScreenProps<Name extends keyof MealEditorRoutes> = NativeStackScreenProps<
  MealEditorRoutes,
  Name
>;
