import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AddFoodScreen } from "@/screens/AddFood/AddFoodScreen";
import { CorrectFiberScreen } from "@/screens/CorrectFiber/CorrectFiberScreen";
import { EditFoodScreen } from "@/screens/EditFood/EditFoodScreen";
import { FoodDetailScreen } from "@/screens/FoodDetail/FoodDetailScreen";
import { ManualEntryScreen } from "@/screens/ManualEntry/ManualEntryScreen";
import { ScannerScreen } from "@/screens/Scanner/ScannerScreen";

import type { FoodPickerRoutes } from "./routes";

const Stack = createNativeStackNavigator<FoodPickerRoutes>();

/** Children for any stack that is inside a `FoodDestinationContext`. */
export const FOOD_PICKER_SCREENS = (
  <>
    <Stack.Screen name="AddFood" component={AddFoodScreen} />
    <Stack.Screen name="FoodDetail" component={FoodDetailScreen} />
    <Stack.Screen name="CorrectFiber" component={CorrectFiberScreen} />
    <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
    <Stack.Screen name="EditFood" component={EditFoodScreen} />
    <Stack.Screen name="Scanner" component={ScannerScreen} />
  </>
);
