import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";

import { toLocalDate } from "@/domain/dates";
import { createFoodPortion, getDefaultSlot } from "@/domain/entry";
import { useLogEntries } from "@/hooks/useEntries";
import { useNow } from "@/hooks/useNow";
import { EditEntryScreen } from "@/screens/EditEntry/EditEntryScreen";
import { MealsScreen } from "@/screens/Meals/MealsScreen";

import { FoodDestinationContext, type JournalDestination } from "./FoodDestination";
import { FOOD_PICKER_SCREENS } from "./foodPickerScreens";
import type { LogFlowRoutes, RootScreenProps } from "./routes";

const Stack = createNativeStackNavigator<LogFlowRoutes>();

/** The modal that adds or edits the entries of one date. */
export function LogFlow({ route, navigation }: RootScreenProps<"LogFlow">) {
  const now = useNow();
  const [chosenSlot, setSlot] = useState(route.params.slot);
  const date = route.params.date ?? toLocalDate(now);
  const slot = chosenSlot ?? getDefaultSlot(now);
  const logEntries = useLogEntries(date);

  const destination: JournalDestination = {
    kind: "journal",
    date,
    slot,
    setSlot,
    addPortion: (food, portion, onUndone) =>
      logEntries({ slot, food, contents: [createFoodPortion(food, portion)], onUndone }),
    closePicker: () => navigation.popTo("Tabs", { screen: "Today" }),
  };

  return (
    <FoodDestinationContext value={destination}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {FOOD_PICKER_SCREENS}
        <Stack.Screen name="EditEntry" component={EditEntryScreen} />
        <Stack.Screen name="Meals" component={MealsScreen} />
      </Stack.Navigator>
    </FoodDestinationContext>
  );
}
