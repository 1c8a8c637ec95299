import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Food, Serving } from "@understory/catalog";

import type { LocalDate } from "@/domain/dates";
import type { Entry, Slot } from "@/domain/entry";
import type { FoodPortion } from "@/domain/meal";

export type TabRoutes = {
  Today: undefined;
  Insights: undefined;
  Settings: undefined;
};

/** The screens that choose a food, for a journal entry or for a meal's ingredient. */
export type FoodPickerRoutes = {
  AddFood: undefined;
  FoodDetail: { food: Food };
  CorrectFiber: { food: Food; serving: Serving };
  ManualEntry: { name?: string; barcode?: string };
  EditFood: { food: Food };
  Scanner: undefined;
};

export type LogFlowRoutes = FoodPickerRoutes & {
  EditEntry: { entry: Entry };
  Meals: undefined;
};

export type MealFlowRoutes = FoodPickerRoutes & {
  MealEditor: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  /** Without `date` the flow follows today, and without `slot` the clock. */
  LogFlow: { date?: LocalDate; slot?: Slot } & Partial<NavigatorScreenParams<LogFlowRoutes>>;
  /** Without `mealId` the flow creates a meal. */
  MealFlow: { mealId?: string; name: string; items: FoodPortion[] };
  Paywall: undefined;
  EditProfile: undefined;
  Backup: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
export type FoodPickerScreenProps<Name extends keyof FoodPickerRoutes> = NativeStackScreenProps<
  FoodPickerRoutes,
  Name
>;
export type LogFlowScreenProps<Name extends keyof LogFlowRoutes> = NativeStackScreenProps<
  LogFlowRoutes,
  Name
>;

declare global {
  // React Navigation reads the type of `useNavigation()` from this interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
