import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { InsightsScreen } from "@/screens/Insights/InsightsScreen";
import { SettingsScreen } from "@/screens/Settings/SettingsScreen";
import { TodayScreen } from "@/screens/Today/TodayScreen";

import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
