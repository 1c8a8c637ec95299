import { StackActions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { EditIngredientScreen } from "@/screens/MealEditor/EditIngredientScreen";
import { MealDraftContext, useCreateMealDraft } from "@/screens/MealEditor/hooks/useMealDraft";
import { MealEditorScreen } from "@/screens/MealEditor/MealEditorScreen";
import type { MealEditorRoutes } from "@/screens/MealEditor/routes";

import { FoodDestinationContext } from "./FoodDestination";
import { FOOD_PICKER_SCREENS } from "./foodPickerScreens";
import type { RootScreenProps } from "./routes";

const Stack = createNativeStackNavigator<MealEditorRoutes>();

/** The modal that creates or edits one meal. */
export function MealFlow({ route }: RootScreenProps<"MealFlow">) {
  const draft = useCreateMealDraft(route.params);
  return (
    <MealDraftContext value={draft}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // Only the layout receives the nested stack's `navigation`, which `closePicker` needs.
        layout={({ navigation, children }) => (
          <FoodDestinationContext
            value={{
              kind: "meal",
              addPortion: draft.addIngredient,
              closePicker: () => navigation.dispatch(StackActions.popToTop()),
            }}
          >
            {children}
          </FoodDestinationContext>
        )}
      >
        <Stack.Screen name="MealEditor" component={MealEditorScreen} />
        <Stack.Screen name="EditIngredient" component={EditIngredientScreen} />
        {FOOD_PICKER_SCREENS}
      </Stack.Navigator>
    </MealDraftContext>
  );
}
