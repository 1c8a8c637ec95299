import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AboutScreen } from "@/screens/About/AboutScreen";
import { BackupScreen } from "@/screens/Backup/BackupScreen";
import { EditProfileScreen } from "@/screens/EditProfile/EditProfileScreen";
import { PaywallScreen } from "@/screens/Paywall/PaywallScreen";

import { LogFlow } from "./LogFlow";
import { MealFlow } from "./MealFlow";
import type { RootRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenOptions={{ presentation: "fullScreenModal" }}>
        <Stack.Screen name="LogFlow" component={LogFlow} />
        <Stack.Screen name="MealFlow" component={MealFlow} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
